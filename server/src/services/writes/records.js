// Steps that segments and payments have in common.
import { ApiError } from '../../ApiError.js';
import { parseUuid } from '../../validation/fields.js';

/** Keeps an office UPDATE from committing between the read of a record and its write. */
export const ROW_LOCK = { mode: 'pessimistic_write' };

export function assertIsAuthor(caller, authorId) {
  if (authorId !== caller.userId) {
    throw new ApiError('not_author');
  }
}

export function assertSameOrder(stored, write) {
  if (stored.workOrderId !== write.workOrderId) {
    const message = 'workOrderId of a stored record cannot change.';
    throw new ApiError('invalid', { message, field: 'workOrderId' });
  }
}

export const hasEqualFields = (stored, record, fieldNames) =>
  fieldNames.every((fieldName) => stored[fieldName] === record[fieldName]);

/** Inserts or updates `record`. Sets `late` but never clears it: only the office does. */
export async function saveRecord(repository, record, { isNew, lateReason }) {
  const { id, ...values } = lateReason ? { ...record, late: true } : record;
  await (isNew ? repository.insert({ id, ...values }) : repository.update({ id }, values));
}

export const getBodyWorkOrderId = ({ body }) => parseUuid(body.workOrderId);
