// The same cases run against the server and its in-memory stand-in, so that they cannot diverge.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, it } from 'node:test';
import InMemoryApi from '../support/InMemoryApi.js';
import { createManualClock } from '../support/testDevice.js';
import { createWorkplace } from '../support/workplace.js';
import { setUpBackend } from './support/backend.js';
import { parseTime, TODAY, TOMORROW } from './support/time.js';

const NOW = parseTime('12:00');
const backend = setUpBackend();

const IMPLEMENTATIONS = {
  async 'the server'() {
    backend.clock.setTime(NOW);
    const { worker, colleague, orders } = await createWorkplace(backend.office, TODAY);
    const updateOrder = (fields) => backend.updateRow('work_orders', orders[0].id, fields);
    return { httpClient: backend.httpClient, worker, colleague, orders, updateOrder };
  },

  InMemoryApi() {
    const api = new InMemoryApi({ clock: createManualClock(NOW) });
    const [worker, colleague] = [api.addUser({ crewId: 'crew' }), api.addUser({ crewId: 'crew' })];
    const orders = [3, 2, 1].map((sequence) => api.addOrder({ sequence, assigneeCrewId: 'crew' }));
    orders.reverse();
    const updateOrder = (fields) => Object.assign(orders[0], fields);
    return { httpClient: api, worker, colleague, orders, updateOrder };
  },
};

const formatInstant = (time) => time && new Date(parseTime(time)).toISOString();

async function signIn(httpClient, { email, password }, workOrderId) {
  const headers = {};
  const send = (method, path, body, extraHeaders) =>
    httpClient.send({ method, path, body, headers: { ...headers, ...extraHeaders } });
  const login = await send('POST', '/auth/login', { email, password });
  headers.Authorization = `Bearer ${login.body.accessToken}`;
  const getSchedule = async (date = TODAY) => (await send('GET', `/schedule?date=${date}`)).body;

  return {
    login,
    send,
    getSchedule,
    getOrder: async () => (await getSchedule()).workOrders[0],
    putSegment(start, end, { id = randomUUID(), key = randomUUID(), ...fields } = {}) {
      const interval = { startAt: formatInstant(start), endAt: formatInstant(end) };
      const body = { workOrderId, type: 'work', source: 'timer', ...interval, ...fields };
      return send('PUT', `/time-segments/${id}`, body, { 'Idempotency-Key': key });
    },
    deleteSegment: (id) => send('DELETE', `/time-segments/${id}`),
    putPayment: (amountCents, id = randomUUID()) =>
      send('PUT', `/payments/${id}`, { workOrderId, amountCents, method: 'cash' }),
    finishOrder: (closingRemark) =>
      send('POST', `/work-orders/${workOrderId}/finish`, { closingRemark }),
  };
}

function assertError({ status, body }, expectedStatus, expectedReason, expectedStored) {
  assert.deepEqual(
    [status, body.reason, body.stored],
    [expectedStatus, expectedReason, expectedStored],
  );
}

