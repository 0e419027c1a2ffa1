import { useTranslation } from 'react-i18next';
import Card from '../atoms/Card.jsx';
import IconLabel from '../atoms/IconLabel.jsx';
import Text from '../atoms/Text.jsx';
import Section from '../molecules/Section.jsx';

export default function JobSection({ order }) {
  const { t } = useTranslation();
  return (
    <Section icon="clipboard-text" title={t('order.job')}>
      <Text selectable>{order.description}</Text>
      {Boolean(order.siteNotes) && (
        <Card color="warningContainer">
          <IconLabel selectable icon="information" iconColor="warning" variant="body">
            {order.siteNotes}
          </IconLabel>
        </Card>
      )}
    </Section>
  );
}
