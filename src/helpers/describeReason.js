import { isOpen, MAX_AMOUNT_CENTS, MAX_TEXT_LENGTH } from '@sifon/rules';

const LIMITS = { maxAmountCents: MAX_AMOUNT_CENTS, maxLength: MAX_TEXT_LENGTH };

/**
 * Returns the translated message for a reason from the rules, a form or the server.
 * @param {Function} t
 * @param {{reason: string, conflict?: object, time?: string}} rejection
 * @param {object} [orders] Orders by id, to name the order of `conflict`.
 */
export default function describeReason(t, { reason, conflict, time }, orders = {}) {
  if (!conflict) {
    return t([`reasons.${reason}`, 'reasons.unknown'], { ...LIMITS, time });
  }
  const { type, startAt, endAt, workOrderId } = conflict;
  const customerName = orders[workOrderId]?.customer.name ?? t('overlap.unknownCustomer');
  const state = isOpen(conflict) ? 'running' : 'closed';
  return t(`overlap.${state}.${type}`, { startAt, endAt, customerName });
}
