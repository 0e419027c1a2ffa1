import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';

/** A decorative icon: screen readers skip it. */
function Icon({ name, color = 'text', size = 20 }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

export default memo(Icon);
