import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAddress } from '../../helpers/format.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Button from '../atoms/Button.jsx';
import StatusChip from '../atoms/StatusChip.jsx';
import Text from '../atoms/Text.jsx';
import Section from '../molecules/Section.jsx';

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
        <Text selectable>{formatAddress(customer)}</Text>
        {Boolean(customer.phone) && (
          <Text selectable color="muted">
            {customer.phone}
          </Text>
        )}
      </View>
      <View style={layoutStyles.wrappingRow}>
        <Button
          icon="directions"
          label={t('order.route')}
          onPress={onRoute}
          style={layoutStyles.halfWidth}
        />
        <Button
          icon="phone"
          label={t('order.call')}
          onPress={onCall}
          style={layoutStyles.halfWidth}
        />
      </View>
    </Section>
  );
}
