import { StyleSheet } from 'react-native';
import { SPACING } from '../core/theme.js';

const signInStyles = StyleSheet.create({
  brand: {
    flexGrow: 2,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  form: { flexGrow: 3, gap: SPACING.lg, paddingHorizontal: 20, paddingVertical: SPACING.xl },
});

export default signInStyles;
