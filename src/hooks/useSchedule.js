import { isFinished } from '@sifon/rules';
import { useSession } from '../context/SessionContext.js';
import { selectDayOrders, selectStillOpenOrders } from '../services/work/selectors.js';
import { useWork } from './useWork.js';

/** Returns `{ isFetched, crewName }` of `date`. */
export function useDay(date) {
  return useWork(({ records }) => {
    const day = records.snapshot.days.find((fetchedDay) => fetchedDay.date === date);
    return { isFetched: Boolean(day), crewName: day?.crewName };
  });
}

export const useDayOrders = (date) => useWork((state) => selectDayOrders(state, date));

/** Returns `{ orderCount, finishedCount, nextOrderId }` of `date`. */
export function useDayProgress(date) {
  return useWork((state) => {
    const orders = selectDayOrders(state, date);
    return {
      orderCount: orders.length,
      finishedCount: orders.filter(isFinished).length,
      nextOrderId: orders.find((order) => order.isEditable)?.id,
    };
  });
}

export function useStillOpenOrders(today) {
  const { user } = useSession();
  return useWork((state) => selectStillOpenOrders(state, today, user.id));
}
