import { useTranslation } from 'react-i18next';
import Text from '../atoms/Text.jsx';
import Section from '../molecules/Section.jsx';

/** The closing remark that is stored on an order, if it has one. */
export default function RemarkSection({ remark }) {
  const { t } = useTranslation();
  return (
    Boolean(remark) && (
      <Section icon="message-text" title={t('order.closingRemark')}>
        <Text selectable>{remark}</Text>
      </Section>
    )
  );
}
