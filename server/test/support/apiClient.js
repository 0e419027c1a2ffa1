import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const YESTERDAY = '2027-06-14';
export const TODAY = '2027-06-15';
export const TOMORROW = '2027-06-16';

/** Converts a Brussels summer time, such as `09:30`, to the API's instant format. */
export const toInstant = (time, date = TODAY) => new Date(`${date}T${time}+02:00`).toISOString();

/** Returns the `startAt` and `endAt` of a segment; without `endTime` it is open. */
export const toRange = (startTime, endTime, date) => ({
  startAt: toInstant(startTime, date),
  endAt: endTime ? toInstant(endTime, date) : null,
});

/** Calls the API as one user. Writes default to valid values on the order `workOrderId`. */
export class ApiClient {
  constructor(url, user, workOrderId) {
    Object.assign(this, { url, user, workOrderId, id: user?.id });
  }

  /** Returns a client with the same tokens for another server instance. */
  copyForServer(url) {
    return Object.assign(new ApiClient(), this, { url });
  }

  sendRequest(method, path, body, headers = {}) {
    const authorization = this.accessToken ? { Authorization: `Bearer ${this.accessToken}` } : {};
    const request = supertest(this.url)[method](path);
    return request
      .set({ ...authorization, ...headers })
      .send(body)
      .then();
  }

  async signIn(overrides, headers) {
    const body = { email: this.user.email, password: this.user.password, ...overrides };
    return this.#storeTokens(await this.sendRequest('post', '/auth/login', body, headers));
  }

  async refreshSession() {
    const body = { refreshToken: this.refreshToken };
    return this.#storeTokens(await this.sendRequest('post', '/auth/refresh', body));
  }

  signOut() {
    return this.sendRequest('post', '/auth/logout', { refreshToken: this.refreshToken });
  }

  requestSchedule(date = TODAY, headers) {
    return this.sendRequest('get', `/schedule?date=${date}`, undefined, headers);
  }

  async getSchedule(date, headers) {
    return (await this.requestSchedule(date, headers)).body;
  }

  putSegment({ id = randomUUID(), ...fields } = {}, headers) {
    const defaults = { type: 'work', source: 'timer', ...toRange('09:00', '10:00') };
    const body = { workOrderId: this.workOrderId, ...defaults, ...fields };
    return this.sendRequest('put', `/time-segments/${id}`, body, headers);
  }

  startTimer(fields, headers) {
    return this.putSegment({ ...toRange('11:00'), ...fields }, headers);
  }

  stopTimer(segment, endAt = toInstant('11:30')) {
    return this.putSegment({ ...segment, endAt, stop: true });
  }

  deleteSegment(id, headers) {
    return this.sendRequest('delete', `/time-segments/${id}`, undefined, headers);
  }

  putPayment({ id = randomUUID(), ...fields } = {}, headers) {
    const body = { workOrderId: this.workOrderId, amountCents: 8550, method: 'cash', ...fields };
    return this.sendRequest('put', `/payments/${id}`, body, headers);
  }

  finishOrder({ workOrderId = this.workOrderId, ...body } = {}, headers) {
    return this.sendRequest('post', `/work-orders/${workOrderId}/finish`, body, headers);
  }

  #storeTokens(response) {
    if (response.ok) {
      this.accessToken = response.body.accessToken;
      this.refreshToken = response.body.refreshToken;
    }
    return response;
  }
}

export const createKeyHeader = () => ({ 'Idempotency-Key': randomUUID() });
