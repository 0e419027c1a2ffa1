import { Mutex } from 'async-mutex';
import isEqual from 'fast-deep-equal';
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

  /** Resumes the session of the stored `user`, if there is one. */
  restore(user) {
    return this.#mutex.runExclusive(async () => {
      if (user) {
        await this.#startSession(user);
        return;
      }
      const unsentItemCount = await this.#services.database.read(countOutboxItems);
      this.state.setState({ unsentItemCount });
      // An earlier install or an interrupted sign-out may have left tokens.
      this.#discardTokens();
    });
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
        await this.#writeUser(tokens.user);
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
      await this.#discardTokens();
    });
  }

  // Never rejects: SQLite already says that nobody is signed in, and the next start tries again.
  async #discardTokens() {
    const [{ value: tokens }] = await Promise.allSettled([
      this.#tokenStore.readTokens(),
      this.#tokenStore.deleteTokens(),
    ]);
    if (tokens) {
      // Not awaited, and allowed to fail: offline, the deleted tokens expire on the server.
      this.#authApi.logOut(tokens.refreshToken).catch(() => {});
    }
  }

  #writeUser(user) {
    return this.#services.database.write((connection) => writeSetting(connection, 'user', user));
  }

  #updateProfile(user) {
    return this.#mutex.runExclusive(async () => {
      const { session } = this.state.getState();
      if (session?.user.id === user.id && !isEqual(session.user, user)) {
        await this.#writeUser(user);
        session.store.setUser(user);
        this.state.setState({ session: { ...session, user } });
      }
    });
  }

  async #startSession(user) {
    const client = new AuthorizedClient({
      userId: user.id,
      apiClient: this.#services.apiClient,
      authApi: this.#authApi,
      tokenStore: this.#tokenStore,
      onRefresh: (refreshedUser) => this.#updateProfile(refreshedUser),
      onAccessLost: (reason) => this.signOut(reason),
    });
    const session = await openSession({ ...this.#services, user, client });
    this.state.setState({ session, signOutReason: null });
  }
}
