import { View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles.js';
import Card from '../atoms/Card.jsx';
import IconLabel from '../atoms/IconLabel.jsx';

/** A card with an icon and a title. */
export default function Section({ icon, title, accessory, children }) {
  return (
    <Card>
      <View style={layoutStyles.spreadRow}>
        <IconLabel role="heading" icon={icon} color="primary">
          {title}
        </IconLabel>
        {accessory}
      </View>
      {children}
    </Card>
  );
}
