import { validateSegment } from '@sifon/rules';
import { enqueueWrites } from './outbox.js';

function validateResend({ view, now }, { entity, op, recordId, payload }) {
  return entity === 'time_segment' && op === 'upsert'
    ? validateSegment({ ...payload, id: recordId }, view.ownSegments, now)
    : null;
}

/** What the user can do with a notice, apart from correcting its record. */
export default class NoticeService {
  #store;

  constructor(store) {
    this.#store = store;
  }

  /** Queues the refused write as a new outbox item, unless the time rules already refuse it. */
  resendNotice(noticeId) {
    return this.#store.update((context) => {
      const notice = context.records.notices.find(({ id }) => id === noticeId);
      if (!notice) {
        return {};
      }
      // A payment keeps the time at which it was collected; the order is finished only now.
      const changedAt = notice.entity === 'finish' ? context.now : notice.payload.changedAt;
      const write = { ...notice, payload: { ...notice.payload, changedAt } };
      return validateResend(context, notice) ?? enqueueWrites(context, [write]);
    });
  }

  /** Returns the refused segment for the editor. A timer that never ran gets now as its end. */
  getSegmentToCorrect({ recordId, payload: { type, startAt, endAt, source } }) {
    const { view, now } = this.#store.getContext();
    const openEndAt = view.running?.id === recordId ? null : now;
    return { id: recordId, type, startAt, endAt: endAt ?? openEndAt, source };
  }

  dismissNotice(noticeId) {
    return this.#store.update(({ records }) => ({
      records: { ...records, notices: records.notices.filter(({ id }) => id !== noticeId) },
    }));
  }
}
