import {
  applyWrite,
  canAppendRemark,
  isColleaguePayment,
  isFinished,
  planStop,
  validateAmount,
} from '@sifon/rules';
import checkFinish from './finishCheck.js';
import { enqueueWrites, getTimesheet, toOutboxWrite } from './outbox.js';

const isSamePayment = (a, b) =>
  a.amountCents === b.amountCents && a.method === b.method && a.note === b.note;

function planPayment(context, { orderId, amountCents, method, note, isForReview }) {
  const { records, view, user, createId } = context;
  const order = view.orders[orderId];
  if (!order) {
    return { reason: 'order_changed' };
  }
  const ownPayment = order.payment?.recordedBy === user.id ? order.payment : null;
  // A withdrawn order still takes the money that was collected for it.
  if (!isForReview && isFinished(order)) {
    return { reason: 'order_finished' };
  }
  if (!isForReview && isColleaguePayment(order.payment, user.id)) {
    return { reason: 'payment_exists' };
  }
  const payload = { workOrderId: orderId, amountCents, method, note: note?.trim() || null };
  if (ownPayment && isSamePayment(ownPayment, payload)) {
    return {};
  }
  const refusedPayment = records.notices.find(
    (notice) => notice.entity === 'payment' && notice.workOrderId === orderId,
  );
  const recordId = ownPayment?.id ?? refusedPayment?.recordId ?? createId();
  const write = { entity: 'payment', recordId, workOrderId: orderId, op: 'upsert', payload };
  return validateAmount(amountCents) ?? enqueueWrites(context, [write]);
}

function createFinishWrite(orderId, remark) {
  const payload = { closingRemark: remark.trim() || null };
  return { entity: 'finish', recordId: orderId, workOrderId: orderId, op: 'upsert', payload };
}

function planFinish(context, { orderId, remark = '', stopTimer, realEnd }) {
  const { view, now } = context;
  const order = view.orders[orderId];
  if (!order || order.isWithdrawn) {
    return { reason: 'order_changed' };
  }
  if (isFinished(order)) {
    return {};
  }
  const isStopping = stopTimer && view.running?.workOrderId === orderId;
  const stopPlan = isStopping ? planStop(getTimesheet(context), { realEnd }) : { writes: [] };
  if (!stopPlan.writes) {
    return stopPlan;
  }
  const [stop] = stopPlan.writes;
  const stopWrites = stopPlan.writes.map(toOutboxWrite);
  const timeSegments = stop ? applyWrite(order.timeSegments, stop, now) : order.timeSegments;
  const [blocker] = checkFinish({ ...order, timeSegments }, context).blockers;
  if (blocker) {
    // The stop counts even if something else still blocks the finish.
    return { ...(stop && enqueueWrites(context, stopWrites)), reason: blocker.reason };
  }
  return enqueueWrites(context, [...stopWrites, createFinishWrite(orderId, remark)]);
}

/** Payments and finishing. Actions resolve like those of `TimeService`. */
export default class OrderService {
  #store;
  #sync;

  constructor(store, sync) {
    this.#store = store;
    this.#sync = sync;
  }

  /**
   * @param {object} payment `{ orderId, amountCents, method, note }`. With `isForReview` it is
   *   queued even if a colleague finished the order or recorded a payment meanwhile.
   */
  savePayment(payment) {
    return this.#store.update((context) => planPayment(context, payment));
  }

  /** @param {object} finish `{ orderId, remark }`; `stopTimer` and `realEnd` stop the timer first. */
  finishOrder(finish) {
    const isOnline = this.#sync.state.getState().status === 'online';
    return this.#store.update((context) => planFinish({ ...context, isOnline }, finish));
  }

  /** Adds `remark` to an order that a colleague finished while the user was writing it. */
  appendRemark(orderId, remark) {
    return this.#store.update((context) =>
      canAppendRemark(context.view.orders[orderId], remark)
        ? enqueueWrites(context, [createFinishWrite(orderId, remark)])
        : {},
    );
  }

  getRemarkDraft(orderId) {
    const { drafts } = this.#store.state.getState().records;
    return drafts.find(({ id }) => id === orderId)?.remark ?? '';
  }

  /** Keeps the closing remark until the server has stored the finish. */
  saveRemarkDraft(orderId, remark) {
    return this.#store.update(({ records }) => {
      const otherDrafts = records.drafts.filter(({ id }) => id !== orderId);
      return { records: { ...records, drafts: [...otherDrafts, { id: orderId, remark }] } };
    });
  }
}
