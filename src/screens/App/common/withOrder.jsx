import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import StatusMessage from '../../../components/molecules/StatusMessage.jsx';
import { useOrder } from '../../../hooks/useWorkStore.js';
import AppScreen from './AppScreen.jsx';

/** Gives `Screen` the `order` of its route, or shows a way back once that is no longer cached. */
export default function withOrder(Screen) {
  return function OrderScreen({ route, navigation }) {
    const { t } = useTranslation();
    const order = useOrder(route.params.orderId);

    if (order) {
      return <Screen key={order.id} order={order} route={route} navigation={navigation} />;
    }
    return (
      <AppScreen title={t('order.unknown')}>
        <StatusMessage icon="calendar-blank-outline" title={t('order.notScheduled')}>
          <Button label={t('order.backToSchedule')} onPress={() => navigation.popTo('Schedule')} />
        </StatusMessage>
      </AppScreen>
    );
  };
}
