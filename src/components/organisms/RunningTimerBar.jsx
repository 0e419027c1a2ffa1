import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SEGMENT_ICONS } from '../../core/icons.js';
import { SPACING } from '../../core/theme.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import ElapsedTime from '../atoms/ElapsedTime.jsx';
import Icon from '../atoms/Icon.jsx';
import IconLabel from '../atoms/IconLabel.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';

/** The running timer, away from its order. It leads there (`onOpen`), or else offers `onStop`. */
export default function RunningTimerBar({ running, customerName, isForgotten, onOpen, onStop }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Container = onOpen ? Touchable : View;

  return (
    <Container
      testID="running-timer-bar"
      onPress={onOpen}
      style={[styles.bar, { backgroundColor: colors[running.type] }]}
    >
      {isForgotten && (
        <IconLabel icon="alert" color="onTone">
          {t('timer.forgotten')}
        </IconLabel>
      )}
      <View style={layoutStyles.row}>
        <Icon name={SEGMENT_ICONS[running.type]} color="onTone" size={26} />
        <View style={layoutStyles.fill}>
          <Text variant="label" color="onTone">
            {t(`segmentTypes.${running.type}`)}
          </Text>
          <Text variant="caption" color="onTone" numberOfLines={1}>
            {customerName ?? t('order.unknown')}
          </Text>
        </View>
        <ElapsedTime startAt={running.startAt} variant="figure" color="onTone" />
        {onOpen && <Icon name="chevron-right" color="onTone" size={22} />}
      </View>
      {!onOpen && <Button tone="error" icon="stop" label={t('timer.stop')} onPress={onStop} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, padding: SPACING.md },
});
