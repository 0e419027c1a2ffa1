import { shiftDate } from '@sifon/rules';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/atoms/IconButton.jsx';
import DayToggle from '../../../components/molecules/DayToggle.jsx';
import Toolbar from '../../../components/molecules/Toolbar.jsx';
import NextOrderPanel from '../../../components/organisms/NextOrderPanel.jsx';
import { formatLongDate, joinParts } from '../../../helpers/format.js';
import { useToday } from '../../../hooks/useClock.js';
import useRefresh from '../../../hooks/useRefresh.js';
import { useDay, useDayProgress } from '../../../hooks/useSchedule.js';
import useTimerActions from '../../../hooks/useTimerActions.js';
import { useOrder, useRunningSegment } from '../../../hooks/useWorkStore.js';
import ScreenFrame from '../common/ScreenFrame.jsx';
import OrderList from './OrderList.jsx';
import SyncBanner from './SyncBanner.jsx';

export default function ScheduleScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const today = useToday();
  // Stored as a date, so that at midnight a selected tomorrow becomes today.
  const [selectedDate, setSelectedDate] = useState(null);
  const dayOffset = selectedDate === shiftDate(today, 1) ? 1 : 0;
  const date = shiftDate(today, dayOffset);

  const { crewName } = useDay(date);
  const { orderCount, finishedCount, nextOrderId } = useDayProgress(date);
  const running = useRunningSegment();
  const nextOrder = useOrder(running || dayOffset > 0 ? undefined : nextOrderId);
  const { startTimer } = useTimerActions();
  const { isRefreshing, startRefresh } = useRefresh();
  const openOrder = useCallback(
    (orderId) => navigation.navigate('WorkOrder', { orderId }),
    [navigation],
  );

  const toolbar = (
    <Toolbar
      title={formatLongDate(date, i18n.language)}
      subtitle={joinParts(
        crewName,
        orderCount > 0 && t('schedule.progress', { count: finishedCount, orderCount }),
      )}
      actions={
        <>
          <IconButton
            icon="refresh"
            label={t('actions.refresh')}
            isLoading={isRefreshing}
            onPress={startRefresh}
          />
          <IconButton
            icon="cog"
            label={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <DayToggle
        dayOffset={dayOffset}
        onChange={(offset) => setSelectedDate(shiftDate(today, offset))}
      />
      <SyncBanner />
    </Toolbar>
  );
  const panel = nextOrder && (
    <NextOrderPanel
      customer={nextOrder.customer}
      onStart={(type) => startTimer(nextOrder.id, type, () => openOrder(nextOrder.id))}
    />
  );

  return (
    <ScreenFrame toolbar={toolbar} panel={panel}>
      <OrderList
        key={date}
        date={date}
        isToday={dayOffset === 0}
        isRefreshing={isRefreshing}
        onRefresh={startRefresh}
        onOpenOrder={openOrder}
      />
    </ScreenFrame>
  );
}
