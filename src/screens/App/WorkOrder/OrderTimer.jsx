import { useState } from 'react';
import TimerPanel from '../../../components/organisms/TimerPanel.jsx';
import { useIsForgotten, useToday } from '../../../hooks/useClock.js';
import useTimerActions from '../../../hooks/useTimerActions.js';
import StartTimeDialog from './StartTimeDialog.jsx';

export default function OrderTimer({ orderId, running }) {
  const { startTimer, stopTimer } = useTimerActions();
  const today = useToday();
  const isForgotten = useIsForgotten(running);
  const [editedSegmentId, setEditedSegmentId] = useState(null);

  return (
    <>
      <TimerPanel
        running={running}
        today={today}
        isForgotten={isForgotten}
        onStart={(type) => startTimer(orderId, type)}
        onStop={stopTimer}
        onEditStart={() => setEditedSegmentId(running.id)}
      />
      {running?.id === editedSegmentId && (
        <StartTimeDialog running={running} onClose={() => setEditedSegmentId(null)} />
      )}
    </>
  );
}
