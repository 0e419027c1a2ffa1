import { SEGMENT_TYPES } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEGMENT_ICONS } from '../../core/icons.js';
import { formatMinutes } from '../../helpers/format.js';
import layoutStyles from '../../styles/layoutStyles.js';
import IconLabel from '../atoms/IconLabel.jsx';
import Text from '../atoms/Text.jsx';

/** @param {{totals: {travel: number, work: number, break: number}}} props Minutes per type. */
export default function Totals({ totals }) {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.wrappingRow}>
      {SEGMENT_TYPES.map((type) => (
        <View key={type} accessible testID={`total-${type}`} style={styles.total}>
          <IconLabel icon={SEGMENT_ICONS[type]} color={type}>
            {t(`segmentTypes.${type}`)}
          </IconLabel>
          <Text variant="figure">{formatMinutes(totals[type])}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '30%' },
});
