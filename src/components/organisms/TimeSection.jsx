import { getTotals, groupByUser, SEGMENT_TYPES } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMinutes, joinParts } from '../../helpers/format.js';
import Text from '../atoms/Text.jsx';
import Section from '../molecules/Section.jsx';
import Totals from '../molecules/Totals.jsx';

/** An order's totals per type, and per worker where there are several. */
export default function TimeSection({ segments, now }) {
  const { t } = useTranslation();
  const workers = groupByUser(segments);

  function describeTotals(totals) {
    const describeTotal = (type) =>
      `${t(`segmentTypes.${type}`)}\u00a0${formatMinutes(totals[type])}`;
    return joinParts(...SEGMENT_TYPES.map(describeTotal));
  }

  return (
    <Section icon="clock" title={t('finish.time')}>
      <Totals totals={getTotals(segments, now)} />
      {workers.length > 1 &&
        workers.map((worker) => (
          <View key={worker.userId} accessible testID="worker-totals">
            <Text variant="captionStrong">{worker.userName}</Text>
            <Text variant="caption" color="muted">
              {describeTotals(getTotals(worker.segments, now))}
            </Text>
          </View>
        ))}
    </Section>
  );
}
