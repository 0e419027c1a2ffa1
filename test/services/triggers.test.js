// When the phone sends and fetches.
import assert from 'node:assert/strict';
import { MINUTE_MS } from '@sifon/rules';
import { setUpScenarios } from './support/scenario.js';
import { isFetch, isWrite } from './support/TestNetwork.js';
import { parseTime, TODAY, TOMORROW } from './support/time.js';

const test = setUpScenarios();

const SCHEDULE_PATHS = [`/schedule?date=${TODAY}`, `/schedule?date=${TOMORROW}`];

/** Returns the requests that `phone` makes because of `action`. */
async function captureRequests({ network }, action) {
  await network.waitUntilIdle();
  network.requests = [];
  await action();
  await network.waitUntilIdle();
  return network.requests;
}

const listFetchPaths = (requests) => requests.filter(isFetch).map(({ path }) => path);

for (const [name, trigger] of Object.entries({
  'start-up': (phone) => phone.startApp(),
  'a return to the foreground': (phone) => phone.device.emitForeground(true),
  'a reconnect': (phone) => phone.device.emitConnectivity(true),
  'a connectivity event that says offline': (phone) => phone.device.emitConnectivity(false),
  'pull-to-refresh': (phone) => phone.synchronize(),
})) {
  test(`${name} sends the outbox and fetches both days`, async ({ phone, order }) => {
    await phone.disconnect();
    await phone.savePayment(order, 8550);

    const requests = await captureRequests(phone, () => trigger(phone));

    assert.equal(requests.filter(isWrite).length, 1);
    assert.deepEqual(listFetchPaths(requests), SCHEDULE_PATHS);
  });
}

test('a write is sent at once and fetches nothing', async ({ phone, order }) => {
  const requests = await captureRequests(phone, () => phone.savePayment(order, 8550));

  assert.deepEqual(requests.map(isWrite), [true]);
});

test('both days are fetched every minute in the foreground', async ({ phone, advanceTime }) => {
  for (let count = 0; count < 2; count += 1) {
    assert.deepEqual(await captureRequests(phone, () => advanceTime(MINUTE_MS - 1)), []);
    const requests = await captureRequests(phone, () => advanceTime(1));
    assert.deepEqual(listFetchPaths(requests), SCHEDULE_PATHS);
  }
});

test('nothing is fetched in the background', async ({ phone, advanceTime }) => {
  phone.device.emitForeground(false);

  assert.deepEqual(await captureRequests(phone, () => advanceTime(10 * MINUTE_MS)), []);
});

test('retries follow after 5 s, 30 s, 2 min and then every 10 min, without a limit', async (scenario) => {
  const { phone, order, advanceTime } = scenario;
  phone.device.emitForeground(false);
  await phone.disconnect();
  await phone.savePayment(order, 8550);

  for (const delayMs of [5000, 30_000, 2 * MINUTE_MS, ...Array(30).fill(10 * MINUTE_MS)]) {
    assert.deepEqual(await captureRequests(phone, () => advanceTime(delayMs - 1)), []);
    const requests = await captureRequests(phone, () => advanceTime(1));
    assert.deepEqual(
      requests.map(({ headers }) => headers['Idempotency-Key']),
      [phone.outbox[0].id],
    );
  }
});

test('the first successful poll after an outage ends the backoff', async (scenario) => {
  const { phone, order, office, advanceTime } = scenario;
  await phone.disconnect();
  await phone.savePayment(order, 8550);
  for (const delayMs of [5000, 30_000, 2 * MINUTE_MS]) {
    await advanceTime(delayMs);
  }
  phone.network.isOffline = false;
  await advanceTime(MINUTE_MS);

  assert.deepEqual(await office.listAmounts(), [8550]);
});

test('the time of the last sync is that of the last successful fetch', async (scenario) => {
  const { phone, advanceTo } = scenario;
  await advanceTo('10:05');
  await phone.disconnect();
  await advanceTo('10:30');

  assert.equal(phone.syncStatus, 'offline');
  assert.equal(phone.state.records.syncedAt, parseTime('10:05'));
});
