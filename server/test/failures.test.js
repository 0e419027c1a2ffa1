import assert from 'node:assert/strict';
import { MINUTE_MS } from '@sifon/rules';
import { queryServer } from '../../dev/localPostgres.js';
import { generateTestName } from '../../test/support/postgres.js';
import { ApiClient, createKeyHeader, toInstant, toRange } from './support/apiClient.js';
import { assertError, assertOk, assertRows, waitUntil } from './support/assertions.js';
import { blockCommits, waitUntilBlocked } from './support/connections.js';
import { setUpApiTests } from './support/fixture.js';
import { spawnServer } from './support/processes.js';

const test = setUpApiTests();

const LOAD_WRITE_COUNT = 120;
const WRITES_PER_FAULT = 8;

// A server process runs on the system clock, so these tests write to an order in the past.
const PAST_DATE = '2026-06-15';
const FIRST_HOUR = toRange('06:00', '07:00', PAST_DATE);

async function switchToSystemTime({ clock, colleague, updateOrder, worker }) {
  await Promise.all([worker.getSchedule(), colleague.getSchedule()]);
  await updateOrder(`date = '${PAST_DATE}'`);
  clock.setTime(new Date().toISOString());
  await Promise.all([worker.signIn(), colleague.signIn()]);
}

/** Starts a server process whose database connections can be told apart and terminated. */
async function startServerProcess(fixture, context) {
  const { database, office } = fixture;
  await switchToSystemTime(fixture);
  const applicationName = generateTestName();
  const url = new URL(database.url);
  url.searchParams.set('application_name', applicationName);
  const server = await spawnServer(context, url.href);
  return {
    ...server,
    async killProcess() {
      server.sendSignal('SIGKILL');
      await server.exit;
    },
    dropConnections: () =>
      office.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1',
        [applicationName],
      ),
  };
}

const selectState = ({ selectOrder, selectRows }) =>
  Promise.all([
    selectOrder(),
    ...['time_segments', 'payments', 'refused_writes'].map((tableName) =>
      selectRows(tableName, 'id'),
    ),
  ]);

/** Runs `interrupt` while the write has made its changes but has not committed them. */
async function interruptWrite({ database, office }, context, sendWrite, interrupt) {
  const releaseCommits = await blockCommits(context, database.url);
  const outcome = sendWrite().then(
    ({ status }) => status,
    ({ code }) => code,
  );
  await waitUntilBlocked(office);
  await interrupt();
  await releaseCommits();
  return outcome;
}

// Each write follows one stored hour of work, whose id is `segmentId`.
const WRITES = [
  {
    name: 'segment',
    relation: 'worker_hours',
    expectedRows: [{ work_minutes: 90 }],
    send: (client, headers) => client.putSegment(toRange('10:00', '10:30', PAST_DATE), headers),
  },
  {
    name: 'deletion',
    relation: 'time_segments',
    expectedRows: [{ deleted: true }],
    send: (client, headers, segmentId) => client.deleteSegment(segmentId, headers),
  },
  {
    name: 'payment',
    relation: 'payments',
    expectedRows: [{ amount_cents: 8550 }],
    send: (client, headers) => client.putPayment({}, headers),
  },
  {
    name: 'finish',
    relation: 'finished_orders',
    expectedRows: [{ closing_remark: 'Klaar' }],
    send: (client, headers) => client.finishOrder({ closingRemark: 'Klaar' }, headers),
  },
  {
    name: 'refusal',
    relation: 'refused_writes',
    expectedRows: [{ reason: 'overlap' }],
    send: (client, headers) => client.putSegment(FIRST_HOUR, headers),
  },
];

