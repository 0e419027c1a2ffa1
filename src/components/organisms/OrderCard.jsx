import { getStartOfDate } from '@sifon/rules';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, STATUS_TONES } from '../../core/theme.js';
import { describeSlot } from '../../helpers/describeTimes.js';
import { formatShortDate, joinParts } from '../../helpers/format.js';
import layoutStyles from '../../styles/layoutStyles.js';
import StatusChip from '../atoms/StatusChip.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';
import DeliveryStatus from '../molecules/DeliveryStatus.jsx';

/** A row of the schedule. With `isDateShown`, the date replaces the sequence number. */
function OrderCard({ order, isDateShown, onOpen }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const position = isDateShown
    ? formatShortDate(getStartOfDate(order.date), i18n.language)
    : String(order.sequence);

  return (
    <Touchable
      testID="order-card"
      onPress={() => onOpen(order.id)}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <View style={[styles.stripe, { backgroundColor: colors[STATUS_TONES[order.status]] }]} />
      <View style={styles.content}>
        <View style={layoutStyles.spreadRow}>
          <Text variant="captionStrong" color="muted">
            {joinParts(position, describeSlot(t, order))}
          </Text>
          <StatusChip status={order.status} />
        </View>
        <View style={layoutStyles.spreadRow}>
          <Text variant="heading" numberOfLines={3}>
            {order.customer.name}
          </Text>
          <Text color="muted">{order.customer.city}</Text>
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {order.description}
        </Text>
        <DeliveryStatus order={order} />
      </View>
    </Touchable>
  );
}

export default memo(OrderCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: RADIUS, overflow: 'hidden' },
  stripe: { width: SPACING.sm },
  content: { flex: 1, gap: 2, padding: SPACING.md },
});
