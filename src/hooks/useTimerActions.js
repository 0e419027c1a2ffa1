import { useSession } from '../context/SessionContext.js';
import { useRunTimerAction } from '../context/TimerControlsContext.js';

/** Start and stop. Each asks what it must first, and calls `onDone` once it is saved. */
export default function useTimerActions() {
  const { time } = useSession();
  const runTimerAction = useRunTimerAction();
  return {
    startTimer: (orderId, type, onDone) =>
      runTimerAction((answers) => time.startTimer({ orderId, type, ...answers }), onDone),
    stopTimer: (onDone) => runTimerAction((answers) => time.stopTimer(answers), onDone),
  };
}
