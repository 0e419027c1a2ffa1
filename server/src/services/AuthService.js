import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@sifon/rules';
import { MoreThan, Raw } from 'typeorm';
import { ApiError } from '../ApiError.js';
import { formatInstant } from '../clock.js';
import { AccessToken, Account, Credential, Session, User } from '../entities/index.js';
import { verifyPassword } from './passwords.js';
import { generateToken, computeSha256 } from './tokens.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const SESSION_IDLE_TIMEOUT_MS = 60 * 24 * HOUR_MS;

/**
 * @typedef {object} Caller The authenticated user of a request.
 * @property {string} userId
 * @property {string} displayName
 * @property {string} timeZone The phone's zone, or else the company's.
 * @property {string} today `YYYY-MM-DD` in `timeZone`.
 * @property {string} tomorrow
 */

/** Signs users in and out, and resolves their tokens. */
export class AuthService {
  constructor({ dataSource, clock, signInLimiter }) {
    this.dataSource = dataSource;
    this.clock = clock;
    this.signInLimiter = signInLimiter;
  }

  /** Starts a session. Returns `{ accessToken, refreshToken, user }`. */
  async signIn({ email, password }, address) {
    await this.signInLimiter.recordAttempt(email, address);
    const [credential] = await this.dataSource.manager.findBy(Credential, {
      user: { email: Raw((column) => `lower(btrim(${column})) = lower(:email)`, { email }) },
    });
    if (!(await verifyPassword(password, credential?.passwordHash))) {
      throw new ApiError('wrong_credentials');
    }
    await this.signInLimiter.recordSuccess(email, address);

    return this.dataSource.transaction(async (manager) => {
      // set_password may have run during the verification; the old password must not outlive it.
      const lock = { mode: 'pessimistic_read' };
      if (!(await manager.findOne(Credential, { where: credential, lock }))) {
        throw new ApiError('wrong_credentials');
      }
      const session = { id: randomUUID(), userId: credential.userId };
      return this.#issueTokens(manager, session, generateToken());
    });
  }

  /** Extends a session. The refresh token is not rotated, so a lost response loses nothing. */
  refreshSession(refreshToken) {
    return this.dataSource.transaction(async (manager) => {
      const session = await manager.findOne(Session, {
        where: {
          refreshTokenHash: computeSha256(refreshToken),
          expiresAt: MoreThan(this.clock.now()),
        },
        lock: { mode: 'pessimistic_write' },
      });
      if (!session) {
        throw new ApiError('token_invalid');
      }
      return this.#issueTokens(manager, session, refreshToken);
    });
  }

  /** Ends the session of `refreshToken`, if it exists. */
  async signOut(refreshToken) {
    await this.dataSource.manager.delete(Session, {
      refreshTokenHash: computeSha256(refreshToken),
    });
  }

  /**
   * @returns {Promise<Caller>}
   * @throws {ApiError} `token_invalid` or `account_disabled`
   */
  async findCaller(accessToken, requestedTimeZone) {
    const [caller] = await this.dataSource.query('SELECT * FROM sifon.find_caller($1, $2, $3)', [
      computeSha256(accessToken),
      formatInstant(this.clock.now()),
      requestedTimeZone,
    ]);
    if (!caller) {
      throw new ApiError('token_invalid');
    }
    if (!caller.enabled) {
      throw new ApiError('account_disabled');
    }
    return caller;
  }

  async #issueTokens(manager, { id, userId }, refreshToken) {
    if (!(await manager.existsBy(Account, { userId, enabled: true }))) {
      throw new ApiError('account_disabled');
    }
    const now = this.clock.now();
    const session = {
      id,
      userId,
      refreshTokenHash: computeSha256(refreshToken),
      expiresAt: now + SESSION_IDLE_TIMEOUT_MS,
    };
    await manager.upsert(Session, session, ['id']);

    const accessToken = generateToken();
    await manager.insert(AccessToken, {
      tokenHash: computeSha256(accessToken),
      sessionId: id,
      expiresAt: now + ACCESS_TOKEN_LIFETIME_MS,
    });
    return { accessToken, refreshToken, user: await manager.findOneBy(User, { id: userId }) };
  }
}
