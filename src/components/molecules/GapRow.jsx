import { getMinutes } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../core/theme.js';
import { formatMinutes } from '../../helpers/format.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

export default function GapRow({ gap, onPress }) {
  const { t } = useTranslation();
  const minutes = getMinutes(gap);
  return (
    <Touchable onPress={onPress} style={[layoutStyles.spreadRow, styles.row]}>
      <Text variant="caption" color="muted">
        {minutes < 60
          ? t('timeLog.gap', { minutes })
          : t('timeLog.longGap', { duration: formatMinutes(minutes) })}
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
