import { randomUUID } from 'node:crypto';
import createServices from '../../../src/services/createServices.js';
import { selectDayOrders, selectNotices } from '../../../src/services/work/selectors.js';
import { createManualClock, createTestDevice } from '../../support/testDevice.js';

/** The app's real services on a test device with a manual clock. */
export default class TestPhone {
  /** If set, called before each SQL statement; see `createSqliteConnection`. */
  beforeStatement = null;
  services = null;

  /** @param {object} options `time`, and the options of `createTestDevice`. */
  constructor({ time, ...deviceOptions }) {
    this.systemClock = createManualClock(time);
    this.device = createTestDevice({
      systemClock: this.systemClock,
      beforeStatement: (sql) => this.beforeStatement?.(sql),
      ...deviceOptions,
    });
  }

  /** Kills the app if it runs, and starts it. */
  async startApp() {
    this.beforeStatement = null;
    this.device = this.device.restart();
    this.services = await createServices(this.device);
  }

  /** Kills the app after `statementCount` more SQL statements, and resolves at that moment. */
  killAfterStatements(statementCount) {
    let remainingCount = statementCount;
    return new Promise((resolve) => {
      this.beforeStatement = () => {
        if (remainingCount === 0) {
          this.device.kill();
          resolve();
        }
        remainingCount -= 1;
      };
    });
  }

  get account() {
    return this.services.account;
  }

  get session() {
    return this.account.state.getState().session;
  }

  get state() {
    return this.session.store.state.getState();
  }

  get view() {
    return this.state.view;
  }

  get outbox() {
    return this.state.records.outbox;
  }

  get notices() {
    return selectNotices(this.state);
  }

  get syncStatus() {
    return this.session.sync.state.getState().status;
  }

  listOrderIds(date = this.services.clock.getToday()) {
    return selectDayOrders(this.state, date).map(({ id }) => id);
  }

  synchronize() {
    return this.session.sync.synchronize();
  }

  startTimer(order, type = 'work', answers = {}) {
    return this.session.time.startTimer({ orderId: order.id, type, ...answers });
  }

  stopTimer(realEnd) {
    return this.session.time.stopTimer({ realEnd });
  }

  saveEntry(order, fields, fixKind) {
    const entry = { id: randomUUID(), workOrderId: order.id, type: 'work', source: 'manual' };
    return this.session.time.saveEntry({ ...entry, ...fields }, fixKind);
  }

  savePayment(order, amountCents, options) {
    const payment = { orderId: order.id, amountCents, method: 'cash', ...options };
    return this.session.orders.savePayment(payment);
  }

  finishOrder(order, options) {
    return this.session.orders.finishOrder({ orderId: order.id, ...options });
  }
}
