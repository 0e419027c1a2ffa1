import { isOpen } from './segments.js';

export const isFinished = (order) => order.status === 'finished' || order.status === 'invoiced';

/**
 * Lists what prevents finishing `order`, in the order that the API reports it.
 * @param {{date: string, timeSegments: object[]}} order An open segment with
 *   `blocksFinish: false` belongs to a user who is disabled or no longer assigned.
 * @param {string} today The user's date, as `YYYY-MM-DD`.
 * @returns {{reason: string, segment?: object}[]}
 */
export function getFinishBlockers(order, today) {
  const blockers = [];
  if (order.date > today) {
    blockers.push({ reason: 'not_due' });
  }
  for (const segment of order.timeSegments) {
    if (isOpen(segment) && segment.blocksFinish !== false) {
      blockers.push({ reason: 'timer_running', segment });
    }
  }
  if (!order.timeSegments.some((segment) => segment.type === 'work')) {
    blockers.push({ reason: 'no_work_time' });
  }
  return blockers;
}

/** Appends `newRemark` to `storedRemark` on a new line, unless it is blank or already there. */
export function mergeRemarks(storedRemark, newRemark) {
  const addition = newRemark?.trim();
  if (!addition) {
    return storedRemark ?? null;
  }
  if (!storedRemark) {
    return addition;
  }
  const isRepeat = `\n${storedRemark}\n`.includes(`\n${addition}\n`);
  return isRepeat ? storedRemark : `${storedRemark}\n${addition}`;
}

/** True if `order` is finished, not yet invoiced, and lacks `remark`. */
export const canAppendRemark = (order, remark) =>
  order.status === 'finished' && mergeRemarks(order.closingRemark, remark) !== order.closingRemark;
