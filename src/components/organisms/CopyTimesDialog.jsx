import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import describeReason from '../../helpers/describeReason.js';
import { describeSegment } from '../../helpers/describeTimes.js';
import Button from '../atoms/Button.jsx';
import IconLabel from '../atoms/IconLabel.jsx';
import Text from '../atoms/Text.jsx';
import Dialog from '../molecules/Dialog.jsx';

/** @param {{preview: object[]}} props `preview` comes from `previewCopy`. */
export default function CopyTimesDialog({ userName, preview, orders, today, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const count = preview.filter(({ violation }) => !violation).length;

  return (
    <Dialog
      title={t('copyTimes.title', { userName })}
      message={t(count > 0 ? 'copyTimes.message' : 'copyTimes.nothingLeft')}
      onCancel={onCancel}
    >
      {preview.map(({ segment, violation }) => (
        <View key={segment.id} accessible>
          <IconLabel
            icon={violation ? 'close' : 'check'}
            color={violation ? 'muted' : segment.type}
            variant="label"
          >
            {describeSegment(t, segment, today)}
          </IconLabel>
          {violation && (
            <Text variant="caption" color="muted">
              {t('copyTimes.leftOut', { reason: describeReason(t, violation, orders) })}
            </Text>
          )}
        </View>
      ))}
      {count > 0 && (
        <Button mode="contained" label={t('copyTimes.confirm', { count })} onPress={onConfirm} />
      )}
    </Dialog>
  );
}
