import { SOCKET_CLOSE_CODES } from '@domain/realtime';
import { TestSocket } from '@test/mocks/TestSocket';

import { REQUEST_TIMEOUT_MS } from '../api/sendRequest';
import { connectSocket, IDLE_TIMEOUT_MS } from './socketClient';

const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

function connectTestSocket() {
  const sockets = [];
  const callbacks = {
    onOpen: jest.fn(),
    onEvent: jest.fn(),
    onClose: jest.fn(),
    onSessionEnd: jest.fn(),
  };
  const createSocket = () => {
    sockets.push(new TestSocket());
    return sockets.at(-1);
  };
  return { sockets, ...callbacks, stop: connectSocket({ createSocket, ...callbacks }) };
}

/** Closes the newest socket, and returns the time until the next one is created. */
function measureBackoffMs(sockets) {
  const startTime = Date.now();
  sockets.at(-1).emitClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

it('doubles the backoff up to 30 s', () => {
  const { sockets } = connectTestSocket();

  const delays = Array.from({ length: 7 }, () => measureBackoffMs(sockets));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, MAX_BACKOFF_MS, MAX_BACKOFF_MS]);
});

it('resets the backoff after a message', () => {
  const { sockets } = connectTestSocket();
  measureBackoffMs(sockets);

  sockets.at(-1).emitMessage({ type: 'heartbeat' });

  expect(measureBackoffMs(sockets)).toBe(FIRST_BACKOFF_MS);
});

it('keeps backing off from a server that accepts and closes at once', () => {
  const { sockets } = connectTestSocket();
  measureBackoffMs(sockets);

  sockets.at(-1).emitOpen();

  expect(measureBackoffMs(sockets)).toBe(2 * FIRST_BACKOFF_MS);
});

it('replaces a socket that misses its heartbeats', () => {
  const { sockets } = connectTestSocket();
  sockets[0].emitOpen();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + FIRST_BACKOFF_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a socket that receives heartbeats', () => {
  const { sockets } = connectTestSocket();
  sockets[0].emitOpen();

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  sockets[0].emitMessage({ type: 'heartbeat' });
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

it('replaces a socket whose handshake times out', () => {
  const { sockets } = connectTestSocket();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + FIRST_BACKOFF_MS);

  expect(sockets).toHaveLength(2);
});

it('ignores a replaced socket', () => {
  const { sockets, onEvent, onClose } = connectTestSocket();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + FIRST_BACKOFF_MS);

  sockets[0].emitMessage({ type: 'heartbeat' });
  sockets[0].emitClose();

  expect(onEvent).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

it('does not reconnect after the session has ended', () => {
  const { sockets, onSessionEnd } = connectTestSocket();

  sockets[0].emitClose(SOCKET_CLOSE_CODES.sessionEnded);
  jest.advanceTimersByTime(MAX_BACKOFF_MS);

  expect(onSessionEnd).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('does not reconnect when stopped during the backoff', () => {
  const { sockets, stop } = connectTestSocket();
  sockets[0].emitClose();

  stop();
  jest.advanceTimersByTime(MAX_BACKOFF_MS);

  expect(sockets).toHaveLength(1);
});

it('skips a message that is not JSON', () => {
  const { sockets, onEvent } = connectTestSocket();

  sockets[0].onmessage({ data: '<html>' });

  expect(onEvent).not.toHaveBeenCalled();
});

it('closes a socket whose handshake finishes after it was stopped', () => {
  const { sockets, stop } = connectTestSocket();
  stop();
  sockets[0].close.mockClear();

  sockets[0].emitOpen();

  expect(sockets[0].close).toHaveBeenCalledTimes(1);
});
