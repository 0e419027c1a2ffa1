import { useTranslation } from 'react-i18next';
import Card from '../../../components/atoms/Card.jsx';
import IconLabel from '../../../components/atoms/IconLabel.jsx';
import OrderCard from '../../../components/organisms/OrderCard.jsx';
import { useStillOpenOrders } from '../../../hooks/useSchedule.js';
import scheduleStyles from '../../../styles/scheduleStyles.js';

export default function StillOpenStrip({ today, onOpenOrder }) {
  const { t } = useTranslation();
  const orders = useStillOpenOrders(today);
  return (
    orders.length > 0 && (
      <Card testID="still-open" color="warningContainer" style={scheduleStyles.stillOpen}>
        <IconLabel role="heading" icon="history" color="warning">
          {t('schedule.stillOpen')}
        </IconLabel>
        {orders.map((order) => (
          <OrderCard key={order.id} order={order} isDateShown onOpen={onOpenOrder} />
        ))}
      </Card>
    )
  );
}
