import { getMinutes, isFinished } from '@sifon/rules';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Callout from '../../../components/molecules/Callout.jsx';
import LinkRow from '../../../components/molecules/LinkRow.jsx';
import PendingLabel from '../../../components/molecules/PendingLabel.jsx';
import RowList from '../../../components/molecules/RowList.jsx';
import ContactDialog from '../../../components/organisms/ContactDialog.jsx';
import CustomerSection from '../../../components/organisms/CustomerSection.jsx';
import FinishedSummary from '../../../components/organisms/FinishedSummary.jsx';
import JobSection from '../../../components/organisms/JobSection.jsx';
import { useSession } from '../../../context/SessionContext.js';
import { describeSlot } from '../../../helpers/describeTimes.js';
import { formatAmount, formatMinutes, joinParts } from '../../../helpers/format.js';
import { useMinuteClock } from '../../../hooks/useClock.js';
import useContactActions from '../../../hooks/useContactActions.js';
import { useRunningSegment } from '../../../hooks/useWorkStore.js';
import AppScreen from '../common/AppScreen.jsx';
import Notices from '../common/Notices.jsx';
import OrderTimer from './OrderTimer.jsx';

export default function WorkOrderScreen({ order, navigation }) {
  const { t, i18n } = useTranslation();
  const { user } = useSession();
  const running = useRunningSegment();
  const now = useMinuteClock(running);
  const scrollRef = useRef(null);
  const contact = useContactActions(order.customer);

  const isRunningHere = running?.workOrderId === order.id;
  const totalMinutes = order.timeSegments.reduce(
    (sum, segment) => sum + getMinutes(segment, now),
    0,
  );
  const openScreen = (name) => navigation.navigate(name, { orderId: order.id });

  return (
    <AppScreen
      title={order.customer.name}
      subtitle={joinParts(t('order.number', { sequence: order.sequence }), describeSlot(t, order))}
      panel={
        order.isEditable && (
          <OrderTimer orderId={order.id} running={isRunningHere ? running : null} />
        )
      }
      scrollRef={scrollRef}
      isTimerInPanel={order.isEditable && isRunningHere}
    >
      <Notices orderId={order.id} onNewNotice={() => scrollRef.current.scrollTo({ y: 0 })} />
      {isFinished(order) && <FinishedSummary order={order} userId={user.id} now={now} />}
      {!isFinished(order) && order.isWithdrawn && (
        <Callout tone="primary" message={t('order.notScheduled')} />
      )}
      <CustomerSection order={order} onRoute={contact.openRoute} onCall={contact.callCustomer} />
      <JobSection description={order.description} siteNotes={order.siteNotes} />
      <RowList>
        <LinkRow
          icon="history"
          label={t('timeLog.title')}
          value={formatMinutes(totalMinutes)}
          onPress={() => openScreen('TimeLog')}
        />
        {!isFinished(order) && (
          <LinkRow
            icon="currency-eur"
            label={t('payment.title')}
            value={
              order.payment
                ? formatAmount(order.payment.amountCents, i18n.language)
                : t('payment.none')
            }
            onPress={() => openScreen('Payment')}
          />
        )}
        {order.isEditable && (
          <LinkRow
            icon="flag-checkered"
            label={t('finish.title')}
            onPress={() => openScreen('Finish')}
          />
        )}
      </RowList>
      {order.isPending && !isFinished(order) && <PendingLabel />}
      {contact.dialog && (
        <ContactDialog
          dialog={contact.dialog}
          onCall={contact.callNumber}
          onCopy={contact.copyDialogText}
          onClose={contact.closeDialog}
        />
      )}
    </AppScreen>
  );
}
