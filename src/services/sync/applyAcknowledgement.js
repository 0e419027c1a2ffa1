import { isOpen, MINUTE_MS } from '@sifon/rules';
import buildView from '../work/buildView.js';
import {
  addNotice,
  createOrderNotice,
  isOpenSegmentWrite,
  isSameRecord,
  isSupersededBy,
  removeNotice,
} from '../work/notices.js';
import { enqueueWrites } from '../work/outbox.js';

const ORDER_STATE_REASONS = ['order_changed', 'order_finished'];

function isOpenOnServer({ records, user }, segmentId) {
  const { ownSegments } = buildView({ ...records, outbox: [], notices: [] }, user);
  return ownSegments.some((segment) => segment.id === segmentId && isOpen(segment));
}

function getTimerFlags(context, item, reason) {
  if (!isOpenSegmentWrite(item) || isOpenOnServer(context, item.recordId)) {
    return {};
  }
  // Hidden because the user can correct nothing about the order.
  if (ORDER_STATE_REASONS.includes(reason)) {
    return { isRunning: true, isHidden: true };
  }
  // A timer under a minute counts as 0:00, so the server's state replaces it.
  const hasWaitingStop = context.records.outbox.some((other) => isSameRecord(other, item));
  return { isRunning: hasWaitingStop || context.now - item.payload.startAt >= MINUTE_MS };
}

function addRefusalNotice(context, item, { reason, status }) {
  const { records } = context;
  if (records.outbox.some((laterItem) => isSupersededBy(item, laterItem))) {
    return records;
  }
  const notice = { ...item, reason, status, ...getTimerFlags(context, item, reason) };
  return { ...records, notices: addNotice(records.notices, notice) };
}

// The server stores only the end of a stop, and then counts the timer's refused write as resolved.
// Sent again as a closed segment, that write is either stored or refused with all of its minutes.
function resendRefusedTimerWrite(context, item, { record }) {
  const { records } = context;
  const notice = item.payload.stop && records.notices.find((other) => isSameRecord(other, item));
  if (!notice) {
    return records;
  }
  const payload = { ...notice.payload, endAt: (notice.isRunning ? item.payload : record).endAt };
  const isStored = ['type', 'startAt', 'endAt'].every((name) => payload[name] === record[name]);
  return isStored
    ? { ...records, notices: removeNotice(records.notices, notice) }
    : enqueueWrites(context, [{ ...notice, payload }]).records;
}

/** Returns the records after the server answered the outbox `item` with `result`. */
export default function applyAcknowledgement(context, item, result) {
  const { outbox, acknowledgements, notices, drafts } = context.records;
  const isStoredFinish = item.entity === 'finish' && result.isStored;
  const isNewlyWithdrawn =
    result.reason === 'order_changed' && !context.view.orders[item.workOrderId]?.isWithdrawn;
  const records = {
    ...context.records,
    outbox: outbox.filter(({ id }) => id !== item.id),
    acknowledgements: [...acknowledgements, { ...item, result }],
    notices: isNewlyWithdrawn ? addNotice(notices, createOrderNotice(item)) : notices,
    drafts: isStoredFinish ? drafts.filter(({ id }) => id !== item.workOrderId) : drafts,
  };
  const applyResult = result.isStored ? resendRefusedTimerWrite : addRefusalNotice;
  return applyResult({ ...context, records }, item, result);
}
