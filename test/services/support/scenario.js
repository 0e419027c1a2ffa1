import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorkplace } from '../../support/workplace.js';
import { setUpBackend } from './backend.js';
import TestNetwork from './TestNetwork.js';
import TestPhone from './TestPhone.js';
import { formatSegment, parseTime, TODAY } from './time.js';

class NetworkedPhone extends TestPhone {
  constructor({ httpClient, ...options }) {
    const network = new TestNetwork(httpClient);
    super({ ...options, httpClient: network });
    this.network = network;
  }

  async signIn(user) {
    assert.deepEqual(await this.account.signIn(user), {});
    await this.network.waitUntilIdle();
  }

  async disconnect() {
    await this.network.waitUntilIdle();
    this.network.isOffline = true;
  }

  async reconnect() {
    await this.network.waitUntilIdle();
    this.network.isOffline = false;
    this.device.emitConnectivity(true);
    await this.network.waitUntilIdle();
  }
}

function createOfficeQueries({ office, updateRow }, worker) {
  const queryForWorker = (sql) => office.query(sql, [worker.id]);
  return {
    query: office.query,
    updateOrder: (order, fields) => updateRow('work_orders', order.id, fields),
    updateWorker: (fields) => updateRow('users', worker.id, fields),
    updateCompany: (fields) => updateRow('companies', worker.companyId, fields),
    endSessions: () => queryForWorker('DELETE FROM sifon.sessions WHERE user_id = $1'),

    async listSegments() {
      const rows = await queryForWorker(
        `SELECT type, start_at AS "startAt", end_at AS "endAt" FROM time_segments
         WHERE user_id = $1 AND NOT deleted ORDER BY start_at`,
      );
      return rows.map(formatSegment);
    },

    async listAmounts() {
      const rows = await queryForWorker(
        'SELECT amount_cents FROM payments WHERE recorded_by = $1 ORDER BY 1',
      );
      return rows.map((row) => row.amount_cents);
    },

    listReviewQueue: () =>
      queryForWorker(
        'SELECT entity, reason, payload FROM review_queue WHERE user_id = $1 ORDER BY occurred_at',
      ),

    listFinishedOrders: () =>
      queryForWorker('SELECT * FROM finished_orders WHERE finished_by = $1'),
  };
}

async function createScenario(backend, testContext) {
  backend.clock.setTime(parseTime('10:00'));
  const workplace = await createWorkplace(backend.office, TODAY);
  const phones = [];
  const waitUntilIdle = () => Promise.all(phones.map(({ network }) => network.waitUntilIdle()));
  testContext.after(() => {
    phones.forEach((phone) => phone.device.dispose());
    return waitUntilIdle();
  });

  /** Starts the app on a new phone, and signs in `user` unless it is null. */
  async function addPhone(user, options) {
    const { httpClient, clock } = backend;
    const phone = new NetworkedPhone({ httpClient, time: clock.now(), ...options });
    phones.push(phone);
    await phone.startApp();
    if (user) {
      await phone.signIn(user);
    }
    return phone;
  }

  /** Lets `durationMs` pass on the server and on every phone. */
  async function advanceTime(durationMs) {
    await waitUntilIdle();
    backend.clock.advanceTime(durationMs);
    phones.forEach((phone) => phone.systemClock.advanceTime(durationMs));
    await waitUntilIdle();
  }

  return {
    ...workplace,
    order: workplace.orders[0],
    office: createOfficeQueries(backend, workplace.worker),
    serverUrl: backend.url,
    phone: await addPhone(workplace.worker),
    addPhone,
    advanceTime,
    advanceTo: (time) => advanceTime(parseTime(time) - backend.clock.now()),
  };
}

/**
 * Returns a `test(name, run)` for the calling file. `run` gets a new company at 10:00 on `TODAY`,
 * with a `phone` on which `worker` is signed in. `office` queries that worker's records.
 */
export function setUpScenarios() {
  const backend = setUpBackend();
  return (name, run) =>
    test(name, async (testContext) => run(await createScenario(backend, testContext), testContext));
}
