import { findGaps, getTotals, groupByUser, sortByStart, toDateString } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import Card from '../../../components/atoms/Card.jsx';
import Text from '../../../components/atoms/Text.jsx';
import GapRow from '../../../components/molecules/GapRow.jsx';
import RowList from '../../../components/molecules/RowList.jsx';
import SegmentRow from '../../../components/molecules/SegmentRow.jsx';
import Timeline from '../../../components/molecules/Timeline.jsx';
import Totals from '../../../components/molecules/Totals.jsx';
import { useSession } from '../../../context/SessionContext.js';
import { useMinuteClock } from '../../../hooks/useClock.js';
import useOpenEditor from '../../../hooks/useOpenEditor.js';
import { useOwnSegments, useRunningSegment } from '../../../hooks/useWorkStore.js';
import AppScreen from '../common/AppScreen.jsx';
import ColleagueTime from './ColleagueTime.jsx';

export default function TimeLogScreen({ order }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const now = useMinuteClock(useRunningSegment());
  const ownSegments = useOwnSegments();
  const openEditor = useOpenEditor(order.id);

  const { timeSegments, isEditable } = order;
  const colleagues = groupByUser(timeSegments).filter(({ userId }) => userId !== user.id);
  const ownRows = sortByStart([
    ...timeSegments.filter(({ userId }) => userId === user.id),
    ...(isEditable ? findGaps(ownSegments, order.id) : []),
  ]);

  const renderRow = (row) =>
    row.id ? (
      <SegmentRow
        key={row.id}
        segment={row}
        now={now}
        today={toDateString(now)}
        onPress={isEditable ? () => openEditor(row) : undefined}
      />
    ) : (
      <GapRow key={row.startAt} gap={row} onPress={() => openEditor(row)} />
    );

  return (
    <AppScreen title={t('timeLog.title')} subtitle={order.customer.name}>
      <Card>
        {colleagues.length > 0 && (
          <Text variant="caption" color="muted">
            {t('timeLog.wholeCrew')}
          </Text>
        )}
        <Totals totals={getTotals(timeSegments, now)} />
        {timeSegments.length > 0 && <Timeline segments={timeSegments} now={now} />}
      </Card>
      {ownRows.length > 0 ? (
        <RowList>{ownRows.map(renderRow)}</RowList>
      ) : (
        <Card>
          <Text color="muted">{t('timeLog.empty')}</Text>
        </Card>
      )}
      {isEditable && <Button icon="plus" label={t('timeLog.add')} onPress={openEditor} />}
      {colleagues.map((colleague) => (
        <ColleagueTime
          key={colleague.userId}
          colleague={colleague}
          canCopy={isEditable}
          now={now}
        />
      ))}
    </AppScreen>
  );
}
