import assert from 'node:assert/strict';
import { assertError, assertFields, assertOk, getSortedStatuses } from './support/assertions.js';
import { holdTransaction, waitUntilBlocked } from './support/connections.js';
import { setUpApiTests } from './support/fixture.js';

const test = setUpApiTests();

const failSignIns = (client, count, getOverrides = () => ({}), headers) =>
  Promise.all(
    Array.from({ length: count }, (_, index) =>
      client.signIn({ password: 'wrong', ...getOverrides(index) }, headers),
    ),
  );

test('sign-in returns the user', async ({ worker, companyId, crew }) => {
  assert.deepEqual(assertOk(await worker.signIn()).user, {
    id: worker.id,
    companyId,
    displayName: 'Worker',
    email: worker.user.email,
    crewId: crew.id,
    locale: null,
    active: true,
  });
});

test('sign-in ignores capitals and spaces in the typed email', async ({ worker }) => {
  assertOk(await worker.signIn({ email: ` ${worker.user.email.toUpperCase()}\u00a0` }));
});

test('sign-in ignores capitals and spaces in the stored email', async ({ createWorker }) => {
  const worker = await createWorker({ email: 'Mixed.Case@Sifon.test ' });
  assertOk(await worker.signIn({ email: 'mixed.case@sifon.test' }));
});

test('an unknown email gets the same response as a wrong password', async ({ worker }) => {
  const wrongPassword = await worker.signIn({ password: 'wrong' });
  const unknownEmail = await worker.signIn({ email: 'unknown@sifon.test' });
  assertError(wrongPassword, 401, 'wrong_credentials');
  assertFields(unknownEmail, { text: wrongPassword.text, headers: wrongPassword.headers });
});

test('a user without a password cannot sign in', async ({ office, companyId, worker }) => {
  const email = 'no-password@sifon.test';
  await office.insertRow('users', { companyId, displayName: 'New worker', email });
  assertError(await worker.signIn({ email, password: '' }), 401, 'wrong_credentials');
});

test('a disabled account is revealed only by the right password', async ({
  worker,
  updateUser,
}) => {
  await updateUser(worker, 'active = false');
  assertError(await worker.signIn({ password: 'wrong' }), 401, 'wrong_credentials');
  assertError(await worker.signIn(), 403, 'account_disabled');
});

test('a password of 72 bytes matches no longer input', async ({ office, worker }) => {
  const password = 'é'.repeat(36);
  await office.query('SELECT set_password($1, $2)', [worker.user.email, password]);
  assertOk(await worker.signIn({ password }));
  assertError(await worker.signIn({ password: `${password}x` }), 401, 'wrong_credentials');
});

test('set_password hashes with bcrypt cost 10', async ({ office, worker }) => {
  await office.query("SELECT set_password(upper($1), 'new password')", [worker.user.email]);
  const [row] = await office.query('SELECT * FROM sifon.credentials WHERE user_id = $1', [
    worker.id,
  ]);
  assert.match(row.password_hash, /^\$2a\$10\$/);
});

test('set_password rejects an unknown email', async ({ office }) => {
  await assert.rejects(office.query("SELECT set_password('x@sifon.test', '12345678')"), /no user/);
});

for (const [name, password] of Object.entries({
  '7 characters': 'é'.repeat(7),
  '73 bytes': `${'é'.repeat(36)}x`,
  null: null,
})) {
  test(`set_password rejects ${name}`, async ({ office, worker }) => {
    await assert.rejects(
      office.query('SELECT set_password($1, $2)', [worker.user.email, password]),
      /at least 8 characters and at most 72 bytes/,
    );
  });
}

test('the old password loses a race with set_password', async ({
  database,
  office,
  worker,
}, context) => {
  const sql = "SELECT set_password($1, 'new password')";
  const commit = await holdTransaction(context, database.url, sql, [worker.user.email]);
  const signIn = worker.signIn();
  await waitUntilBlocked(office);
  await commit();
  assertError(await signIn, 401, 'wrong_credentials');
});

test('10 failures block an account for 15 minutes', async ({ worker }) => {
  await failSignIns(worker, 10);
  const response = await worker.signIn();
  assertError(response, 429, 'too_many_attempts');
  assert.equal(Math.ceil(response.get('Retry-After') / 60), 15);
});

test('a blocked account does not block a colleague', async ({ worker, colleague }) => {
  await failSignIns(worker, 11);
  assertOk(await colleague.signIn());
});

test('parallel guesses under variants of the email share one limit', async ({ worker }) => {
  const responses = await failSignIns(worker, 12, (index) => ({
    email: worker.user.email.toUpperCase() + ' '.repeat(index),
  }));
  assert.deepEqual(getSortedStatuses(responses), [...Array(10).fill(401), 429, 429]);
});

test('a successful sign-in resets the failure count', async ({ worker }) => {
  await failSignIns(worker, 9);
  assertOk(await worker.signIn());
  await failSignIns(worker, 1);
  assertOk(await worker.signIn());
});

test('instances share the failure count', async ({ worker, startInstance }) => {
  const { url } = await startInstance();
  await failSignIns(worker, 5);
  await failSignIns(worker.copyForServer(url), 5);
  assertError(await worker.signIn(), 429, 'too_many_attempts');
});

test('100 failures behind a proxy block only that address', async ({
  worker,
  colleague,
  startInstance,
}) => {
  const { url } = await startInstance({ trustedProxyCount: 1 });
  const signInFrom = (addresses) =>
    colleague.copyForServer(url).signIn({}, { 'X-Forwarded-For': addresses });
  await failSignIns(worker.copyForServer(url), 100, undefined, { 'X-Forwarded-For': '192.0.2.1' });
  assertError(await signInFrom('192.0.2.99, 192.0.2.1'), 429, 'too_many_attempts');
  assertOk(await signInFrom('192.0.2.2'));
});

test('without a trusted proxy X-Forwarded-For is ignored', async ({
  office,
  worker,
  colleague,
}, context) => {
  context.after(() => office.query('TRUNCATE sifon.sign_in_attempts'));
  await failSignIns(worker, 100, undefined, { 'X-Forwarded-For': '192.0.2.3' });
  assertError(
    await colleague.signIn({}, { 'X-Forwarded-For': '192.0.2.4' }),
    429,
    'too_many_attempts',
  );
});
