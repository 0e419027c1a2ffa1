import { getMinutes } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEGMENT_ICONS } from '../../core/icons.js';
import { SPACING } from '../../core/theme.js';
import { describeInterval } from '../../helpers/describeTimes.js';
import { formatMinutes, joinParts } from '../../helpers/format.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Card from '../atoms/Card.jsx';
import Icon from '../atoms/Icon.jsx';
import Text from '../atoms/Text.jsx';
import Touchable from '../atoms/Touchable.jsx';
import PendingLabel from './PendingLabel.jsx';

function getOriginLabel(t, { editedAt, source }) {
  if (editedAt) {
    return t('timeLog.edited');
  }
  return source === 'manual' ? t('timeLog.entered') : null;
}

/** One line of the time log. Read-only without `onPress`. */
export default function SegmentRow({ segment, now, today, onPress }) {
  const { t } = useTranslation();
  const { type } = segment;
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible testID="segment-row" onPress={onPress} style={styles.row}>
      <Card color={`${type}Container`} style={styles.badge}>
        <Icon name={SEGMENT_ICONS[type]} color={type} />
      </Card>
      <View style={layoutStyles.fill}>
        <Text variant="label">{t(`segmentTypes.${type}`)}</Text>
        <Text variant="caption" color="muted">
          {joinParts(describeInterval(t, segment, today), getOriginLabel(t, segment))}
        </Text>
        {segment.isPending && <PendingLabel />}
      </View>
      <Text variant="label">{formatMinutes(getMinutes(segment, now))}</Text>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACING.md },
  badge: { padding: 10 },
});
