// What the phone does when the office or a colleague changes an order.
import assert from 'node:assert/strict';
import checkFinish from '../../src/services/work/finishCheck.js';
import { selectBlockingUserNames } from '../../src/services/work/selectors.js';
import { setUpScenarios } from './support/scenario.js';
import { parseInterval, TOMORROW } from './support/time.js';

const test = setUpScenarios();

const CANCELLATION = { cancelledAt: '2027-06-14T08:00Z' };

async function changeOrder({ phone, order, office }, fields) {
  await phone.network.waitUntilIdle();
  await office.updateOrder(order, fields);
  await phone.synchronize();
}

for (const [name, fields] of Object.entries({
  cancelled: CANCELLATION,
  unassigned: { assigneeCrewId: null },
  'moved to next week': { date: '2027-06-21' },
})) {
  test(`an order that is ${name} leaves the schedule with a notice`, async (scenario) => {
    const { phone, orders } = scenario;
    await changeOrder(scenario, fields);

    assert.deepEqual(phone.listOrderIds(), [orders[1].id, orders[2].id]);
    assert.deepEqual(
      phone.notices.map(({ customerName }) => customerName),
      [orders[0].customerName],
    );
  });
}

test('an order that is moved to tomorrow gives no notice', async (scenario) => {
  await changeOrder(scenario, { date: TOMORROW });

  assert.deepEqual(scenario.phone.listOrderIds(TOMORROW), [scenario.order.id]);
  assert.deepEqual(scenario.phone.notices, []);
});

test('an invoiced order that is unassigned leaves, although a notice refers to it', async (scenario) => {
  const { phone, orders, office } = scenario;
  await office.updateOrder(orders[0], { status: 'invoiced' });
  await phone.savePayment(orders[0], 8550);
  await changeOrder(scenario, { assigneeCrewId: null });

  assert.deepEqual(phone.listOrderIds(), [orders[1].id, orders[2].id]);
  assert.deepEqual(
    phone.notices.map(({ entity }) => entity),
    ['payment'],
  );
});

test('an order that returns loses its notice', async (scenario) => {
  await changeOrder(scenario, CANCELLATION);
  await changeOrder(scenario, { cancelledAt: null });

  assert.equal(scenario.phone.view.orders[scenario.order.id].isEditable, true);
  assert.deepEqual(scenario.phone.notices, []);
});

test('a dismissed notice about an order does not return', async (scenario) => {
  const { phone, order } = scenario;
  await changeOrder(scenario, CANCELLATION);
  await phone.session.notices.dismissNotice(phone.notices[0].id);
  await phone.savePayment(order, 8550);
  await scenario.advanceTo('10:05');

  assert.deepEqual(phone.notices, []);
});

test('a timer on a cancelled order stays in view and can be stopped', async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  await phone.startTimer(order);
  await changeOrder(scenario, CANCELLATION);
  await advanceTo('10:30');
  assert.equal(phone.view.orders[phone.view.running.workOrderId].customer.name, order.customerName);
  await phone.stopTimer();
  await phone.synchronize();

  assert.deepEqual(await office.listSegments(), ['work 10:00-10:30']);
});

async function startColleagueTimer({ phone, order, colleague, addPhone, advanceTo }) {
  const colleaguePhone = await addPhone(colleague);
  await colleaguePhone.startTimer(order);
  await phone.saveEntry(order, parseInterval('08:00', '09:00'));
  await advanceTo('10:30');
  return colleaguePhone;
}

async function finishOffline({ phone, order }, remark) {
  await phone.disconnect();
  await phone.synchronize();
  await phone.session.orders.saveRemarkDraft(order.id, remark);
  assert.deepEqual(await phone.finishOrder(order, { remark }), {});
}

test('time on an order that a colleague finished is delivered without a notice', async (scenario) => {
  const { phone, order, office } = scenario;
  const colleaguePhone = await startColleagueTimer(scenario);
  await colleaguePhone.finishOrder(order, { stopTimer: true });
  await colleaguePhone.synchronize();
  await phone.saveEntry(order, parseInterval('09:00', '10:00'));
  await phone.network.waitUntilIdle();

  assert.deepEqual(await office.listSegments(), ['work 08:00-09:00', 'work 09:00-10:00']);
  assert.deepEqual([phone.notices, phone.view.orders[order.id].status], [[], 'finished']);
});

test("a payment for review reaches the office beside a colleague's", async (scenario) => {
  const { phone, order, office, advanceTo } = scenario;
  const colleaguePhone = await startColleagueTimer(scenario);
  await colleaguePhone.savePayment(order, 5000);
  await advanceTo('10:31');
  assert.deepEqual(await phone.savePayment(order, 8550), { reason: 'payment_exists' });
  await phone.savePayment(order, 8550, { isForReview: true });
  await phone.synchronize();

  assert.equal((await office.listReviewQueue())[0].payload.amountCents, 8550);
  assert.equal(phone.view.orders[order.id].payment.amountCents, 5000);
});

test("online, a colleague's timer blocks the finish, by name", async (scenario) => {
  const { phone, order, colleague } = scenario;
  await startColleagueTimer(scenario);
  const context = { ...phone.session.store.getContext(), isOnline: true };
  const [blocker] = checkFinish(phone.view.orders[order.id], context).blockers;

  assert.deepEqual(await phone.finishOrder(order), { reason: 'colleague_timer_running' });
  assert.equal(blocker.segment.userName, colleague.displayName);
});

test("offline, a colleague's timer does not block the finish", async (scenario) => {
  const { phone, order, office } = scenario;
  const colleaguePhone = await startColleagueTimer(scenario);
  await finishOffline(scenario, 'Klaar');
  await colleaguePhone.stopTimer();
  await colleaguePhone.synchronize();
  await phone.reconnect();

  assert.equal((await office.listFinishedOrders())[0].closing_remark, 'Klaar');
  assert.equal(phone.session.orders.getRemarkDraft(order.id), '');
});

test('a refused finish reopens the order, keeps the remark and names the colleague', async (scenario) => {
  const { phone, order, colleague } = scenario;
  await startColleagueTimer(scenario);
  await finishOffline(scenario, 'Klaar');
  await phone.reconnect();

  assert.equal(phone.view.orders[order.id].isEditable, true);
  assert.equal(phone.session.orders.getRemarkDraft(order.id), 'Klaar');
  assert.deepEqual(selectBlockingUserNames(phone.state, phone.notices[0]), [colleague.displayName]);
});
