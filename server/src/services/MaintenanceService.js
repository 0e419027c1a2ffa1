import { LessThanOrEqual } from 'typeorm';
import { AccessToken, Session, StoredResponse } from '../entities/index.js';

/** Health check and periodic cleanup. */
export class MaintenanceService {
  constructor({ dataSource, clock }) {
    this.dataSource = dataSource;
    this.clock = clock;
  }

  /** Rejects if the database does not answer. */
  async pingDatabase() {
    await this.dataSource.query('SELECT 1');
  }

  /** Deletes expired access tokens, sessions and idempotency responses. */
  async deleteExpiredRows() {
    for (const entity of [AccessToken, Session, StoredResponse]) {
      await this.dataSource.transaction(async (manager) => {
        // A backlog after downtime may exceed the timeout for requests, and would then only grow.
        await manager.query('SET LOCAL statement_timeout = 0');
        await manager.delete(entity, { expiresAt: LessThanOrEqual(this.clock.now()) });
      });
    }
  }
}
