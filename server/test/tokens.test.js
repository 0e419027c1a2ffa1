import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { startApiServer } from '../../test/support/apiServer.js';
import { createKeyHeader, toInstant } from './support/apiClient.js';
import { assertError, assertOk, assertRows } from './support/assertions.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

test('only the SHA-256 hashes of tokens are stored', async ({ office, worker }) => {
  const rows = await office.query(
    'SELECT * FROM sifon.sessions JOIN sifon.access_tokens ON session_id = id WHERE user_id = $1',
    [worker.id],
  );
  assertRows(rows, [
    {
      token_hash: hash('sha256', worker.accessToken, 'buffer'),
      refresh_token_hash: hash('sha256', worker.refreshToken, 'buffer'),
    },
  ]);
});

test('an access token expires after an hour', async ({ clock, worker }) => {
  clock.setTime(toInstant('12:59:59'));
  assertOk(await worker.requestSchedule());
  clock.setTime(toInstant('13:00'));
  assertError(await worker.requestSchedule(), 401, 'token_invalid');
});

test('a refresh replaces an expired access token', async ({ clock, worker }) => {
  clock.setTime(toInstant('14:00'));
  assert.equal(assertOk(await worker.refreshSession()).user.id, worker.id);
  assertOk(await worker.requestSchedule());
});

test('repeated refreshes all return working tokens', async ({ api, worker }) => {
  const clients = Array.from({ length: 4 }, () => worker.copyForServer(api.url));
  (await Promise.all(clients.map((client) => client.refreshSession()))).forEach(assertOk);
  (await Promise.all(clients.map((client) => client.requestSchedule()))).forEach(assertOk);
});

test('a session expires after 60 days without a refresh', async ({ clock, worker }) => {
  clock.setTime(toInstant('12:00', '2027-08-14'));
  assertError(await worker.refreshSession(), 401, 'token_invalid');
});

test('a refresh extends the session', async ({ clock, worker }) => {
  for (const date of ['2027-08-13', '2027-10-11']) {
    clock.setTime(toInstant('12:00', date));
    assertOk(await worker.refreshSession());
  }
});

test('the two tokens are not interchangeable', async ({ worker }) => {
  [worker.accessToken, worker.refreshToken] = [worker.refreshToken, worker.accessToken];
  assertError(await worker.requestSchedule(), 401, 'token_invalid');
  assertError(await worker.refreshSession(), 401, 'token_invalid');
});

const SESSION_ENDINGS = {
  'sign-out': ({ worker }) => worker.signOut(),
  set_password: ({ office, worker }) =>
    office.query("SELECT set_password($1, 'new password')", [worker.user.email]),
};

for (const [name, endSession] of Object.entries(SESSION_ENDINGS)) {
  test(`${name} invalidates both tokens`, async (fixture) => {
    await endSession(fixture);
    assertError(await fixture.worker.requestSchedule(), 401, 'token_invalid');
    assertError(await fixture.worker.refreshSession(), 401, 'token_invalid');
  });
}

test("sign-out leaves the user's other session alone", async ({ api, worker }) => {
  const secondPhone = worker.copyForServer(api.url);
  await secondPhone.signIn();
  await worker.signOut();
  assertOk(await secondPhone.requestSchedule());
});

test('sign-out can be repeated', async ({ worker }) => {
  await worker.signOut();
  assert.deepEqual(assertOk(await worker.signOut()), {});
});

test('a re-enabled user continues with the same tokens', async ({ worker, updateUser }) => {
  await updateUser(worker, 'active = false');
  assertError(await worker.refreshSession(), 403, 'account_disabled');
  await updateUser(worker, 'active = true');
  assertOk(await worker.refreshSession());
});

for (const [date, expectedCounts] of [
  ['2027-06-15', { tokens: 1, sessions: 1, responses: 1 }],
  ['2027-06-16', { tokens: 0, sessions: 1, responses: 1 }],
  ['2027-12-11', { tokens: 0, sessions: 0, responses: 1 }],
  ['2027-12-12', { tokens: 0, sessions: 0, responses: 0 }],
]) {
  test(`the cleanup on ${date} deletes only expired rows`, async ({
    clock,
    database,
    office,
    worker,
  }) => {
    await worker.putPayment({}, createKeyHeader());
    clock.setTime(toInstant('12:00', date));
    await (await startApiServer({ databaseUrl: database.url, clock })).close();
    const rows = await office.query(
      `SELECT count(token_hash)::int AS tokens, count(id)::int AS sessions,
         (SELECT count(*)::int FROM sifon.stored_responses WHERE user_id = $1) AS responses
       FROM sifon.sessions LEFT JOIN sifon.access_tokens ON session_id = id WHERE user_id = $1`,
      [worker.id],
    );
    assertRows(rows, [expectedCounts]);
  });
}
