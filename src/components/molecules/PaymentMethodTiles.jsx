import { PAYMENT_METHODS } from '@sifon/rules';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PAYMENT_METHOD_ICONS } from '../../core/icons.js';
import TwoColumns from '../atoms/TwoColumns.jsx';
import Tile from './Tile.jsx';

function PaymentMethodTiles({ selectedMethod, onSelect }) {
  const { t } = useTranslation();
  return (
    <TwoColumns role="radiogroup" aria-label={t('payment.method')}>
      {PAYMENT_METHODS.map((method) => (
        <Tile
          key={method}
          role="radio"
          aria-checked={method === selectedMethod}
          label={t(`paymentMethods.${method}`)}
          icon={PAYMENT_METHOD_ICONS[method]}
          isActive={method === selectedMethod}
          onPress={() => onSelect(method)}
        />
      ))}
    </TwoColumns>
  );
}

export default memo(PaymentMethodTiles);
