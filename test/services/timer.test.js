import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getTotals } from '@sifon/rules';
import { selectStillOpenOrders } from '../../src/services/work/selectors.js';
import { setUpScenarios } from './support/scenario.js';
import { isWrite } from './support/TestNetwork.js';
import { formatSegment, parseInterval, parseTime, TOMORROW } from './support/time.js';

const test = setUpScenarios();

const FRIDAY = '2027-06-18';
const NEXT_MONDAY = '2027-06-21';

test('a switch closes and opens at one instant', async ({ phone, order, office, advanceTo }) => {
  await phone.startTimer(order, 'travel');
  await advanceTo('10:20:30.123');
  await phone.startTimer(order, 'work');
  await advanceTo('10:25');

  const [travel, work] = phone.view.ownSegments;
  assert.equal(travel.endAt, work.startAt);
  assert.deepEqual(await office.listSegments(), ['travel 10:00-10:20', 'work 10:20-']);
});

for (const [name, tap, expectedSegments] of [
  ['undoing a switch', ({ session }) => session.time.undoTimerAction(), ['travel 10:00-']],
  [
    'an earlier start',
    ({ session }) => session.time.changeTimerStart(parseTime('10:40')),
    ['travel 10:00-10:40', 'work 10:40-'],
  ],
  [
    'a split',
    (phone, order) =>
      phone.saveEntry(order, { type: 'break', ...parseInterval('10:10', '10:20') }, 'split'),
    ['travel 10:00-10:10', 'break 10:10-10:20', 'travel 10:20-11:00', 'work 11:00-'],
  ],
  [
    'a moved boundary',
    (phone, order) => phone.saveEntry(order, parseInterval('09:00', '10:15'), 'move_boundary'),
    ['work 09:00-10:15', 'travel 10:15-11:00', 'work 11:00-'],
  ],
]) {
  test(`the server accepts every step of ${name}`, async ({ phone, order, office, advanceTo }) => {
    await phone.startTimer(order, 'travel');
    await advanceTo('11:00');
    await phone.startTimer(order, 'work');
    await tap(phone, order);
    await phone.synchronize();

    assert.deepEqual(await office.listSegments(), expectedSegments);
    assert.deepEqual(await office.listReviewQueue(), []);
  });
}

test('a running timer survives an offline restart', async ({ phone, order, advanceTo }) => {
  await phone.disconnect();
  await phone.startTimer(order);
  const { running } = phone.view;
  await advanceTo('10:45');
  await phone.startApp();

  assert.equal(running.startAt, parseTime('10:00'));
  assert.deepEqual(phone.view.running, running);
});

test('an entry that the time rules refuse is not queued', async ({ phone, orders }) => {
  await phone.disconnect();
  await phone.saveEntry(orders[0], parseInterval('08:00', '09:00'));
  const { reason } = await phone.saveEntry(orders[1], parseInterval('08:30', '09:30'));

  assert.equal(reason, 'overlap');
  assert.equal(phone.outbox.length, 1);
});

const ENTRY = { id: randomUUID(), ...parseInterval('09:00', '09:30') };
for (const [name, tap] of Object.entries({
  Work: (phone, order) => phone.startTimer(order),
  'Save in the editor': (phone, order) => phone.saveEntry(order, ENTRY),
  'Save on a payment': (phone, order) => phone.savePayment(order, 8550),
  Send: (phone, order) => phone.finishOrder(order),
})) {
  test(`${name} tapped twice gives one write`, async ({ phone, order }) => {
    await phone.saveEntry(order, parseInterval('08:00', '09:00'));
    await phone.synchronize();
    phone.network.requests = [];

    const firstTap = tap(phone, order);
    phone.systemClock.advanceTime(80);
    assert.deepEqual(await Promise.all([firstTap, tap(phone, order)]), [{}, {}]);
    await phone.synchronize();

    assert.equal(phone.network.requests.filter(isWrite).length, 1);
  });
}

test('three segments of 10 min 40 s total 0:30 on the phone and in the office', async (scenario) => {
  const { phone, order, office, advanceTime } = scenario;
  for (let count = 0; count < 3; count += 1) {
    await phone.startTimer(order);
    await advanceTime(640_000);
    await phone.stopTimer();
  }
  await phone.finishOrder(order);
  await phone.synchronize();

  const [hours] = await office.query('SELECT * FROM worker_hours WHERE work_order_id = $1', [
    order.id,
  ]);
  assert.equal(getTotals(phone.view.orders[order.id].timeSegments).work, 30);
  assert.equal(hours.work_minutes, 30);
  assert.equal((await office.listFinishedOrders())[0].work_minutes, 30);
});

