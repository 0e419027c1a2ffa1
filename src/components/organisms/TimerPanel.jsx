import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../core/theme.js';
import { getDateContext } from '../../helpers/describeTimes.js';
import { formatSeconds } from '../../helpers/format.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import ElapsedTime from '../atoms/ElapsedTime.jsx';
import ErrorText from '../atoms/ErrorText.jsx';
import Icon from '../atoms/Icon.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';
import BottomPanel from '../molecules/BottomPanel.jsx';
import SegmentTypeTiles from '../molecules/SegmentTypeTiles.jsx';

/** The timer of one order. `running` is the user's open segment on that order, or null. */
export default function TimerPanel({ running, today, isForgotten, onStart, onStop, onEditStart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <BottomPanel>
      {running && <ErrorText message={isForgotten ? t('timer.forgotten') : null} />}
      {running ? (
        <View style={layoutStyles.row}>
          <Touchable
            accessibilityHint={t('timer.editStartHint')}
            onPress={onEditStart}
            style={layoutStyles.fill}
          >
            <View style={styles.startLine}>
              <Text variant="caption" color="muted">
                <Text variant="captionStrong" color={running.type}>
                  {t(`segmentTypes.${running.type}`)}
                </Text>{' '}
                {t('timer.since', {
                  startAt: running.startAt,
                  context: getDateContext(running.startAt, today),
                })}
              </Text>
              <Icon name="pencil" color="muted" size={16} />
            </View>
            <ElapsedTime startAt={running.startAt} variant={isForgotten ? 'figure' : 'display'} />
          </Touchable>
          <Button
            tone="error"
            icon="stop"
            label={t('timer.stop')}
            onPress={onStop}
            style={[styles.stopButton, { borderColor: colors.error }]}
          />
        </View>
      ) : (
        // As high as a running timer, or Undo would move to where Stop was.
        <View>
          <Text variant="caption" color="muted">
            {t('timer.idle')}
          </Text>
          <Text aria-hidden variant="display" color="muted">
            {formatSeconds(0)}
          </Text>
        </View>
      )}
      <SegmentTypeTiles activeType={running?.type} onSelect={onStart} />
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  startLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  stopButton: { minWidth: '32%', minHeight: 64 },
});
