import assert from 'node:assert/strict';
import { createKeyHeader } from './support/apiClient.js';
import { assertRows, waitUntil } from './support/assertions.js';
import { blockCommits, openConnection, waitUntilBlocked } from './support/connections.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

/** Starts listening. The returned function resolves to the payloads committed so far. */
async function recordNotifications(context, databaseUrl) {
  const listener = await openConnection(context, databaseUrl);
  const messages = [];
  listener.on('notification', (message) => messages.push(message));
  await listener.query('LISTEN sifon_office; LISTEN sentinel');
  return async () => {
    // Notifications arrive in commit order, so the sentinel follows every earlier one.
    await listener.query('NOTIFY sentinel');
    await waitUntil(() => messages.at(-1)?.channel === 'sentinel');
    messages.pop();
    return messages.map(({ payload }) => JSON.parse(payload));
  };
}

const SCENARIOS = [
  { name: 'a payment', events: ['payment'], act: ({ worker }) => worker.putPayment() },
  { name: 'a segment', events: [], act: ({ worker }) => worker.putSegment() },
  { name: 'a finish', events: ['finished'], act: ({ worker }) => completeOrder(worker) },
  { name: 'a refusal', events: ['refused'], act: ({ worker }) => worker.finishOrder() },
  {
    name: 'a corrected payment',
    events: ['payment'],
    arrange: ({ worker }) => worker.putPayment(),
    act: ({ worker }, { body }) => worker.putPayment({ id: body.id, amountCents: 1 }),
  },
  {
    name: 'a repeated payment',
    events: [],
    arrange: ({ worker }) => worker.putPayment(),
    act: ({ worker }, { body }) => worker.putPayment(body),
  },
  {
    name: 'a second finish',
    events: [],
    arrange: ({ colleague }) => completeOrder(colleague),
    act: ({ worker }) => worker.finishOrder(),
  },
  {
    name: 'a late segment',
    events: ['late'],
    arrange: ({ colleague }) => completeOrder(colleague),
    act: ({ worker }) => worker.putSegment(),
  },
  {
    name: 'a late payment',
    events: ['late', 'payment'],
    arrange: ({ colleague }) => completeOrder(colleague),
    act: ({ worker }) => worker.putPayment(),
  },
];

for (const { name, events, arrange, act } of SCENARIOS) {
  test(`${name} notifies the office of: ${events.join(', ') || 'nothing'}`, async (fixture, context) => {
    const { companyId, database, order } = fixture;
    const arranged = await arrange?.(fixture);
    const getNotifications = await recordNotifications(context, database.url);
    await act(fixture, arranged);
    const expected = events.map((event) => ({ event, companyId, workOrderId: order.id }));
    assert.deepEqual(await getNotifications(), expected);
  });
}

test('the office is notified only at commit', async ({ database, office, worker }, context) => {
  const getNotifications = await recordNotifications(context, database.url);
  const releaseCommits = await blockCommits(context, database.url);
  const response = worker.putPayment({}, createKeyHeader());
  await waitUntilBlocked(office);
  assertRows(await getNotifications(), []);
  await releaseCommits();
  await response;
  assertRows(await getNotifications(), [{ event: 'payment' }]);
});
