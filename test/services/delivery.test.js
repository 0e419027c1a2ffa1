import assert from 'node:assert/strict';
import { HOUR_MS } from '@sifon/rules';
import { setUpScenarios } from './support/scenario.js';
import {
  createErrorResponse,
  isFetch,
  isRefresh,
  isWrite,
  LOGIN_PAGE,
} from './support/TestNetwork.js';
import { formatSegment, parseInterval, parseTime } from './support/time.js';

const test = setUpScenarios();

function loseNextResponse({ network }) {
  network.interceptor = async (request, forward) => {
    network.interceptor = null;
    await forward();
    throw new Error('timeout of 15000ms exceeded');
  };
}

test('offline writes show as waiting, and arrive once on reconnect', async ({
  phone,
  order,
  office,
}) => {
  await phone.disconnect();
  await phone.saveEntry(order, parseInterval('08:00', '09:00'));
  await phone.savePayment(order, 8550);
  assert.equal(phone.view.orders[order.id].isPending, true);

  await phone.reconnect();

  assert.equal(phone.view.orders[order.id].isPending, false);
  assert.deepEqual(await office.listSegments(), ['work 08:00-09:00']);
  assert.deepEqual(await office.listAmounts(), [8550]);
});

test('a payment whose response is lost is stored once', async (scenario) => {
  const { phone, order, office, advanceTime } = scenario;
  loseNextResponse(phone);
  await phone.savePayment(order, 8550);
  await advanceTime(5000);

  assert.equal(phone.network.requests.filter(isWrite).length, 2);
  assert.deepEqual(await office.listAmounts(), [8550]);
  assert.deepEqual([phone.outbox, phone.notices], [[], []]);
});

test('a finish whose response is lost gives no notice', async (scenario) => {
  const { phone, order, office, advanceTime } = scenario;
  await phone.saveEntry(order, parseInterval('08:00', '09:00'));
  await phone.synchronize();
  loseNextResponse(phone);
  await phone.finishOrder(order, { remark: 'Sifon vervangen' });
  await advanceTime(5000);

  assert.equal((await office.listFinishedOrders())[0].closing_remark, 'Sifon vervangen');
  assert.deepEqual([phone.outbox, phone.notices], [[], []]);
});

test('a retried finish leaves an order open that the office reopened', async (scenario) => {
  const { phone, order, office, advanceTime } = scenario;
  await phone.saveEntry(order, parseInterval('08:00', '09:00'));
  await phone.network.waitUntilIdle();
  loseNextResponse(phone);
  await phone.finishOrder(order);
  await phone.network.waitUntilIdle();
  await office.updateOrder(order, { status: 'in_progress' });
  await advanceTime(5000);

  assert.deepEqual(await office.listFinishedOrders(), []);
  assert.equal(phone.view.orders[order.id].status, 'in_progress');
});

test('a stop while the start is in flight gives one closed segment', async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await advanceTo('10:00:55');
  const releaseResponses = phone.network.holdResponses(isWrite);
  await phone.startTimer(order);
  await advanceTo('10:01:05');
  await phone.stopTimer();
  releaseResponses();
  await phone.network.waitUntilIdle();

  assert.deepEqual(await office.listSegments(), ['work 10:00-10:01']);
  assert.equal(phone.view.running, null);
});

test('an old fetch does not restore an acknowledged delete', async ({ phone, order }) => {
  await phone.saveEntry(order, parseInterval('08:00', '09:00'));
  await phone.network.waitUntilIdle();
  const releaseResponses = phone.network.holdResponses(isFetch);
  const oldFetch = phone.session.sync.fetchSchedule();
  await phone.network.waitUntilIdle();
  await phone.session.time.deleteEntry(phone.view.ownSegments[0].id);
  await phone.network.waitUntilIdle();
  assert.deepEqual(phone.outbox, []);

  releaseResponses();
  await oldFetch;

  assert.equal(phone.state.records.snapshot.days[0].ownSegments.length, 1);
  assert.deepEqual(phone.view.ownSegments, []);
});

test('a fetch keeps the waiting writes on top', async ({ phone, order, office }) => {
  phone.network.stubResponses(isWrite, createErrorResponse(503, 'unavailable'));
  await phone.savePayment(order, 8550);
  await office.updateOrder(order, { description: 'Dakgoot' });
  await phone.synchronize();

  const { description, payment } = phone.view.orders[order.id];
  assert.deepEqual([description, payment.amountCents, payment.isPending], ['Dakgoot', 8550, true]);
});

