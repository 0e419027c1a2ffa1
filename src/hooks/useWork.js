import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../context/SessionContext.js';

/** Selects from the user's local data, and renders again only when the selection changes. */
export function useWork(select) {
  return useStore(useSession().store.state, useShallow(select));
}

export const useOrders = () => useWork(({ view }) => view.orders);

export const useOrder = (orderId) => useWork(({ view }) => view.orders[orderId]);

export const useRunningSegment = () => useWork(({ view }) => view.running);

export const useOwnSegments = () => useWork(({ view }) => view.ownSegments);

export const usePendingCount = () => useWork(({ records }) => records.outbox.length);

export const useSyncedAt = () => useWork(({ records }) => records.syncedAt);

/** Returns `unknown`, `online`, `offline` or `storage_error`. */
export const useSyncStatus = () => useStore(useSession().sync.state, (state) => state.status);
