import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { config } from '@/config';

import { crashlyticsReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const PRIVATE_MESSAGE = 'Cannot save Ama Owusu\n  at Oxford Street, +233240000301';

beforeEach(() => {
  jest.clearAllMocks();
  config.isCrashReportingEnabled = true;
});

function reportUncaughtError(thrown) {
  const crashlyticsHandler = jest.fn();
  let globalHandler = crashlyticsHandler;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
  crashlyticsReporter.start();
  globalHandler(thrown, true);
  return crashlyticsHandler.mock.calls[0][0];
}

function reportCaughtError(error) {
  crashlyticsReporter.reportCrash(error);
  return recordError.mock.calls[0][1];
}

describe('crashlyticsReporter', () => {
  it.each([
    ['an uncaught error', () => reportUncaughtError(new TypeError(PRIVATE_MESSAGE))],
    ['a thrown string', () => reportUncaughtError(PRIVATE_MESSAGE)],
    ['a render error', () => reportCaughtError(new TypeError(PRIVATE_MESSAGE))],
  ])('reports %s without its message', (_name, getReportedError) => {
    const { message, stack } = getReportedError();

    expect(`${message} ${stack}`).not.toMatch(/Ama|Oxford|233240000301/);
  });

  it('keeps the name and the stack frames', () => {
    expect(reportCaughtError(new TypeError(PRIVATE_MESSAGE)).stack).toMatch(
      /^TypeError\n.*crashReporter\.test/,
    );
  });

  it('does not start Firebase in a build without its configuration files', () => {
    config.isCrashReportingEnabled = false;

    crashlyticsReporter.start();

    expect(getCrashlytics).not.toHaveBeenCalled();
  });
});
