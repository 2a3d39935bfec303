import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Credentials, TokenStorage } from '@/services/types';

const CREDENTIALS_KEY = 'soma.preview.credentials';

export const browserTokenStorage: TokenStorage = {
  async load() {
    const text = await AsyncStorage.getItem(CREDENTIALS_KEY);
    return text === null ? null : (JSON.parse(text) as Credentials);
  },
  save: (credentials) => AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: () => AsyncStorage.removeItem(CREDENTIALS_KEY),
};
