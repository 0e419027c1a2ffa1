import { getStartOfDate, shiftDate } from './calendar.js';
import { MINUTE_MS } from './constants.js';

/** Returns the duration in whole minutes. An open segment counts up to `now`. */
export function getMinutes(segment, now) {
  return Math.max(0, Math.floor(((segment.endAt ?? now) - segment.startAt) / MINUTE_MS));
}

/** Sums the rounded-down minutes per type, so that a total equals the sum of its lines. */
export function getTotals(segments, now) {
  const totals = { travel: 0, work: 0, break: 0 };
  for (const segment of segments) {
    totals[segment.type] += getMinutes(segment, now);
  }
  return totals;
}

/** Like `getTotals`, for the part of each segment that lies on `date`. */
export function getDateTotals(segments, date, now) {
  const dateStart = getStartOfDate(date);
  const dateEnd = getStartOfDate(shiftDate(date, 1));
  const clippedSegments = segments.map((segment) => ({
    type: segment.type,
    startAt: Math.max(segment.startAt, dateStart),
    endAt: Math.min(segment.endAt ?? now, dateEnd),
  }));
  return getTotals(clippedSegments, now);
}

/** Groups `segments` as `{ userId, userName, segments }`, in order of first appearance. */
export function groupByUser(segments) {
  const groups = new Map();
  for (const segment of segments) {
    const { userId, userName } = segment;
    if (!groups.has(userId)) {
      groups.set(userId, { userId, userName, segments: [] });
    }
    groups.get(userId).segments.push(segment);
  }
  return [...groups.values()];
}
