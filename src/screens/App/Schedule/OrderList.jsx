import { useCallback, useRef } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import OrderCard from '../../../components/organisms/OrderCard.jsx';
import { useDayOrders } from '../../../hooks/useSchedule.js';
import layoutStyles from '../../../styles/layoutStyles.js';
import Notices from '../common/Notices.jsx';
import EmptyDay from './EmptyDay.jsx';
import PastOrderReceipts from './PastOrderReceipts.jsx';
import StillOpenStrip from './StillOpenStrip.jsx';
import TodayTotals from './TodayTotals.jsx';

const ROWS_PER_SCREEN = 6;

export default function OrderList({ date, isToday, isRefreshing, onRefresh, onOpenOrder }) {
  const { colors } = useTheme();
  const list = useRef(null);
  const orders = useDayOrders(date);
  const renderOrder = useCallback(
    ({ item }) => <OrderCard order={item} onOpen={onOpenOrder} />,
    [onOpenOrder],
  );

  return (
    <FlatList
      ref={list}
      data={orders}
      renderItem={renderOrder}
      initialNumToRender={ROWS_PER_SCREEN}
      windowSize={5}
      contentContainerStyle={layoutStyles.screenContent}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} tintColor={colors.muted} onRefresh={onRefresh} />
      }
      ListHeaderComponent={
        <View style={layoutStyles.column}>
          <Notices onNewNotice={() => list.current.scrollToOffset({ offset: 0 })} />
          {isToday && <TodayTotals today={date} />}
          {isToday && <PastOrderReceipts today={date} />}
          {isToday && <StillOpenStrip today={date} onOpenOrder={onOpenOrder} />}
        </View>
      }
      ListEmptyComponent={<EmptyDay date={date} onRefresh={onRefresh} />}
    />
  );
}