test("waking offline after midnight shows tomorrow's list and the timer", async (scenario) => {
  const { phone, orders, office, advanceTo } = scenario;
  await office.updateOrder(orders[1], { date: TOMORROW });
  await advanceTo('23:00');
  await phone.startTimer(orders[0]);
  await phone.disconnect();
  phone.device.emitForeground(false);
  await advanceTo(`${TOMORROW}T06:30`);
  phone.device.emitForeground(true);
  await phone.network.waitUntilIdle();

  assert.deepEqual(phone.listOrderIds(), [orders[1].id]);
  assert.equal(formatSegment(phone.view.running), 'work 23:00-');
});

for (const connection of ['online', 'offline']) {
  test(`an order started ${connection} at 23:30 is still open after midnight`, async (scenario) => {
    const { phone, order, worker, advanceTo } = scenario;
    await advanceTo('23:30');
    phone.network.isOffline = connection === 'offline';
    await phone.startTimer(order);
    await advanceTo(`${TOMORROW}T00:10`);
    await phone.reconnect();

    const stillOpenOrders = selectStillOpenOrders(phone.state, TOMORROW, worker.id);
    assert.deepEqual(
      stillOpenOrders.map(({ id, isEditable }) => [id, isEditable]),
      [[order.id, true]],
    );
    assert.deepEqual([phone.listOrderIds(), phone.notices], [[], []]);
  });
}

test('an order of 15 June is finished at 00:30 on 15 June', async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await office.updateOrder(order, { date: TOMORROW });
  await advanceTo(`${TOMORROW}T00:05`);
  await phone.startTimer(order);
  await advanceTo(`${TOMORROW}T00:30`);
  await phone.finishOrder(order, { stopTimer: true });
  await phone.synchronize();

  const [finishedOrder] = await office.listFinishedOrders();
  assert.equal(finishedOrder.finished_at.getTime(), parseTime(`${TOMORROW}T00:30`));
});

async function startOnFriday({ phone, orders, office, advanceTo }) {
  await office.updateOrder(orders[0], { date: FRIDAY });
  await office.updateOrder(orders[1], { date: NEXT_MONDAY });
  await advanceTo(`${FRIDAY}T15:00`);
  await phone.startTimer(orders[0]);
}

test("on Monday, Stop and Start ask for the real end of Friday's timer", async (scenario) => {
  const { phone, orders, advanceTo } = scenario;
  await startOnFriday(scenario);
  await advanceTo(`${NEXT_MONDAY}T07:00`);

  const expected = { question: 'real_end_required' };
  assert.deepEqual(await phone.stopTimer(), expected);
  assert.deepEqual(
    await phone.startTimer(orders[1], 'travel', { isSwitchConfirmed: true }),
    expected,
  );
});

test("on Monday, a new timer starts once Friday's has its real end", async (scenario) => {
  const { phone, orders, office, advanceTo } = scenario;
  await startOnFriday(scenario);
  await advanceTo(`${NEXT_MONDAY}T07:00`);
  const realEnd = { endAt: parseTime(`${FRIDAY}T17:00`) };
  await phone.startTimer(orders[1], 'travel', { isSwitchConfirmed: true, realEnd });
  await phone.synchronize();

  assert.deepEqual(await office.listSegments(), ['work 15:00-17:00', 'travel 07:00-']);
});

test("Friday's offline work arrives on Monday with Friday's times", async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await startOnFriday(scenario);
  await phone.disconnect();
  await advanceTo(`${FRIDAY}T17:00`);
  await phone.savePayment(order, 12_000);
  await phone.finishOrder(order, { stopTimer: true });
  await advanceTo(`${NEXT_MONDAY}T07:00`);
  await phone.reconnect();

  const [row] = await office.listFinishedOrders();
  assert.deepEqual(
    [row.work_minutes, row.amount_cents, row.finished_at.getTime(), row.needs_review],
    [120, 12_000, parseTime(`${FRIDAY}T17:00`), false],
  );
  assert.deepEqual([phone.outbox, phone.notices], [[], []]);
});
