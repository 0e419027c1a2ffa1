import { isFinished } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { getDateContext } from '../../helpers/describeTimes.js';
import IconLabel from '../atoms/IconLabel.jsx';
import PendingLabel from './PendingLabel.jsx';

/** Shows that `order` has waiting writes, or else when the server received its finish. */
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
