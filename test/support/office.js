import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { buildInsert } from '../../dev/insertStatement.js';

// pg would parse a date as local midnight, which serializes as the day before east of UTC.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text) => text);

const convertToCamelCase = (name) => name.replace(/_(.)/g, (match, letter) => letter.toUpperCase());

/**
 * Connects as a back office does, with plain SQL. The `create*` methods take and return camelCase
 * fields; `query` returns the rows with their column names. Dates are `YYYY-MM-DD` strings.
 */
export function connectOffice(databaseUrl) {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1, idleTimeoutMillis: 0, types });
  // Dropping the test database terminates a connection that is idle or still closing.
  pool.on('error', () => {});

  const query = async (sql, parameters) => (await pool.query(sql, parameters)).rows;

  async function insertRow(tableName, fields) {
    const [row] = await query(buildInsert(tableName, fields, 'RETURNING *'));
    return Object.fromEntries(
      Object.entries(row).map(([column, value]) => [convertToCamelCase(column), value]),
    );
  }

  async function createUser({ password = 'test-password', ...fields }) {
    const email = `${randomUUID()}@sifon.test`;
    const user = await insertRow('users', { displayName: 'Test worker', email, ...fields });
    // bcrypt's minimum cost: set_password would add 60 ms to each account and each sign-in.
    await query("INSERT INTO sifon.credentials VALUES ($1, crypt($2, gen_salt('bf', 4)))", [
      user.id,
      password,
    ]);
    return { ...user, password };
  }

  /** `date` defaults to the company's today by the database's clock, not by an injected one. */
  async function createOrder({ date, ...fields }) {
    const [company] = await query(
      'SELECT (now() AT TIME ZONE time_zone)::date AS today FROM companies WHERE id = $1',
      [fields.companyId],
    );
    return insertRow('work_orders', {
      date: date ?? company.today,
      sequence: 1,
      description: 'Keukenafvoer ontstoppen',
      ...fields,
    });
  }

  return {
    query,
    insertRow,
    createUser,
    createOrder,
    createCompany: (fields) => insertRow('companies', { name: 'Test company', ...fields }),
    createCrew: (fields) => insertRow('crews', { name: 'Ploeg 1', ...fields }),
    createCustomer: (fields) =>
      insertRow('customers', {
        name: 'Test customer',
        phone: '0475 00 00 00',
        street: 'Teststraat 1',
        postalCode: '9000',
        city: 'Gent',
        ...fields,
      }),
    close: () => pool.end(),
  };
}
