import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog.jsx';

/** @param {{leaveGuard: object}} props `leaveGuard` comes from `useLeaveGuard`. */
export default function DiscardChangesDialog({ leaveGuard }) {
  const { t } = useTranslation();
  return (
    leaveGuard.isAsking && (
      <ConfirmDialog
        tone="error"
        title={t('discardChanges.title')}
        message={t('discardChanges.message')}
        confirmLabel={t('discardChanges.confirm')}
        cancelLabel={t('discardChanges.cancel')}
        onConfirm={leaveGuard.confirmLeave}
        onCancel={leaveGuard.cancelLeave}
      />
    )
  );
}
