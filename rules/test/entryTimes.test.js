import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  getMinutes,
  planEntry,
  resolveEntry,
  shiftDate,
  suggestEntry,
  toDateString,
  toEntryFields,
} from '@sifon/rules';
import { createSegment, createTimesheet, formatInterval, ORDER, parseTime } from './fixtures.js';

const NEW_ENTRY = createSegment('work', '12:00', '13:00');

function editFields(edits, initialSegment = NEW_ENTRY, neighbours = []) {
  return resolveEntry({ ...toEntryFields(initialSegment), ...edits }, initialSegment, neighbours);
}

describe('daylight saving time', () => {
  const repeatedHourTimer = createSegment(
    'work',
    '2027-10-31T02:45+02:00',
    '2027-10-31T02:15+01:00',
  );

  test('01:49 to 03:15 on 2027-03-28 is 0:26', () => {
    const { segment } = editFields({ date: '2027-03-28', startTime: '01:49', endTime: '03:15' });
    assert.equal(getMinutes(segment), 26);
  });

  test('02:30 does not exist on 2027-03-28', () => {
    assert.deepEqual(editFields({ date: '2027-03-28', startTime: '02:30' }), {
      reason: 'nonexistent_time',
      field: 'startTime',
      time: '02:30',
    });
  });

  test('01:30 to 03:30 on 2027-10-31 is 3:00', () => {
    const { segment } = editFields({ date: '2027-10-31', startTime: '01:30', endTime: '03:30' });
    assert.equal(getMinutes(segment), 180);
  });

  test('02:45+02:00 to 02:15+01:00 keeps both instants when saved unchanged', () => {
    assert.deepEqual(editFields({}, repeatedHourTimer).segment, repeatedHourTimer);
  });

  test('an edited end stays in its occurrence of the repeated hour', () => {
    assert.equal(getMinutes(editFields({ endTime: '02:50' }, repeatedHourTimer).segment), 65);
  });

  test('tomorrow is 28 March on 2027-03-27 at 23:30', () => {
    assert.equal(shiftDate(toDateString(parseTime('2027-03-27T23:30')), 1), '2027-03-28');
  });

  test('tomorrow is 1 November on 2027-10-31 at 00:30', () => {
    assert.equal(shiftDate(toDateString(parseTime('2027-10-31T00:30')), 1), '2027-11-01');
  });
});

describe('midnight', () => {
  test('23:30 to 00:45 is 1:15 with endsNextDay', () => {
    const { segment } = editFields({ startTime: '23:30', endTime: '00:45', endsNextDay: true });
    assert.equal(getMinutes(segment), 75);
  });

  test('23:30 to 00:45 is refused without endsNextDay', () => {
    const { segment } = editFields({ startTime: '23:30', endTime: '00:45' });
    assert.deepEqual(planEntry(createTimesheet('2027-01-08T08:00'), segment), {
      reason: 'end_before_start',
    });
  });

  test('23:59 to 00:10 with its end changed to 00:01 is 0:02', () => {
    const timer = createSegment('work', '23:59', '2027-01-08T00:10');
    assert.equal(getMinutes(editFields({ endTime: '00:01' }, timer).segment), 2);
  });
});

describe('hidden seconds', () => {
  const neighbours = [createSegment('travel', '09:00:20', '10:00:40')];
  const getInterval = (startTime, endTime) =>
    formatInterval(editFields({ startTime, endTime }, NEW_ENTRY, neighbours).segment);

  test("a start snaps to a neighbour's end", () => {
    assert.equal(getInterval('10:00', '10:30'), '10:00:40–10:30');
  });

  test("an end snaps to a neighbour's start", () => {
    assert.equal(getInterval('08:30', '09:00'), '08:30–09:00:20');
  });

  test('an untouched field keeps its seconds', () => {
    assert.equal(
      formatInterval(editFields({ endTime: '09:45' }, neighbours[0], neighbours).segment),
      '09:00:20–09:45',
    );
  });
});

describe('suggestEntry at 11:00:30', () => {
  function getSuggestion(segments, order = ORDER) {
    const entry = suggestEntry(order, segments, parseTime('11:00:30'));
    return `${toDateString(entry.startAt)} ${entry.type} ${formatInterval(entry)}`;
  }

  test('is the last hour on an empty day', () => {
    assert.equal(getSuggestion([]), '2027-01-07 work 10:00–11:00');
  });

  test('continues from the last stop', () => {
    assert.equal(
      getSuggestion([createSegment('travel', '08:00', '08:30:40')]),
      '2027-01-07 work 08:30:40–11:00',
    );
  });

  test('is travel before running work', () => {
    assert.equal(
      getSuggestion([createSegment('work', '09:30', null)]),
      '2027-01-07 travel 08:30–09:30',
    );
  });

  test('is work inside travel that was never switched', () => {
    assert.equal(
      getSuggestion([createSegment('travel', '09:00', null)]),
      '2027-01-07 work 10:00–11:00',
    );
  });

  test("starts at the slot of yesterday's order", () => {
    assert.equal(
      getSuggestion([], { ...ORDER, date: '2027-01-06', slotStart: '14:00' }),
      '2027-01-06 work 14:00–15:00',
    );
  });
});
