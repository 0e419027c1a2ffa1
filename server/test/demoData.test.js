import assert from 'node:assert/strict';
import { DEMO_CREWS, DEMO_PASSWORD } from '../../dev/demoData.js';
import { listenToOfficeEvents } from '../../dev/officeFeed.js';
import { seedDemoData } from '../../dev/seedDemoData.js';
import { ApiClient, TODAY, toInstant, TOMORROW } from './support/apiClient.js';
import { assertOk, assertRows, waitUntil } from './support/assertions.js';
import { openConnection } from './support/connections.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

async function seedAndSignIn({ api, clock, database }, context, date) {
  clock.setTime(toInstant('00:30', date));
  await seedDemoData(await openConnection(context, database.url), new Date(clock.now()));
  const client = new ApiClient(api.url, { ...DEMO_CREWS[0].accounts[0], password: DEMO_PASSWORD });
  assertOk(await client.signIn());
  return client;
}

test('on consecutive days the first crew has 3 orders today and 1 tomorrow', async (fixture, context) => {
  for (const [today, tomorrow] of [
    [TODAY, TOMORROW],
    [TOMORROW, '2027-06-17'],
  ]) {
    const client = await seedAndSignIn(fixture, context, today);
    assertRows((await client.getSchedule(today)).workOrders, [
      { sequence: 1 },
      { sequence: 2 },
      { sequence: 3 },
    ]);
    assertRows((await client.getSchedule(tomorrow)).workOrders, [{ sequence: 1 }]);
  }
});

test('seeding again keeps sessions and recorded work', async (fixture, context) => {
  const date = '2027-07-01';
  const client = await seedAndSignIn(fixture, context, date);
  client.workOrderId = (await client.getSchedule(date)).workOrders[0].id;
  await completeOrder(client);
  const schedule = await client.getSchedule(date);
  await seedAndSignIn(fixture, context, date);
  assert.deepEqual(await client.getSchedule(date), schedule);
});

test('the office feed prints a payment and a finished order', async ({
  database,
  worker,
}, context) => {
  const lines = [];
  await listenToOfficeEvents(await openConnection(context, database.url), (line) =>
    lines.push(line),
  );
  await worker.putPayment();
  await completeOrder(worker, { closingRemark: 'Klaar' });
  await waitUntil(() => lines.length === 2);
  assert.deepEqual(lines, [
    '[office] payment: Test customer: EUR 85.50 cash',
    '[office] finished: Test customer: travel 0 min, work 60 min, break 0 min, EUR 85.50 cash, "Klaar"',
  ]);
});
