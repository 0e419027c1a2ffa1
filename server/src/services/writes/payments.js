import { validateAmount } from '@sifon/rules';
import { ApiError, throwIfViolated } from '../../ApiError.js';
import { formatInstant } from '../../clock.js';
import { Payment } from '../../entities/index.js';
import { parsePaymentWrite } from '../../validation/requests.js';
import { checkOrderAccess } from './orderAccess.js';
import {
  assertIsAuthor,
  assertSameOrder,
  getBodyWorkOrderId,
  hasEqualFields,
  ROW_LOCK,
  saveRecord,
} from './records.js';

const EDITABLE_FIELDS = ['amountCents', 'method', 'note'];

const serializePayment = (payment, caller) => ({
  ...payment,
  recordedByName: caller.displayName,
  recordedAt: formatInstant(payment.recordedAt),
});

async function putPayment(context) {
  const { manager, caller } = context;
  const repository = manager.getRepository(Payment);
  const { changedAt, ...write } = parsePaymentWrite(context);
  const { isClosed, lateReason } = checkOrderAccess(context);

  const payments = await repository.find({
    where: [{ id: write.id }, { workOrderId: write.workOrderId }],
    lock: ROW_LOCK,
  });
  const stored = payments.find(({ id }) => id === write.id);
  if (stored) {
    assertIsAuthor(caller, stored.recordedBy);
    assertSameOrder(stored, write);
    if (hasEqualFields(stored, write, EDITABLE_FIELDS)) {
      return { record: serializePayment(stored, caller), lateReason };
    }
  }

  if (isClosed) {
    throw new ApiError('order_finished');
  }
  throwIfViolated(validateAmount(write.amountCents));
  if (payments.some(({ id }) => id !== write.id)) {
    throw new ApiError('payment_exists');
  }
  const payment = { ...write, currency: 'EUR', recordedBy: caller.userId, recordedAt: changedAt };
  await saveRecord(repository, payment, { isNew: !stored, lateReason });
  return { record: serializePayment(payment, caller), lateReason };
}

/**
 * Creates or edits the payment of an order.
 * @type {import('../WriteService.js').WriteOperation}
 */
export const PUT_PAYMENT = {
  entity: 'payment',
  applyWrite: putPayment,
  findWorkOrderId: getBodyWorkOrderId,
};