for (const [faultName, expectedOutcome] of Object.entries({
  killProcess: 'ECONNRESET',
  dropConnections: 503,
})) {
  for (const { name, send, relation, expectedRows } of WRITES) {
    test(`${faultName} during a ${name} stores nothing, and retries store it once`, async (fixture, context) => {
      const { worker } = fixture;
      const server = await startServerProcess(fixture, context);
      const { id } = assertOk(await worker.putSegment(FIRST_HOUR));
      const state = await selectState(fixture);
      const keyHeader = createKeyHeader();
      const sendWrite = () => send(worker.copyForServer(server.url), keyHeader, id);

      assert.equal(
        await interruptWrite(fixture, context, sendWrite, server[faultName]),
        expectedOutcome,
      );
      assert.deepEqual(await selectState(fixture), state);

      await Promise.all([send(worker, keyHeader, id), send(worker, keyHeader, id)]);
      assertRows(await fixture.selectRows(relation), expectedRows);
    });
  }
}

test('connections that drop at arbitrary points lose and duplicate no minute', async (fixture, context) => {
  const server = await startServerProcess(fixture, context);

  async function sendMinutes(client) {
    for (let index = 0; index < LOAD_WRITE_COUNT; index += 1) {
      const startAt = Date.parse(toInstant('08:00', PAST_DATE)) + index * MINUTE_MS;
      const segment = { startAt: new Date(startAt), endAt: new Date(startAt + MINUTE_MS) };
      const keyHeader = createKeyHeader();
      const fault = index % WRITES_PER_FAULT === 0 && server.dropConnections();
      await waitUntil(async () => (await client.putSegment(segment, keyHeader)).status !== 503);
      await fault;
    }
  }

  const clients = [fixture.worker, fixture.colleague];
  await Promise.all(clients.map((client) => sendMinutes(client.copyForServer(server.url))));
  const expectedRows = clients.map(() => ({ work_minutes: LOAD_WRITE_COUNT }));
  assertRows(await fixture.selectRows('worker_hours'), expectedRows);
  assertRows(await fixture.selectRows('refused_writes'), []);
});

test('/health is 503 while the database refuses connections', async (fixture, context) => {
  const server = await startServerProcess(fixture, context);
  const getHealth = () => new ApiClient(server.url).sendRequest('get', '/health');
  const allowConnections = (isAllowed) =>
    queryServer(`ALTER DATABASE ${fixture.database.name} ALLOW_CONNECTIONS ${isAllowed}`);
  await allowConnections(false);
  await server.dropConnections();
  const response = await getHealth();
  await allowConnections(true);
  assertError(response, 503, 'unavailable');
  await waitUntil(async () => (await getHealth()).ok);
});

test('SIGTERM refuses new connections and completes the request in flight', async (fixture, context) => {
  const server = await startServerProcess(fixture, context);
  const client = fixture.worker.copyForServer(server.url);
  const headers = { ...createKeyHeader(), Connection: 'keep-alive' };
  const sendWrite = () => client.putPayment({}, headers);
  const status = await interruptWrite(fixture, context, sendWrite, async () => {
    server.sendSignal('SIGTERM');
    await waitUntil(() =>
      client.requestSchedule().then(
        () => false,
        ({ message }) => message.includes('ECONNREFUSED'),
      ),
    );
  });
  assert.deepEqual([status, (await server.exit).exitCode], [200, 0]);
});

test('logs hold no password, token or customer data', async (fixture, context) => {
  const { customer, office } = fixture;
  const server = await startServerProcess(fixture, context);
  const client = fixture.worker.copyForServer(server.url);
  // A database error carries the failing row and the statement's parameters.
  await office.query("ALTER TABLE payments ADD CHECK (note <> 'Private note')");

  await client.signIn();
  await client.refreshSession();
  await client.getSchedule();
  await client.sendRequest('post', '/auth/login', `{"password": ${client.user.password}}`);
  await client.sendRequest('get', `/health?token=${client.accessToken}`);
  assertError(await client.putPayment({ note: 'Private note' }), 503, 'unavailable');
  server.sendSignal('SIGTERM');

  const { output } = await server.exit;
  assert.match(output, /"code":"23514"/);
  const { accessToken, refreshToken, user } = client;
  for (const secret of [
    user.password,
    user.email,
    accessToken,
    refreshToken,
    customer.name,
    'Private note',
  ]) {
    assert.ok(!output.includes(secret), `The log contains ${secret}`);
  }
});
