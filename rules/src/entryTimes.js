import {
  findNearestInstant,
  listInstants,
  shiftDate,
  toDateString,
  toTimeString,
} from './calendar.js';
import { HOUR_MS, MINUTE_MS } from './constants.js';
import { isOpen } from './segments.js';

const floorTo = (instant, unitMs) => Math.floor(instant / unitMs) * unitMs;
const isSameMinute = (a, b) => floorTo(a, MINUTE_MS) === floorTo(b, MINUTE_MS);

/** Returns the editor's fields for `segment`. `endTime` is null while it is open. */
export function toEntryFields(segment) {
  const date = toDateString(segment.startAt);
  return {
    type: segment.type,
    date,
    startTime: toTimeString(segment.startAt),
    endTime: isOpen(segment) ? null : toTimeString(segment.endAt),
    endsNextDay: !isOpen(segment) && toDateString(segment.endAt) !== date,
  };
}

// In the hour that daylight saving time repeats, stay in the occurrence that the field was in.
function chooseInstant(candidates, initialInstant) {
  const initialHour = floorTo(initialInstant, HOUR_MS);
  const instant =
    candidates.find((candidate) => floorTo(candidate, HOUR_MS) === initialHour) ?? candidates[0];
  return isSameMinute(instant, initialInstant) ? initialInstant : instant;
}

function listEdgesInMinute(neighbours, edgeName, instant) {
  return neighbours
    .map((neighbour) => neighbour[edgeName])
    .filter((edge) => edge !== null && isSameMinute(edge, instant))
    .sort((a, b) => a - b);
}

function snapStart(startAt, neighbours) {
  return (
    listEdgesInMinute(neighbours, 'endAt', startAt).at(-1) ??
    listEdgesInMinute(neighbours, 'startAt', startAt)[0] ??
    startAt
  );
}

function snapEnd(endAt, neighbours) {
  return (
    listEdgesInMinute(neighbours, 'startAt', endAt)[0] ??
    listEdgesInMinute(neighbours, 'endAt', endAt).at(-1) ??
    endAt
  );
}

/**
 * Turns the editor's fields into a segment. The fields hide seconds, so an unchanged field keeps
 * its instant, and a changed one snaps to a neighbour's edge in the same minute.
 * @param {object} fields As returned by `toEntryFields`.
 * @param {object} initialSegment The segment that the editor opened with.
 * @param {object[]} userSegments
 * @returns {{segment: object} | {reason: 'nonexistent_time', field: string, time: string}}
 */
export function resolveEntry(fields, initialSegment, userSegments) {
  const { type, date, startTime, endTime, endsNextDay } = fields;
  const neighbours = userSegments.filter(({ id }) => id !== initialSegment.id);

  const starts = listInstants(date, startTime);
  if (starts.length === 0) {
    return { reason: 'nonexistent_time', field: 'startTime', time: startTime };
  }
  const start = chooseInstant(starts, initialSegment.startAt);
  const startAt = start === initialSegment.startAt ? start : snapStart(start, neighbours);
  if (endTime === null) {
    return { segment: { ...initialSegment, type, startAt, endAt: null } };
  }

  const ends = listInstants(endsNextDay ? shiftDate(date, 1) : date, endTime);
  if (ends.length === 0) {
    return { reason: 'nonexistent_time', field: 'endTime', time: endTime };
  }
  const laterEnds = ends.filter((instant) => instant >= floorTo(startAt, MINUTE_MS));
  const end = chooseInstant(laterEnds.length > 0 ? laterEnds : ends, initialSegment.endAt);
  const endAt = end === initialSegment.endAt ? end : snapEnd(end, neighbours);
  return { segment: { ...initialSegment, type, startAt, endAt } };
}

/** Returns the instant that a picked `time` means as the new start of `running`. */
export function resolveStartTime(running, time, userSegments) {
  const startAt = findNearestInstant(running.startAt, time);
  return isSameMinute(startAt, running.startAt)
    ? running.startAt
    : snapStart(startAt, userSegments);
}
