import { useTranslation } from 'react-i18next';
import IconLabel from '../atoms/IconLabel.jsx';

export default function PendingLabel() {
  const { t } = useTranslation();
  return (
    <IconLabel icon="cloud-upload" color="warning">
      {t('sync.waiting')}
    </IconLabel>
  );
}
