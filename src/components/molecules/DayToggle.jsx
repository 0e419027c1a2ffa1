import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

const LABEL_KEYS = ['schedule.today', 'schedule.tomorrow'];

/** `dayOffset` is 0 for today and 1 for tomorrow. */
export default function DayToggle({ dayOffset, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.barContainer }]}>
      {LABEL_KEYS.map((labelKey, offset) => {
        const isSelected = offset === dayOffset;
        return (
          <Touchable
            key={labelKey}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(offset)}
            style={[
              layoutStyles.centered,
              styles.tab,
              isSelected && { backgroundColor: colors.onBar },
            ]}
          >
            <Text variant="label" color={isSelected ? 'bar' : 'onBar'}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    padding: 2,
    borderRadius: RADIUS,
  },
  tab: { flex: 1, borderRadius: RADIUS - 2 },
});
