import { useTranslation } from 'react-i18next';
import describeReason from '../helpers/describeReason.js';

/** Returns `getFieldError(name)`: a Formik field's translated error, once the form was submitted. */
export default function useFieldError({ errors, submitCount }) {
  const { t } = useTranslation();
  return (name) =>
    submitCount > 0 && errors[name] ? describeReason(t, { reason: errors[name] }) : undefined;
}
