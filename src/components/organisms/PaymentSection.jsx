import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles.js';
import Icon from '../atoms/Icon.jsx';
import Touchable from '../atoms/Touchable.jsx';
import PaymentSummary from '../molecules/PaymentSummary.jsx';
import Section from '../molecules/Section.jsx';

/** An order's payment. With `onOpen` it links to the Payment screen. */
export default function PaymentSection({ payment, userId, onOpen }) {
  const { t } = useTranslation();
  const summary = <PaymentSummary payment={payment} userId={userId} />;
  return (
    <Section icon="currency-eur" title={t('payment.title')}>
      {onOpen ? (
        <Touchable onPress={onOpen} style={layoutStyles.row}>
          <View style={layoutStyles.fill}>{summary}</View>
          <Icon name="chevron-right" color="muted" size={22} />
        </Touchable>
      ) : (
        summary
      )}
    </Section>
  );
}
