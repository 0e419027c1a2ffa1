import { Semaphore } from 'async-mutex';
import express from 'express';
import { startApiServer } from '../../support/apiServer.js';
import { connectOffice } from '../../support/office.js';
import { createWorkplace } from '../../support/workplace.js';
import Phone from './Phone.js';

export const TODAY = '2027-01-07';
export const TOMORROW = '2027-01-08';

const MAX_CONCURRENT_REQUESTS = 100;

/** Returns the instant of a winter time of day in Brussels. */
export const getInstant = (time, date = TODAY) => new Date(`${date}T${time}+01:00`);

/**
 * The real server, a company (see `createWorkplace`) and its phones. They share one clock, which
 * starts on Thursday 7 January 2027 at 10:30 and keeps running.
 */
export default class Scenario {
  phones = [];
  #clockOffsetMs = getInstant('10:30') - Date.now();
  #requestSlots = new Semaphore(MAX_CONCURRENT_REQUESTS);

  static async start(browser, databaseUrl) {
    const scenario = new Scenario();
    scenario.browser = browser;
    scenario.office = connectOffice(databaseUrl);
    scenario.api = await startApiServer({ databaseUrl, clock: { now: () => scenario.getNow() } });
    return Object.assign(scenario, await createWorkplace(scenario.office, TODAY));
  }

  async close() {
    await Promise.all(this.phones.map((phone) => phone.close()));
    await this.api.close();
    await this.office.close();
  }

  getNow() {
    return Date.now() + this.#clockOffsetMs;
  }

  /** Opens a freshly installed app. `clockErrorMs` makes its clock run ahead of the server's. */
  async installApp({ clockErrorMs = 0, ...contextOptions } = {}) {
    const apiApp = express.Router().use(async (_request, response, next) => {
      const slot = this.#requestSlots.acquire();
      response.once('close', () => slot.then(([, release]) => release()));
      await slot;
      next();
    }, this.api.app);
    const now = this.getNow() + clockErrorMs;
    const phone = await Phone.open({ browser: this.browser, apiApp, now, ...contextOptions });
    this.phones.push(phone);
    return phone;
  }

  async signIn(user = this.worker, options = {}) {
    const phone = await this.installApp(options);
    await phone.signIn(user);
    return phone;
  }

  /** Moves every clock forward between requests, or a phone would take the jump for clock skew. */
  async advanceMinutes(minutes) {
    const durationMs = Math.round(minutes * 60_000);
    await this.#requestSlots.runExclusive(async () => {
      this.#clockOffsetMs += durationMs;
      await Promise.all(this.phones.map(({ context }) => context.clock.fastForward(durationMs)));
    }, MAX_CONCURRENT_REQUESTS);
  }

  /** Lands a few seconds into the minute, because a phone's clock lags by its start-up time. */
  async advanceTo(time, date) {
    await this.advanceMinutes((getInstant(`${time}:05`, date) - this.getNow()) / 60_000);
  }

  /** Inserts time as if a phone had sent it. `start` and `end` are times of today. */
  insertSegment(order, type, start, end, user = this.worker) {
    return this.office.insertRow('time_segments', {
      workOrderId: order.id,
      userId: user.id,
      type,
      source: 'timer',
      startAt: getInstant(start),
      endAt: end && getInstant(end),
    });
  }

  closeSegment(segment, end) {
    return this.office.query('UPDATE time_segments SET end_at = $2 WHERE id = $1', [
      segment.id,
      getInstant(end),
    ]);
  }

  insertPayment(order, amountCents, user) {
    const payment = { workOrderId: order.id, amountCents, method: 'cash', recordedBy: user.id };
    return this.office.insertRow('payments', payment);
  }

  /** Runs `UPDATE work_orders SET <assignments>` on `order`. Parameters start at `$2`. */
  updateOrder(order, assignments, ...parameters) {
    return this.office.query(`UPDATE work_orders SET ${assignments} WHERE id = $1`, [
      order.id,
      ...parameters,
    ]);
  }

  async readOrder(order) {
    const [row] = await this.office.query('SELECT * FROM work_orders WHERE id = $1', [order.id]);
    return row;
  }

  /** Reads the rows of a table or view that belong to `order`. */
  readRows(relation, order) {
    return this.office.query(`SELECT * FROM ${relation} WHERE work_order_id = $1`, [order.id]);
  }

  readSegments(user = this.worker) {
    return this.office.query(
      'SELECT * FROM time_segments WHERE user_id = $1 AND NOT deleted ORDER BY start_at',
      [user.id],
    );
  }

  /** Reads the user's segments as lines such as "work 09:00–10:00" and "travel 10:00–". */
  async readTimesheet(user) {
    const formatTime = (instant) =>
      instant?.toLocaleTimeString('nl-BE', { timeZone: 'Europe/Brussels', timeStyle: 'short' }) ??
      '';
    const segments = await this.readSegments(user);
    return segments.map(
      (row) => `${row.type} ${formatTime(row.start_at)}–${formatTime(row.end_at)}`,
    );
  }
}
