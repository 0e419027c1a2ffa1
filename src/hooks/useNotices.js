import { selectBlockingUserNames, selectNotices } from '../services/work/selectors.js';
import { useWork } from './useWork.js';

/** Returns all notices, or those of `orderId`. */
export const useNotices = (orderId) => useWork((state) => selectNotices(state, orderId));

/** See `selectBlockingUserNames`. */
export const useBlockingUserNames = (notice) =>
  useWork((state) => selectBlockingUserNames(state, notice));
