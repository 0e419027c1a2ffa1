import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_SIZE } from '../../core/theme.js';
import Icon from '../atoms/Icon.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

/** A large choice with an icon above its word, filled while `isActive`. */
export default function Tile({ label, icon, tone = 'primary', isActive, style, ...props }) {
  const { colors } = useTheme();
  const color = isActive ? 'onTone' : tone;
  const backgroundColor = colors[isActive ? tone : `${tone}Container`];
  return (
    <Touchable style={[styles.tile, { backgroundColor }, style]} {...props}>
      <Icon name={icon} color={color} size={26} />
      <Text variant="tile" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_SIZE.timer,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
  },
});
