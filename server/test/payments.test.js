import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { MAX_AMOUNT_CENTS } from '@sifon/rules';
import { createKeyHeader, toInstant } from './support/apiClient.js';
import { assertError, assertOk, assertRows } from './support/assertions.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

test('a PUT returns the stored payment', async ({ worker, order }) => {
  const fields = { id: randomUUID(), amountCents: 1999, method: 'card', note: 'Bon 12' };
  const response = await worker.putPayment({ ...fields, changedAt: toInstant('11:00') });
  assert.deepEqual(assertOk(response), {
    ...fields,
    workOrderId: order.id,
    currency: 'EUR',
    recordedBy: worker.id,
    recordedByName: 'Worker',
    recordedAt: toInstant('11:00'),
  });
});

for (const amountCents of [1, 8550, MAX_AMOUNT_CENTS]) {
  test(`${amountCents} cents reach the database`, async ({ worker, selectRows }) => {
    await worker.putPayment({ amountCents });
    assertRows(await selectRows('payments'), [
      { amount_cents: amountCents, method: 'cash', late: false },
    ]);
  });
}

for (const amountCents of [0, -5, MAX_AMOUNT_CENTS + 1, 1e30]) {
  test(`${amountCents} cents are out of range`, async ({ worker }) => {
    assertError(await worker.putPayment({ amountCents }), 422, 'amount_out_of_range');
  });
}

test('its author can correct a payment', async ({ worker, selectRows }) => {
  const { id } = assertOk(await worker.putPayment({ note: 'Voorschot' }));
  await worker.putPayment({ id, amountCents: 9000, method: 'transfer' });
  assertRows(await selectRows('payments'), [
    { amount_cents: 9000, method: 'transfer', note: null },
  ]);
});

test('a second payment on an order is refused', async ({ worker, colleague }) => {
  await worker.putPayment();
  assertError(await worker.putPayment(), 409, 'payment_exists');
  assertError(await colleague.putPayment(), 409, 'payment_exists');
});

test('only its author changes a payment', async ({ worker, colleague }) => {
  const { id } = assertOk(await worker.putPayment());
  assertError(await colleague.putPayment({ id, amountCents: 1 }), 409, 'not_author');
});

test('a payment never moves to another order', async ({ worker, createOrder }) => {
  const { id } = assertOk(await worker.putPayment());
  assertError(
    await worker.putPayment({ id, workOrderId: (await createOrder()).id }),
    422,
    'invalid',
  );
});

for (const [name, note, expectedNote = note] of [
  ['SQL and placeholders', `'); DROP TABLE payments; -- $1 :id \\u0000`],
  ['2,000 emoji', '💶'.repeat(2000)],
  ['NUL', 'a\0b', 'a\uFFFDb'],
  ['a lone surrogate', 'a\ud83d', 'a\uFFFD'],
]) {
  test(`a note with ${name} is stored`, async ({ worker, selectRows }) => {
    assertOk(await worker.putPayment({ note }, createKeyHeader()));
    assertRows(await selectRows('payments'), [{ note: expectedNote }]);
  });
}
