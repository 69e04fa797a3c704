import type { TokenStore } from '../../../src/adapters/tokenStore';

export function createFakeTokenStore() {
  let storedToken: string | null = null;
  let readError: Error | null = null;

  const adapter: TokenStore = {
    async readToken() {
      if (readError) throw readError;
      return storedToken;
    },
    async writeToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };

  return {
    ...adapter,
    /** Makes readToken reject with `error`, like an unavailable keychain. */
    setReadError(error: Error | null) {
      readError = error;
    },
  };
}
