import { SEGMENT_TYPES } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SEGMENT_ICONS } from '../../core/icons.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Tile from './Tile.jsx';

/** Travel, Work and Break: as the timer's buttons, or as a form's choice if it has `groupLabel`. */
export default function SegmentTypeTiles({ activeType, groupLabel, onSelect }) {
  const { t } = useTranslation();
  return (
    <View role={groupLabel && 'radiogroup'} aria-label={groupLabel} style={layoutStyles.row}>
      {SEGMENT_TYPES.map((type) => (
        <Tile
          key={type}
          {...(groupLabel && { role: 'radio', 'aria-checked': type === activeType })}
          label={t(`segmentTypes.${type}`)}
          icon={SEGMENT_ICONS[type]}
          tone={type}
          isActive={type === activeType}
          onPress={() => onSelect(type)}
          style={layoutStyles.fill}
        />
      ))}
    </View>
  );
}
