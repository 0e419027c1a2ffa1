import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import layoutStyles from '../../styles/layoutStyles.js';
import Icon from './Icon.jsx';
import Touchable from './Touchable.jsx';

export default function IconButton({ icon, label, color = 'onBar', isLoading = false, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      style={layoutStyles.centered}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={26} />
      )}
    </Touchable>
  );
}
