import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { resetApiMock } from '../apiMock';

// In fake time, so it costs nothing unless an assertion fails.
configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  jest.clearAllMocks();
  resetApiMock();
  await AsyncStorage.clear();
  // renderRouter switches to fake timers, so every component test uses them.
  jest.useFakeTimers();
});

// Otherwise the previous test's store would keep retrying requests and writing to the storage.
afterEach(() => jest.clearAllTimers());