test("a refused segment does not block another order's payment", async (scenario) => {
  const { phone, orders, office, worker, addPhone } = scenario;
  await phone.disconnect();
  const otherPhone = await addPhone(worker);
  await otherPhone.saveEntry(orders[2], parseInterval('08:30', '09:30'));
  await otherPhone.synchronize();
  await phone.saveEntry(orders[0], parseInterval('08:00', '09:00'));
  await phone.savePayment(orders[1], 8550);
  await phone.reconnect();

  assert.deepEqual(await office.listAmounts(), [8550]);
  assert.deepEqual(
    phone.notices.map((notice) => [
      notice.customerName,
      formatSegment(notice.payload),
      notice.reason,
    ]),
    [[orders[0].customerName, 'work 08:00-09:00', 'overlap']],
  );
});

test('an offline payment on a reassigned order is stored', async (scenario) => {
  const { phone, order, office, otherCrew } = scenario;
  await phone.disconnect();
  await phone.savePayment(order, 12_000);
  await office.updateOrder(order, { assigneeCrewId: otherCrew.id });
  await phone.reconnect();

  assert.deepEqual(await office.listAmounts(), [12_000]);
  assert.equal(phone.listOrderIds().includes(order.id), false);
  assert.deepEqual(
    phone.notices.map(({ entity, customerName }) => [entity, customerName]),
    [['order', order.customerName]],
  );
});

for (const [name, response] of Object.entries({
  'a Wi-Fi login page': LOGIN_PAGE,
  "another server's JSON": { status: 200, headers: {}, body: { success: true } },
  "a proxy's HTML 401": { ...LOGIN_PAGE, status: 401 },
  "a proxy's HTML 403": { ...LOGIN_PAGE, status: 403 },
  "a proxy's HTML 404": { ...LOGIN_PAGE, status: 404 },
  "a proxy's JSON 403": createErrorResponse(403, 'blocked'),
  'a 408': { status: 408, headers: {}, body: '' },
  'a 429': createErrorResponse(429, 'too_many_attempts'),
  'a 502': { ...LOGIN_PAGE, status: 502 },
  'a 503': createErrorResponse(503, 'unavailable'),
})) {
  test(`a write that gets ${name} waits and is retried`, async (scenario) => {
    const { phone, order, office, advanceTime } = scenario;
    phone.network.stubResponses(isWrite, response);
    await phone.savePayment(order, 8550);
    await phone.network.waitUntilIdle();
    assert.equal(phone.view.orders[order.id].payment.isPending, true);

    phone.network.interceptor = null;
    await advanceTime(5000);

    assert.deepEqual(await office.listAmounts(), [8550]);
  });
}

test('a Wi-Fi login page changes neither schedule nor clock', async ({ phone }) => {
  phone.network.stubResponses(isFetch, LOGIN_PAGE);
  await phone.synchronize();

  assert.equal(phone.syncStatus, 'offline');
  assert.equal(phone.listOrderIds().length, 3);
  assert.equal(phone.services.clock.now(), parseTime('10:00'));
});

test('a 401 on both fetches and the outbox causes one refresh', async (scenario) => {
  const { phone, order, office, advanceTime } = scenario;
  await phone.disconnect();
  await phone.savePayment(order, 8550);
  await advanceTime(2 * HOUR_MS);
  await phone.reconnect();

  assert.equal(phone.network.requests.filter(isRefresh).length, 1);
  assert.equal(phone.syncStatus, 'online');
  assert.deepEqual(await office.listAmounts(), [8550]);
});

test('one write is in flight at a time, whatever triggers a send', async ({ phone, orders }) => {
  phone.network.holdResponses(isWrite);
  await phone.savePayment(orders[0], 100);
  await phone.savePayment(orders[1], 200);
  phone.device.emitForeground(true);
  await phone.reconnect();

  assert.equal(phone.network.requests.filter(isWrite).length, 1);
});

test('writes are sent unmerged and in tap order, although the clock went back', async (scenario) => {
  const { phone, order } = scenario;
  await phone.disconnect();
  for (const [index, time] of ['10:00', '09:00', '08:00'].entries()) {
    phone.systemClock.setTime(parseTime(time));
    await phone.savePayment(order, index + 1);
  }
  await phone.startApp();
  await phone.network.waitUntilIdle();
  phone.network.requests = [];
  await phone.reconnect();

  const amounts = phone.network.requests.filter(isWrite).map(({ body }) => body.amountCents);
  assert.deepEqual(amounts, [1, 2, 3]);
});

test('a note reaches the office as typed, through a restart', async ({ phone, order, office }) => {
  const note = `'); DROP TABLE outbox; -- "é" \\ ? $1 🚽\nregel 2`;
  await phone.disconnect();
  await phone.savePayment(order, 8550, { note });
  await phone.startApp();
  await phone.reconnect();

  const rows = await office.query('SELECT note FROM payments WHERE work_order_id = $1', [order.id]);
  assert.deepEqual(rows, [{ note }]);
});
