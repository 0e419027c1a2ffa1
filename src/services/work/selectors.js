import {
  canAppendRemark,
  getFinishBlockers,
  isFinished,
  shiftDate,
  STILL_OPEN_DAYS,
  toDateString,
} from '@sifon/rules';

const compareOrders = (a, b) =>
  a.date === b.date ? a.sequence - b.sequence : Date.parse(a.date) - Date.parse(b.date);

/** Lists the orders of one day, by sequence. */
export function selectDayOrders({ view }, date) {
  return Object.values(view.orders)
    .filter((order) => order.date === date && order.isListed)
    .sort(compareOrders);
}

/** Returns the first editable order of `date` from the last one worked on, else a skipped one. */
export function selectNextOrder(state, date) {
  const orders = selectDayOrders(state, date);
  const lastOrderId = state.view.ownSegments.at(-1)?.workOrderId;
  const lastIndex = orders.findIndex(({ id }) => id === lastOrderId);
  return (
    orders.find((order, index) => order.isEditable && index >= lastIndex) ??
    orders.find((order) => order.isEditable)
  );
}

/** Lists past orders whose finish by `userId` the server received `today`. */
export function selectPastOrdersReceived({ view }, today, userId) {
  return Object.values(view.orders)
    .filter((order) => order.date < today && isFinished(order) && order.finishedBy === userId)
    .filter((order) => order.finishReceivedAt && toDateString(order.finishReceivedAt) === today)
    .sort(compareOrders);
}

/** Lists past orders that the user started and did not finish, or that still wait to sync. */
export function selectStillOpenOrders({ view }, today, userId) {
  const oldestDate = shiftDate(today, -STILL_OPEN_DAYS);
  const isStillOpen = (order) =>
    order.date >= oldestDate &&
    order.status === 'in_progress' &&
    order.timeSegments.some((segment) => segment.userId === userId);
  return Object.values(view.orders)
    .filter((order) => order.date < today && order.isListed)
    .filter((order) => order.isPending || isStillOpen(order))
    .sort(compareOrders);
}

/** Lists the notices to show: all of them, or those of `orderId`. */
export function selectNotices({ records }, orderId) {
  return records.notices.filter(
    (notice) => !notice.isHidden && (!orderId || notice.workOrderId === orderId),
  );
}

/** Lists the remark drafts that a finished order lacks: all of them, or that of `orderId`. */
export function selectUnsentRemarks({ records, view }, orderId) {
  return records.drafts
    .filter(({ id }) => view.orders[id] && (!orderId || id === orderId))
    .filter(({ id, remark }) => canAppendRemark(view.orders[id], remark));
}

/**
 * For a finish that a timer blocked: the names of those whose timer runs on the order, or null
 * until a fetch has followed the refusal.
 */
export function selectBlockingUserNames({ records, view }, notice) {
  const order = view.orders[notice.workOrderId];
  const isStale = records.acknowledgements.some(({ id }) => id === notice.id);
  if (notice.reason !== 'timer_running' || !order || isStale) {
    return null;
  }
  return getFinishBlockers(order, order.date).flatMap(({ segment }) => segment?.userName ?? []);
}
