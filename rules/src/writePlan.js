import { CLOCK_CORRECTION_THRESHOLD_MS, SERVER_CLOCK_TOLERANCE_MS } from './constants.js';
import { applySegmentWrite, isOpen, validateSegment } from './segments.js';

/**
 * What the phone knows of one user's time. Every `plan…` function takes it as its first argument.
 * @typedef {object} Timesheet
 * @property {object[]} segments The user's segments, on any order.
 * @property {Set<string>} editableOrderIds Orders that are neither finished nor withdrawn.
 * @property {number} now
 * @property {() => string} createId
 */

/**
 * Either the writes to queue, in order, or the reason why there are none.
 * @typedef {{writes: object[]} | {reason: string, conflict?: object}} Plan
 */

// What remains of the server's tolerance when the phone's clock is fast but left uncorrected.
const PHONE_CLOCK_TOLERANCE_MS = SERVER_CLOCK_TOLERANCE_MS - CLOCK_CORRECTION_THRESHOLD_MS;

export const createUpsert = (segment) => ({ op: 'upsert', segment });
export const createStop = (segment) => ({ op: 'upsert', segment, stop: true });
export const createDelete = (segment) => ({ op: 'delete', segment });

function isStopOrDiscard(stored, write) {
  return Boolean(stored) && isOpen(stored) && (write.op === 'delete' || !isOpen(write.segment));
}

/** Returns `segments` after `write`. */
export function applyWrite(segments, write, now) {
  const { op, segment, stop } = write;
  const otherSegments = segments.filter(({ id }) => id !== segment.id);
  if (op === 'delete') {
    return otherSegments;
  }
  const stored = segments.find(({ id }) => id === segment.id);
  return [...otherSegments, applySegmentWrite(stored, { ...segment, stop, changedAt: now })];
}

function validateWrite({ segments, editableOrderIds, now }, write) {
  const stored = segments.find(({ id }) => id === write.segment.id);
  if (!editableOrderIds.has(write.segment.workOrderId) && !isStopOrDiscard(stored, write)) {
    return { reason: 'order_finished' };
  }
  return write.op === 'delete'
    ? null
    : validateSegment(write.segment, segments, now + PHONE_CLOCK_TOLERANCE_MS);
}

/**
 * Validates each write on the result of the previous ones, as the server will.
 * @returns {Plan}
 */
export function planWrites(timesheet, writes) {
  let { segments } = timesheet;
  for (const write of writes) {
    const violation = validateWrite({ ...timesheet, segments }, write);
    if (violation) {
      return violation;
    }
    segments = applyWrite(segments, write, timesheet.now);
  }
  return { writes };
}

/** Returns the writes that restore `previousSegments` after `writes` were applied to them. */
export function invertWrites(previousSegments, writes) {
  return [...writes].reverse().map(({ segment }) => {
    const previous = previousSegments.find(({ id }) => id === segment.id);
    return previous ? createUpsert(previous) : createDelete(segment);
  });
}
