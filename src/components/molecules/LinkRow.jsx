import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Icon from '../atoms/Icon.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

/** A row that leads to another screen. */
export default function LinkRow({ icon, label, value, onPress }) {
  return (
    <Touchable onPress={onPress} style={[layoutStyles.row, styles.row]}>
      <Icon name={icon} color="primary" size={22} />
      <View style={[layoutStyles.fill, layoutStyles.spreadRow]}>
        <Text variant="label">{label}</Text>
        <Text color="muted">{value}</Text>
      </View>
      <Icon name="chevron-right" color="muted" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: SPACING.sm },
});
