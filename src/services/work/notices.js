// A notice is a refused outbox item with its `reason` and `status`, or, with entity `order`,
// the message that the office withdrew an order. There is at most one per record.

const ORDER_STATE_REASONS = ['order_changed', 'order_finished'];

/** Returns `notices` without the one about the record of `item`. */
export const removeNotice = (notices, { entity, recordId }) =>
  notices.filter((notice) => notice.entity !== entity || notice.recordId !== recordId);

export const addNotice = (notices, notice) => [...removeNotice(notices, notice), notice];

export function createOrderNotice({ workOrderId, customerName }) {
  return { id: workOrderId, entity: 'order', recordId: workOrderId, workOrderId, customerName };
}

/**
 * True for a start that was refused only because of its order. That timer keeps running on the
 * phone, so that its stop gives the office the whole interval.
 */
export function isRefusedRunningTimer({ entity, op, payload, reason }) {
  const isStart = entity === 'time_segment' && op === 'upsert' && payload.endAt === null;
  return isStart && ORDER_STATE_REASONS.includes(reason);
}
