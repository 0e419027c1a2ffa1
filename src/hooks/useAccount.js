import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext.js';

/** Returns `{ session, signOutReason, unsentItemCount }`. */
export default function useAccount() {
  return useStore(useServices().account.state);
}
