import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import ErrorText from '../../../components/atoms/ErrorText.jsx';
import Text from '../../../components/atoms/Text.jsx';
import TextField from '../../../components/atoms/TextField.jsx';
import PaymentSection from '../../../components/organisms/PaymentSection.jsx';
import RemarkPhrases from '../../../components/organisms/RemarkPhrases.jsx';
import RemarkSection from '../../../components/organisms/RemarkSection.jsx';
import TimeSection from '../../../components/organisms/TimeSection.jsx';
import { useSession } from '../../../context/SessionContext.js';
import { useRunTimerAction } from '../../../context/TimerControlsContext.js';
import describeReason from '../../../helpers/describeReason.js';
import { freeTextSchema } from '../../../helpers/formSchemas.js';
import { useMinuteClock } from '../../../hooks/useClock.js';
import useFinishCheck from '../../../hooks/useFinishCheck.js';
import useRemarkDraft from '../../../hooks/useRemarkDraft.js';
import { useRunningSegment } from '../../../hooks/useWorkStore.js';
import layoutStyles from '../../../styles/layoutStyles.js';
import AppScreen from '../common/AppScreen.jsx';
import FinishFindings from './FinishFindings.jsx';

export default function FinishForm({ order, onSent }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, orders, sync } = useSession();
  const runTimerAction = useRunTimerAction();
  const now = useMinuteClock(useRunningSegment());
  const { blockers, warnings } = useFinishCheck(order, now);
  const [remark, setRemark] = useRemarkDraft(order.id);
  const [wasSendRefused, setWasSendRefused] = useState(false);
  const scrollRef = useRef(null);
  const isRemarkTooLong = !freeTextSchema.isValidSync(remark);
  const isBlocked = blockers.length > 0 || isRemarkTooLong;

  // The summary and the blockers depend on what colleagues did in the last minute.
  useEffect(() => {
    sync.fetchSchedule();
  }, [sync]);

  function sendOrder({ stopTimer = false } = {}) {
    if (isRemarkTooLong) {
      setWasSendRefused(true);
      scrollRef.current.scrollToEnd();
    } else if (isBlocked && !stopTimer) {
      setWasSendRefused(true);
      scrollRef.current.scrollTo({ y: 0 });
    } else {
      runTimerAction(
        (answers) => orders.finishOrder({ orderId: order.id, remark, stopTimer, ...answers }),
        onSent,
      );
    }
  }

  const footer = (
    <>
      {wasSendRefused && isBlocked ? (
        <ErrorText message={t('finish.notSent')} />
      ) : (
        <Text variant="caption" color="muted" style={layoutStyles.centeredText}>
          {t('finish.isFinal')}
        </Text>
      )}
      <Button mode="contained" icon="send" label={t('finish.send')} onPress={sendOrder} />
    </>
  );

  return (
    <AppScreen
      title={t('finish.title')}
      subtitle={order.customer.name}
      scrollRef={scrollRef}
      footer={footer}
    >
      <FinishFindings
        orderId={order.id}
        blockers={blockers}
        warnings={warnings}
        now={now}
        onStopAndSend={() => sendOrder({ stopTimer: true })}
      />
      <TimeSection segments={order.timeSegments} now={now} />
      <PaymentSection
        payment={order.payment}
        userId={user.id}
        onOpen={() => navigation.navigate('Payment', { orderId: order.id })}
      />
      <RemarkSection remark={order.closingRemark} />
      <TextField
        multiline
        label={t('finish.remark')}
        value={remark}
        errorText={isRemarkTooLong ? describeReason(t, { reason: 'text_too_long' }) : undefined}
        onChangeText={setRemark}
      />
      <RemarkPhrases remark={remark} onChange={setRemark} />
    </AppScreen>
  );
}
