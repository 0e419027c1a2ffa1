import { Mutex } from 'async-mutex';

const TOKENS_KEY = 'sifon.tokens';

/** Keeps one user's tokens in the device's secure storage. Calls take effect in order. */
export default class TokenStore {
  #secureStore;
  #mutex = new Mutex();

  constructor(secureStore) {
    this.#secureStore = secureStore;
  }

  /** Resolves with `{ userId, accessToken, refreshToken }`, or null. */
  async readTokens() {
    return JSON.parse(await this.#mutex.runExclusive(() => this.#secureStore.getItem(TOKENS_KEY)));
  }

  writeTokens({ user, accessToken, refreshToken }) {
    const json = JSON.stringify({ userId: user.id, accessToken, refreshToken });
    return this.#mutex.runExclusive(() => this.#secureStore.setItem(TOKENS_KEY, json));
  }

  deleteTokens() {
    return this.#mutex.runExclusive(() => this.#secureStore.deleteItem(TOKENS_KEY));
  }
}
