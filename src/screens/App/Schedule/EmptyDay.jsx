import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import StatusMessage from '../../../components/molecules/StatusMessage.jsx';
import { useDay } from '../../../hooks/useSchedule.js';
import { useSyncStatus } from '../../../hooks/useWorkStore.js';

/** A day without rows: empty, still loading, or never fetched. */
export default function EmptyDay({ date, onRefresh }) {
  const { t } = useTranslation();
  const { isFetched } = useDay(date);
  const syncStatus = useSyncStatus();

  if (isFetched) {
    return (
      <StatusMessage
        icon="calendar-blank-outline"
        title={t('schedule.empty.title')}
        message={t('schedule.empty.message')}
      />
    );
  }
  if (syncStatus === 'unknown') {
    return <StatusMessage icon="timer-sand" title={t('schedule.loading')} />;
  }
  return (
    <StatusMessage
      icon="cloud-off-outline"
      title={t('schedule.notFetched.title')}
      message={t('schedule.notFetched.message')}
    >
      <Button icon="refresh" label={t('actions.retry')} onPress={onRefresh} />
    </StatusMessage>
  );
}
