import { randomUUID } from 'node:crypto';
import * as rules from '@sifon/rules';
import { parseInstants, serializeInstants } from '../../src/services/api/instants.js';
import systemClock from '../../src/services/device/systemClock.js';

const ORDER_DEFAULTS = {
  sequence: 1,
  slotStart: null,
  slotEnd: null,
  description: 'Keukenafvoer ontstoppen',
  siteNotes: null,
  status: 'ready',
  finishedAt: null,
  finishedBy: null,
  finishReceivedAt: null,
  closingRemark: null,
};
const CUSTOMER_DEFAULTS = {
  name: 'Test customer',
  phone: '0475 00 00 00',
  street: 'Teststraat 1',
  postalCode: '9000',
  city: 'Gent',
};

/** Ends the request with an error response if `reason` is set. */
function throwIfReason(reason, details) {
  if (reason) {
    throw Object.assign(new Error(reason), { body: { reason, message: reason, ...details } });
  }
}

/**
 * The API without a server, behind the `send` method of `HttpClient`. A test acts as the office by
 * mutating what `addUser` and `addOrder` return. Instants are epoch milliseconds.
 */
export default class InMemoryApi {
  users = new Map();
  orders = new Map();
  segments = new Map();
  payments = new Map();
  /** Users by token. Clearing `accessTokens` forces a refresh; clearing both ends the session. */
  accessTokens = new Map();
  refreshTokens = new Map();
  /** While set, every request fails: `no_connection`, or a reason such as `unavailable`. */
  failure = null;
  /** The time between the processing of a request and its response. */
  delayMs = 0;

  #clock;
  #responsesByKey = new Map();

  constructor({ clock = systemClock } = {}) {
    this.#clock = clock;
  }

  /** @param {object} [fields] The user's fields, `password` and `crewName`. */
  addUser(fields) {
    const id = randomUUID();
    const account = { email: `${id}@sifon.test`, password: 'test-password', active: true };
    const profile = { displayName: 'Test worker', crewId: null, crewName: null, locale: null };
    const user = { id, ...account, ...profile, ...fields };
    this.users.set(user.id, user);
    return user;
  }

