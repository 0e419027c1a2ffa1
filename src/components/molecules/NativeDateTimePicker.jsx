import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { toDateString, toTimeString } from '@sifon/rules';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import PickerDialog from './PickerDialog.jsx';

// A date without a daylight saving change, so that every time of day exists on it.
const NEUTRAL_DATE = '2020-01-15';

const toPickerDate = (mode, value) =>
  parseISO(mode === 'date' ? `${value}T12:00` : `${NEUTRAL_DATE}T${value}`);

const toValue = (mode, date) => (mode === 'date' ? toDateString(date) : toTimeString(date));

const toMaximumDate = (maximumDate) => maximumDate && parseISO(`${maximumDate}T23:59`);

function AndroidPicker({ mode, value, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      firstDayOfWeek: 1,
      value: toPickerDate(mode, value),
      maximumDate: toMaximumDate(maximumDate),
      // The dialog's own labels are in the device's language, not the app's.
      positiveButton: { label: t('actions.confirm') },
      negativeButton: { label: t('actions.cancel') },
      onValueChange: (_event, date) => onConfirm(toValue(mode, date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      // Rejects when Android has destroyed the activity, and the dialog with it.
      DateTimePickerAndroid.dismiss(mode).catch(() => {});
    };
  }, [mode]);
  return null;
}

function IosPicker({ mode, title, value, maximumDate, onConfirm, onCancel }) {
  const { i18n } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(() => toPickerDate(mode, value));

  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(toValue(mode, date))}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        locale={`${i18n.language}-BE`}
        themeVariant={theme.dark ? 'dark' : 'light'}
        value={date}
        maximumDate={toMaximumDate(maximumDate)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.wheels}
      />
    </PickerDialog>
  );
}

/**
 * The platform's picker, open while mounted.
 * @param {object} props `{ mode, title, value, maximumDate, onConfirm, onCancel }`. Values are
 *   `YYYY-MM-DD` in mode `date`, and `HH:mm` in mode `time`.
 */
export default function NativeDateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  // The wheels have a fixed width, which can exceed the dialog's content.
  wheels: { alignSelf: 'center' },
});
