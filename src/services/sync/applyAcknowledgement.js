import { addNotice, createOrderNotice, removeNotice } from '../work/notices.js';

function getNotices({ records, view }, item, { isStored, reason, status }) {
  const isSuperseded = records.outbox.some(
    (other) => other.recordId === item.recordId && other.id !== item.id,
  );
  const notices =
    isStored || isSuperseded
      ? removeNotice(records.notices, item)
      : addNotice(records.notices, { ...item, reason, status });
  const isNewlyWithdrawn =
    reason === 'order_changed' && !view.orders[item.workOrderId]?.isWithdrawn;
  return isNewlyWithdrawn ? addNotice(notices, createOrderNotice(item)) : notices;
}

/** Returns the records after the server answered the outbox `item` with `result`. */
export default function applyAcknowledgement(context, item, result) {
  const { records } = context;
  const isStoredFinish = item.entity === 'finish' && result.isStored;
  return {
    ...records,
    outbox: records.outbox.filter(({ id }) => id !== item.id),
    acknowledgements: [...records.acknowledgements, { ...item, result }],
    notices: getNotices(context, item, result),
    drafts: isStoredFinish
      ? records.drafts.filter(({ id }) => id !== item.workOrderId)
      : records.drafts,
  };
}
