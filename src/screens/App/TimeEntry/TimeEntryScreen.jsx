import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import ErrorText from '../../../components/atoms/ErrorText.jsx';
import Callout from '../../../components/molecules/Callout.jsx';
import ConfirmDialog from '../../../components/molecules/ConfirmDialog.jsx';
import DiscardChangesDialog from '../../../components/molecules/DiscardChangesDialog.jsx';
import EntryFields from '../../../components/organisms/EntryFields.jsx';
import EntryViolation from '../../../components/organisms/EntryViolation.jsx';
import { describeSegment } from '../../../helpers/describeTimes.js';
import { useToday } from '../../../hooks/useClock.js';
import useEntryForm from '../../../hooks/useEntryForm.js';
import { useOrders } from '../../../hooks/useWorkStore.js';
import layoutStyles from '../../../styles/layoutStyles.js';
import AppScreen from '../common/AppScreen.jsx';

export default function TimeEntryScreen({ order, route }) {
  const { t } = useTranslation();
  const { segment } = route.params;
  const form = useEntryForm(segment, { isForReview: !order.isEditable });
  const { entry, violation } = form;
  const orders = useOrders();
  const today = useToday();
  const scrollRef = useRef(null);
  const [wasSaveRefused, setWasSaveRefused] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  function handleSave() {
    if (violation) {
      setWasSaveRefused(true);
      scrollRef.current.scrollToEnd();
    } else {
      form.saveEntry();
    }
  }

  const footer = (
    <>
      <ErrorText message={wasSaveRefused && violation ? t('entry.notSaved') : null} />
      <View style={layoutStyles.wrappingRow}>
        {form.isStored && order.isEditable && (
          <Button
            tone="error"
            icon="delete"
            label={t('entry.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        )}
        <Button
          mode="contained"
          label={t('actions.save')}
          onPress={handleSave}
          style={layoutStyles.grow}
        />
      </View>
    </>
  );

  return (
    <AppScreen
      title={t(form.isStored ? 'entry.editTitle' : 'timeLog.add')}
      subtitle={order.customer.name}
      scrollRef={scrollRef}
      footer={footer}
    >
      {!order.isEditable && <Callout tone="warning" message={t('order.forReview')} />}
      <EntryFields
        fields={form.fields}
        entry={entry}
        violation={violation}
        today={today}
        onChange={form.setField}
      />
      {violation && (
        <EntryViolation
          violation={violation}
          entry={entry}
          orders={orders}
          onFix={form.applyFix}
          onEndNextDay={() => form.setField('endsNextDay', true)}
        />
      )}
      {isConfirmingDelete && (
        <ConfirmDialog
          tone="error"
          title={t('entry.deleteTitle')}
          message={describeSegment(t, segment, today)}
          confirmLabel={t('entry.delete')}
          onConfirm={form.deleteEntry}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      <DiscardChangesDialog leaveGuard={form.leaveGuard} />
    </AppScreen>
  );
}
