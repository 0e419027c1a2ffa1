import assert from 'node:assert/strict';
import { setUpScenarios } from './support/scenario.js';
import { createErrorResponse, isWrite } from './support/TestNetwork.js';
import { parseInterval, parseTime } from './support/time.js';

const test = setUpScenarios();

/** Has `tap` refused because the order is invoiced, reopens the order, and returns the notice. */
async function refuseWrite({ phone, order, office }, tap) {
  await office.updateOrder(order, { status: 'invoiced' });
  await tap();
  await phone.network.waitUntilIdle();
  await office.updateOrder(order, { status: 'in_progress' });
  await phone.synchronize();
  assert.equal(phone.notices.length, 1);
  return phone.notices[0];
}

const refusePayment = (scenario) =>
  refuseWrite(scenario, () => scenario.phone.savePayment(scenario.order, 8550));

const refuseEntry = (scenario) =>
  refuseWrite(scenario, () =>
    scenario.phone.saveEntry(scenario.order, parseInterval('08:00', '09:00')),
  );

test('a refused write becomes a notice with its order, values and reason', async (scenario) => {
  const { phone, order } = scenario;
  const { customerName, payload, reason, status } = await refusePayment(scenario);

  assert.deepEqual(
    [customerName, payload.amountCents, reason, status],
    [order.customerName, 8550, 'order_finished', 409],
  );
  assert.deepEqual([phone.outbox, phone.view.orders[order.id].payment], [[], null]);
});

test('a notice survives a restart, a sign-out and a week', async (scenario) => {
  const { phone, worker, advanceTo } = scenario;
  const notice = await refusePayment(scenario);
  await phone.account.signOut();
  await phone.startApp();
  await advanceTo('2027-06-22T10:00');
  await phone.signIn(worker);

  assert.deepEqual(phone.notices, [notice]);
});

test('a corrected payment keeps its id, which resolves the refused write', async (scenario) => {
  const { phone, order, office } = scenario;
  const { recordId } = await refusePayment(scenario);
  await phone.savePayment(order, 9000);
  await phone.synchronize();

  assert.equal(phone.view.orders[order.id].payment.id, recordId);
  assert.deepEqual([phone.notices, await office.listReviewQueue()], [[], []]);
});

test('a corrected entry keeps its id, which resolves the refused write', async (scenario) => {
  const { phone, order, office } = scenario;
  const segment = phone.session.notices.getSegmentToCorrect(await refuseEntry(scenario));
  await phone.saveEntry(order, { ...segment, type: 'travel' });
  await phone.synchronize();

  assert.deepEqual(await office.listSegments(), ['travel 08:00-09:00']);
  assert.deepEqual([phone.notices, await office.listReviewQueue()], [[], []]);
});

test('a resent payment is stored with the time at which it was collected', async (scenario) => {
  const { phone, order, advanceTo } = scenario;
  const notice = await refusePayment(scenario);
  await advanceTo('10:30');
  await phone.session.notices.resendNotice(notice.id);
  await advanceTo('10:31');

  assert.equal(phone.view.orders[order.id].payment.recordedAt, parseTime('10:00'));
  assert.deepEqual(phone.notices, []);
});

test('a resend that the time rules refuse keeps the notice', async (scenario) => {
  const { phone, orders } = scenario;
  const notice = await refuseEntry(scenario);
  await phone.saveEntry(orders[1], parseInterval('08:30', '09:30'));

  assert.equal((await phone.session.notices.resendNotice(notice.id)).reason, 'overlap');
  assert.deepEqual(phone.notices, [notice]);
});

test("dismissing a notice leaves the office's copy", async (scenario) => {
  const { phone, office } = scenario;
  await phone.session.notices.dismissNotice((await refusePayment(scenario)).id);
  await phone.startApp();

  assert.deepEqual(phone.notices, []);
  assert.equal((await office.listReviewQueue())[0].payload.amountCents, 8550);
});

for (const [status, reason] of [
  [400, 'malformed'],
  [404, 'not_found'],
  [413, 'too_large'],
  [422, 'rule_of_a_newer_server'],
]) {
  test(`${status} ${reason} takes the item off the outbox and leaves a notice`, async (scenario) => {
    const { phone, order } = scenario;
    phone.network.stubResponses(isWrite, createErrorResponse(status, reason));
    await phone.savePayment(order, 8550);
    await phone.network.waitUntilIdle();

    assert.deepEqual(phone.outbox, []);
    assert.deepEqual([phone.notices[0].status, phone.notices[0].reason], [status, reason]);
  });
}
