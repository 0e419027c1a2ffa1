// A notice is a refused outbox item with its `reason` and `status`, or, with entity `order`,
// the message that the office withdrew an order. There is at most one per record.
//
// `isRunning` marks a timer whose start the server refused. It keeps running on this phone, so that
// its stop gives the office the whole interval. Only such a notice can be `isHidden`.

export const isSameRecord = (a, b) => a.entity === b.entity && a.recordId === b.recordId;

/** True for a write that starts, reopens or edits a running timer. */
export const isOpenSegmentWrite = ({ entity, op, payload }) =>
  entity === 'time_segment' && op === 'upsert' && payload.endAt === null;

/** True if `laterWrite` replaces the values of `write`. A stop sets only the end of its timer. */
export const isSupersededBy = (write, laterWrite) =>
  isSameRecord(write, laterWrite) && !(laterWrite.payload.stop && isOpenSegmentWrite(write));

/** Returns `notices` without the one about the record of `item`. */
export const removeNotice = (notices, item) =>
  notices.filter((notice) => !isSameRecord(notice, item));

export const addNotice = (notices, notice) => [...removeNotice(notices, notice), notice];

export function createOrderNotice({ workOrderId, customerName }) {
  return { id: workOrderId, entity: 'order', recordId: workOrderId, workOrderId, customerName };
}
