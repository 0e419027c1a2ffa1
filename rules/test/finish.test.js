import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFinishBlockers, mergeRemarks, toDateString } from '@sifon/rules';
import { createSegment, parseTime, TODAY } from './fixtures.js';

const work = createSegment('work', '09:00', '10:00');
const getReasons = (timeSegments, date = TODAY, today = TODAY) =>
  getFinishBlockers({ date, timeSegments }, today).map(({ reason }) => reason);

test('an order with only travel has no work time', () => {
  assert.deepEqual(getReasons([createSegment('travel', '08:00', '09:00')]), ['no_work_time']);
});

test('a running timer blocks the finish', () => {
  assert.deepEqual(getReasons([work, createSegment('break', '10:00', null)]), ['timer_running']);
});

test('the timer of a user who is no longer assigned does not block', () => {
  assert.deepEqual(getReasons([createSegment('work', '10:00', null, { blocksFinish: false })]), []);
});

test("tomorrow's order is not due", () => {
  assert.deepEqual(getReasons([work], '2027-01-08'), ['not_due']);
});

test('an order of 15 June is due at 00:30 on 15 June', () => {
  assert.deepEqual(
    getReasons([work], '2027-06-15', toDateString(parseTime('2027-06-15T00:30'))),
    [],
  );
});

test('a different remark goes on a new line', () => {
  assert.equal(mergeRemarks('Niet verholpen', 'verholpen'), 'Niet verholpen\nverholpen');
});

test('a repeated remark is kept once', () => {
  assert.equal(mergeRemarks('Eerste\nTweede', ' Tweede '), 'Eerste\nTweede');
});
