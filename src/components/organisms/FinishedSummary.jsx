import { useTranslation } from 'react-i18next';
import Callout from '../molecules/Callout.jsx';
import DeliveryStatus from '../molecules/DeliveryStatus.jsx';
import PaymentSection from './PaymentSection.jsx';
import RemarkSection from './RemarkSection.jsx';
import TimeSection from './TimeSection.jsx';

/** What was sent to the office for a finished order. */
export default function FinishedSummary({ order, userId, now }) {
  const { t } = useTranslation();
  return (
    <>
      <Callout tone="primary" message={t('order.readOnly')}>
        <DeliveryStatus order={order} />
      </Callout>
      <TimeSection segments={order.timeSegments} now={now} />
      <PaymentSection payment={order.payment} userId={userId} />
      <RemarkSection remark={order.closingRemark} />
    </>
  );
}
