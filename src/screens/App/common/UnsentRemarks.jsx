import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/atoms/Text.jsx';
import Callout from '../../../components/molecules/Callout.jsx';
import { useSession } from '../../../context/SessionContext.js';
import { useUnsentRemarks } from '../../../hooks/useNotices.js';
import useRunAction from '../../../hooks/useRunAction.js';
import { useOrder } from '../../../hooks/useWorkStore.js';

function UnsentRemark({ draft: { id: orderId, remark } }) {
  const { t } = useTranslation();
  const { orders } = useSession();
  const runAction = useRunAction();
  const order = useOrder(orderId);

  return (
    <Callout
      tone="warning"
      message={t('finish.unsentRemark')}
      actions={[
        {
          label: t('finish.sendRemark'),
          onPress: () => runAction(orders.appendRemark(orderId, remark)),
        },
        {
          label: t('finish.discardRemark'),
          onPress: () => runAction(orders.saveRemarkDraft(orderId, '')),
        },
      ]}
    >
      <View>
        <Text variant="label">{order?.customer.name}</Text>
        <Text>{remark}</Text>
      </View>
    </Callout>
  );
}

/** Remark drafts on orders that a colleague finished: all of them, or that of `orderId`. */
export default function UnsentRemarks({ orderId }) {
  return useUnsentRemarks(orderId).map((draft) => <UnsentRemark key={draft.id} draft={draft} />);
}
