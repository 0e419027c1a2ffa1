import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError.js';
import { computeSha256 } from './tokens.js';

const WINDOW_SECONDS = 15 * 60;
const MAX_FAILURES_PER_ACCOUNT = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

// Hashing bounds the key's length and keeps mistyped input out of the database.
const createKey = (text) => computeSha256(text).toString('hex');

async function consumeAttempt(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('too_many_attempts', { retryAfterSeconds });
    }
    throw rejection;
  }
}

/** Limits failed sign-ins. The counters are in PostgreSQL, so all instances share them. */
export class SignInLimiter {
  constructor({ dataSource }) {
    const createLimiter = (keyPrefix, points) =>
      new RateLimiterPostgres({
        storeClient: dataSource,
        storeType: 'typeorm',
        schemaName: 'sifon',
        tableName: 'sign_in_attempts',
        tableCreated: true,
        duration: WINDOW_SECONDS,
        keyPrefix,
        points,
      });
    this.accountLimiter = createLimiter('account', MAX_FAILURES_PER_ACCOUNT);
    this.addressLimiter = createLimiter('address', MAX_FAILURES_PER_ADDRESS);
  }

  /**
   * Counts an attempt as failed before its password is checked, so that parallel guesses cannot
   * exceed the limit.
   * @throws {ApiError} `too_many_attempts`
   */
  async recordAttempt(email, address) {
    await consumeAttempt(this.addressLimiter, createKey(address));
    await consumeAttempt(this.accountLimiter, createKey(email));
  }

  /** Resets the account's counter, and subtracts this attempt from the address's counter. */
  async recordSuccess(email, address) {
    await this.accountLimiter.delete(createKey(email));
    await this.addressLimiter.reward(createKey(address));
  }
}
