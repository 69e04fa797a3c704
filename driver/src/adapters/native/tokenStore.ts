import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'amberlane.token';

export const tokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  async writeToken(token) {
    // Overwriting a keychain item keeps its previous accessibility.
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    // With the default accessibility, the location task cannot read the token on a locked iPhone.
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
