import {
  findNearestInstant,
  getMinutes,
  resolveEndTime,
  suggestEnds,
  toDateString,
  toTimeString,
  validateSegment,
} from '@sifon/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import describeReason from '../../helpers/describeReason.js';
import { describeInterval, describeSegment } from '../../helpers/describeTimes.js';
import { formatMinutes } from '../../helpers/format.js';
import usePicker from '../../hooks/usePicker.jsx';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import ErrorText from '../atoms/ErrorText.jsx';
import Text from '../atoms/Text.jsx';
import ConfirmDialog from '../molecules/ConfirmDialog.jsx';
import Dialog from '../molecules/Dialog.jsx';
import PickerField from '../molecules/PickerField.jsx';

/**
 * Asks when `running` really ended. `question` comes from `getEndQuestion`, and `onAnswer` gets a
 * `realEnd` for `planStop`.
 */
export default function TimerEndDialog({ question, running, order, now, onAnswer, onCancel }) {
  const { t } = useTranslation();
  const { openPicker, picker } = usePicker();
  const [startAt, setStartAt] = useState(running.startAt);
  const [endTime, setEndTime] = useState(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const today = toDateString(now);
  const entered = endTime && { ...running, startAt, endAt: resolveEndTime(startAt, endTime) };
  const violation = entered && validateSegment(entered, [], now);
  const getDuration = (endAt) => formatMinutes(getMinutes({ startAt, endAt }));

  const pickStart = () =>
    openPicker({
      mode: 'time',
      title: t('entry.start'),
      value: toTimeString(startAt),
      onConfirm: (time) => setStartAt(findNearestInstant(now, time)),
    });
  const pickEnd = () =>
    openPicker({
      mode: 'time',
      title: t('entry.end'),
      value: endTime ?? toTimeString(startAt),
      onConfirm: setEndTime,
    });
  const saveEntered = () =>
    onAnswer({ endAt: entered.endAt, ...(startAt !== running.startAt && { startAt }) });

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        tone="error"
        title={t('timerEnd.discardTitle')}
        message={t('timerEnd.discardMessage')}
        confirmLabel={t('timerEnd.discard')}
        onConfirm={() => onAnswer({ discard: true })}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    picker ?? (
      <Dialog title={t(`timerEnd.${question}.title`)} onCancel={onCancel}>
        <Text variant="label">{describeSegment(t, running, today)}</Text>
        <Text>{t(`timerEnd.${question}.message`, { duration: getDuration(now) })}</Text>
        {(order ? suggestEnds(running, order, now) : []).map(({ kind, userName, endAt }) => (
          <Button
            key={`${kind}:${userName}:${endAt}`}
            mode="tonal"
            label={t(`timerEnd.suggestions.${kind}`, { userName, endAt })}
            onPress={() => onAnswer({ endAt })}
          />
        ))}
        <View style={layoutStyles.row}>
          {question === 'real_times' && (
            <PickerField
              label={t('entry.start')}
              value={toTimeString(startAt)}
              onPress={pickStart}
              style={layoutStyles.fill}
            />
          )}
          <PickerField
            label={t('entry.end')}
            value={endTime ?? t('timerEnd.pickTime')}
            variant={endTime ? 'figure' : 'heading'}
            hasError={Boolean(violation)}
            onPress={pickEnd}
            style={layoutStyles.fill}
          />
        </View>
        <ErrorText message={violation && describeReason(t, violation)} />
        {entered && !violation && (
          <Button
            mode="contained"
            label={t('timerEnd.save', {
              interval: describeInterval(t, entered, today),
              duration: getDuration(entered.endAt),
            })}
            onPress={saveEntered}
          />
        )}
        {question === 'real_end' && (
          <Button label={t('timerEnd.endNow')} onPress={() => onAnswer({ isNow: true })} />
        )}
        <Button
          tone="error"
          icon="delete"
          label={t('timerEnd.discard')}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      </Dialog>
    )
  );
}
