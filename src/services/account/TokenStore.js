import { Mutex } from 'async-mutex';

const TOKENS_KEY = 'sifon.tokens';

/** Keeps one user's tokens in the device's secure storage. Calls take effect in order. */
export default class TokenStore {
  #secureStore;
  #mutex = new Mutex();

  constructor(secureStore) {
    this.#secureStore = secureStore;
  }

  /** Resolves with null if the stored tokens are missing or another user's. */
  async readTokens(userId) {
    const json = await this.#mutex.runExclusive(() => this.#secureStore.getItem(TOKENS_KEY));
    const tokens = JSON.parse(json);
    return tokens?.userId === userId ? tokens : null;
  }

  writeTokens({ user, accessToken, refreshToken }) {
    const json = JSON.stringify({ userId: user.id, accessToken, refreshToken });
    return this.#mutex.runExclusive(() => this.#secureStore.setItem(TOKENS_KEY, json));
  }

  deleteTokens() {
    return this.#mutex.runExclusive(() => this.#secureStore.deleteItem(TOKENS_KEY));
  }
}
