import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../core/theme.js';

/** The base of every control: large enough for a glove, and dimmed while pressed. */
export default function Touchable({ role = 'button', style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE.minimum, minWidth: TOUCH_SIZE.minimum },
  pressed: { opacity: 0.6 },
});
