// Runs the SQL of docs/office.md in order, under the grants that the page gives.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { ApiClient, TODAY, TOMORROW } from './support/apiClient.js';
import { assertError, assertOk, assertRows } from './support/assertions.js';
import { openConnection } from './support/connections.js';
import { completeOrder, setUpApiTests } from './support/fixture.js';
import { createManagedDatabase } from './support/roles.js';

const test = setUpApiTests(createManagedDatabase);

const ACCOUNT = { email: 'worker@example.com', password: 'replace this password' };
const ORDER_ID = '44444444-4444-4444-4444-444444444441';

function readSqlSections() {
  const page = readFileSync(new URL('../../docs/office.md', import.meta.url), 'utf8');
  return page
    .split(/^## /m)
    .map((section) => ({
      title: section.split('\n')[0],
      sql: section.match(/(?<=```sql\n).*?(?=```)/gs)?.join(''),
    }))
    .filter(({ sql }) => sql);
}

const assertOrders = async (phone, expectedRows) =>
  assertRows((await phone.getSchedule()).workOrders, expectedRows);

// `arrange` is what the phone does before a section. `verify` gets the section's last result set.
const SECTION_STEPS = {
  Grants: {
    isOwnerSql: true,
    verify: ({ backOffice }) =>
      assert.rejects(backOffice.query('TABLE sifon.credentials'), /permission denied/),
  },
  'Companies, crews and accounts': {
    async verify({ phone }) {
      assertOk(await phone.signIn());
      assert.equal((await phone.getSchedule(TOMORROW)).crewName, 'Ploeg 2');
    },
  },
  'Creating orders': {
    verify: ({ phone }) => assertOrders(phone, [{ sequence: 1 }, { sequence: 2 }]),
  },
  'Changing and cancelling': {
    verify: ({ phone }) => assertOrders(phone, [{ siteNotes: 'Parkeren op de koer' }]),
  },
  'Picking up finished orders': {
    async arrange(phone) {
      await phone.putPayment();
      await completeOrder(phone);
    },
    verify: ({ rows }) => assertRows(rows, [{ work_minutes: 60, amount_cents: 8550 }]),
  },
  Reopening: { verify: ({ phone }) => assertOrders(phone, [{ status: 'in_progress' }]) },
  'The review queue': {
    arrange: (phone) => phone.putPayment(),
    async verify({ rows, backOffice }) {
      assertRows(rows, [{ kind: 'refused', reason: 'payment_exists' }]);
      assertRows((await backOffice.query('TABLE review_queue')).rows, []);
    },
  },
  'A lost phone': {
    arrange: (phone) => phone.startTimer(),
    verify: async ({ phone }) => assertError(await phone.requestSchedule(), 401, 'token_invalid'),
  },
  'Marking an order as invoiced': {
    async arrange(phone) {
      await phone.signIn({ password: 'replace this one too' });
      assertOk(await phone.finishOrder());
    },
    async verify({ rows, phone }) {
      assertRows(rows, [{ work_minutes: 105 }]);
      await assertOrders(phone, [{ status: 'invoiced' }]);
    },
  },
  'Cash per worker per day': {
    verify: ({ rows }) =>
      assertRows(rows, [{ display_name: 'Example worker', cash_cents: '8550' }]),
  },
  Notifications: {
    async verify({ backOffice }) {
      const { rows } = await backOffice.query('SELECT pg_listening_channels() AS channel');
      assertRows(rows, [{ channel: 'sifon_office' }]);
    },
  },
  'Seeing what a worker sees': {
    isOwnerSql: true,
    verify: ({ rows }) => assertRows(rows, [{ sequence: 1 }]),
  },
};

test("the office manual's SQL works", async ({ api, database }, context) => {
  const sections = readSqlSections();
  assert.deepEqual(
    sections.map(({ title }) => title),
    Object.keys(SECTION_STEPS),
  );

  const phone = new ApiClient(api.url, ACCOUNT, ORDER_ID);
  const backOffice = await openConnection(context, database.officeRole.url);
  const owner = await openConnection(context, database.url);
  await owner.query(`SET sifon.today = '${TODAY}'`);

  for (const { title, sql } of sections) {
    const { arrange, isOwnerSql, verify } = SECTION_STEPS[title];
    await context.test(title, async () => {
      await arrange?.(phone);
      const client = isOwnerSql ? owner : backOffice;
      const script = sql
        .replaceAll('back_office', database.officeRole.name)
        .replaceAll('current_date', `DATE '${TODAY}'`);
      const results = [await client.query(script)].flat();
      const rows = results.findLast(({ fields }) => fields.length > 0)?.rows;
      await verify({ rows, phone, backOffice });
    });
  }
});
