import { useNavigation } from '@react-navigation/native';
import { suggestEntry } from '@sifon/rules';
import { useSession } from '../context/SessionContext.js';

/** Returns `openEditor(values)`. What `values` leaves out comes from `suggestEntry`. */
export default function useOpenEditor(orderId) {
  const navigation = useNavigation();
  const { store } = useSession();

  return (values) => {
    const { view, now, createId } = store.getContext();
    const segment = {
      id: createId(),
      workOrderId: orderId,
      source: 'manual',
      ...suggestEntry(view.orders[orderId], view.ownSegments, now),
      ...values,
    };
    navigation.navigate('TimeEntry', { orderId, segment });
  };
}
