import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../context/SessionContext.js';

const COVERED_SCREEN_DELAY_MS = 250;

// Screens lower in the stack update later, or when they gain focus, so that a tap paints sooner.
function subscribeScreen(state, navigation, onChange) {
  let timeoutId;
  const unsubscribeFromState = state.subscribe(() => {
    clearTimeout(timeoutId);
    if (navigation.isFocused()) {
      onChange();
    } else {
      timeoutId = setTimeout(onChange, COVERED_SCREEN_DELAY_MS);
    }
  });
  const unsubscribeFromFocus = navigation.addListener('focus', onChange);
  return () => {
    clearTimeout(timeoutId);
    unsubscribeFromState();
    unsubscribeFromFocus();
  };
}

/** Selects from the user's local data, and renders again only when the selection changes. */
export function useWorkStore(select) {
  const { state } = useSession().store;
  // Undefined outside a screen, as in the timer's dialogs.
  const navigation = useContext(NavigationContext);
  const selectShallow = useShallow(select);
  const subscribe = useCallback(
    (onChange) =>
      navigation ? subscribeScreen(state, navigation, onChange) : state.subscribe(onChange),
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => selectShallow(state.getState()));
}

export const useOrders = () => useWorkStore(({ view }) => view.orders);

export const useOrder = (orderId) => useWorkStore(({ view }) => view.orders[orderId]);

export const useRunningSegment = () => useWorkStore(({ view }) => view.running);

export const useOwnSegments = () => useWorkStore(({ view }) => view.ownSegments);

export const usePendingCount = () => useWorkStore(({ records }) => records.outbox.length);

export const useSyncedAt = () => useWorkStore(({ records }) => records.syncedAt);

/** Returns `unknown`, `online`, `offline` or `storage_error`. */
export const useSyncStatus = () => useStore(useSession().sync.state, (state) => state.status);
