// A phone can hold unsent work in any released format, so every release must open those.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import createServices from '../../src/services/createServices.js';
import MIGRATIONS from '../../src/services/database/migrations.js';
import { createFixtureCompany, getFixtureId } from './support/fixtureCompany.js';
import startBackend from './support/startBackend.js';
import TestPhone from './support/TestPhone.js';
import { formatSegment, parseTime } from './support/time.js';

const OFFLINE_CLIENT = { send: () => Promise.reject(new Error('Network Error')) };
const FORMAT_1_DUMP = readFileSync(new URL('fixtures/format1.sql', import.meta.url), 'utf8');

// The dump's clock is 20 minutes fast.
function createPhone(testContext, sql, httpClient = OFFLINE_CLIENT) {
  const phone = new TestPhone({ time: parseTime('12:20'), httpClient });
  testContext.after(() => phone.device.dispose());
  phone.device.sqliteDatabase.exec(sql);
  return phone;
}

test('format 1 opens offline with its settings, work, notices and draft', async (testContext) => {
  const phone = createPhone(testContext, FORMAT_1_DUMP);
  // Without tokens the app would sign out.
  await phone.device.secureStore.setItem(
    'sifon.tokens',
    JSON.stringify({ userId: getFixtureId(3) }),
  );
  await phone.startApp();

  assert.equal(phone.services.language.state.getState().choice, 'fr');
  assert.equal(phone.services.clock.now(), parseTime('12:00'));
  assert.deepEqual(phone.listOrderIds(), [getFixtureId(11), getFixtureId(12)]);
  assert.equal(formatSegment(phone.view.running), 'travel 11:00-');
  assert.equal(phone.session.orders.getRemarkDraft(getFixtureId(12)), 'Deksel gebarsten');
  assert.deepEqual(
    phone.notices.map(({ entity, payload }) => [entity, payload?.amountCents]),
    [
      ['order', undefined],
      ['payment', 12_000],
    ],
  );
});

test('the outbox of format 1 drains with the stored tokens', async (testContext) => {
  const { clock, office, httpClient, close } = await startBackend();
  testContext.after(close);
  clock.setTime(parseTime('12:00'));
  const { worker } = await createFixtureCompany(office);
  const { body } = await httpClient.send({ method: 'POST', path: '/auth/login', body: worker });
  const phone = createPhone(testContext, FORMAT_1_DUMP, httpClient);
  const tokens = { userId: worker.id, accessToken: 'expired', refreshToken: body.refreshToken };
  await phone.device.secureStore.setItem('sifon.tokens', JSON.stringify(tokens));

  await phone.startApp();
  await phone.synchronize();

  const segments = await office.query(
    'SELECT type, start_at AS "startAt", end_at AS "endAt" FROM time_segments WHERE NOT deleted ORDER BY 2',
  );
  assert.deepEqual(segments.map(formatSegment), [
    'travel 09:30-10:00',
    'work 10:00-11:00',
    'travel 11:00-',
  ]);
  assert.deepEqual(await office.query('SELECT amount_cents, closing_remark FROM finished_orders'), [
    { amount_cents: 8550, closing_remark: 'Sifon vervangen' },
  ]);
  assert.deepEqual([phone.outbox, await office.query('SELECT * FROM refused_writes')], [[], []]);
});

test('a database of a newer release is refused and left unchanged', async (testContext) => {
  const newerVersion = MIGRATIONS.length + 1;
  const phone = createPhone(testContext, `${FORMAT_1_DUMP} PRAGMA user_version = ${newerVersion}`);

  await assert.rejects(phone.startApp(), /is newer than/);
  assert.equal(phone.device.sqliteDatabase.all('SELECT id FROM outbox').length, 8);
});

test('a first start that is killed before its COMMIT can be repeated', async (testContext) => {
  const phone = createPhone(testContext, '');
  const killed = phone.killAfterStatements(4);
  createServices(phone.device);
  await killed;
  assert.equal(phone.device.sqliteDatabase.all('SELECT * FROM outbox').length, 0);

  await phone.startApp();

  assert.equal(phone.account.state.getState().unsentItemCount, 0);
});
