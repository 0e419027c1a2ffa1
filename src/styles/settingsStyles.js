import { StyleSheet } from 'react-native';
import { SPACING } from '../core/theme.js';

const settingsStyles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  avatar: { borderRadius: 999 },
  languages: { paddingHorizontal: 0 },
  languageRow: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
});

export default settingsStyles;
