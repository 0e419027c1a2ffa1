const hasTokens = ({ status, body }) => status === 200 && Boolean(body?.accessToken && body.user);

/** The `/auth` calls. */
export default class AuthApi {
  #client;

  constructor(client) {
    this.#client = client;
  }

  /** @returns {Promise<{accessToken: string, refreshToken: string, user: object}>} */
  logIn({ email, password }) {
    return this.#post('/auth/login', { email, password }, hasTokens);
  }

  refreshTokens(refreshToken) {
    return this.#post('/auth/refresh', { refreshToken }, hasTokens);
  }

  logOut(refreshToken) {
    return this.#post('/auth/logout', { refreshToken }, ({ status }) => status === 200);
  }

  async #post(path, body, isSuccess) {
    const response = await this.#client.request({ method: 'POST', path, body, isSuccess });
    return response.body;
  }
}
