import { MAX_SEGMENT_MS } from './constants.js';

export const isOpen = (segment) => segment.endAt === null;

/** Returns the exclusive end of `segment`: an open segment runs to infinity. */
export const getEnd = (segment) => segment.endAt ?? Infinity;

export const sortByStart = (segments) => [...segments].sort((a, b) => a.startAt - b.startAt);

/** Returns the other `segments` that overlap `segment`, earliest first. Intervals are half-open. */
export function findOverlaps(segment, segments) {
  return sortByStart(
    segments.filter(
      (other) =>
        other.startAt < getEnd(segment) &&
        segment.startAt < getEnd(other) &&
        other.id !== segment.id,
    ),
  );
}

/**
 * Checks `segment` against the time rules.
 * @param {object} segment The segment as it would be stored.
 * @param {object[]} userSegments Segments of the same user; one with the same id is ignored.
 * @param {number} latestInstant Any instant after this is `in_future`.
 * @returns {{reason: string, conflict?: object} | null} The first violation, or null.
 */
export function validateSegment(segment, userSegments, latestInstant) {
  if (getEnd(segment) <= segment.startAt) {
    return { reason: 'end_before_start' };
  }
  if (!isOpen(segment) && segment.endAt - segment.startAt > MAX_SEGMENT_MS) {
    return { reason: 'too_long' };
  }
  const overlaps = findOverlaps(segment, userSegments);
  const openOverlap = overlaps.find(isOpen);
  if (isOpen(segment) && openOverlap) {
    return { reason: 'timer_already_running', conflict: openOverlap };
  }
  if (overlaps.length > 0) {
    return { reason: 'overlap', conflict: overlaps[0] };
  }
  if ((segment.endAt ?? segment.startAt) > latestInstant) {
    return { reason: 'in_future' };
  }
  return null;
}

// A stop may come from a stale phone, so it sets only the end, and never a later one.
function applyStop(stored, { endAt, source }) {
  const isEarlierEnd = endAt < getEnd(stored) && endAt > stored.startAt;
  return isOpen(stored) || isEarlierEnd ? { ...stored, endAt, source } : stored;
}

// Closing and reopening are timer actions, not edits.
function isEdit(stored, write) {
  const isEndMoved = !isOpen(stored) && !isOpen(write) && write.endAt !== stored.endAt;
  return isEndMoved || write.type !== stored.type || write.startAt !== stored.startAt;
}

/**
 * Returns the segment that results from a write. Does not validate.
 * @param {object | null | undefined} stored The current segment; nullish if unknown or deleted.
 * @param {object} write `{ id, workOrderId, type, startAt, endAt, source, stop, changedAt }`.
 */
export function applySegmentWrite(stored, write) {
  const { id, workOrderId, type, startAt, endAt, source } = write;
  if (!stored) {
    return { id, workOrderId, type, startAt, endAt, source, editedAt: null };
  }
  if (write.stop && !isOpen(write)) {
    return applyStop(stored, write);
  }
  const editedAt = isEdit(stored, write) ? write.changedAt : stored.editedAt;
  return { ...stored, type, startAt, endAt, source, editedAt };
}

/** True if `write` stops the timer `stored`. No state of the order refuses such a write. */
export const isStopWrite = (stored, write) =>
  Boolean(stored) && (Boolean(write.stop) || (isOpen(stored) && !isOpen(write)));
