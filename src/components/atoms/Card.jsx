import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../core/theme.js';

export default function Card({ color = 'surface', style, ...props }) {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS },
});
