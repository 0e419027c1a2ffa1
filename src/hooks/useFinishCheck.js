import { useSession } from '../context/SessionContext.js';
import checkFinish from '../services/work/finishCheck.js';
import { useToday } from './useClock.js';
import { useNotices } from './useNotices.js';
import { useSyncStatus } from './useWork.js';

/** Returns the `blockers` and `warnings` for finishing `order` at `now`. */
export default function useFinishCheck(order, now) {
  const { user } = useSession();
  const today = useToday();
  const isOnline = useSyncStatus() === 'online';
  // Sending replaces the notice of an earlier finish, so that one needs no warning.
  const hasOpenNotice = useNotices(order.id).some(({ entity }) => entity !== 'finish');
  const { blockers, warnings } = checkFinish(order, { user, now, today, isOnline });
  return {
    blockers,
    warnings: hasOpenNotice ? [...warnings, { reason: 'open_notice' }] : warnings,
  };
}
