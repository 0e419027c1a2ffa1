import assert from 'node:assert/strict';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { MINUTE_MS, toDateString } from '@sifon/rules';
import { isWrite } from '../services/support/TestNetwork.js';
import TestPhone from '../services/support/TestPhone.js';
import { parseTime, TODAY, TOMORROW } from '../services/support/time.js';
import { createWorkplace } from '../support/workplace.js';
import { OFFICE_EVENTS, PHONE_EVENTS } from './events.js';
import FaultyNetwork from './FaultyNetwork.js';
import * as invariants from './invariants.js';
import Ledger from './Ledger.js';
import readServerState from './serverState.js';
import { TAPS } from './taps.js';

const MAX_BACKOFF_MS = 10 * MINUTE_MS;

/** Runs one history in a new company: a worker with two phones, a colleague, and the office. */
export default class Simulation {
  ledger = new Ledger();
  network = new FaultyNetwork((index, request) =>
    this.#forwardRequest(this.#phones[index], request),
  );

  #backend;
  #workplace;
  #phones = [];
  #serverState;
  #errors = [];

  constructor(backend) {
    this.#backend = backend;
  }

  async runHistory(history) {
    try {
      await this.#setUp(parseTime(history.startTime));
      this.network.startFaults(history);
      for (const [stepNumber, step] of history.steps.entries()) {
        await this.#runStep({ ...step, stepNumber });
      }
      await this.#endFaults();
      await this.#assertFinalState();
    } finally {
      this.#phones.forEach((phone) => phone.device.dispose());
    }
  }

  async #setUp(time) {
    this.#backend.clock.setTime(time);
    this.#workplace = await createWorkplace(this.#backend.office, TODAY);
    const { worker, colleague, orders, addOrder } = this.#workplace;
    orders.push(await addOrder({}, { date: TOMORROW, sequence: 4 }));
    await this.#updateServerState();
    for (const [index, user] of [worker, worker, colleague].entries()) {
      const phone = new TestPhone({ time, httpClient: this.network.createHttpClient(index) });
      this.#phones.push(Object.assign(phone, { user }));
      await phone.startApp();
      await this.#signInIfNeeded(phone);
      // Without the poll, a phone's cache goes stale, which gives more conflicts per request.
      phone.device.emitForeground(false);
    }
  }

  async #runStep(step) {
    const phone = this.#phones[step.phoneIndex];
    const order = this.#workplace.orders[step.orderIndex];
    const { network } = this;
    const context = { backend: this.#backend, workplace: this.#workplace, network, phone, order };

    await this.#advanceTime(step.delayMs);
    if (step.action in TAPS) {
      await this.#signInIfNeeded(phone);
      await this.#runTap(phone, step);
    } else if (step.action in OFFICE_EVENTS) {
      await OFFICE_EVENTS[step.action](context, step);
      await this.#updateServerState();
    } else {
      this.#collectError(PHONE_EVENTS[step.action](context, step));
    }
    await network.runUntilIdle();
    await network.advanceSteps(1);
    invariants.assertSavesAreShown(this.ledger, this.#backend.clock.now());
  }

  // The network stands still during a tap, so the outbox can only grow.
  async #runTap(phone, step) {
    const itemCount = phone.session && phone.outbox.length;
    const tap = phone.session && TAPS[step.action](phone, step);
    if (!tap) {
      return;
    }
    // A tap has no result if the app crashes during it.
    const result = await Promise.race([tap.result, flushMicrotasks()]);
    const items = phone.outbox.slice(itemCount);
    if (tap.expected && result && !result.reason) {
      const hasValues = ({ payload }) =>
        Object.entries(tap.expected).every(([name, value]) => payload[name] === value);
      assert.ok(items.some(hasValues), `${step.action} succeeded without queuing its values`);
    }
    this.ledger.recordSave(phone, items);
    this.ledger.settledIds.add(tap.dismissedId);
  }

  // No tap and no system event follows: the backoff alone must drain each outbox.
  async #endFaults() {
    for (const phone of this.#phones) {
      phone.beforeStatement = null;
    }
    await this.network.endFaults();
    await this.#advanceTime(MAX_BACKOFF_MS);
    for (const phone of this.#phones) {
      await this.#signInIfNeeded(phone);
    }
    invariants.assertAllDelivered(this.ledger, this.#phones);
  }

  async #assertFinalState() {
    const { office, clock } = this.#backend;
    // Just before midnight, a phone with an uncorrected offset already asks for the next date.
    if (toDateString(clock.now()) !== toDateString(clock.now() + MINUTE_MS)) {
      await this.#advanceTime(MINUTE_MS);
    }
    const orderRows = await office.query(
      'SELECT * FROM work_orders WHERE company_id = $1 ORDER BY sequence',
      [this.#workplace.company.id],
    );
    for (const phone of this.#phones) {
      phone.device.emitForeground(true);
      await this.network.runUntilIdle();
      await this.#signInIfNeeded(phone);
      invariants.assertRefusalsHaveNotices(this.ledger, phone);
      invariants.assertPhoneShowsServerState(
        phone,
        this.#serverState,
        orderRows,
        toDateString(clock.now()),
      );
    }
    invariants.assertOfficeHasLastValues(this.ledger, this.#serverState);
    invariants.assertNoOverlaps(this.#serverState);
    assert.deepEqual(this.#errors, []);
  }

  async #forwardRequest(phone, request) {
    const response = await this.#backend.httpClient.send(request);
    assert.ok(response.status < 500, `${request.method} ${request.path} got ${response.status}`);
    if (isWrite(request) && response.status !== 401 && response.status !== 403) {
      const previousState = this.#serverState;
      await this.#updateServerState();
      this.ledger.recordDelivery(phone, request, previousState, this.#serverState);
    }
    return response;
  }

  async #updateServerState() {
    this.#serverState = await readServerState(this.#backend.office, this.#workplace);
    this.ledger.recordServerState(this.#serverState);
  }

  async #signInIfNeeded(phone) {
    if (!phone.session) {
      this.#collectError(phone.account.signIn(phone.user));
      await this.network.runUntilIdle();
    }
  }

  async #advanceTime(durationMs) {
    this.#backend.clock.advanceTime(durationMs);
    this.#phones.forEach((phone) => phone.systemClock.advanceTime(durationMs));
    await this.network.runUntilIdle();
  }

  #collectError(result) {
    Promise.resolve(result).catch((error) => this.#errors.push(error));
  }
}
