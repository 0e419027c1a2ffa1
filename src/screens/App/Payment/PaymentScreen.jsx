import { isColleaguePayment, isFinished } from '@sifon/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Callout from '../../../components/molecules/Callout.jsx';
import PaymentSection from '../../../components/organisms/PaymentSection.jsx';
import { useSession } from '../../../context/SessionContext.js';
import AppScreen from '../common/AppScreen.jsx';
import PaymentForm from './PaymentForm.jsx';

export default function PaymentScreen({ order, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { payment } = order;
  const isReadOnly = isColleaguePayment(payment, user.id) || isFinished(order);
  // A form that is open stays open, or money that was just collected would go unrecorded.
  const [hasForm] = useState(!isReadOnly);

  if (hasForm) {
    return (
      <PaymentForm
        order={order}
        initialPayment={route.params.refusedPayment ?? payment}
        isForReview={isReadOnly || order.isWithdrawn}
      />
    );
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
