// What a worker does. Each tap gets the phone and the step, with a `stepNumber` that makes amounts
// and remarks unique. It returns nothing if the screen would not offer it, else the service's
// `result` and the `expected` values that a result of `{}` promises to have queued.
import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@sifon/rules';

export const pickItem = (items, index) => items[index % items.length];

const listEditableOrders = (phone) =>
  Object.values(phone.view.orders).filter(({ isEditable }) => isEditable);

const listRefusals = (phone) => phone.notices.filter(({ entity }) => entity !== 'order');

// Runs `action`, and again with an answer if it asks when the running timer really ended.
async function runWithRealEnd(phone, { minutes, variant }, action) {
  const result = await action();
  if (!result.question) {
    return result;
  }
  const now = phone.services.clock.now();
  const answers = [
    { endAt: phone.view.running.startAt + minutes * MINUTE_MS },
    { startAt: now - minutes * MINUTE_MS, endAt: now },
    { discard: true },
  ];
  return action(pickItem(answers, variant));
}

function saveSegment(phone, segment, fixKind) {
  const { type, startAt, endAt } = segment;
  return {
    result: phone.session.time.saveEntry(segment, fixKind),
    expected: { type, startAt, endAt },
  };
}

export const TAPS = {
  startTimer(phone, step) {
    const order = pickItem(listEditableOrders(phone), step.orderIndex);
    const { running } = phone.view;
    if (!order || (running?.workOrderId === order.id && running.type === step.type)) {
      return undefined;
    }
    const answers = { isDateConfirmed: true, isSwitchConfirmed: true };
    const start = (realEnd) => phone.startTimer(order, step.type, { ...answers, realEnd });
    return {
      result: runWithRealEnd(phone, step, start),
      expected: { workOrderId: order.id, type: step.type, endAt: null },
    };
  },

  stopTimer(phone, step) {
    const { running } = phone.view;
    return (
      running && {
        result: runWithRealEnd(phone, step, (realEnd) => phone.stopTimer(realEnd)),
        expected: { workOrderId: running.workOrderId, type: running.type },
      }
    );
  },

  stopAndUndo(phone, step) {
    const stop = TAPS.stopTimer(phone, step);
    return stop && { result: stop.result.then(() => phone.session.time.undoTimerAction()) };
  },

  changeTimerStart(phone, { minutes, variant }) {
    const { running } = phone.view;
    const startAt = running?.startAt + pickItem([-minutes, -minutes, 1], variant) * MINUTE_MS;
    const options = { isReplacing: variant % 4 === 0 };
    return (
      running && {
        result: phone.session.time.changeTimerStart(startAt, options),
        expected: { startAt },
      }
    );
  },

  addEntry(phone, { orderIndex, type, minutes, variant }) {
    const order = pickItem(listEditableOrders(phone), orderIndex);
    const endAt = phone.services.clock.now() - 3 * variant * MINUTE_MS;
    const entry = { id: randomUUID(), type, startAt: endAt - minutes * MINUTE_MS, endAt };
    return (
      order &&
      saveSegment(phone, { ...entry, workOrderId: order.id, source: 'manual' }, 'move_boundary')
    );
  },

  editEntry(phone, { type, minutes, variant }) {
    const segment = pickItem(phone.view.ownSegments, variant);
    const startAt = segment?.startAt - minutes * MINUTE_MS;
    return segment && saveSegment(phone, { ...segment, type, startAt }, 'move_boundary');
  },

  splitSegment(phone, { variant }) {
    const segment = pickItem(phone.view.ownSegments, variant);
    const startAt = segment?.startAt + MINUTE_MS;
    const entry = { id: randomUUID(), type: 'break', startAt, endAt: startAt + MINUTE_MS };
    return segment && saveSegment(phone, { ...segment, ...entry }, 'split');
  },

  deleteEntry(phone, { variant }) {
    const segment = pickItem(phone.view.ownSegments, variant);
    return (
      segment && {
        result: phone.session.time.deleteEntry(segment.id),
        expected: { startAt: segment.startAt },
      }
    );
  },

  savePayment(phone, { orderIndex, variant, stepNumber }) {
    const order = pickItem(Object.values(phone.view.orders), orderIndex);
    const expected = { amountCents: 5000 + stepNumber, method: 'cash' };
    const payment = { ...expected, orderId: order?.id, isForReview: variant % 2 === 0 };
    return order && { result: phone.session.orders.savePayment(payment), expected };
  },

  finishOrder(phone, step) {
    const startedOrders = listEditableOrders(phone).filter(({ status }) => status !== 'ready');
    const order = pickItem(startedOrders, step.orderIndex);
    const remark = `Remark ${step.stepNumber}`;
    const finish = (realEnd) => phone.finishOrder(order, { remark, stopTimer: true, realEnd });
    return (
      order && { result: runWithRealEnd(phone, step, finish), expected: { closingRemark: remark } }
    );
  },

  resendNotice(phone, { variant }) {
    const notice = pickItem(listRefusals(phone), variant);
    return notice && { result: phone.session.notices.resendNotice(notice.id), expected: {} };
  },

  correctNotice(phone, { variant }) {
    const notices = listRefusals(phone).filter(({ entity }) => entity === 'time_segment');
    const notice = pickItem(notices, variant);
    const segment = notice && phone.session.notices.getSegmentToCorrect(notice);
    return (
      notice && { result: phone.saveEntry({ id: notice.workOrderId }, segment, 'move_boundary') }
    );
  },

  dismissNotice(phone, { variant }) {
    const notice = pickItem(phone.notices, variant);
    return (
      notice && { result: phone.session.notices.dismissNotice(notice.id), dismissedId: notice.id }
    );
  },
};
