import { previewCopy, toDateString } from '@sifon/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import Section from '../../../components/molecules/Section.jsx';
import SegmentRow from '../../../components/molecules/SegmentRow.jsx';
import CopyTimesDialog from '../../../components/organisms/CopyTimesDialog.jsx';
import { useSession } from '../../../context/SessionContext.js';
import useRunAction from '../../../hooks/useRunAction.js';
import { useOrders, useOwnSegments } from '../../../hooks/useWorkStore.js';

/** A colleague's segments on an order, read-only, with the offer to take them over. */
export default function ColleagueTime({ colleague: { userName, segments }, canCopy, now }) {
  const { t } = useTranslation();
  const { time } = useSession();
  const runAction = useRunAction();
  const ownSegments = useOwnSegments();
  const orders = useOrders();
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const today = toDateString(now);

  async function copySegments() {
    const { isDone } = await runAction(time.copySegments(segments));
    setIsPreviewOpen(!isDone);
  }

  return (
    <Section icon="account" title={userName}>
      <View>
        {segments.map((segment) => (
          <SegmentRow key={segment.id} segment={segment} now={now} today={today} />
        ))}
      </View>
      {canCopy && (
        <Button
          icon="content-copy"
          label={t('copyTimes.open')}
          onPress={() => setIsPreviewOpen(true)}
        />
      )}
      {isPreviewOpen && (
        <CopyTimesDialog
          userName={userName}
          preview={previewCopy({ segments: ownSegments, now }, segments)}
          orders={orders}
          today={today}
          onConfirm={copySegments}
          onCancel={() => setIsPreviewOpen(false)}
        />
      )}
    </Section>
  );
}
