import { PAYMENT_METHODS } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAYMENT_METHOD_ICONS } from '../../core/icons.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Tile from './Tile.jsx';

export default function PaymentMethodTiles({ selectedMethod, onSelect }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('payment.method')} style={layoutStyles.wrappingRow}>
      {PAYMENT_METHODS.map((method) => (
        <Tile
          key={method}
          role="radio"
          aria-checked={method === selectedMethod}
          label={t(`paymentMethods.${method}`)}
          icon={PAYMENT_METHOD_ICONS[method]}
          isActive={method === selectedMethod}
          onPress={() => onSelect(method)}
          style={layoutStyles.halfWidth}
        />
      ))}
    </View>
  );
}
