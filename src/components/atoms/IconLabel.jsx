import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from './Icon.jsx';
import Text from './Text.jsx';

function IconLabel({ icon, color, iconColor = color, iconSize = 18, ...textProps }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} size={iconSize} />
      <Text variant="captionStrong" color={color} {...textProps} />
    </View>
  );
}

export default memo(IconLabel);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
});
