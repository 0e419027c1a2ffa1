import { ApiError } from '../ApiError.js';

/** Reads a user's schedule under row-level security. */
export class ScheduleService {
  constructor({ dataSource }) {
    this.dataSource = dataSource;
  }

  /**
   * @param {import('./AuthService.js').Caller} caller
   * @param {string} date `YYYY-MM-DD`; the caller's today or tomorrow.
   * @returns {Promise<string>} The response body, serialized by PostgreSQL.
   */
  async getScheduleJson({ userId, today, tomorrow, timeZone }, date) {
    if (date !== today && date !== tomorrow) {
      throw new ApiError('date_out_of_range');
    }
    const [{ body }] = await this.dataSource.query(
      'SELECT sifon.deliver_schedule($1, $2, $3, $4) AS body',
      [userId, date, today, timeZone],
    );
    return body;
  }
}
