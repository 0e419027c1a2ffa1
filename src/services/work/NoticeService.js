import { validateSegment } from '@sifon/rules';
import { isOpenSegmentWrite } from './notices.js';
import { enqueueWrites } from './outbox.js';

// Since the refusal, the remark may have been edited or the timer stopped.
function getCurrentPayload({ records, view }, notice) {
  const draft = records.drafts.find(({ id }) => id === notice.recordId);
  if (draft) {
    return { ...notice.payload, closingRemark: draft.remark.trim() || null };
  }
  const stored = view.ownSegments.find(({ id }) => id === notice.recordId);
  return stored && isOpenSegmentWrite(notice)
    ? { ...notice.payload, endAt: stored.endAt }
    : notice.payload;
}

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
      const write = { ...notice, payload: { ...getCurrentPayload(context, notice), changedAt } };
      return validateResend(context, write) ?? enqueueWrites(context, [write]);
    });
  }

  /**
   * Returns the refused segment for the editor. An open one that is not the running timer ends
   * where the next segment starts, or else now.
   */
  getSegmentToCorrect(notice) {
    const context = this.#store.getContext();
    const { view, now } = context;
    const { type, startAt, endAt, source } = getCurrentPayload(context, notice);
    const nextSegment = view.ownSegments.find((segment) => segment.startAt > startAt);
    const openEndAt = view.running?.id === notice.recordId ? null : (nextSegment?.startAt ?? now);
    return { id: notice.recordId, type, startAt, endAt: endAt ?? openEndAt, source };
  }

  /** Removes the notice. One that holds a running timer is only hidden. */
  dismissNotice(noticeId) {
    return this.#store.update(({ records }) => {
      const notices = records.notices
        .filter((notice) => notice.id !== noticeId || notice.isRunning)
        .map((notice) => (notice.id === noticeId ? { ...notice, isHidden: true } : notice));
      return { records: { ...records, notices } };
    });
  }
}
