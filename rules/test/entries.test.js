import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listOverlapFixes, planCopy, planDelete, planEntry, previewCopy } from '@sifon/rules';
import {
  createSegment,
  createTimesheet,
  FINISHED_ORDER,
  formatInterval,
  formatPlan,
} from './fixtures.js';

const work = createSegment('work', '09:00', '10:00');
const finishedWork = { ...work, workOrderId: FINISHED_ORDER.id };
const timesheet = createTimesheet('12:00', [work]);
const getFixKinds = (entry, segments = [work]) =>
  listOverlapFixes({ ...timesheet, segments }, entry).map(({ kind }) => kind);

describe('planEntry', () => {
  test('allows no clock tolerance', () => {
    assert.deepEqual(planEntry(timesheet, createSegment('work', '11:00', '12:00:01')), {
      reason: 'in_future',
    });
  });

  test('queues nothing for an unchanged segment', () => {
    assert.deepEqual(planEntry(timesheet, { ...work }), { writes: [] });
  });

  test('refuses an edit on a finished order', () => {
    const plan = planEntry(
      { ...timesheet, segments: [finishedWork] },
      { ...finishedWork, type: 'break' },
    );
    assert.deepEqual(plan, { reason: 'order_finished' });
  });

  test('moves the boundaries of both neighbours', () => {
    const twoSegments = createTimesheet('12:00', [work, createSegment('travel', '10:00', null)]);
    const plan = planEntry(twoSegments, createSegment('break', '09:50', '10:10'), 'move_boundary');
    assert.deepEqual(formatPlan(twoSegments, plan), [
      'work 09:00–09:50',
      'break 09:50–10:10',
      'travel 10:10–',
    ]);
  });

  test('splits work around a break', () => {
    const plan = planEntry(timesheet, createSegment('break', '09:20', '09:35'), 'split');
    assert.deepEqual(formatPlan(timesheet, plan), [
      'work 09:00–09:20',
      'break 09:20–09:35',
      'work 09:35–10:00',
    ]);
  });

  test('keeps the timer running when it splits it', () => {
    const running = createTimesheet('12:00', [{ ...work, endAt: null }]);
    const plan = planEntry(running, createSegment('break', '11:00', '11:30'), 'split');
    assert.deepEqual(formatPlan(running, plan), [
      'work 09:00–11:00',
      'break 11:00–11:30',
      'work 11:30–',
    ]);
  });
});

describe('listOverlapFixes', () => {
  test('trims to the longest free part', () => {
    const [trim] = listOverlapFixes(timesheet, createSegment('work', '08:45', '10:30'));
    assert.equal(formatInterval(trim), '10:00–10:30');
  });

  test('offers a trim and a boundary move for a partial overlap', () => {
    assert.deepEqual(getFixKinds(createSegment('work', '09:30', '10:30')), [
      'trim',
      'move_boundary',
    ]);
  });

  test('offers only a trim beside a finished order', () => {
    assert.deepEqual(getFixKinds(createSegment('work', '09:30', '10:30'), [finishedWork]), [
      'trim',
    ]);
  });

  test('offers a split for a break inside work', () => {
    assert.deepEqual(getFixKinds(createSegment('break', '09:20', '09:35')), ['split']);
  });

  test('offers a split for travel inside work', () => {
    assert.deepEqual(getFixKinds(createSegment('travel', '09:20', '09:35')), ['split']);
  });

  test('offers nothing for work inside work', () => {
    assert.deepEqual(getFixKinds(createSegment('work', '09:20', '09:35')), []);
  });
});

test('planDelete refuses a segment on a finished order', () => {
  assert.deepEqual(planDelete({ ...timesheet, segments: [finishedWork] }, work.id), {
    reason: 'order_finished',
  });
});

describe("copying a colleague's segments", () => {
  const colleagueSegments = [
    createSegment('travel', '08:30', '09:00'),
    createSegment('work', '09:00', '11:00'),
    createSegment('break', '11:00', null),
  ];

  test('names why each one is left out', () => {
    const reasons = previewCopy(timesheet, colleagueSegments).map(
      ({ violation }) => violation?.reason,
    );
    assert.deepEqual(reasons, [undefined, 'overlap', undefined]);
  });

  test('adds the others, and a running one as the timer', () => {
    assert.deepEqual(formatPlan(timesheet, planCopy(timesheet, colleagueSegments)), [
      'travel 08:30–09:00',
      'work 09:00–10:00',
      'break 11:00–',
    ]);
  });
});
