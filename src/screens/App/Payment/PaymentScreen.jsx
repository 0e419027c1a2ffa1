import { isFinished } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import Callout from '../../../components/molecules/Callout.jsx';
import PaymentSection from '../../../components/organisms/PaymentSection.jsx';
import { useSession } from '../../../context/SessionContext.js';
import AppScreen from '../shared/AppScreen.jsx';
import PaymentForm from './PaymentForm.jsx';

export default function PaymentScreen({ order, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { payment } = order;
  const isColleaguePayment = Boolean(payment) && payment.recordedBy !== user.id;

  if (!isColleaguePayment && !isFinished(order)) {
    return <PaymentForm order={order} initialPayment={route.params.refusedPayment ?? payment} />;
  }
  return (
    <AppScreen title={t('payment.title')} subtitle={order.customer.name}>
      <PaymentSection payment={payment} userId={user.id} />
      <Callout
        tone="primary"
        message={t(isFinished(order) ? 'order.readOnly' : 'reasons.not_author')}
      />
    </AppScreen>
  );
}
