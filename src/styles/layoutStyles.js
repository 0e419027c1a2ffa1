import { StyleSheet } from 'react-native';
import { SPACING } from '../core/theme.js';

const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  noShrink: { flexShrink: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  screenContent: { flexGrow: 1, gap: 10, padding: SPACING.md },
  screenFooter: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
});

export default layoutStyles;
