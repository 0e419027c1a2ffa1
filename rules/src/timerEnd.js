import { findNearestInstant, listInstants, listInstantsAround } from './calendar.js';
import { HOUR_MS, MAX_SEGMENT_MS } from './constants.js';
import { groupByUser } from './totals.js';
import { createDelete, createStop, createUpsert } from './writePlan.js';

const USUAL_MAXIMUM_MS = { travel: 10 * HOUR_MS, work: 10 * HOUR_MS, break: 2 * HOUR_MS };

/** True if `segment` is so long that its timer was probably forgotten. */
export function isUnusuallyLong(segment, now) {
  return (segment.endAt ?? now) - segment.startAt > USUAL_MAXIMUM_MS[segment.type];
}

/**
 * Returns what to ask before `running` is stopped at `now`, or null:
 * `real_times` (the clock went back), `real_end_required` or `real_end` (`now` is still allowed).
 */
export function getEndQuestion(running, now) {
  if (now <= running.startAt) {
    return 'real_times';
  }
  if (now - running.startAt > MAX_SEGMENT_MS) {
    return 'real_end_required';
  }
  return isUnusuallyLong(running, now) ? 'real_end' : null;
}

/**
 * Turns the user's answer into a write.
 * @param {object} realEnd `{ discard: true }`, `{ isNow: true }`, `{ endAt }` or `{ startAt, endAt }`.
 */
export function createEndWrite(running, { discard, isNow, startAt, endAt }, now) {
  if (discard) {
    return createDelete(running);
  }
  if (isNow) {
    return createStop({ ...running, endAt: now });
  }
  const entered = { ...running, endAt, source: 'manual' };
  return startAt === undefined ? createStop(entered) : createUpsert({ ...entered, startAt });
}

/** Returns the first instant of `time` after `startAt`. No segment lasts a day, so it needs no date. */
export function resolveEndTime(startAt, time) {
  const nextInstant = listInstantsAround(startAt, time).find((instant) => instant > startAt);
  return nextInstant ?? findNearestInstant(startAt, time);
}

/**
 * Suggests valid ends for a forgotten timer: each colleague's last stop, and the slot's end.
 * @returns {{kind: 'colleague' | 'slot', endAt: number, userName?: string}[]}
 */
export function suggestEnds(running, order, now) {
  const latestEnd = Math.min(now, running.startAt + MAX_SEGMENT_MS);
  const isValidEnd = ({ endAt }) => endAt > running.startAt && endAt <= latestEnd;
  const colleagueSegments = order.timeSegments.filter(
    (segment) => segment.userId !== running.userId && isValidEnd(segment),
  );
  const colleagueEnds = groupByUser(colleagueSegments).map(({ userName, segments }) => ({
    kind: 'colleague',
    userName,
    endAt: Math.max(...segments.map(({ endAt }) => endAt)),
  }));
  const slotEnd = {
    kind: 'slot',
    endAt: order.slotEnd && listInstants(order.date, order.slotEnd)[0],
  };
  return [...colleagueEnds, slotEnd].filter(isValidEnd);
}
