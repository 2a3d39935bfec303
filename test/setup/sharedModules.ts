jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('@react-native-community/netinfo', () => {
  const { netInfoMock } = jest.requireActual('../mocks/netInfo');
  return { __esModule: true, default: netInfoMock, ...netInfoMock };
});

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: jest.requireActual('../../dev/phone/app.config')() },
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
}));
