import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_SIZE } from '../../core/theme.js';
import Icon from './Icon.jsx';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

/** `mode` is `outlined`, `contained`, `tonal` or `text`; `tone` is a tone of the theme. */
export default function Button({
  label,
  icon,
  mode = 'outlined',
  tone = 'primary',
  isLoading = false,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const isContained = mode === 'contained';
  const color = isContained ? 'onTone' : tone;
  const modeStyles = {
    contained: { backgroundColor: colors[tone], minHeight: TOUCH_SIZE.primary },
    outlined: { backgroundColor: colors.surface, borderColor: colors.divider, borderWidth: 1 },
    tonal: { backgroundColor: colors[`${tone}Container`] },
    text: { minHeight: TOUCH_SIZE.minimum },
  };

  return (
    <Touchable aria-busy={isLoading} style={[styles.button, modeStyles[mode], style]} {...props}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={22} />}
      <Text variant={isContained ? 'heading' : 'label'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE.button,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
  },
  label: { textAlign: 'center' },
});
