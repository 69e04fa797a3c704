// Session storage survives a reload and is separate in each tab, so two tabs act as two phones.
import type { KeyValueStore } from '@amberlane/driver/src/adapters/keyValueStore';
import type { TokenStore } from '@amberlane/driver/src/adapters/tokenStore';

const TOKEN_KEY = 'device:token';

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

export const browserTokenStore: TokenStore = {
  readToken: () => browserKeyValueStore.getItem(TOKEN_KEY),
  writeToken: (token) => browserKeyValueStore.setItem(TOKEN_KEY, token),
  deleteToken: () => browserKeyValueStore.removeItem(TOKEN_KEY),
};
