import { isFinished } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import Callout from '../../../components/molecules/Callout.jsx';
import AppScreen from '../common/AppScreen.jsx';
import UnsentRemarks from '../common/UnsentRemarks.jsx';
import FinishForm from './FinishForm.jsx';

export default function FinishScreen({ order, navigation }) {
  const { t } = useTranslation();
  const returnToSchedule = () => navigation.popTo('Schedule');

  if (order.isEditable) {
    return <FinishForm order={order} onSent={returnToSchedule} />;
  }
  return (
    <AppScreen title={t('finish.title')} subtitle={order.customer.name}>
      <Callout
        tone="primary"
        message={t(isFinished(order) ? 'order.readOnly' : 'reasons.order_changed')}
      />
      <UnsentRemarks orderId={order.id} />
      <Button label={t('order.backToSchedule')} onPress={returnToSchedule} />
    </AppScreen>
  );
}
