import assert from 'node:assert/strict';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

export const SQLSTATE = {
  foreignKeyViolation: { code: '23503' },
  uniqueViolation: { code: '23505' },
  checkViolation: { code: '23514' },
  exclusionViolation: { code: '23P01' },
  insufficientPrivilege: { code: '42501' },
};

export const getIds = (records) => records.map((record) => record.id);

export const getSortedStatuses = (responses) => responses.map(({ status }) => status).sort();

/** Compares only the fields that `expected` has. */
export function assertFields(actual, expected) {
  const entries = Object.keys(expected).map((fieldName) => [fieldName, actual[fieldName]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}

/** Compares the row count, and in each row the fields that its expected row has. */
export function assertRows(rows, expectedRows) {
  assert.equal(rows.length, expectedRows.length, JSON.stringify(rows));
  expectedRows.forEach((expected, index) => assertFields(rows[index], expected));
}

/** Asserts status 200 and returns the body. */
export function assertOk(response) {
  assert.equal(response.status, 200, response.text);
  return response.body;
}

export function assertError({ status, body }, expectedStatus, reason) {
  assertFields({ ...body, status }, { status: expectedStatus, reason, stored: undefined });
  assert.ok(body.message);
}

export function assertStoredLate({ status, body }, reason) {
  assertFields({ ...body, status }, { status: 409, reason, stored: true });
}

/** Polls `getResult` until it is truthy, and returns that result. */
export async function waitUntil(getResult) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${POLL_TIMEOUT_MS} ms waiting for ${getResult}`);
}
