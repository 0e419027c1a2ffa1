import { useNavigation } from '@react-navigation/native';
import RunningTimerBar from '../../../components/organisms/RunningTimerBar.jsx';
import { useIsForgotten } from '../../../hooks/useClock.js';
import useTimerActions from '../../../hooks/useTimerActions.js';
import { useOrder } from '../../../hooks/useWorkStore.js';

export default function RunningTimer({ running }) {
  const navigation = useNavigation();
  const order = useOrder(running.workOrderId);
  const isForgotten = useIsForgotten(running);
  const { stopTimer } = useTimerActions();
  const openOrder = () => navigation.navigate('WorkOrder', { orderId: order.id }, { pop: true });

  return (
    <RunningTimerBar
      running={running}
      customerName={order?.customer.name}
      isForgotten={isForgotten}
      onOpen={order?.isEditable ? openOrder : undefined}
      onStop={stopTimer}
    />
  );
}
