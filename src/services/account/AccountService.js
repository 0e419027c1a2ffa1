import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import AuthApi from '../api/AuthApi.js';
import { isRequestError } from '../api/errors.js';
import { countOutboxItems, deleteCache } from '../database/recordQueries.js';
import { writeSetting } from '../database/settingQueries.js';
import AuthorizedClient from './AuthorizedClient.js';
import openSession from './openSession.js';
import TokenStore from './TokenStore.js';

/**
 * Signs users in and out. SQLite, not secure storage, says who is signed in: iOS keeps secure
 * storage across a reinstall.
 */
export default class AccountService {
  state = createStore(() => ({ session: null, signOutReason: null, unsentItemCount: 0 }));

  #services;
  #authApi;
  #tokenStore;
  #mutex = new Mutex();

  /** @param {object} services `{ device, database, clock, apiClient }`. */
  constructor(services) {
    this.#services = services;
    this.#authApi = new AuthApi(services.apiClient);
    this.#tokenStore = new TokenStore(services.device.secureStore);
  }

  async restore(user) {
    if (user) {
      await this.#startSession(user);
    } else {
      const unsentItemCount = await this.#services.database.read(countOutboxItems);
      this.state.setState({ unsentItemCount });
    }
  }

  /** Resolves with `{ reason }` if the server refused or was unreachable. */
  signIn({ email, password }) {
    return this.#mutex.runExclusive(async () => {
      if (this.state.getState().session) {
        return {};
      }
      try {
        const tokens = await this.#authApi.logIn({ email: email.trim(), password });
        await this.#tokenStore.writeTokens(tokens);
        await this.#services.database.write((connection) =>
          writeSetting(connection, 'user', tokens.user),
        );
        await this.#startSession(tokens.user);
        return {};
      } catch (error) {
        if (isRequestError(error)) {
          return { reason: error.reason };
        }
        throw error;
      }
    });
  }

  /** Removes the tokens and the cached schedule. The outbox, notices and drafts stay. */
  signOut(signOutReason = null) {
    return this.#mutex.runExclusive(async () => {
      const { session } = this.state.getState();
      if (!session) {
        return;
      }
      const unsentItemCount = await session.close(async (connection) => {
        await writeSetting(connection, 'user', null);
        await deleteCache(connection, session.user.id);
        return countOutboxItems(connection);
      });
      this.state.setState({ session: null, signOutReason, unsentItemCount });
      await this.#revokeTokens(session.user.id);
    });
  }

  async #revokeTokens(userId) {
    const [tokens] = await Promise.all([
      this.#tokenStore.readTokens(userId),
      this.#tokenStore.deleteTokens(),
    ]);
    if (tokens) {
      // Not awaited, and allowed to fail: offline, the deleted tokens expire on the server.
      this.#authApi.logOut(tokens.refreshToken).catch(() => {});
    }
  }

  async #startSession(user) {
    const client = new AuthorizedClient({
      userId: user.id,
      apiClient: this.#services.apiClient,
      authApi: this.#authApi,
      tokenStore: this.#tokenStore,
      onAccessLost: (reason) => this.signOut(reason),
    });
    const session = await openSession({ ...this.#services, user, client });
    this.state.setState({ session, signOutReason: null });
  }
}
