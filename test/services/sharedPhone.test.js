import assert from 'node:assert/strict';
import { HOUR_MS } from '@sifon/rules';
import { setUpScenarios } from './support/scenario.js';
import { isFetch, isRefresh, isWrite } from './support/TestNetwork.js';
import { parseInterval } from './support/time.js';

const test = setUpScenarios();

/** Signs the worker out, and a user of another crew in. Responses that are held stay held. */
async function switchUser({ phone, otherCrew, addUser }) {
  const nextUser = await addUser({ crewId: otherCrew.id });
  await phone.network.waitUntilIdle();
  await phone.account.signOut();
  phone.network.interceptor = null;
  await phone.reconnect();
  await phone.signIn(nextUser);
  return nextUser;
}

async function queueThreeItems({ phone, order }) {
  await phone.disconnect();
  await phone.saveEntry(order, parseInterval('08:00', '09:00'));
  await phone.savePayment(order, 8550);
  await phone.session.orders.saveRemarkDraft(order.id, 'Klaar');
  await phone.finishOrder(order, { remark: 'Klaar' });
  assert.equal(phone.outbox.length, 3);
}

test("the next user neither sees nor sends the last user's work", async (scenario) => {
  const { phone, orders, office } = scenario;
  await office.updateOrder(orders[1], { assigneeCrewId: null });
  await phone.synchronize();
  assert.equal(phone.notices.length, 1);
  await queueThreeItems(scenario);
  await switchUser(scenario);

  assert.deepEqual(phone.view, { orders: {}, ownSegments: [], running: null });
  assert.deepEqual([phone.outbox, phone.notices, phone.state.records.drafts], [[], [], []]);
  assert.deepEqual(await office.listSegments(), []);
});

test("waiting items arrive as their author's when that user returns", async (scenario) => {
  const { phone, worker, office } = scenario;
  await queueThreeItems(scenario);
  await switchUser(scenario);
  await phone.account.signOut();
  await phone.signIn(worker);

  assert.deepEqual(await office.listSegments(), ['work 08:00-09:00']);
  assert.deepEqual(await office.listAmounts(), [8550]);
  assert.equal((await office.listFinishedOrders()).length, 1);
});

for (const [name, isHeld, startRequest] of [
  ['fetch', isFetch, ({ phone }) => phone.device.emitForeground(true)],
  ['write', isWrite, ({ phone, order }) => phone.startTimer(order)],
  [
    'refresh',
    isRefresh,
    async ({ office, advanceTime }) => {
      await office.updateWorker({ locale: 'fr' });
      await advanceTime(2 * HOUR_MS);
    },
  ],
  [
    '403',
    isFetch,
    async ({ phone, office }) => {
      await office.updateWorker({ active: false });
      phone.device.emitForeground(true);
    },
  ],
]) {
  test(`the last user's ${name} in flight does not affect the next user`, async (scenario) => {
    const { phone } = scenario;
    const releaseResponses = phone.network.holdResponses(isHeld);
    await startRequest(scenario);
    const nextUser = await switchUser(scenario);
    releaseResponses();
    await phone.network.waitUntilIdle();
    await phone.startApp();
    await phone.synchronize();

    assert.deepEqual([phone.session.user.id, phone.syncStatus], [nextUser.id, 'online']);
    assert.deepEqual(phone.view.orders, {});
    const sql = 'SELECT user_id FROM cache UNION SELECT user_id FROM acknowledgements';
    assert.deepEqual(phone.device.sqliteDatabase.all(sql), [{ user_id: nextUser.id }]);
  });
}

test('a write that was in flight at sign-out is not applied again', async (scenario) => {
  const { phone, order, office, worker } = scenario;
  phone.network.holdResponses(isWrite);
  await phone.savePayment(order, 8550);
  await switchUser(scenario);
  await office.query('UPDATE payments SET amount_cents = 9000 WHERE recorded_by = $1', [worker.id]);
  await phone.account.signOut();
  await phone.signIn(worker);

  assert.deepEqual([phone.outbox, await office.listAmounts()], [[], [9000]]);
});
