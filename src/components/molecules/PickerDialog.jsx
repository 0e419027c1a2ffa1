import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog.jsx';

/** The frame around a date or time picker that has no dialog of its own. */
export default function PickerDialog(props) {
  const { t } = useTranslation();
  return <ConfirmDialog confirmLabel={t('actions.confirm')} {...props} />;
}
