import { applySegmentWrite, isFinished, isOpen, mergeRemarks } from '@sifon/rules';

// These functions mutate `draft`: `{ orders, segments }`, two maps by id that `buildView` owns.

function overlaySegment(draft, item, user, isPending) {
  if (item.op === 'delete') {
    draft.segments.delete(item.recordId);
    return;
  }
  const segment =
    item.result?.record ??
    applySegmentWrite(draft.segments.get(item.recordId), { ...item.payload, id: item.recordId });
  draft.segments.set(segment.id, {
    ...segment,
    userId: user.id,
    userName: user.displayName,
    blocksFinish: isOpen(segment),
    isPending,
  });
}

function getPaymentFields({ recordId, payload }, user, isPending) {
  const { amountCents, method, note } = payload;
  const author = { recordedBy: user.id, recordedByName: user.displayName };
  return { payment: { id: recordId, amountCents, method, note, ...author, isPending } };
}

function getFinishFields(order, { payload, result }) {
  return (
    result?.record ?? {
      status: isFinished(order) ? order.status : 'finished',
      closingRemark: mergeRemarks(order.closingRemark, payload.closingRemark),
    }
  );
}

function getOrderFields(order, item, user, isPending) {
  switch (item.entity) {
    case 'payment':
      return getPaymentFields(item, user, isPending);
    case 'finish':
      return getFinishFields(order, item);
    default:
      return item.op === 'upsert' && order.status === 'ready' ? { status: 'in_progress' } : {};
  }
}

/** Applies a write that is waiting or that the server stored. */
export function overlayWrite(draft, item, user, isPending) {
  if (item.entity === 'time_segment') {
    overlaySegment(draft, item, user, isPending);
  }
  const order = draft.orders.get(item.workOrderId);
  if (order) {
    Object.assign(order, getOrderFields(order, item, user, isPending), { isPending });
  }
}

/** Applies an answered write, and what the answer revealed about its order. */
export function overlayAcknowledgement(draft, acknowledgement, user) {
  const { isStored, reason } = acknowledgement.result;
  if (isStored) {
    overlayWrite(draft, acknowledgement, user, false);
  }
  const order = draft.orders.get(acknowledgement.workOrderId);
  if (order && reason === 'order_changed') {
    order.isWithdrawn = true;
  }
  if (order && reason === 'order_finished' && !isFinished(order)) {
    order.status = 'finished';
  }
}
