import { isFinished, isOpen } from '@sifon/rules';
import isEqual from 'fast-deep-equal';
import buildView from '../work/buildView.js';
import { addNotice, createOrderNotice } from '../work/notices.js';
import { listFetchedOrders } from '../work/snapshot.js';

/**
 * Returns the records after a fetch.
 * @param {object} context A `WorkStore.update` context.
 * @param {object[]} days Today and tomorrow, as fetched.
 * @param {Set<object>} includedAcknowledgements Those that existed when the fetch began. Later
 *   ones stay on top of the snapshot, because the server may have read before it stored them.
 */
export default function applyFetch({ records, user, now }, days, includedAcknowledgements) {
  const [{ date: today, ownSegments }] = days;
  const fetchedOrderIds = new Set(listFetchedOrders(days).map(({ id }) => id));
  const acknowledgements = records.acknowledgements.filter(
    (acknowledgement) => !includedAcknowledgements.has(acknowledgement),
  );

  const confirmedView = buildView({ ...records, outbox: [] }, user);
  const missingOrders = Object.values(confirmedView.orders).filter(
    ({ id }) => !fetchedOrderIds.has(id),
  );

  // An order that left the schedule stays cached for the rest of that day, so that an open form can
  // still be saved, and for as long as local work refers to it.
  const referencedOrderIds = new Set(
    [...ownSegments, ...records.outbox, ...acknowledgements, ...records.notices].map(
      ({ workOrderId }) => workOrderId,
    ),
  );
  const departedOrders = missingOrders
    .map((order) => ({
      ...order,
      // The user's own segments come with every fetch, and an open one would stay open here.
      timeSegments: order.timeSegments.filter(
        (segment) => segment.userId !== user.id && !isOpen(segment),
      ),
      isDeparted: true,
      departureDate: order.departureDate ?? today,
      isWithdrawn: order.isWithdrawn || order.date >= today,
    }))
    .filter(
      (order) =>
        order.date >= today || order.departureDate === today || referencedOrderIds.has(order.id),
    );

  const needsNotice = (order) => !order.isWithdrawn && !isFinished(order) && order.date >= today;
  const isRestored = ({ entity, workOrderId }) =>
    entity === 'order' &&
    fetchedOrderIds.has(workOrderId) &&
    !acknowledgements.some((acknowledgement) => acknowledgement.workOrderId === workOrderId);
  const finishedOrderIds = new Set(
    listFetchedOrders(days)
      .filter(isFinished)
      .map(({ id }) => id),
  );
  const isFinishedByColleague = ({ reason, workOrderId }) =>
    reason === 'timer_running' && finishedOrderIds.has(workOrderId);
  const notices = missingOrders
    .filter(needsNotice)
    .map((order) => createOrderNotice({ workOrderId: order.id, customerName: order.customer.name }))
    .reduce(addNotice, records.notices)
    .filter((notice) => !isRestored(notice) && !isFinishedByColleague(notice));

  const snapshot = { days, departedOrders };
  return {
    ...records,
    snapshot: isEqual(snapshot, records.snapshot) ? records.snapshot : snapshot,
    syncedAt: now,
    acknowledgements,
    notices,
  };
}
