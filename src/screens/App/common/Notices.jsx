import { useNavigation } from '@react-navigation/native';
import { isColleaguePayment } from '@sifon/rules';
import { useEffect, useRef } from 'react';
import NoticeCard from '../../../components/organisms/NoticeCard.jsx';
import { useSession } from '../../../context/SessionContext.js';
import { useToday } from '../../../hooks/useClock.js';
import { useBlockingUserNames, useNotices } from '../../../hooks/useNotices.js';
import useOpenEditor from '../../../hooks/useOpenEditor.js';
import useRunAction from '../../../hooks/useRunAction.js';
import { useOrder } from '../../../hooks/useWorkStore.js';
import UnsentRemarks from './UnsentRemarks.jsx';

function Notice({ notice }) {
  const navigation = useNavigation();
  const { user, notices } = useSession();
  const runAction = useRunAction();
  const today = useToday();
  const { workOrderId: orderId } = notice;
  const order = useOrder(orderId);
  const openEditor = useOpenEditor(orderId);
  const blockingUserNames = useBlockingUserNames(notice);

  const hasColleaguePayment = isColleaguePayment(order?.payment, user.id);
  const canCorrect = order?.isEditable && !(notice.entity === 'payment' && hasColleaguePayment);
  const corrections = {
    time_segment: () => openEditor(notices.getSegmentToCorrect(notice)),
    payment: () => navigation.navigate('Payment', { orderId, refusedPayment: notice.payload }),
    finish: () => navigation.navigate('Finish', { orderId }),
  };

  return (
    <NoticeCard
      notice={notice}
      blockingUserNames={blockingUserNames}
      today={today}
      onCorrect={canCorrect ? corrections[notice.entity] : undefined}
      onResend={() => runAction(notices.resendNotice(notice.id))}
      onDismiss={() => runAction(notices.dismissNotice(notice.id))}
    />
  );
}

/** All notices, or those of `orderId`. `onNewNotice` lets the screen scroll them into view. */
export default function Notices({ orderId, onNewNotice }) {
  const notices = useNotices(orderId);
  const previousCount = useRef(notices.length);

  useEffect(() => {
    if (notices.length > previousCount.current) {
      onNewNotice();
    }
    previousCount.current = notices.length;
  });

  return (
    <>
      {notices.map((notice) => (
        <Notice key={notice.id} notice={notice} />
      ))}
      <UnsentRemarks orderId={orderId} />
    </>
  );
}
