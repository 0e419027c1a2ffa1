import { parseInstants } from './instants.js';

/** The `/schedule` call. */
export default class ScheduleApi {
  #client;

  constructor(client) {
    this.#client = client;
  }

  /** Fetches one day. Returns `cachedDay` itself if the server says that it is still current. */
  async fetchDay(date, cachedDay) {
    const etag = cachedDay?.etag;
    const response = await this.#client.request({
      method: 'GET',
      path: `/schedule?date=${date}`,
      headers: etag ? { 'If-None-Match': etag } : {},
      isSuccess: ({ status, headers, body }) =>
        (status === 304 && Boolean(etag && headers.etag)) ||
        (status === 200 && body?.date === date && Array.isArray(body.workOrders)),
    });
    return response.status === 304
      ? cachedDay
      : { ...parseInstants(response.body), etag: response.headers.etag };
  }
}
