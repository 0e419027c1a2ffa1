import { getMinutes } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatLongDate, formatMinutes } from '../../helpers/format.js';
import usePicker from '../../hooks/usePicker.jsx';
import layoutStyles from '../../styles/layoutStyles.js';
import Text from '../atoms/Text.jsx';
import ChoiceRow from '../molecules/ChoiceRow.jsx';
import PickerField from '../molecules/PickerField.jsx';
import SegmentTypeTiles from '../molecules/SegmentTypeTiles.jsx';

function getInvalidField(violation, entry) {
  if (!violation) {
    return null;
  }
  if (violation.field) {
    return violation.field;
  }
  const isStartCovered = violation.conflict && violation.conflict.startAt <= entry.startAt;
  return isStartCovered || entry.endAt === null ? 'startTime' : 'endTime';
}

/** The fields of the time entry editor. A running segment has no end to edit. */
export default function EntryFields({ fields, entry, violation, today, onChange }) {
  const { t, i18n } = useTranslation();
  const { openPicker, picker } = usePicker();
  const hasEnd = fields.endTime !== null;
  const invalidField = getInvalidField(violation, entry);

  const getPickerProps = (name, label, options) => ({
    label,
    value: fields[name],
    hasError: invalidField === name,
    onPress: () =>
      openPicker({
        title: label,
        value: fields[name],
        onConfirm: (value) => onChange(name, value),
        ...options,
      }),
  });

  return (
    <>
      <SegmentTypeTiles
        groupLabel={t('entry.type')}
        activeType={fields.type}
        onSelect={(type) => onChange('type', type)}
      />
      <PickerField
        {...getPickerProps('date', t('entry.date'), { mode: 'date', maximumDate: today })}
        value={formatLongDate(fields.date, i18n.language)}
        variant="body"
      />
      <View style={layoutStyles.row}>
        <PickerField
          {...getPickerProps('startTime', t('entry.start'), { mode: 'time' })}
          style={layoutStyles.fill}
        />
        {hasEnd && (
          <PickerField
            {...getPickerProps('endTime', t('entry.end'), { mode: 'time' })}
            style={layoutStyles.fill}
          />
        )}
      </View>
      {hasEnd ? (
        <View style={layoutStyles.spreadRow}>
          <ChoiceRow
            role="checkbox"
            label={t('entry.endsNextDay')}
            isChecked={fields.endsNextDay}
            onPress={() => onChange('endsNextDay', !fields.endsNextDay)}
            style={layoutStyles.shrink}
          />
          {entry && entry.endAt > entry.startAt && (
            <Text variant="label">
              {t('entry.duration', { duration: formatMinutes(getMinutes(entry)) })}
            </Text>
          )}
        </View>
      ) : (
        <Text color="muted">{t('entry.stillRunning')}</Text>
      )}
      {picker}
    </>
  );
}
