import { findOverlaps, isOpen, validateSegment } from './segments.js';
import { createEndWrite, getEndQuestion } from './timerEnd.js';
import { applyWrite, createDelete, createStop, createUpsert, planWrites } from './writePlan.js';

export const UNDO_WINDOW_MS = 10_000;

/** Returns the open segment that started last. Two are open only while two phones disagree. */
export function findRunningSegment(segments) {
  return segments.filter(isOpen).sort((a, b) => b.startAt - a.startAt)[0] ?? null;
}

/**
 * Plans the stop of the running timer.
 * @param {import('./writePlan.js').Timesheet} timesheet
 * @param {object} [action]
 * @param {object} [action.realEnd] The answer to an earlier `question`; see `createEndWrite`.
 * @returns A plan, or `{ question }` if the user must first say when the timer really ended.
 */
export function planStop(timesheet, { realEnd } = {}) {
  const { segments, now } = timesheet;
  const running = findRunningSegment(segments);
  if (!running) {
    return { writes: [] };
  }
  if (!realEnd) {
    const question = getEndQuestion(running, now);
    // Not validated against other segments: a stop only shrinks, and must always be possible.
    return question ? { question } : { writes: [createStop({ ...running, endAt: now })] };
  }
  const write = createEndWrite(running, realEnd, now);
  const neighbours = write.stop ? [] : segments;
  const violation = write.op === 'upsert' && validateSegment(write.segment, neighbours, now);
  return violation || { writes: [write] };
}

function getStartQuestion(running, { order, today, isDateConfirmed, isSwitchConfirmed }) {
  if (running?.workOrderId === order.id) {
    return null;
  }
  if (order.date > today && !isDateConfirmed) {
    return 'future_order';
  }
  return running && !isSwitchConfirmed ? 'switch_order' : null;
}

/**
 * Plans a start or a switch. A switch closes and opens at one shared instant.
 * @param {import('./writePlan.js').Timesheet} timesheet
 * @param {object} action `{ order, type, today }`, and the answers to earlier questions:
 *   `isDateConfirmed`, `isSwitchConfirmed` and `realEnd`.
 * @returns A plan, or `{ question }`: `switch_order`, `future_order`, or one of `planStop`.
 */
export function planStart(timesheet, action) {
  const { order, type, realEnd } = action;
  const running = findRunningSegment(timesheet.segments);
  if (running?.workOrderId === order.id && running.type === type) {
    return { writes: [] };
  }
  const question = getStartQuestion(running, action);
  if (question) {
    return { question };
  }
  const stopPlan = planStop(timesheet, { realEnd });
  if (!stopPlan.writes) {
    return stopPlan;
  }
  // The last end lies ahead of `now` after the clock was set back, or another phone's runs fast.
  const startAt = Math.max(timesheet.now, ...timesheet.segments.map(({ endAt }) => endAt ?? 0));
  const segment = {
    id: timesheet.createId(),
    workOrderId: order.id,
    type,
    startAt,
    endAt: null,
    source: 'timer',
  };
  // Only the start is validated: as in `planStop`, an overlap must not prevent the stop.
  const [stop] = stopPlan.writes;
  const segments = stop ? applyWrite(timesheet.segments, stop, timesheet.now) : timesheet.segments;
  const startPlan = planWrites({ ...timesheet, segments }, [createUpsert(segment)]);
  return startPlan.writes ? { writes: [...stopPlan.writes, ...startPlan.writes] } : startPlan;
}

/**
 * Plans moving the start of the running timer. The end of a touching previous segment moves along,
 * unless its order is read-only or nothing would remain of it: that is an `overlap`.
 * With `isReplacing`, a single overlapping segment is shortened or deleted instead.
 */
export function planStartChange(timesheet, startAt, { isReplacing = false } = {}) {
  const { segments, editableOrderIds, now } = timesheet;
  const running = findRunningSegment(segments);
  if (!running || startAt === running.startAt) {
    return { writes: [] };
  }
  if (startAt > now) {
    return { reason: 'in_future' };
  }
  const runningWrite = createUpsert({ ...running, startAt });
  const endAtNewStart = (segment) =>
    segment.startAt < startAt
      ? createUpsert({ ...segment, endAt: startAt })
      : createDelete(segment);
  const sharesBoundary = (segment) =>
    segment.endAt === running.startAt &&
    segment.startAt < startAt &&
    editableOrderIds.has(segment.workOrderId);

  if (startAt > running.startAt) {
    return planWrites(timesheet, [
      runningWrite,
      ...segments.filter(sharesBoundary).map(endAtNewStart),
    ]);
  }
  const conflicts = findOverlaps(runningWrite.segment, segments);
  const canReplace = conflicts.length === 1 && editableOrderIds.has(conflicts[0].workOrderId);
  if (!(isReplacing && canReplace) && !conflicts.every(sharesBoundary)) {
    // The last conflict is the one that bounds the start.
    return { reason: 'overlap', conflict: conflicts.at(-1), canReplace };
  }
  return planWrites(timesheet, [...conflicts.map(endAtNewStart), runningWrite]);
}
