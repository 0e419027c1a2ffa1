import { groupByUser, isOpen, toTimeString } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Text from '../atoms/Text.jsx';

/** Draws `segments`, which are sorted and not empty, to scale: one lane per worker. */
export default function Timeline({ segments, now }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const getEndAt = (segment) => segment.endAt ?? Math.max(now, segment.startAt + 1);
  const [{ startAt }] = segments;
  const endAt = Math.max(...segments.map(getEndAt));
  const lanes = groupByUser(segments);
  const toPercentage = (durationMs) => `${(100 * durationMs) / (endAt - startAt)}%`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('timeLog.timeline', { startAt, endAt })}
      style={styles.lanes}
    >
      {lanes.map((lane) => (
        <View key={lane.userId}>
          {lanes.length > 1 && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {lane.userName}
            </Text>
          )}
          <View style={[styles.lane, { backgroundColor: colors.mutedContainer }]}>
            {lane.segments.map((segment) => (
              <View
                key={segment.id}
                style={[
                  styles.block,
                  {
                    left: toPercentage(segment.startAt - startAt),
                    width: toPercentage(getEndAt(segment) - segment.startAt),
                    backgroundColor: colors[segment.type],
                    borderColor: colors.surface,
                  },
                ]}
              />
            ))}
          </View>
        </View>
      ))}
      <View style={layoutStyles.spreadRow}>
        <Text variant="caption" color="muted">
          {toTimeString(startAt)}
        </Text>
        <Text variant="caption" color="muted">
          {segments.some(isOpen) ? t('timeLog.now') : toTimeString(endAt)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { gap: SPACING.xs },
  lane: { height: 16, borderRadius: 8, overflow: 'hidden' },
  block: { position: 'absolute', height: '100%', minWidth: 3, borderRightWidth: 1 },
});
