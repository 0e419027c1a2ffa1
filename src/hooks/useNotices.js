import {
  selectBlockingUserNames,
  selectNotices,
  selectUnsentRemarks,
} from '../services/work/selectors.js';
import { useWorkStore } from './useWorkStore.js';

/** Returns all notices, or those of `orderId`. */
export const useNotices = (orderId) => useWorkStore((state) => selectNotices(state, orderId));

/** See `selectBlockingUserNames`. */
export const useBlockingUserNames = (notice) =>
  useWorkStore((state) => selectBlockingUserNames(state, notice));

/** See `selectUnsentRemarks`. */
export const useUnsentRemarks = (orderId) =>
  useWorkStore((state) => selectUnsentRemarks(state, orderId));
