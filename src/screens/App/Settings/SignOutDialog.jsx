import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import Text from '../../../components/atoms/Text.jsx';
import Dialog from '../../../components/molecules/Dialog.jsx';
import { useServices } from '../../../context/ServicesContext.js';
import useRunAction from '../../../hooks/useRunAction.js';
import useTimerActions from '../../../hooks/useTimerActions.js';
import { usePendingCount, useRunningSegment, useSyncStatus } from '../../../hooks/useWorkStore.js';

/** Warns about a running timer, waiting items or being offline, and signs out once none applies. */
export default function SignOutDialog({ onCancel }) {
  const { t } = useTranslation();
  const { account } = useServices();
  const runAction = useRunAction();
  const { stopTimer } = useTimerActions();
  const running = useRunningSegment();
  const count = usePendingCount();
  const isOffline = useSyncStatus() === 'offline';
  const needsWarning = running !== null || count > 0 || isOffline;

  async function signOut() {
    const { isDone } = await runAction(account.signOut());
    if (!isDone) {
      onCancel();
    }
  }

  const handleNoWarning = useEffectEvent(signOut);
  useEffect(() => {
    if (!needsWarning) {
      handleNoWarning();
    }
  }, [needsWarning]);

  return (
    needsWarning && (
      <Dialog title={t('signOut.title')} onCancel={onCancel}>
        {running && <Text>{t('signOut.timerRunning')}</Text>}
        {count > 0 && <Text>{t('signOut.pendingItems', { count })}</Text>}
        {isOffline && <Text>{t('signOut.offline')}</Text>}
        {running && <Button mode="contained" label={t('signOut.stopTimer')} onPress={stopTimer} />}
        <Button tone="error" label={t('signOut.confirm')} onPress={signOut} />
      </Dialog>
    )
  );
}
