import { useTranslation } from 'react-i18next';
import { getDateContext } from '../helpers/describeTimes.js';
import { useToday } from './useClock.js';
import { useSyncedAt, useSyncStatus } from './useWorkStore.js';

/** Returns the translated cause of the last sync attempt's failure, or null if it succeeded. */
export default function useSyncProblem() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const syncedAt = useSyncedAt();
  const today = useToday();

  if (status === 'storage_error') {
    return t('sync.storageError');
  }
  if (status !== 'offline') {
    return null;
  }
  return syncedAt
    ? t('sync.offline', { syncedAt, context: getDateContext(syncedAt, today) })
    : t('sync.neverSynced');
}
