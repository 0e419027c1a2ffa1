import { View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import Card from '../atoms/Card.jsx';
import IconLabel from '../atoms/IconLabel.jsx';

const TONE_ICONS = { error: 'alert', warning: 'alert-circle', primary: 'information' };

/**
 * A message with its fixes beside it.
 * @param {{actions?: ({label: string, onPress: Function} | false)[]}} props
 */
export default function Callout({ tone = 'error', message, actions = [], children }) {
  const buttons = actions.filter(Boolean);
  useAnnouncement(tone === 'error' ? message : null);

  return (
    <Card role="alert" color={`${tone}Container`}>
      <IconLabel icon={TONE_ICONS[tone]} iconSize={22} color={tone} variant="label">
        {message}
      </IconLabel>
      {children}
      {buttons.length > 0 && (
        <View style={layoutStyles.wrappingRow}>
          {buttons.map((button) => (
            <Button key={button.label} style={layoutStyles.grow} {...button} />
          ))}
        </View>
      )}
    </Card>
  );
}
