import { findGaps, getMinutes } from '@sifon/rules';
import { useSession } from '../context/SessionContext.js';
import checkFinish from '../services/work/finishCheck.js';
import { useToday } from './useClock.js';
import { useNotices } from './useNotices.js';
import { useOwnSegments, useSyncStatus } from './useWorkStore.js';

const MIN_GAP_WARNING_MINUTES = 15;

/** Returns the `blockers` and `warnings` for finishing `order` at `now`. */
export default function useFinishCheck(order, now) {
  const { user } = useSession();
  const today = useToday();
  const ownSegments = useOwnSegments();
  const isOnline = useSyncStatus() === 'online';
  // Sending replaces the notice of an earlier finish, so that one needs no warning.
  const hasOpenNotice = useNotices(order.id).some(({ entity }) => entity !== 'finish');
  const { blockers, warnings } = checkFinish(order, { user, now, today, isOnline });
  const gaps = findGaps(ownSegments, order.id).filter(
    (gap) => getMinutes(gap) >= MIN_GAP_WARNING_MINUTES,
  );
  return {
    blockers,
    warnings: [
      ...warnings,
      ...gaps.map((gap) => ({ reason: 'gap', segment: gap })),
      ...(hasOpenNotice ? [{ reason: 'open_notice' }] : []),
    ],
  };
}
