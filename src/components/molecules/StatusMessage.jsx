import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Icon from '../atoms/Icon.jsx';
import Text from '../atoms/Text.jsx';

/** An empty, loading or error state. `children` holds its action. */
export default function StatusMessage({ icon, title, message, children }) {
  return (
    <View style={[layoutStyles.centered, styles.container]}>
      <Icon name={icon} color="muted" size={48} />
      <Text role="heading" variant="heading" style={layoutStyles.centeredText}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" style={layoutStyles.centeredText}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.md, padding: SPACING.xl },
});
