import layoutStyles from '../../styles/layoutStyles.js';
import Icon from '../atoms/Icon.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

/** A `radio` or `checkbox` whose whole row is the target. */
export default function ChoiceRow({ role, label, isChecked, style, onPress }) {
  const icon = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[layoutStyles.row, style]}
    >
      <Icon name={icon} color={isChecked ? 'primary' : 'muted'} size={28} />
      <Text>{label}</Text>
    </Touchable>
  );
}
