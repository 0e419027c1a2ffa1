import { MAX_TEXT_LENGTH, parseAmount } from '@sifon/rules';
import { object, string } from 'yup';

// Each message is a reason that `describeReason` translates.

export const freeTextSchema = string().trim().max(MAX_TEXT_LENGTH, 'text_too_long');

export const signInSchema = object({
  email: string().trim().required('email_required'),
  password: string().required('password_required'),
});

export const paymentSchema = object({
  amount: string().test((text, context) => {
    const { reason } = parseAmount(text ?? '');
    return reason ? context.createError({ message: reason }) : true;
  }),
  method: string().required('method_required'),
  note: freeTextSchema,
});
