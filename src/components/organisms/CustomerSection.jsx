import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAddress } from '../../helpers/format.js';
import Button from '../atoms/Button.jsx';
import StatusChip from '../atoms/StatusChip.jsx';
import Text from '../atoms/Text.jsx';
import TwoColumns from '../atoms/TwoColumns.jsx';
import Section from '../molecules/Section.jsx';

// The toolbar may cut off a longer name, so that one is repeated here.
const MAX_TOOLBAR_NAME_LENGTH = 30;

export default function CustomerSection({ order, onRoute, onCall }) {
  const { t } = useTranslation();
  const { customer } = order;
  return (
    <Section
      icon="map-marker"
      title={t('order.customer')}
      accessory={<StatusChip status={order.status} />}
    >
      <View>
        {customer.name.length > MAX_TOOLBAR_NAME_LENGTH && (
          <Text variant="label">{customer.name}</Text>
        )}
        <Text selectable>{formatAddress(customer)}</Text>
        {Boolean(customer.phone) && (
          <Text selectable color="muted">
            {customer.phone}
          </Text>
        )}
      </View>
      <TwoColumns>
        <Button icon="directions" label={t('order.route')} onPress={onRoute} />
        <Button icon="phone" label={t('order.call')} onPress={onCall} />
      </TwoColumns>
    </Section>
  );
}
