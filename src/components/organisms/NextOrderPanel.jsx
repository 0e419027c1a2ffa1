import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEGMENT_ICONS } from '../../core/icons.js';
import { TOUCH_SIZE } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import Text from '../atoms/Text.jsx';
import BottomPanel from '../molecules/BottomPanel.jsx';

export default function NextOrderPanel({ customer, onStart }) {
  const { t } = useTranslation();
  return (
    <BottomPanel>
      <View accessible>
        <Text variant="caption" color="muted">
          {t('schedule.next')}
        </Text>
        <Text numberOfLines={1}>
          <Text variant="label">{customer.name}</Text>
          {customer.city ? `, ${customer.city}` : ''}
        </Text>
      </View>
      <View style={layoutStyles.row}>
        <Button
          mode="contained"
          tone="travel"
          icon={SEGMENT_ICONS.travel}
          label={t('schedule.startTravel')}
          onPress={() => onStart('travel')}
          style={[layoutStyles.fill, styles.button]}
        />
        <Button
          mode="tonal"
          tone="break"
          icon={SEGMENT_ICONS.break}
          label={t('segmentTypes.break')}
          onPress={() => onStart('break')}
          style={styles.button}
        />
      </View>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch', minHeight: TOUCH_SIZE.timer },
});
