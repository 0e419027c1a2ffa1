import { isOpen, resolveEntry, toEntryFields } from '@sifon/rules';
import { useState } from 'react';
import { useSession } from '../context/SessionContext.js';
import { useMinuteClock } from './useClock.js';
import useLeaveGuard from './useLeaveGuard.js';
import useRunAction from './useRunAction.js';
import { useOwnSegments } from './useWorkStore.js';

/** The state and actions of the time entry editor, which opened with `initialSegment`. */
export default function useEntryForm(initialSegment, { isForReview }) {
  const { time } = useSession();
  const runAction = useRunAction();
  const ownSegments = useOwnSegments();
  // `baseSegment` holds the exact instants behind the fields, and `edits` the fields changed since.
  const [baseSegment, setBaseSegment] = useState(initialSegment);
  const [edits, setEdits] = useState({});
  const leaveGuard = useLeaveGuard(baseSegment !== initialSegment || Object.keys(edits).length > 0);
  // An end that lies in the future stops doing so.
  useMinuteClock();

  const stored = ownSegments.find(({ id }) => id === initialSegment.id);
  // A timer that was stopped meanwhile must not be reopened by saving.
  const segment = isOpen(baseSegment)
    ? { ...baseSegment, endAt: stored?.endAt ?? null }
    : baseSegment;
  const fields = { ...toEntryFields(segment), ...edits };
  const resolved = resolveEntry(fields, segment, ownSegments);
  const entry = resolved.segment && { ...resolved.segment, isForReview };
  const violation = entry ? time.validateEntry(entry) : resolved;

  async function runAndLeave(promise) {
    const { isDone } = await runAction(promise);
    if (isDone) {
      leaveGuard.leaveAfterSave();
    }
  }

  function applyFix(fix) {
    if (fix.kind === 'trim') {
      setBaseSegment({ ...entry, startAt: fix.startAt, endAt: fix.endAt });
      setEdits({});
    } else {
      runAndLeave(time.saveEntry(entry, fix.kind));
    }
  }

  return {
    fields,
    entry,
    violation,
    leaveGuard,
    isStored: Boolean(stored),
    applyFix,
    setField: (name, value) => setEdits((current) => ({ ...current, [name]: value })),
    saveEntry: () => runAndLeave(time.saveEntry(entry)),
    deleteEntry: () => runAndLeave(time.deleteEntry(initialSegment.id)),
  };
}
