import { ApiError } from './errors.js';
import { parseInstants, serializeInstants } from './instants.js';

const REFUSAL_STATUSES = [400, 404, 409, 413, 422];

function getRoute({ entity, op, recordId }) {
  switch (entity) {
    case 'time_segment':
      return { method: op === 'delete' ? 'DELETE' : 'PUT', path: `/time-segments/${recordId}` };
    case 'payment':
      return { method: 'PUT', path: `/payments/${recordId}` };
    default:
      return { method: 'POST', path: `/work-orders/${recordId}/finish` };
  }
}

/** The calls that deliver outbox items. */
export default class WriteApi {
  #client;

  constructor(client) {
    this.#client = client;
  }

  /**
   * Sends `item`. Resolves with the server's final result, and rejects if it must be retried.
   * @returns {Promise<{isStored: boolean, record?: object, reason?: string, status?: number}>}
   */
  async sendItem(item) {
    try {
      const response = await this.#client.request({
        ...getRoute(item),
        headers: { 'Idempotency-Key': item.id },
        body: item.op === 'delete' ? undefined : serializeInstants(item.payload),
        isSuccess: ({ status, body }) => status === 200 && body?.id === item.recordId,
      });
      return { isStored: true, record: parseInstants(response.body) };
    } catch (error) {
      if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
        const { body, reason, status } = error;
        return {
          isStored: body.stored === true,
          record: parseInstants(body.record),
          reason,
          status,
        };
      }
      throw error;
    }
  }
}
