import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { assertError, assertFields, assertOk, assertRows, getIds } from './support/assertions.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';
import { createManagedDatabase } from './support/roles.js';

const test = setUpApiTests(createManagedDatabase);

/** Stores records as the fixture's worker. Returns every call that targets them or their order. */
async function prepareWrites({ worker, order }) {
  const segment = assertOk(await worker.putSegment());
  const payment = assertOk(await worker.putPayment());
  const workOrderId = order.id;
  return {
    insertSegment: (client) => client.putSegment({ workOrderId }),
    updateSegment: (client) => client.putSegment({ ...segment, type: 'break' }),
    deleteSegment: (client) => client.deleteSegment(segment.id),
    insertPayment: (client) => client.putPayment({ workOrderId }),
    updatePayment: (client) => client.putPayment({ ...payment, amountCents: 1 }),
    finishOrder: (client) => client.finishOrder({ workOrderId }),
  };
}

const selectRecords = ({ selectOrder, selectRows }) =>
  Promise.all([selectOrder(), selectRows('time_segments'), selectRows('payments')]);

const UNASSIGNED_CLIENTS = {
  'another crew': ({ createWorker, otherCrew }) => createWorker({ crewId: otherCrew.id }),
  'another company': async ({ createTenant }) => (await createTenant()).worker,
};

const REJECTED_CLIENTS = [
  ['no token', 401, 'token_invalid', ({ worker }) => delete worker.accessToken],
  ['an unknown token', 401, 'token_invalid', ({ worker }) => (worker.accessToken = worker.id)],
  [
    'a disabled user',
    403,
    'account_disabled',
    ({ worker, updateUser }) => updateUser(worker, 'active = false'),
  ],
  [
    'an unsubscribed company',
    403,
    'account_disabled',
    ({ office, companyId }) =>
      office.query('UPDATE companies SET subscribed = false WHERE id = $1', [companyId]),
  ],
];

test('the server runs as an owner that is no superuser', async ({ office }) => {
  const rows = await office.query('SELECT * FROM pg_roles WHERE rolname = session_user');
  assertRows(rows, [{ rolsuper: false, rolbypassrls: false }]);
});

for (const [name, createClient] of Object.entries(UNASSIGNED_CLIENTS)) {
  test(`${name} reads nothing of the order`, async (fixture) => {
    await prepareWrites(fixture);
    const response = await (await createClient(fixture)).requestSchedule();
    const ids = getIds([fixture.order, fixture.customer, fixture.worker]);
    assert.doesNotMatch(JSON.stringify(assertOk(response)), new RegExp(ids.join('|')));
  });

  test(`${name} changes nothing of the order`, async (fixture) => {
    const { deleteSegment, ...orderWrites } = await prepareWrites(fixture);
    const client = await createClient(fixture);
    const records = await selectRecords(fixture);
    for (const sendWrite of Object.values(orderWrites)) {
      assertError(await sendWrite(client), 409, 'order_changed');
    }
    assertError(await deleteSegment(client), 409, 'not_author');
    assert.deepEqual(await selectRecords(fixture), records);
  });

  test(`${name} cannot tell a finished order from an unknown one`, async (fixture) => {
    await completeOrder(fixture.worker);
    const client = await createClient(fixture);
    const { status, text } = await client.finishOrder({ workOrderId: randomUUID() });
    assertFields(await client.finishOrder({ workOrderId: fixture.order.id }), { status, text });
  });
}

test('another company cannot take over a record by its id', async ({ worker, createTenant }) => {
  const id = randomUUID();
  await Promise.all([worker.putSegment({ id }), worker.putPayment({ id })]);
  const otherTenant = await createTenant();
  assertError(await otherTenant.worker.putSegment({ id }), 409, 'not_author');
  assertError(await otherTenant.worker.putPayment({ id }), 409, 'not_author');
});

for (const [name, status, reason, revokeAccess] of REJECTED_CLIENTS) {
  test(`every call with ${name} is ${status} and changes nothing`, async (fixture) => {
    const writes = await prepareWrites(fixture);
    const records = await selectRecords(fixture);
    await revokeAccess(fixture);
    for (const sendRequest of [(client) => client.requestSchedule(), ...Object.values(writes)]) {
      assertError(await sendRequest(fixture.worker), status, reason);
    }
    assert.deepEqual(await selectRecords(fixture), records);
    assertRows(await fixture.selectRows('refused_writes'), []);
  });
}

test('a pooled connection keeps no role or user between requests', async (fixture) => {
  const { url } = await fixture.startInstance({ poolSize: 1 });
  for (const { worker, order } of [fixture, await fixture.createTenant()]) {
    const client = worker.copyForServer(url);
    assertRows((await client.getSchedule()).workOrders, [{ id: order.id }]);
    assertOk(await client.putPayment());
  }
});
