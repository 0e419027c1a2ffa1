import { findFreeIntervals } from './gaps.js';
import { findOverlaps, getEnd, isOpen, sortByStart, validateSegment } from './segments.js';
import { createDelete, createUpsert, planWrites } from './writePlan.js';

function isUnchanged(segments, { id, type, startAt, endAt }) {
  const stored = segments.find((segment) => segment.id === id);
  return stored?.type === type && stored.startAt === startAt && stored.endAt === endAt;
}

// Null if a conflict lies inside `entry` or around it: then they share no single boundary.
function getBoundaryWrites(entry, conflicts) {
  const writes = conflicts.map((conflict) => {
    const startsBefore = conflict.startAt < entry.startAt;
    const endsAfter = getEnd(conflict) > getEnd(entry);
    if (startsBefore === endsAfter) {
      return null;
    }
    return createUpsert(
      startsBefore ? { ...conflict, endAt: entry.startAt } : { ...conflict, startAt: entry.endAt },
    );
  });
  return writes.includes(null) ? null : writes;
}

function getSplitWrites(entry, [conflict], createId) {
  const isInside = conflict.startAt < entry.startAt && getEnd(entry) < getEnd(conflict);
  if (entry.type === conflict.type || !isInside) {
    return null;
  }
  // The second part keeps the id, so that a running timer stays the same record on every phone.
  return [
    createUpsert({ ...conflict, startAt: entry.endAt }),
    createUpsert({ ...conflict, id: createId(), endAt: entry.startAt, source: 'manual' }),
  ];
}

function getFixWrites(timesheet, entry, fixKind) {
  const conflicts = findOverlaps(entry, timesheet.segments);
  if (!fixKind || conflicts.length === 0) {
    return null;
  }
  return fixKind === 'split'
    ? getSplitWrites(entry, conflicts, timesheet.createId)
    : getBoundaryWrites(entry, conflicts);
}

/**
 * Plans saving an entered or edited segment.
 * @param {import('./writePlan.js').Timesheet} timesheet
 * @param {object} entry
 * @param {'split' | 'move_boundary'} [fixKind] How to make room for an overlapping entry.
 */
export function planEntry(timesheet, entry, fixKind) {
  if (isUnchanged(timesheet.segments, entry)) {
    return { writes: [] };
  }
  const fixWrites = getFixWrites(timesheet, entry, fixKind);
  // The editor allows no clock tolerance. With a fix, `planWrites` checks the overlaps.
  const violation = validateSegment(entry, fixWrites ? [] : timesheet.segments, timesheet.now);
  return violation ?? planWrites(timesheet, [...(fixWrites ?? []), createUpsert(entry)]);
}

function findTrimmedInterval({ segments, now }, entry) {
  if (isOpen(entry)) {
    const startAt = getEnd(findOverlaps(entry, segments).at(-1));
    return startAt <= now ? { startAt, endAt: null } : undefined;
  }
  const getLength = ({ startAt, endAt }) => endAt - startAt;
  return findFreeIntervals(entry, segments).sort((a, b) => getLength(b) - getLength(a))[0];
}

/**
 * Lists the ways to resolve the overlaps of `entry`: `trim` carries the entry's new interval,
 * `split` and `move_boundary` are arguments for `planEntry`.
 */
export function listOverlapFixes(timesheet, entry) {
  const conflicts = findOverlaps(entry, timesheet.segments);
  const canApply = (kind) => Boolean(planEntry(timesheet, entry, kind).writes);
  const trimmed = findTrimmedInterval(timesheet, entry);
  return [
    ...(trimmed ? [{ kind: 'trim', ...trimmed }] : []),
    ...['split', 'move_boundary'].filter(canApply).map((kind) => ({ kind, conflicts })),
  ];
}

/** Plans deleting the user's segment `segmentId`. */
export function planDelete(timesheet, segmentId) {
  const segments = timesheet.segments.filter(({ id }) => id === segmentId);
  return planWrites(timesheet, segments.map(createDelete));
}

/**
 * Checks which of a colleague's segments can become the user's own entries. A running one
 * becomes the user's running timer.
 * @returns {{segment: object, violation: object | null}[]}
 */
export function previewCopy({ segments, now }, colleagueSegments) {
  return sortByStart(colleagueSegments).map((segment) => ({
    segment,
    violation: validateSegment(segment, segments, now),
  }));
}

/** Plans copying the segments that `previewCopy` accepts. */
export function planCopy(timesheet, colleagueSegments) {
  const writes = previewCopy(timesheet, colleagueSegments)
    .filter(({ violation }) => !violation)
    .map(({ segment }) => createUpsert({ ...segment, id: timesheet.createId(), source: 'manual' }));
  return planWrites(timesheet, writes);
}
