import { canAppendRemark, isFinished } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import Text from '../../../components/atoms/Text.jsx';
import Callout from '../../../components/molecules/Callout.jsx';
import { useSession } from '../../../context/SessionContext.js';
import useRunAction from '../../../hooks/useRunAction.js';
import AppScreen from '../shared/AppScreen.jsx';
import FinishForm from './FinishForm.jsx';

export default function FinishScreen({ order, navigation }) {
  const { t } = useTranslation();
  const { orders } = useSession();
  const runAction = useRunAction();
  const returnToSchedule = () => navigation.popTo('Schedule');

  if (order.isEditable) {
    return <FinishForm order={order} onSent={returnToSchedule} />;
  }
  const remark = orders.getRemarkDraft(order.id);
  const sendRemark = () => runAction(orders.appendRemark(order.id, remark));
  return (
    <AppScreen title={t('finish.title')} subtitle={order.customer.name}>
      <Callout
        tone="primary"
        message={t(isFinished(order) ? 'order.readOnly' : 'reasons.order_changed')}
      />
      {canAppendRemark(order, remark) && (
        <Callout
          tone="warning"
          message={t('finish.unsentRemark')}
          actions={[{ label: t('finish.sendRemark'), onPress: sendRemark }]}
        >
          <Text>{remark}</Text>
        </Callout>
      )}
      <Button label={t('order.backToSchedule')} onPress={returnToSchedule} />
    </AppScreen>
  );
}
