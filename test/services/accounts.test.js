import assert from 'node:assert/strict';
import { HOUR_MS } from '@sifon/rules';
import { setUpScenarios } from './support/scenario.js';
import { createErrorResponse, isRefresh, LOGIN_PAGE } from './support/TestNetwork.js';
import { TOMORROW } from './support/time.js';

const test = setUpScenarios();

test('an email with capitals and a trailing space signs in', async ({ worker, addPhone }) => {
  const phone = await addPhone({ ...worker, email: `${worker.email.toUpperCase()} ` });

  assert.equal(phone.session.user.id, worker.id);
});

test('a wrong password gives wrong_credentials', async ({ worker, addPhone }) => {
  const phone = await addPhone(null);
  const result = await phone.account.signIn({ ...worker, password: 'wrong' });

  assert.deepEqual([result, phone.session], [{ reason: 'wrong_credentials' }, null]);
});

test('the eleventh attempt gives too_many_attempts', async ({ worker, addPhone }) => {
  const phone = await addPhone(null);
  for (let count = 0; count < 10; count += 1) {
    await phone.account.signIn({ ...worker, password: 'wrong' });
  }

  assert.deepEqual(await phone.account.signIn(worker), { reason: 'too_many_attempts' });
});

test('a disabled account cannot sign in', async ({ worker, office, addPhone }) => {
  await office.updateWorker({ active: false });
  const phone = await addPhone(null);

  assert.deepEqual(await phone.account.signIn(worker), { reason: 'account_disabled' });
});

test('a sign-in behind a Wi-Fi login page gives no_connection', async ({ worker, addPhone }) => {
  const phone = await addPhone(null);
  phone.network.interceptor = () => LOGIN_PAGE;

  assert.deepEqual(await phone.account.signIn(worker), { reason: 'no_connection' });
});

test('a signed-in app opens on both cached days while no request is answered', async (scenario) => {
  const { phone, orders, office } = scenario;
  await office.updateOrder(orders[2], { date: TOMORROW });
  await phone.synchronize();
  phone.network.interceptor = () => new Promise(() => {});
  await phone.startApp();

  assert.deepEqual(phone.listOrderIds(), [orders[0].id, orders[1].id]);
  assert.deepEqual(phone.listOrderIds(TOMORROW), [orders[2].id]);
});

test('a refresh stores a changed name and locale', async ({ phone, office, advanceTime }) => {
  const getProfile = () => [phone.session.user.displayName, phone.session.user.locale];
  await office.updateWorker({ displayName: 'Technicien C', locale: 'fr' });
  await advanceTime(2 * HOUR_MS);
  assert.deepEqual(getProfile(), ['Technicien C', 'fr']);

  await phone.disconnect();
  await phone.startApp();

  assert.deepEqual(getProfile(), ['Technicien C', 'fr']);
});

test('a refreshed token is used after a restart', async ({ phone, advanceTime }) => {
  await advanceTime(2 * HOUR_MS);
  await phone.startApp();
  await phone.synchronize();

  assert.equal(phone.network.requests.filter(isRefresh).length, 1);
});

test('a refresh that gets a 503 is retried and signs nobody out', async ({
  phone,
  advanceTime,
}) => {
  phone.network.stubResponses(isRefresh, createErrorResponse(503, 'unavailable'));
  await advanceTime(2 * HOUR_MS);
  assert.equal(phone.syncStatus, 'offline');

  phone.network.interceptor = null;
  await phone.synchronize();

  assert.equal(phone.syncStatus, 'online');
});

for (const [name, signOutReason, setAccess] of [
  ['an expired session', 'session_expired', (office) => office.endSessions()],
  ['a disabled account', 'account_disabled', (office, active) => office.updateWorker({ active })],
  [
    'an unsubscribed company',
    'account_disabled',
    (office, subscribed) => office.updateCompany({ subscribed }),
  ],
]) {
  test(`${name} signs out and keeps the outbox for the next sign-in`, async (scenario) => {
    const { phone, order, office, worker } = scenario;
    await setAccess(office, false);
    await phone.savePayment(order, 8550);
    await phone.network.waitUntilIdle();
    const expectedState = { session: null, signOutReason, unsentItemCount: 1 };
    assert.deepEqual(phone.account.state.getState(), expectedState);

    await setAccess(office, true);
    await phone.signIn(worker);

    assert.deepEqual(await office.listAmounts(), [8550]);
  });
}

test('signing out ends the session on the server', async ({ phone, office, worker }) => {
  await phone.account.signOut();
  await phone.network.waitUntilIdle();

  const sessions = await office.query('SELECT FROM sifon.sessions WHERE user_id = $1', [worker.id]);
  assert.equal(sessions.length, 0);
});

test('an offline sign-out lasts, and Sign-in counts the waiting items', async ({
  phone,
  order,
}) => {
  await phone.disconnect();
  await phone.savePayment(order, 8550);
  await phone.account.signOut();
  await phone.startApp();

  assert.deepEqual([phone.session, phone.account.state.getState().unsentItemCount], [null, 1]);
});

test('signing out deletes the cached customers', async ({ phone, order }) => {
  await phone.savePayment(order, 8550);
  await phone.network.waitUntilIdle();
  await phone.account.signOut();

  const sql = 'SELECT value FROM cache UNION ALL SELECT value FROM acknowledgements';
  assert.deepEqual(phone.device.sqliteDatabase.all(sql), []);
});

test('a signed-out app sends nothing', async ({ phone, order, advanceTime }) => {
  await phone.disconnect();
  await phone.savePayment(order, 8550);
  await phone.account.signOut();
  phone.network.requests = [];
  await phone.reconnect();
  await advanceTime(HOUR_MS);

  assert.deepEqual(phone.network.requests, []);
});

test('the language choice survives a sign-out and a restart', async ({ phone }) => {
  await phone.services.language.saveChoice('fr');
  await phone.account.signOut();
  await phone.startApp();

  assert.equal(phone.services.language.state.getState().choice, 'fr');
});
