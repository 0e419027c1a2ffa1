import { useNavigation } from '@react-navigation/native';
import { suggestEntryInterval } from '@sifon/rules';
import { useSession } from '../context/SessionContext.js';

/** Returns `openEditor(values)`. What `values` leaves out is filled in as for a new work entry. */
export default function useOpenEditor(orderId) {
  const navigation = useNavigation();
  const { store } = useSession();

  return (values) => {
    const { view, now, createId } = store.getContext();
    const segment = {
      id: createId(),
      workOrderId: orderId,
      type: 'work',
      source: 'manual',
      ...suggestEntryInterval(view.ownSegments, now),
      ...values,
    };
    navigation.navigate('TimeEntry', { orderId, segment });
  };
}
