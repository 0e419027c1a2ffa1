import { parseAmount } from '@sifon/rules';
import { useFormik } from 'formik';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import ErrorText from '../../../components/atoms/ErrorText.jsx';
import TextField from '../../../components/atoms/TextField.jsx';
import Callout from '../../../components/molecules/Callout.jsx';
import DiscardChangesDialog from '../../../components/molecules/DiscardChangesDialog.jsx';
import PaymentMethodTiles from '../../../components/molecules/PaymentMethodTiles.jsx';
import { useSession } from '../../../context/SessionContext.js';
import { formatAmountInput } from '../../../helpers/format.js';
import { paymentSchema } from '../../../helpers/formSchemas.js';
import useFieldError from '../../../hooks/useFieldError.js';
import useLeaveGuard from '../../../hooks/useLeaveGuard.js';
import useRunAction from '../../../hooks/useRunAction.js';
import AppScreen from '../common/AppScreen.jsx';

function getSaveLabel(t, { amount, method }) {
  const { amountCents } = parseAmount(amount);
  return amountCents
    ? t(`payment.save.${method || 'amount'}`, { amountCents })
    : t('payment.save.empty');
}

export default function PaymentForm({ order, initialPayment, isForReview }) {
  const { t } = useTranslation();
  const { orders } = useSession();
  const runAction = useRunAction();

  const form = useFormik({
    initialValues: {
      amount: initialPayment ? formatAmountInput(initialPayment.amountCents) : '',
      method: initialPayment?.method ?? '',
      note: initialPayment?.note ?? '',
    },
    validationSchema: paymentSchema,
    onSubmit: ({ amount, method, note }) =>
      runAction(
        orders.savePayment({
          orderId: order.id,
          ...parseAmount(amount),
          method,
          note,
          isForReview,
        }),
      ),
  });
  const { setFieldValue } = form;
  const selectMethod = useCallback((method) => setFieldValue('method', method), [setFieldValue]);
  const getFieldError = useFieldError(form);
  const leaveGuard = useLeaveGuard(form.dirty);

  async function handleSave() {
    // On a small phone the keyboard would hide an error below the amount.
    Keyboard.dismiss();
    const result = await form.submitForm();
    if (result?.isDone) {
      leaveGuard.leaveAfterSave();
    }
  }

  return (
    <AppScreen
      title={t('payment.title')}
      subtitle={order.customer.name}
      footer={<Button mode="contained" label={getSaveLabel(t, form.values)} onPress={handleSave} />}
    >
      {isForReview && <Callout tone="warning" message={t('order.forReview')} />}
      <TextField
        unit="€"
        autoFocus={!initialPayment}
        inputMode="decimal"
        label={t('payment.amount')}
        value={form.values.amount}
        errorText={getFieldError('amount')}
        onChangeText={form.handleChange('amount')}
      />
      <PaymentMethodTiles selectedMethod={form.values.method} onSelect={selectMethod} />
      <ErrorText message={getFieldError('method')} />
      <TextField
        multiline
        label={t('payment.note')}
        value={form.values.note}
        errorText={getFieldError('note')}
        onChangeText={form.handleChange('note')}
      />
      <DiscardChangesDialog leaveGuard={leaveGuard} />
    </AppScreen>
  );
}
