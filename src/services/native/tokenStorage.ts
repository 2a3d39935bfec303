import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStorage } from '../types';

const CREDENTIALS_KEY = 'soma.credentials';

export const secureTokenStorage: TokenStorage = {
  async load() {
    const text = await SecureStore.getItemAsync(CREDENTIALS_KEY);
    return text === null ? null : (JSON.parse(text) as Credentials);
  },
  save: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), {
      // Keeps the token out of backups that are restored to another phone.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
};
