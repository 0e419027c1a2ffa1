import { hash } from 'node:crypto';
import { DEMO_COMPANY_NAME, DEMO_CREWS, DEMO_PASSWORD, SLOT_BY_SEQUENCE } from './demoData.js';
import { buildInsert } from './insertStatement.js';

// Ids derive from names and dates, so a second run finds its rows instead of duplicating them.
const deriveId = (...parts) => hash('sha256', ['sifon-demo', ...parts].join('/')).slice(0, 32);

const companyId = deriveId('company');

/** Returns whether the row was inserted. An existing row keeps its values. */
async function insertIfMissing(client, tableName, fields) {
  const { rowCount } = await client.query(buildInsert(tableName, fields, 'ON CONFLICT DO NOTHING'));
  return rowCount === 1;
}

async function seedAccounts(client, crewId, { accounts }) {
  for (const account of accounts) {
    const user = { id: deriveId(account.email), companyId, crewId, ...account };
    // set_password ends the user's sessions, so it must not run on every start.
    if (await insertIfMissing(client, 'users', user)) {
      await client.query('SELECT set_password($1, $2)', [account.email, DEMO_PASSWORD]);
    }
  }
}

async function seedOrders(client, crewId, { jobs, sequences }, { dayOffset, date, epochDay }) {
  for (const sequence of sequences[dayOffset]) {
    // The jobs rotate by date, so that tomorrow's job is never one of today's.
    const { customer, ...job } = jobs[(epochDay * sequences[0].length + sequence) % jobs.length];
    const [slotStart, slotEnd] = SLOT_BY_SEQUENCE[sequence];
    const customerId = deriveId(customer.name);
    await insertIfMissing(client, 'customers', { id: customerId, companyId, ...customer });
    await insertIfMissing(client, 'work_orders', {
      id: deriveId(crewId, date, sequence),
      companyId,
      customerId,
      assigneeCrewId: crewId,
      date,
      sequence,
      slotStart,
      slotEnd,
      ...job,
    });
  }
}

/** Adds the missing rows of the demo company, with orders for today and tomorrow. Changes none. */
export async function seedDemoData(client, now = new Date()) {
  await client.query('BEGIN');
  await insertIfMissing(client, 'companies', { id: companyId, name: DEMO_COMPANY_NAME });
  const { rows: days } = await client.query(
    `SELECT day_offset AS "dayOffset", date::text, date - '1970-01-01' AS "epochDay"
     FROM companies, generate_series(0, 1) AS day_offset,
       LATERAL (SELECT ($2::timestamptz AT TIME ZONE time_zone)::date + day_offset AS date) AS dates
     WHERE id = $1`,
    [companyId, now],
  );
  for (const crew of DEMO_CREWS) {
    const crewId = deriveId(crew.name);
    await insertIfMissing(client, 'crews', { id: crewId, companyId, name: crew.name });
    await seedAccounts(client, crewId, crew);
    for (const day of days) {
      await seedOrders(client, crewId, crew, day);
    }
  }
  await client.query('COMMIT');
}
