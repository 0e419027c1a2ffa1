import { after, before, test } from 'node:test';
import { startApiServer } from '../../../test/support/apiServer.js';
import { connectOffice } from '../../../test/support/office.js';
import { createTestDatabase } from '../../../test/support/postgres.js';
import { ApiClient, TODAY, toInstant } from './apiClient.js';
import { assertOk } from './assertions.js';

function createTestClock() {
  let now = 0;
  return {
    now: () => now,
    setTime(instant) {
      now = Date.parse(instant);
    },
  };
}

/** Creates a company with a crew of two signed-in users, and one order for that crew today. */
async function createTenant({ office, api }, companyFields) {
  const { id: companyId } = await office.createCompany(companyFields);
  const crew = await office.createCrew({ companyId });
  const otherCrew = await office.createCrew({ companyId, name: 'Ploeg 2' });
  const customer = await office.createCustomer({ companyId });
  const orderDefaults = {
    companyId,
    customerId: customer.id,
    assigneeCrewId: crew.id,
    date: TODAY,
  };
  const createOrder = (fields) => office.createOrder({ ...orderDefaults, ...fields });
  const order = await createOrder();

  async function createWorker(fields) {
    const user = await office.createUser({ companyId, crewId: crew.id, ...fields });
    const client = new ApiClient(api.url, user, order.id);
    assertOk(await client.signIn());
    return client;
  }

  return {
    companyId,
    crew,
    otherCrew,
    customer,
    order,
    worker: await createWorker({ displayName: 'Worker' }),
    colleague: await createWorker({ displayName: 'Colleague' }),
    createOrder,
    createWorker,
    updateOrder: (assignments) =>
      office.query(`UPDATE work_orders SET ${assignments} WHERE id = $1`, [order.id]),
    updateUser: (user, assignments) =>
      office.query(`UPDATE users SET ${assignments} WHERE id = $1`, [user.id]),
    selectOrder: async () =>
      (await office.query('SELECT * FROM work_orders WHERE id = $1', [order.id]))[0],
    selectRows: (relation, orderBy = 'work_order_id') =>
      office.query(`SELECT * FROM ${relation} WHERE work_order_id = $1 ORDER BY ${orderBy}`, [
        order.id,
      ]),
  };
}

/**
 * Starts a database and a server for a test file. Returns a `test` function whose callback gets a
 * fixture with a new tenant and the clock at noon on TODAY, followed by node:test's context.
 */
export function setUpApiTests(createDatabase = createTestDatabase) {
  const environment = { clock: createTestClock() };

  before(async () => {
    environment.database = await createDatabase();
    const databaseUrl = environment.database.url;
    environment.office = connectOffice(databaseUrl);
    environment.api = await startApiServer({ databaseUrl, clock: environment.clock });
  });

  after(async () => {
    await environment.api?.close();
    await environment.office?.close();
    await environment.database?.drop();
  });

  return (name, runTest) =>
    test(name, async (context) => {
      const { clock, database } = environment;
      clock.setTime(toInstant('12:00'));
      const fixture = {
        ...environment,
        ...(await createTenant(environment)),
        createTenant: (companyFields) => createTenant(environment, companyFields),
        async startInstance(options) {
          const instance = await startApiServer({ databaseUrl: database.url, clock, ...options });
          context.after(instance.close);
          return instance;
        },
      };
      await runTest(fixture, context);
    });
}

/** Records an hour of work as `client`, and finishes the order. */
export async function completeOrder(client, body) {
  assertOk(await client.putSegment());
  return assertOk(await client.finishOrder(body));
}