  /** @param {object} fields The order's fields, with an assignee, and those of its `customer`. */
  addOrder({ customer, ...fields }) {
    const order = { id: randomUUID(), date: this.#getDate(0), ...ORDER_DEFAULTS, ...fields };
    order.customer = { ...CUSTOMER_DEFAULTS, ...customer };
    this.orders.set(order.id, order);
    return order;
  }

  async send(request) {
    if (this.failure === 'no_connection') {
      throw new Error('Network Error');
    }
    const key = !this.failure && request.headers['Idempotency-Key'];
    const response = this.#responsesByKey.get(key) ?? this.#createResponse(request);
    if (key && [200, 409, 422].includes(response.status)) {
      this.#responsesByKey.set(key, response);
    }
    const headers = { date: new Date(this.#clock.now()).toUTCString() };
    if (this.delayMs > 0) {
      await new Promise((resolve) => this.#clock.schedule(resolve, this.delayMs));
    }
    return { ...response, headers };
  }

  #createResponse(request) {
    try {
      throwIfReason(this.failure);
      return { status: 200, body: serializeInstants(this.#routeRequest(request)) };
    } catch (error) {
      if (!error.body) {
        throw error;
      }
      return {
        status: rules.REASON_STATUS[error.body.reason],
        body: serializeInstants(error.body),
      };
    }
  }

  #routeRequest({ method, path, headers, body = {} }) {
    const [, resource, parameter] = path.split(/\/|\?date=/);
    if (resource === 'auth') {
      return this.#handleAuth(parameter, body);
    }
    const user = this.accessTokens.get(headers.Authorization?.replace('Bearer ', ''));
    throwIfReason(!user && 'token_invalid');
    throwIfReason(!user.active && 'account_disabled');
    const write = { changedAt: this.#clock.now(), ...parseInstants(body), id: parameter };
    const handlers = {
      'GET schedule': () => this.#getSchedule(user, parameter),
      'PUT time-segments': () => this.#putSegment(user, write),
      'DELETE time-segments': () => this.#deleteSegment(user, write),
      'PUT payments': () => this.#putPayment(user, write),
      'POST work-orders': () => this.#finishOrder(user, write),
    };
    return handlers[`${method} ${resource}`]();
  }

  #handleAuth(action, { email, password, refreshToken = randomUUID() }) {
    if (action === 'logout') {
      this.refreshTokens.delete(refreshToken);
      return {};
    }
    const isMatch = (user) => user.email === email?.toLowerCase() && user.password === password;
    const account = this.refreshTokens.get(refreshToken) ?? [...this.users.values()].find(isMatch);
    throwIfReason(!account && (action === 'login' ? 'wrong_credentials' : 'token_invalid'));
    const { id, displayName, crewId, locale, active } = account;
    throwIfReason(!active && 'account_disabled');
    const accessToken = randomUUID();
    this.accessTokens.set(accessToken, account);
    this.refreshTokens.set(refreshToken, account);
    const user = { id, displayName, email: account.email, crewId, locale, active };
    return { accessToken, refreshToken, user };
  }

  #getSchedule(user, date) {
    const today = this.#getDate(0);
    throwIfReason(date !== today && date !== this.#getDate(1) && 'date_out_of_range');
    const isOwn = ({ userId }) => userId === user.id;
    const orders = [...this.orders.values()]
      .filter((order) => this.#isAssigned(order, user))
      .filter((order) => order.date >= this.#getDate(-rules.STILL_OPEN_DAYS))
      .sort((a, b) => a.sequence - b.sequence)
      .map((order) => this.#joinRecords(order));
    const yesterdayStart = rules.getStartOfDate(this.#getDate(-1));
    return {
      date,
      crewName: user.crewName,
      workOrders: orders.filter((order) => order.date === date),
      stillOpen: orders
        .filter((order) => order.date < today && order.status === 'in_progress')
        .filter((order) => order.timeSegments.some(isOwn)),
      ownSegments: this.#listSegments(isOwn).filter((own) => rules.getEnd(own) >= yesterdayStart),
    };
  }

  #putSegment(user, write) {
    const stored = this.segments.get(write.id);
    const segment = { ...rules.applySegmentWrite(stored, write), userId: user.id };
    const isStop = rules.isStopWrite(stored, write);
    return this.#writeToOrder(user, write.workOrderId, isStop, () => {
      throwIfReason(stored && stored.userId !== user.id && 'not_author');
      const ownSegments = this.#listSegments(({ userId }) => userId === user.id);
      const latestInstant = this.#clock.now() + rules.SERVER_CLOCK_TOLERANCE_MS;
      throwIfReason(rules.validateSegment(segment, ownSegments, latestInstant)?.reason);
      this.segments.set(segment.id, segment);
      const order = this.orders.get(write.workOrderId);
      if (order.status === 'ready' && this.#isAssigned(order, user)) {
        order.status = 'in_progress';
      }
      return segment;
    });
  }

  #deleteSegment(user, { id }) {
    const stored = this.segments.get(id);
    if (stored) {
      throwIfReason(stored.userId !== user.id && 'not_author');
      this.#writeToOrder(user, stored.workOrderId, rules.isOpen(stored), () => {
        this.segments.delete(id);
      });
    }
    return { id };
  }

  #putPayment(user, { changedAt, ...write }) {
    return this.#writeToOrder(user, write.workOrderId, false, () => {
      const { payment: stored } = this.#joinRecords({ id: write.workOrderId });
      throwIfReason(rules.validateAmount(write.amountCents)?.reason);
      throwIfReason(stored && stored.id !== write.id && 'payment_exists');
      throwIfReason(stored && stored.recordedBy !== user.id && 'not_author');
      const author = { recordedBy: user.id, recordedByName: user.displayName };
      this.payments.set(write.id, { note: null, ...write, ...author, recordedAt: changedAt });
      return this.payments.get(write.id);
    });
  }

  #finishOrder(user, { id, closingRemark, changedAt }) {
    const order = this.orders.get(id);
    throwIfReason(!(order && this.#isAssigned(order, user)) && 'order_changed');
    if (!rules.isFinished(order)) {
      throwIfReason(rules.getFinishBlockers(this.#joinRecords(order), this.#getDate(0))[0]?.reason);
      const times = { finishedAt: changedAt, finishReceivedAt: this.#clock.now() };
      Object.assign(order, { status: 'finished', finishedBy: user.id, ...times });
    }
    order.closingRemark = rules.mergeRemarks(order.closingRemark, closingRemark);
    return order;
  }

  // Runs `storeRecord` unless the order is closed, and reports a record that was stored late.
  #writeToOrder(user, orderId, isStop, storeRecord) {
    const order = this.orders.get(orderId);
    throwIfReason(!order && 'order_changed');
    const isFinished = rules.isFinished(order);
    const isClosed = order.status === 'invoiced' || (isFinished && order.finishedBy === user.id);
    throwIfReason(isClosed && !isStop && 'order_finished');
    const record = storeRecord();
    throwIfReason(!this.#isAssigned(order, user) && 'order_changed', { stored: true, record });
    throwIfReason(isFinished && 'order_finished', { stored: true, record });
    return record;
  }

  #isAssigned({ assigneeUserId, assigneeCrewId, cancelledAt, date }, { id, crewId }) {
    const isAssignee = assigneeUserId === id || (crewId !== null && assigneeCrewId === crewId);
    return isAssignee && !cancelledAt && date <= this.#getDate(1);
  }

  #joinRecords(order) {
    const isOnOrder = ({ workOrderId }) => workOrderId === order.id;
    const payment = [...this.payments.values()].find(isOnOrder) ?? null;
    return { ...order, timeSegments: this.#listSegments(isOnOrder), payment };
  }

  #listSegments(isIncluded) {
    return rules.sortByStart([...this.segments.values()].filter(isIncluded)).map((segment) => ({
      ...segment,
      userName: this.users.get(segment.userId).displayName,
      blocksFinish: rules.isOpen(segment),
    }));
  }

  #getDate(dayOffset) {
    return rules.shiftDate(rules.toDateString(this.#clock.now()), dayOffset);
  }
}
