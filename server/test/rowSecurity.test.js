import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { TODAY } from './support/apiClient.js';
import { assertOk, assertRows, SQLSTATE } from './support/assertions.js';
import { openConnection } from './support/connections.js';
import { setUpApiTests } from './support/fixture.js';
import { createManagedDatabase } from './support/roles.js';

const test = setUpApiTests(createManagedDatabase);

const READABLE_TABLES = ['work_orders', 'customers', 'time_segments', 'payments', 'users', 'crews'];

async function connectAsUser(context, database, user) {
  const client = await openConnection(context, database.url);
  await client.query(`SET ROLE sifon_crew; SET sifon.today = '${TODAY}'`);
  if (user) {
    await client.query("SELECT set_config('sifon.user_id', $1, false)", [user.id]);
  }
  return client;
}

const NAME_COUNTS = { users: 2, crews: 2 };
const ORDER_COUNTS = { work_orders: 1, customers: 1 };

// `counts` are the visible rows per table, after the worker has stored a segment and a payment.
const VIEWERS = [
  {
    name: 'a colleague sees the order with its records',
    getViewer: ({ colleague }) => colleague,
    counts: { ...NAME_COUNTS, ...ORDER_COUNTS, time_segments: 1, payments: 1 },
  },
  {
    name: 'another crew sees only names',
    arrange: ({ colleague, otherCrew, updateUser }) =>
      updateUser(colleague, `crew_id = '${otherCrew.id}'`),
    getViewer: ({ colleague }) => colleague,
    counts: NAME_COUNTS,
  },
  {
    name: 'another company sees only its own rows',
    getViewer: async ({ createTenant }) => (await createTenant()).worker,
    counts: { ...NAME_COUNTS, ...ORDER_COUNTS },
  },
  {
    name: 'of a cancelled order a user sees only own segments',
    arrange: ({ updateOrder }) => updateOrder('cancelled_at = now()'),
    counts: { ...NAME_COUNTS, time_segments: 1 },
  },
  {
    name: 'of an order after tomorrow a user sees only own segments',
    arrange: ({ updateOrder }) => updateOrder('date = date + 2'),
    counts: { ...NAME_COUNTS, time_segments: 1 },
  },
  {
    name: 'a disabled user sees nothing',
    arrange: ({ worker, updateUser }) => updateUser(worker, 'active = false'),
    counts: {},
  },
  {
    name: 'a user of an unsubscribed company sees nothing',
    arrange: ({ office, companyId }) =>
      office.query('UPDATE companies SET subscribed = false WHERE id = $1', [companyId]),
    counts: {},
  },
  { name: 'an unknown user sees nothing', getViewer: () => ({ id: randomUUID() }), counts: {} },
  { name: 'without a user nothing is visible', getViewer: () => null, counts: {} },
];

for (const { name, arrange, getViewer = ({ worker }) => worker, counts } of VIEWERS) {
  test(name, async (fixture, context) => {
    assertOk(await fixture.worker.putSegment());
    assertOk(await fixture.worker.putPayment());
    await arrange?.(fixture);
    const client = await connectAsUser(context, fixture.database, await getViewer(fixture));
    for (const tableName of READABLE_TABLES) {
      const { rowCount } = await client.query(`SELECT id FROM ${tableName}`);
      assert.equal(rowCount, counts[tableName] ?? 0, tableName);
    }
  });
}

test("without sifon.today the date is the database's, in the company's zone", async ({
  database,
  createTenant,
}, context) => {
  // At any hour, the date in at least one of these zones differs from the date in UTC.
  for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const { order, worker } = await createTenant({ timeZone });
    const client = await openConnection(context, database.url);
    const today = `(now() AT TIME ZONE '${timeZone}')::date`;
    // One transaction, so now() is constant even at midnight.
    const results = await client.query(
      `INSERT INTO work_orders (company_id, customer_id, assignee_crew_id, description, date, sequence)
       SELECT company_id, customer_id, assignee_crew_id, 'offset', ${today} + day_offset, day_offset
       FROM work_orders, generate_series(-2, 3) AS day_offset WHERE id = '${order.id}';
       SET LOCAL ROLE sifon_crew;
       SELECT set_config('sifon.user_id', '${worker.id}', true);
       SELECT * FROM work_orders WHERE description = 'offset' ORDER BY sequence`,
    );
    assertRows(results.at(-1).rows, [{ sequence: 0 }, { sequence: 1 }]);
  }
});

test('the role can read no other table or view', async ({ database, office, worker }, context) => {
  const relations = await office.query(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind IN ('r', 'v') AND relnamespace::regnamespace::text IN ('public', 'sifon')
       AND relname <> ALL ($1)`,
    [READABLE_TABLES],
  );
  assert.ok(relations.some(({ name }) => name === 'sifon.credentials'));
  const client = await connectAsUser(context, database, worker);
  for (const { name } of relations) {
    await assert.rejects(client.query(`SELECT FROM ${name}`), SQLSTATE.insufficientPrivilege, name);
  }
});

test('the role can write to no table', async ({ office }) => {
  const rows = await office.query(
    `SELECT relname FROM pg_class
     WHERE relkind IN ('r', 'v') AND relnamespace::regnamespace::text IN ('public', 'sifon')
       AND (has_any_column_privilege('sifon_crew', oid, 'INSERT, UPDATE')
         OR has_table_privilege('sifon_crew', oid, 'DELETE, TRUNCATE'))`,
  );
  assertRows(rows, []);
});

test('the role can execute only the functions that its reads need', async ({ office }) => {
  const rows = await office.query(
    `SELECT proname FROM pg_proc
     WHERE pronamespace = 'sifon'::regnamespace AND has_function_privilege('sifon_crew', oid, 'EXECUTE')
     ORDER BY proname`,
  );
  assert.deepEqual(
    rows.map(({ proname }) => proname),
    [
      'build_schedule',
      'can_block_finish',
      'format_instant',
      'get_current_account',
      'get_current_order_ids',
    ],
  );
});

for (const sql of ['SELECT email FROM users', "SELECT set_password('a@sifon.test', '12345678')"]) {
  test(`the role cannot ${sql}`, async ({ database, worker }, context) => {
    const client = await connectAsUser(context, database, worker);
    await assert.rejects(client.query(sql), SQLSTATE.insufficientPrivilege);
  });
}
