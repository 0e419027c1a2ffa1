import { isColleaguePayment } from '@sifon/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAmount } from '../../helpers/format.js';
import layoutStyles from '../../styles/layoutStyles.js';
import Text from '../atoms/Text.jsx';
import PendingLabel from './PendingLabel.jsx';

/** A payment's values. It names the author if that is not the user `userId`. */
export default function PaymentSummary({ payment, userId }) {
  const { t, i18n } = useTranslation();
  if (!payment) {
    return <Text>{t('payment.notRecorded')}</Text>;
  }
  return (
    <View>
      <View style={layoutStyles.spreadRow}>
        <Text variant="figure">{formatAmount(payment.amountCents, i18n.language)}</Text>
        <Text color="muted">{t(`paymentMethods.${payment.method}`)}</Text>
      </View>
      {Boolean(payment.note) && <Text color="muted">{payment.note}</Text>}
      {isColleaguePayment(payment, userId) && (
        <Text variant="caption" color="muted">
          {t('payment.recordedBy', { userName: payment.recordedByName })}
        </Text>
      )}
      {payment.isPending && <PendingLabel />}
    </View>
  );
}
