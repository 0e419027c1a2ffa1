import assert from 'node:assert/strict';
import { HOUR_MS } from '@sifon/rules';
import { createSecureStore } from '../support/testDevice.js';
import { setUpScenarios } from './support/scenario.js';

const testScenario = setUpScenarios();

/** Adds a `secureStore` to the scenario's `phone`, and `breakMethod`, which returns the mock. */
function test(name, run) {
  testScenario(name, async (scenario, { mock }) => {
    const secureStore = createSecureStore();
    const throwError = () => Promise.reject(new Error('Keychain is locked'));
    const breakMethod = (methodName) => mock.method(secureStore, methodName, throwError).mock;
    const phone = await scenario.addPhone(scenario.worker, { secureStore });
    await run({ ...scenario, phone, secureStore, breakMethod });
  });
}

test('signing out deletes the tokens', async ({ phone, secureStore }) => {
  assert.equal(secureStore.items.size, 1);
  await phone.account.signOut();

  assert.equal(secureStore.items.size, 0);
});

test('a read that throws is retried and signs nobody out', async (scenario) => {
  const { phone, order, office, breakMethod, advanceTime } = scenario;
  const brokenRead = breakMethod('getItem');
  await phone.startApp();
  await phone.savePayment(order, 8550);
  await phone.network.waitUntilIdle();
  assert.equal(phone.syncStatus, 'storage_error');

  brokenRead.restore();
  await advanceTime(5000);

  assert.deepEqual(await office.listAmounts(), [8550]);
});

test('a write that throws fails the sign-in', async ({ phone, worker, breakMethod }) => {
  await phone.account.signOut();
  breakMethod('setItem');

  await assert.rejects(phone.account.signIn(worker), /Keychain is locked/);
  await phone.startApp();
  assert.equal(phone.session, null);
});

test('a write that throws after a refresh does not stop the outbox', async (scenario) => {
  const { phone, order, office, breakMethod, advanceTime } = scenario;
  breakMethod('setItem');
  await advanceTime(2 * HOUR_MS);
  await phone.savePayment(order, 8550);
  await phone.network.waitUntilIdle();

  assert.deepEqual(await office.listAmounts(), [8550]);
});

for (const methodName of ['getItem', 'deleteItem']) {
  test(`a sign-out succeeds although ${methodName} throws`, async ({ phone, breakMethod }) => {
    breakMethod(methodName);
    await phone.account.signOut();

    assert.equal(phone.session, null);
  });
}

test('tokens that cannot be deleted are still revoked', async ({ phone, breakMethod }) => {
  breakMethod('deleteItem');
  await phone.account.signOut();

  assert.equal(phone.network.requests.at(-1).path, '/auth/logout');
});

test('a fresh install opens signed out and deletes leftover tokens', async (scenario) => {
  const { phone, secureStore, addPhone } = scenario;
  phone.device.kill();
  const reinstalledPhone = await addPhone(null, { secureStore });
  await reinstalledPhone.network.waitUntilIdle();

  assert.deepEqual([reinstalledPhone.session, secureStore.items.size], [null, 0]);
});

test('a database that was restored without its tokens asks to sign in', async (scenario) => {
  const { phone, secureStore } = scenario;
  secureStore.items.clear();
  await phone.startApp();
  await phone.network.waitUntilIdle();

  assert.equal(phone.account.state.getState().signOutReason, 'session_expired');
});
