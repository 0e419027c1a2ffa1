import { UnreachableError } from '../api/errors.js';

class SessionExpiredError extends Error {
  name = 'SessionExpiredError';
  reason = 'session_expired';
}

/** The one decision on a forced sign-out. Any other error, a failed token read too, is retried. */
const isSignOutRequired = ({ reason }) =>
  reason === 'session_expired' || reason === 'account_disabled';

/** An `ApiClient` that adds one user's access token and refreshes it once for all callers. */
export default class AuthorizedClient {
  #options;
  #tokens = null;
  #pendingRefresh = null;
  #isClosed = false;

  /** @param {object} options `{ userId, apiClient, authApi, tokenStore, onRefresh, onAccessLost }` */
  constructor(options) {
    this.#options = options;
  }

  async request(request) {
    try {
      return await this.#requestWithRefresh(request);
    } catch (error) {
      if (isSignOutRequired(error) && !this.#isClosed) {
        await this.#options.onAccessLost(error.reason);
      }
      throw error;
    }
  }

  /** Prevents requests that are under way from affecting the next user. */
  close() {
    this.#isClosed = true;
  }

  async #requestWithRefresh(request) {
    const { accessToken } = await this.#loadTokens();
    try {
      return await this.#requestWithToken(request, accessToken);
    } catch (error) {
      if (error.reason !== 'token_invalid') {
        throw error;
      }
    }
    if (this.#tokens.accessToken === accessToken) {
      this.#pendingRefresh ??= this.#refreshTokens().finally(() => {
        this.#pendingRefresh = null;
      });
      await this.#pendingRefresh;
    }
    return this.#requestWithToken(request, this.#tokens.accessToken);
  }

  #requestWithToken(request, accessToken) {
    this.#assertOpen();
    const headers = { ...request.headers, Authorization: `Bearer ${accessToken}` };
    return this.#options.apiClient.request({ ...request, headers });
  }

  async #loadTokens() {
    const { tokenStore, userId } = this.#options;
    this.#tokens ??= await tokenStore.readTokens();
    if (this.#tokens?.userId !== userId) {
      throw new SessionExpiredError(`Secure storage has no tokens for userId ${userId}`);
    }
    return this.#tokens;
  }

  async #refreshTokens() {
    const { authApi, tokenStore, onRefresh } = this.#options;
    const tokens = await authApi.refreshTokens(this.#tokens.refreshToken).catch((error) => {
      throw error.reason === 'token_invalid' ? new SessionExpiredError(error.message) : error;
    });
    this.#assertOpen();
    this.#tokens = { ...this.#tokens, ...tokens };
    await tokenStore.writeTokens(tokens);
    await onRefresh(tokens.user);
  }

  #assertOpen() {
    if (this.#isClosed) {
      throw new UnreachableError(`userId ${this.#options.userId} is signed out`);
    }
  }
}