for (const [name, createImplementation] of Object.entries(IMPLEMENTATIONS)) {
  describe(`the rules in ${name}`, () => {
    let api, worker, colleague, id;

    beforeEach(async () => {
      api = await createImplementation();
      worker = await signIn(api.httpClient, api.worker, api.orders[0].id);
      colleague = await signIn(api.httpClient, api.colleague, api.orders[0].id);
      id = randomUUID();
    });

    it('refuse a wrong password', async () => {
      const { login } = await signIn(api.httpClient, { ...api.worker, password: 'wrong' });
      assertError(login, 401, 'wrong_credentials');
    });

    it('refuse a refresh after sign-out', async () => {
      const { refreshToken } = worker.login.body;
      await worker.send('POST', '/auth/logout', { refreshToken });
      assertError(
        await worker.send('POST', '/auth/refresh', { refreshToken }),
        401,
        'token_invalid',
      );
    });

    it('list the orders of a day by sequence', async () => {
      const { workOrders } = await worker.getSchedule();
      assert.equal(workOrders.map(({ sequence }) => sequence).join(), '1,2,3');
    });

    it('refuse a date after tomorrow', async () => {
      assert.equal((await worker.getSchedule('2027-06-20')).reason, 'date_out_of_range');
    });

    it('keep a past order open only for a user with time on it', async () => {
      await worker.putSegment('09:00', null);
      await api.updateOrder({ date: '2027-06-13' });
      assert.equal((await worker.getSchedule()).stillOpen.length, 1);
      assert.equal((await colleague.getSchedule()).stillOpen.length, 0);
    });

    it('move an order to in_progress with its first segment', async () => {
      await worker.putSegment('09:00', null);
      assert.equal((await worker.getOrder()).status, 'in_progress');
    });

    for (const [start, end, status, reason] of [
      ['10:00', '11:00', 200, undefined],
      ['09:30', '10:30', 409, 'overlap'],
      ['11:30', null, 409, 'timer_already_running'],
      ['08:00', '08:00', 422, 'end_before_start'],
      ['2027-06-13T16:00', '08:00', 200, undefined],
      ['2027-06-13T15:59', '08:00', 422, 'too_long'],
    ]) {
      it(`answer ${reason ?? status} to ${start}–${end} beside 09:00–10:00 and 11:00–`, async () => {
        await worker.putSegment('09:00', '10:00');
        await worker.putSegment('11:00', null);
        assertError(await worker.putSegment(start, end), status, reason);
      });
    }

    it('refuse an end more than five minutes ahead', async () => {
      assertError(await worker.putSegment('11:00', '12:06'), 422, 'in_future');
    });

    it("refuse an edit of a colleague's segment", async () => {
      await colleague.putSegment('09:00', '10:00', { id });
      assertError(await worker.putSegment('09:00', '11:00', { id }), 409, 'not_author');
    });

    it('keep the earlier of two stops', async () => {
      await worker.putSegment('09:00', '10:00', { id, stop: true });
      const { body } = await worker.putSegment('09:00', '11:00', { id, stop: true });
      assert.equal(body.endAt, formatInstant('10:00'));
    });

    it('ignore a repeated Idempotency-Key', async () => {
      await worker.putSegment('09:00', null, { id, key: 'start' });
      await worker.putSegment('09:00', '10:00', { id, stop: true });
      await worker.putSegment('09:00', null, { id, key: 'start' });
      assert.equal((await worker.getOrder()).timeSegments[0].endAt, formatInstant('10:00'));
    });

    it('omit a deleted segment', async () => {
      await worker.putSegment('09:00', '10:00', { id });
      await worker.deleteSegment(id);
      assert.deepEqual((await worker.getOrder()).timeSegments, []);
    });

    it('refuse an amount over 100,000.00', async () => {
      assertError(await worker.putPayment(10_000_001), 422, 'amount_out_of_range');
    });

    it('update a payment under its id', async () => {
      await worker.putPayment(8550, id);
      await worker.putPayment(9000, id);
      assert.equal((await colleague.getOrder()).payment.amountCents, 9000);
    });

    it('refuse a second payment', async () => {
      await colleague.putPayment(8550);
      assertError(await worker.putPayment(8550), 409, 'payment_exists');
    });

    it('store a payment on a cancelled order', async () => {
      await worker.getSchedule();
      await api.updateOrder({ cancelledAt: formatInstant('11:00') });
      assertError(await worker.putPayment(8550), 409, 'order_changed', true);
    });

    it('refuse a finish without work time', async () => {
      await worker.putSegment('09:00', '10:00', { type: 'travel' });
      assertError(await worker.finishOrder(), 422, 'no_work_time');
    });

    it("refuse a finish while a colleague's timer runs", async () => {
      await colleague.putSegment('09:00', null);
      assertError(await worker.finishOrder(), 409, 'timer_running');
    });

    it("refuse to finish tomorrow's order", async () => {
      await api.updateOrder({ date: TOMORROW });
      assertError(await worker.finishOrder(), 422, 'not_due');
    });

    describe('on a finished order', () => {
      beforeEach(async () => {
        await worker.putSegment('09:00', '10:00');
        await worker.finishOrder('First');
      });

      it('refuse time of the user who finished it', async () => {
        assertError(await worker.putSegment('10:00', '11:00'), 409, 'order_finished');
      });

      it('store time of a colleague', async () => {
        assertError(await colleague.putSegment('10:00', '11:00'), 409, 'order_finished', true);
      });

      it('append the remark of a second finish', async () => {
        const { body } = await colleague.finishOrder('Second');
        assert.deepEqual([body.finishedBy, body.closingRemark], [api.worker.id, 'First\nSecond']);
      });
    });
  });
}
