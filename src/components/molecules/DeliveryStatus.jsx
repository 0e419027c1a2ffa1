import { isFinished } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { getDateContext } from '../../helpers/describeTimes.js';
import IconLabel from '../atoms/IconLabel.jsx';
import PendingLabel from './PendingLabel.jsx';

/** Says whether the office has everything of `order`. "Received" is the server's word alone. */
export default function DeliveryStatus({ order }) {
  const { t } = useTranslation();
  if (order.isPending) {
    return <PendingLabel />;
  }
  const receivedAt = order.finishReceivedAt;
  if (!isFinished(order) || !receivedAt) {
    return null;
  }
  return (
    <IconLabel icon="check-all" color="muted" variant="caption">
      {t('sync.received', { receivedAt, context: getDateContext(receivedAt, order.date) })}
    </IconLabel>
  );
}
