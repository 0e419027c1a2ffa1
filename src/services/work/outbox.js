import { isSupersededBy } from './notices.js';

/** Returns the `Timesheet` that the rules plan on, from a `WorkStore.update` context. */
export function getTimesheet({ view, now, createId }) {
  const editableOrders = Object.values(view.orders).filter((order) => order.isEditable);
  const editableOrderIds = new Set(editableOrders.map(({ id }) => id));
  return { segments: view.ownSegments, editableOrderIds, now, createId };
}

/** Converts a write of the time rules to outbox form. A delete keeps the values for a notice. */
export function toOutboxWrite({ op, segment, stop }) {
  const { id, workOrderId, type, startAt, endAt, source } = segment;
  const payload = { workOrderId, type, startAt, endAt, source, ...(stop && { stop }) };
  return { entity: 'time_segment', recordId: id, workOrderId, op, payload };
}

/**
 * Returns the `WorkStore.update` result that queues `writes`. A write removes the notice that it
 * supersedes, and ends the chance to undo the previous tap.
 */
export function enqueueWrites({ records, view, now, createId }, writes) {
  const items = writes.map(({ entity, recordId, workOrderId, customerName, op, payload }) => ({
    id: createId(),
    entity,
    recordId,
    workOrderId,
    // A notice must name its order, also when that is no longer cached.
    customerName: view.orders[workOrderId]?.customer.name ?? customerName ?? null,
    op,
    payload: { changedAt: now, ...payload },
    createdAt: now,
    attempts: 0,
  }));
  return {
    records: {
      ...records,
      outbox: [...records.outbox, ...items],
      notices: records.notices.filter(
        (notice) => !items.some((item) => isSupersededBy(notice, item)),
      ),
    },
    undo: null,
  };
}

/** Queues the writes of a plan from the time rules, or passes on its `reason` or `question`. */
export function enqueuePlan(context, { writes = [], ...rejection }) {
  return writes.length > 0 ? enqueueWrites(context, writes.map(toOutboxWrite)) : rejection;
}
