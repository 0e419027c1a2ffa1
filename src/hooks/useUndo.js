import { isUndoAvailable } from '../services/work/TimeService.js';
import { useClockValue } from './useClock.js';
import { useWorkStore } from './useWorkStore.js';

/** Returns the last timer action while it can be undone, else null. */
export default function useUndo() {
  const undo = useWorkStore((state) => state.undo);
  const isAvailable = useClockValue((now) => isUndoAvailable(undo, now), undo?.createdAt);
  return isAvailable ? undo : null;
}
