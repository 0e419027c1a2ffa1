import { isFinished } from '@sifon/rules';
import { useSession } from '../context/SessionContext.js';
import {
  selectDayOrders,
  selectNextOrder,
  selectPastOrdersReceived,
  selectStillOpenOrders,
} from '../services/work/selectors.js';
import { useWorkStore } from './useWorkStore.js';

/** Returns `{ isFetched, crewName }` of `date`. */
export function useDay(date) {
  return useWorkStore(({ records }) => {
    const day = records.snapshot.days.find((fetchedDay) => fetchedDay.date === date);
    return { isFetched: Boolean(day), crewName: day?.crewName };
  });
}

export const useDayOrders = (date) => useWorkStore((state) => selectDayOrders(state, date));

/** Returns `{ orderCount, finishedCount, nextOrderId }` of `date`. */
export function useDayProgress(date) {
  return useWorkStore((state) => {
    const orders = selectDayOrders(state, date);
    return {
      orderCount: orders.length,
      finishedCount: orders.filter(isFinished).length,
      nextOrderId: selectNextOrder(state, date)?.id,
    };
  });
}

export function useStillOpenOrders(today) {
  const { user } = useSession();
  return useWorkStore((state) => selectStillOpenOrders(state, today, user.id));
}

export function usePastOrdersReceived(today) {
  const { user } = useSession();
  return useWorkStore((state) => selectPastOrdersReceived(state, today, user.id));
}
