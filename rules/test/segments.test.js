import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  applySegmentWrite,
  findGaps,
  getDateTotals,
  getMinutes,
  getTotals,
  validateSegment,
} from '@sifon/rules';
import { createSegment, formatInterval, ORDER, OTHER_ORDER, parseTime, TODAY } from './fixtures.js';

describe('validateSegment, beside 18:00–19:00 and a timer since 21:00, at 22:00', () => {
  const stored = [createSegment('work', '18:00', '19:00'), createSegment('work', '21:00', null)];
  const cases = [
    ['19:00', '21:00', undefined],
    ['02:00', '18:00', undefined],
    ['01:59:59', '18:00', 'too_long'],
    ['10:00', '10:00', 'end_before_start'],
    ['10:00', '09:00', 'end_before_start'],
    ['18:59:59', '20:00', 'overlap'],
    ['21:10', '21:20', 'overlap'],
    ['18:30', '23:00', 'overlap'],
    ['21:30', null, 'timer_already_running'],
  ];
  for (const [start, end, expectedReason] of cases) {
    test(`${start}–${end} is ${expectedReason ?? 'valid'}`, () => {
      const violation = validateSegment(
        createSegment('work', start, end),
        stored,
        parseTime('22:00'),
      );
      assert.equal(violation?.reason, expectedReason);
    });
  }
});

describe('applySegmentWrite', () => {
  const closed = createSegment('work', '09:00', '10:00');
  const applyChange = (stored, change) =>
    applySegmentWrite(stored, { ...closed, changedAt: 1, ...change });

  test('a later stop adds no time', () => {
    assert.deepEqual(applyChange(closed, { stop: true, endAt: parseTime('12:00') }), closed);
  });

  test('an earlier stop shortens the segment', () => {
    const segment = applyChange(closed, { stop: true, endAt: parseTime('09:30') });
    assert.equal(formatInterval(segment), '09:00–09:30');
  });

  test('a stop keeps a start that another phone corrected', () => {
    const stored = { ...closed, startAt: parseTime('08:45'), endAt: null };
    assert.equal(formatInterval(applyChange(stored, { stop: true })), '08:45–10:00');
  });

  test('reopening is not an edit', () => {
    assert.equal(applyChange(closed, { endAt: null }).editedAt, null);
  });

  test('changing the type is an edit', () => {
    assert.equal(applyChange(closed, { type: 'travel' }).editedAt, 1);
  });
});

describe('totals', () => {
  test('three segments of 10 min 40 s add up to 30 minutes', () => {
    const segments = ['08', '09', '10'].map((hour) =>
      createSegment('work', `${hour}:00`, `${hour}:10:40`),
    );
    assert.deepEqual(getTotals(segments), { travel: 0, work: 30, break: 0 });
  });

  test('a timer is never negative after the clock is set back', () => {
    assert.equal(getMinutes(createSegment('work', '10:00', null), parseTime('09:55')), 0);
  });

  test("a day's total counts only the part after midnight", () => {
    const segments = [
      createSegment('travel', '2027-01-06T23:00', '2027-01-06T23:30'),
      createSegment('work', '2027-01-06T23:30', null),
    ];
    assert.deepEqual(getDateTotals(segments, TODAY, parseTime('00:45')), {
      travel: 0,
      work: 45,
      break: 0,
    });
  });
});

describe('findGaps', () => {
  test('leaves out time that is covered on another order', () => {
    const segments = [
      createSegment('travel', '08:00', '08:30'),
      createSegment('work', '08:40', '09:00', { workOrderId: OTHER_ORDER.id }),
      createSegment('work', '09:00', null),
    ];
    assert.deepEqual(findGaps(segments, ORDER.id).map(formatInterval), ['08:30–08:40']);
  });

  test('ignores less than a minute', () => {
    const segments = [
      createSegment('travel', '08:00', '08:30'),
      createSegment('work', '08:30:59', '09:00'),
    ];
    assert.deepEqual(findGaps(segments, ORDER.id), []);
  });
});
