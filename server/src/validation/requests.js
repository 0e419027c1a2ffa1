import { PAYMENT_METHODS, SEGMENT_SOURCES, SEGMENT_TYPES } from '@sifon/rules';
import { object, ValidationError } from 'yup';
import { ApiError } from '../ApiError.js';
import {
  booleanField,
  dateField,
  defineEnumField,
  instantField,
  integerField,
  parseUuid,
  stringField,
  textField,
  uuidField,
} from './fields.js';

const credentialsSchema = object({ email: stringField, password: stringField });
const refreshTokenSchema = object({ refreshToken: stringField });
const scheduleQuerySchema = object({ date: dateField });
const pathSchema = object({ id: uuidField });
const writeSchema = object({ changedAt: instantField.notRequired() });

const segmentSchema = writeSchema.shape({
  workOrderId: uuidField,
  type: defineEnumField(SEGMENT_TYPES),
  startAt: instantField,
  endAt: instantField.nullable(),
  source: defineEnumField(SEGMENT_SOURCES),
  stop: booleanField.notRequired(),
});
// Without an end, a stop would reopen its segment.
const stopSchema = segmentSchema.shape({ endAt: instantField });

const paymentSchema = writeSchema.shape({
  workOrderId: uuidField,
  amountCents: integerField,
  method: defineEnumField(PAYMENT_METHODS),
  note: textField.notRequired(),
});

const finishSchema = writeSchema.shape({ closingRemark: textField.notRequired() });

// No field accepts an object, and yup throws a TypeError on one with a key such as __isYupRef.
const emptyIfObject = (value) => (value instanceof Object ? {} : value);

function validateInput(schema, input) {
  const entries = Object.keys(schema.fields).map((name) => [name, emptyIfObject(input[name])]);
  try {
    return schema.validateSync(Object.fromEntries(entries), { strict: true });
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new ApiError('invalid', { message: error.message, field: error.path });
    }
    throw error;
  }
}

const parseChangedAt = ({ changedAt }, now) =>
  changedAt ? Math.min(Date.parse(changedAt), now) : now;

export function parseCredentials(body) {
  const { email, password } = validateInput(credentialsSchema, body);
  return { email: email.trim().toLowerCase(), password };
}

export const parseRefreshToken = (body) => validateInput(refreshTokenSchema, body).refreshToken;

export const parseScheduleDate = (query) => validateInput(scheduleQuerySchema, query).date;

export const parseRecordId = (id) => parseUuid(validateInput(pathSchema, { id }).id);

export function parseSegmentWrite({ id, body, now }) {
  validateInput(body.stop === true ? stopSchema : segmentSchema, body);
  return {
    id: parseRecordId(id),
    workOrderId: parseUuid(body.workOrderId),
    type: body.type,
    startAt: Date.parse(body.startAt),
    endAt: body.endAt ? Date.parse(body.endAt) : null,
    source: body.source,
    stop: body.stop ?? false,
    changedAt: parseChangedAt(body, now),
  };
}

export function parsePaymentWrite({ id, body, now }) {
  validateInput(paymentSchema, body);
  return {
    id: parseRecordId(id),
    workOrderId: parseUuid(body.workOrderId),
    amountCents: body.amountCents,
    method: body.method,
    note: body.note ?? null,
    changedAt: parseChangedAt(body, now),
  };
}

export function parseFinishWrite({ id, body, now }) {
  validateInput(finishSchema, body);
  return {
    id: parseRecordId(id),
    closingRemark: body.closingRemark,
    changedAt: parseChangedAt(body, now),
  };
}
