import { MAX_SEGMENT_MS, MINUTE_MS } from './constants.js';
import { findOverlaps, getEnd, sortByStart } from './segments.js';

/** Lists the parts of the closed `interval`, a minute or longer, that none of `segments` covers. */
export function findFreeIntervals(interval, segments) {
  const freeIntervals = [];
  let cursor = interval.startAt;
  for (const segment of findOverlaps(interval, segments)) {
    freeIntervals.push({ startAt: cursor, endAt: segment.startAt });
    cursor = Math.max(cursor, getEnd(segment));
  }
  freeIntervals.push({ startAt: cursor, endAt: interval.endAt });
  return freeIntervals.filter(({ startAt, endAt }) => endAt - startAt >= MINUTE_MS);
}

/** Lists the unrecorded intervals between the user's segments on one order that an entry can fill. */
export function findGaps(userSegments, workOrderId) {
  const orderSegments = sortByStart(
    userSegments.filter((segment) => segment.workOrderId === workOrderId),
  );
  if (orderSegments.length < 2) {
    return [];
  }
  const span = { startAt: orderSegments[0].startAt, endAt: orderSegments.at(-1).startAt };
  return findFreeIntervals(span, userSegments).filter(
    ({ startAt, endAt }) => endAt - startAt <= MAX_SEGMENT_MS,
  );
}
