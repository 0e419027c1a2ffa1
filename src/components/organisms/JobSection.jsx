import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../atoms/Card.jsx';
import IconLabel from '../atoms/IconLabel.jsx';
import Text from '../atoms/Text.jsx';
import Section from '../molecules/Section.jsx';

function JobSection({ description, siteNotes }) {
  const { t } = useTranslation();
  return (
    <Section icon="clipboard-text" title={t('order.job')}>
      <Text selectable>{description}</Text>
      {Boolean(siteNotes) && (
        <Card color="warningContainer">
          <IconLabel selectable icon="information" iconColor="warning" variant="body">
            {siteNotes}
          </IconLabel>
        </Card>
      )}
    </Section>
  );
}

export default memo(JobSection);
