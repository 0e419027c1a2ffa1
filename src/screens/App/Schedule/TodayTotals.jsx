import { getDateTotals } from '@sifon/rules';
import Card from '../../../components/atoms/Card.jsx';
import Totals from '../../../components/molecules/Totals.jsx';
import { useMinuteClock } from '../../../hooks/useClock.js';
import { useOwnSegments, useRunningSegment } from '../../../hooks/useWorkStore.js';

export default function TodayTotals({ today }) {
  const segments = useOwnSegments();
  const now = useMinuteClock(useRunningSegment());
  return (
    <Card>
      <Totals totals={getDateTotals(segments, today, now)} />
    </Card>
  );
}
