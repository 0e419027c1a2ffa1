import { applySegmentWrite, isFinished, isOpen, mergeRemarks } from '@sifon/rules';

// These functions mutate `viewState`: `{ orders, segments }`, two maps by id owned by `buildView`.

function overlaySegment(viewState, item, user, isPending) {
  if (item.op === 'delete') {
    viewState.segments.delete(item.recordId);
    return;
  }
  const segment =
    item.result?.record ??
    applySegmentWrite(viewState.segments.get(item.recordId), {
      ...item.payload,
      id: item.recordId,
    });
  viewState.segments.set(segment.id, {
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
export function overlayWrite(viewState, item, user, isPending) {
  if (item.entity === 'time_segment') {
    overlaySegment(viewState, item, user, isPending);
  }
  const order = viewState.orders.get(item.workOrderId);
  if (order) {
    Object.assign(order, getOrderFields(order, item, user, isPending), { isPending });
  }
}

/** Applies an answered write, and what the answer revealed about its order. */
export function overlayAcknowledgement(viewState, acknowledgement, user) {
  const { isStored, reason } = acknowledgement.result;
  if (isStored) {
    overlayWrite(viewState, acknowledgement, user, false);
  }
  const order = viewState.orders.get(acknowledgement.workOrderId);
  if (order && reason === 'order_changed') {
    order.isWithdrawn = true;
  }
  if (order && reason === 'order_finished' && !isFinished(order)) {
    order.status = 'finished';
  }
}
