import { findRunningSegment, isFinished, sortByStart } from '@sifon/rules';
import isEqual from 'fast-deep-equal';
import { overlayAcknowledgement, overlayWrite } from './overlay.js';
import { listFetchedOrders } from './snapshot.js';

function indexSnapshot({ days, departedOrders }) {
  const orders = new Map();
  const segments = new Map((days[0]?.ownSegments ?? []).map((segment) => [segment.id, segment]));
  for (const order of [...departedOrders, ...listFetchedOrders(days)]) {
    orders.set(order.id, { isWithdrawn: false, ...order, isPending: false, timeSegments: [] });
    order.timeSegments.forEach((segment) => segments.set(segment.id, segment));
  }
  return { orders, segments };
}

// Unchanged parts keep their identity, so that memoized components skip them.
const reuseIfEqual = (previous, next) => (isEqual(previous, next) ? previous : next);

/**
 * Derives what the screens show: the last server state, then the answered writes that it may not
 * include, then the waiting writes.
 * @param {import('../database/recordQueries.js').Records} records
 */
export default function buildView(records, user, previousView) {
  const { snapshot, acknowledgements, outbox, notices } = records;
  const viewState = indexSnapshot(snapshot);
  acknowledgements.forEach((item) => overlayAcknowledgement(viewState, item, user));
  notices
    .filter(({ isRunning }) => isRunning)
    .forEach((item) => overlayWrite(viewState, item, user, false));
  outbox.forEach((item) => overlayWrite(viewState, item, user, true));

  const segments = sortByStart(viewState.segments.values());
  segments.forEach((segment) =>
    viewState.orders.get(segment.workOrderId)?.timeSegments.push(segment),
  );
  const ownSegments = segments.filter((segment) => segment.userId === user.id);

  const unsettledOrderIds = new Set(
    [...outbox, ...acknowledgements, ...notices].map((item) => item.workOrderId),
  );
  const orders = {};
  for (const order of viewState.orders.values()) {
    // The server omits a past order until it has the user's time on it.
    order.isListed = !order.isWithdrawn && (!order.isDeparted || unsettledOrderIds.has(order.id));
    order.isEditable = !order.isWithdrawn && !isFinished(order);
    orders[order.id] = reuseIfEqual(previousView?.orders[order.id], order);
  }

  return {
    orders: reuseIfEqual(previousView?.orders, orders),
    ownSegments: reuseIfEqual(previousView?.ownSegments, ownSegments),
    running: reuseIfEqual(previousView?.running, findRunningSegment(ownSegments)),
  };
}
