import {
  invertWrites,
  listOverlapFixes,
  planCopy,
  planDelete,
  planEntry,
  planStart,
  planStartChange,
  planStop,
  planWrites,
  UNDO_WINDOW_MS,
} from '@sifon/rules';
import { enqueuePlan, getTimesheet } from './outbox.js';

// Undo is not offered if it would reopen a segment on a read-only order.
function enqueueWithUndo(context, plan, action) {
  const { view, now } = context;
  const result = enqueuePlan(context, plan);
  const isEditable = ({ segment }) => view.orders[segment.workOrderId]?.isEditable;
  if (!result.records || !plan.writes.every(isEditable)) {
    return result;
  }
  const writes = invertWrites(view.ownSegments, plan.writes);
  return { ...result, undo: { writes, action, createdAt: now } };
}

// An editor that was open when its order became read-only still saves, for the office to review.
function allowEntryOrder(timesheet, { workOrderId, isForReview }) {
  return isForReview
    ? { ...timesheet, editableOrderIds: new Set([...timesheet.editableOrderIds, workOrderId]) }
    : timesheet;
}

/** True within `UNDO_WINDOW_MS` of the action that created `undo`. */
export const isUndoAvailable = (undo, now) =>
  undo !== null && Math.abs(now - undo.createdAt) < UNDO_WINDOW_MS;

/**
 * The timer and the time entries. Each action resolves with `{}` once it is on disk, or with the
 * `{ reason }` or `{ question }` of the time rules.
 */
export default class TimeService {
  #store;

  constructor(store) {
    this.#store = store;
  }

  startTimer({ orderId, type, ...answers }) {
    return this.#store.update((context) => {
      const order = context.view.orders[orderId];
      if (!order?.isEditable) {
        return { reason: order && !order.isWithdrawn ? 'order_finished' : 'order_changed' };
      }
      const action = { order, type, today: context.today, ...answers };
      return enqueueWithUndo(context, planStart(getTimesheet(context), action), type);
    });
  }

  stopTimer({ realEnd } = {}) {
    return this.#store.update((context) =>
      enqueueWithUndo(
        context,
        planStop(getTimesheet(context), { realEnd }),
        realEnd?.discard ? 'discard' : 'stop',
      ),
    );
  }

  undoTimerAction() {
    return this.#store.update((context) =>
      isUndoAvailable(context.undo, context.now)
        ? enqueuePlan(context, planWrites(getTimesheet(context), context.undo.writes))
        : {},
    );
  }

  changeTimerStart(startAt, options) {
    return this.#applyPlan((timesheet) => planStartChange(timesheet, startAt, options));
  }

  saveEntry(entry, fixKind) {
    return this.#applyPlan((timesheet) =>
      planEntry(allowEntryOrder(timesheet, entry), entry, fixKind),
    );
  }

  deleteEntry(segmentId) {
    return this.#applyPlan((timesheet) => planDelete(timesheet, segmentId));
  }

  copySegments(colleagueSegments) {
    return this.#applyPlan((timesheet) => planCopy(timesheet, colleagueSegments));
  }

  /** Returns why `saveEntry` would refuse `entry`, with the `fixes` for an overlap, or null. */
  validateEntry(entry) {
    const timesheet = allowEntryOrder(getTimesheet(this.#store.getContext()), entry);
    const plan = planEntry(timesheet, entry);
    if (plan.writes) {
      return null;
    }
    return { ...plan, fixes: plan.reason === 'overlap' ? listOverlapFixes(timesheet, entry) : [] };
  }

  #applyPlan(createPlan) {
    return this.#store.update((context) => enqueuePlan(context, createPlan(getTimesheet(context))));
  }
}
