import { View } from 'react-native';
import Card from '../../../components/atoms/Card.jsx';
import Text from '../../../components/atoms/Text.jsx';
import DeliveryStatus from '../../../components/molecules/DeliveryStatus.jsx';
import { usePastOrdersReceived } from '../../../hooks/useSchedule.js';

/** Receipts for orders of earlier days, which have no row in today's list. */
export default function PastOrderReceipts({ today }) {
  const orders = usePastOrdersReceived(today);
  return (
    orders.length > 0 && (
      <Card>
        {orders.map((order) => (
          <View key={order.id} accessible>
            <Text variant="label">{order.customer.name}</Text>
            <DeliveryStatus order={order} />
          </View>
        ))}
      </Card>
    )
  );
}
