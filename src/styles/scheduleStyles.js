import { StyleSheet } from 'react-native';
import { SPACING } from '../core/theme.js';

const scheduleStyles = StyleSheet.create({
  banner: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  stillOpen: { padding: SPACING.sm },
});

export default scheduleStyles;
