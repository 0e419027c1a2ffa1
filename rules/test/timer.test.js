import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  invertWrites,
  planStart,
  planStartChange,
  planStop,
  resolveEndTime,
  resolveStartTime,
  suggestEnds,
} from '@sifon/rules';
import {
  applyPlan,
  createSegment,
  createTimesheet,
  FINISHED_ORDER,
  formatPlan,
  ORDER,
  OTHER_ORDER,
  parseTime,
  TODAY,
} from './fixtures.js';

const START_WORK = { order: ORDER, type: 'work', today: TODAY };

describe('planStart', () => {
  const timesheet = createTimesheet('09:20:30', [createSegment('travel', '09:00', null)]);

  test('switches at one shared instant', () => {
    assert.deepEqual(formatPlan(timesheet, planStart(timesheet, START_WORK)), [
      'travel 09:00–09:20:30',
      'work 09:20:30–',
    ]);
  });

  test('does nothing for the running type', () => {
    assert.deepEqual(planStart(timesheet, { ...START_WORK, type: 'travel' }), { writes: [] });
  });

  test('asks before it starts on another order', () => {
    assert.deepEqual(planStart(timesheet, { ...START_WORK, order: OTHER_ORDER }), {
      question: 'switch_order',
    });
  });

  test("asks before it starts on tomorrow's order", () => {
    const action = { ...START_WORK, today: '2027-01-06' };
    assert.deepEqual(planStart(createTimesheet('09:00'), action), { question: 'future_order' });
  });

  test('starts at the last end if that is slightly ahead of the clock', () => {
    const skewed = createTimesheet('09:59:30', [createSegment('travel', '09:00', '10:00')]);
    assert.deepEqual(formatPlan(skewed, planStart(skewed, START_WORK)), [
      'travel 09:00–10:00',
      'work 10:00–',
    ]);
  });

  test('is undone exactly by its inverse', () => {
    const plan = planStart(timesheet, START_WORK);
    const switched = { ...timesheet, segments: applyPlan(timesheet, plan) };
    const writes = invertWrites(timesheet.segments, plan.writes);
    assert.deepEqual(applyPlan(switched, { writes }), timesheet.segments);
  });
});

describe('planStop', () => {
  const questions = [
    ['work', '16:00', undefined],
    ['work', '16:00:01', 'real_end'],
    ['break', '08:00', undefined],
    ['break', '08:00:01', 'real_end'],
    ['work', '22:00', 'real_end'],
    ['work', '22:00:01', 'real_end_required'],
    ['work', '06:00', 'real_times'],
    ['work', '05:55', 'real_times'],
  ];
  for (const [type, now, expectedQuestion] of questions) {
    test(`${type} since 06:00 asks ${expectedQuestion ?? 'nothing'} at ${now}`, () => {
      const timesheet = createTimesheet(now, [createSegment(type, '06:00', null)]);
      assert.equal(planStop(timesheet).question, expectedQuestion);
    });
  }
});

describe('a timer started on Friday at 15:00, on Monday at 07:00', () => {
  const running = createSegment('work', '2027-01-08T15:00', null);
  const timesheet = createTimesheet('2027-01-11T07:00', [running]);
  const startTravel = { order: ORDER, type: 'travel', today: '2027-01-11' };

  test('makes a start ask for the real end', () => {
    assert.deepEqual(planStart(timesheet, startTravel), { question: 'real_end_required' });
  });

  test('ends on Friday at 17:00 and lets a new timer start', () => {
    const realEnd = { endAt: resolveEndTime(running.startAt, '17:00') };
    const [ended, started] = applyPlan(
      timesheet,
      planStart(timesheet, { ...startTravel, realEnd }),
    );
    assert.deepEqual(
      [ended.endAt, started.startAt],
      [parseTime('2027-01-08T17:00'), timesheet.now],
    );
  });

  test('cannot end now', () => {
    assert.deepEqual(planStop(timesheet, { realEnd: { isNow: true } }), { reason: 'too_long' });
  });

  test("gets a colleague's last stop and the slot's end as suggestions", () => {
    const colleague = { userId: 'colleague', userName: 'B' };
    const timeSegments = [
      running,
      createSegment('travel', '2027-01-08T15:00', '2027-01-08T15:30', colleague),
      createSegment('work', '2027-01-08T15:30', '2027-01-08T16:40', colleague),
      createSegment('work', '2027-01-11T06:00', '2027-01-11T06:30', colleague),
    ];
    assert.deepEqual(
      suggestEnds(running, { date: '2027-01-08', slotEnd: '17:00', timeSegments }, timesheet.now),
      [
        { kind: 'colleague', userName: 'B', endAt: parseTime('2027-01-08T16:40') },
        { kind: 'slot', endAt: parseTime('2027-01-08T17:00') },
      ],
    );
  });
});

describe('a timer started at 10:00, after the clock is set back to 09:55', () => {
  const timesheet = createTimesheet('09:55', [createSegment('work', '10:00', null)]);

  test('stops with the real times', () => {
    const realEnd = { startAt: parseTime('09:40'), endAt: parseTime('09:55') };
    assert.deepEqual(formatPlan(timesheet, planStop(timesheet, { realEnd })), ['work 09:40–09:55']);
  });

  test('can be discarded', () => {
    assert.deepEqual(
      formatPlan(timesheet, planStop(timesheet, { realEnd: { discard: true } })),
      [],
    );
  });
});

describe('planStartChange', () => {
  const travel = createSegment('travel', '09:00', '09:30');
  const running = createSegment('work', '09:30', null);
  const timesheet = createTimesheet('09:45', [travel, running]);
  const getResult = (time, options) =>
    formatPlan(timesheet, planStartChange(timesheet, parseTime(time), options));

  test('moves the shared boundary earlier', () => {
    assert.deepEqual(getResult('09:15'), ['travel 09:00–09:15', 'work 09:15–']);
  });

  test('moves the shared boundary later', () => {
    assert.deepEqual(getResult('09:40'), ['travel 09:00–09:40', 'work 09:40–']);
  });

  test('does not remove the previous segment unasked', () => {
    assert.deepEqual(planStartChange(timesheet, parseTime('09:00')), {
      reason: 'overlap',
      conflict: travel,
      canReplace: true,
    });
  });

  test('removes the previous segment with isReplacing', () => {
    assert.deepEqual(getResult('08:50', { isReplacing: true }), ['work 08:50–']);
  });

  test('never replaces more than the one segment that it names', () => {
    const segments = [createSegment('work', '08:00', '09:00'), travel, running];
    const plan = planStartChange({ ...timesheet, segments }, parseTime('07:00'), {
      isReplacing: true,
    });
    assert.deepEqual(plan, { reason: 'overlap', conflict: travel, canReplace: false });
  });

  test('does not shorten time on a finished order', () => {
    const segments = [{ ...travel, workOrderId: FINISHED_ORDER.id }, running];
    assert.equal(planStartChange({ ...timesheet, segments }, parseTime('09:15')).reason, 'overlap');
  });

  test('refuses a start in the future', () => {
    assert.deepEqual(planStartChange(timesheet, parseTime('09:46')), { reason: 'in_future' });
  });

  test('reads a picked 23:50 as yesterday for a timer started at 00:10', () => {
    const startAt = resolveStartTime(createSegment('work', '00:10', null), '23:50', []);
    assert.equal(startAt, parseTime('2027-01-06T23:50'));
  });
});
