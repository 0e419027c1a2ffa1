import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import layoutStyles from '../../styles/layoutStyles.js';

/** The raised area at the bottom of a screen, within reach of the thumb. */
export default function BottomPanel({ children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.divider };
  return <View style={[layoutStyles.screenFooter, styles.panel, colorStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: 1 },
});
