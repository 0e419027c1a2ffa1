import { isFinished } from '@sifon/rules';
import { ApiError } from '../../ApiError.js';

function getLateReason(order) {
  if (order.isChangedByOffice) {
    return 'order_changed';
  }
  return isFinished(order) ? 'order_finished' : null;
}

/**
 * Returns what the state of the write's order means for the caller.
 * @param {import('../WriteService.js').WriteContext} context
 * @returns {{isClosed: boolean, lateReason: string | null}} `isClosed`: the order is
 *   invoiced, or the caller finished it. `lateReason`: why a record stored now is late.
 * @throws {ApiError} `order_changed` if the caller may not write to the order, or it is unknown.
 */
export function checkOrderAccess({ caller, workOrder: order }) {
  if (!order) {
    throw new ApiError('order_changed');
  }
  const isFinishedByCaller = isFinished(order) && order.finishedBy === caller.userId;
  return {
    isClosed: order.status === 'invoiced' || isFinishedByCaller,
    lateReason: getLateReason(order),
  };
}
