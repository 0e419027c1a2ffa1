import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../core/theme.js';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

/** A field whose value is chosen in a picker. */
export default function PickerField({
  label,
  value,
  variant = 'figure',
  hasError,
  style,
  onPress,
}) {
  const { colors } = useTheme();
  const borderColor = hasError ? colors.error : colors.muted;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.field, { backgroundColor: colors.surface, borderColor }, style]}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
