import { getMinutes } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

export default function GapRow({ gap, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={[layoutStyles.spreadRow, styles.row]}>
      <Text variant="caption" color="muted">
        {t('timeLog.gap', { minutes: getMinutes(gap) })}
      </Text>
      <Text variant="label" color="primary">
        {t('timeLog.fillGap')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: 'center', paddingLeft: 50, paddingVertical: SPACING.sm },
});
