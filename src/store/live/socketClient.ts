import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE_CODES } from '@domain/realtime';

import { calculateBackoffMs } from '@/utils/backoff';

import type { RealtimeEvent } from '../api';
import { REQUEST_TIMEOUT_MS } from '../api/sendRequest';

/** A mobile network can drop a connection without a close event, so silence counts as one. */
export const IDLE_TIMEOUT_MS = 2 * HEARTBEAT_INTERVAL_MS + 5_000;

export interface SocketOptions {
  createSocket: () => WebSocket;
  onOpen: () => void;
  onEvent: (event: RealtimeEvent) => void;
  /** `failureCount` counts the connections that closed since the last message. */
  onClose: (failureCount: number) => void;
  onSessionEnd: () => void;
}

function parseEvent(data: unknown): RealtimeEvent | null {
  try {
    return JSON.parse(String(data)) as RealtimeEvent | null;
  } catch {
    return null;
  }
}

/** Keeps one socket connected until the returned function is called. */
export function connectSocket(options: SocketOptions): () => void {
  let socket: WebSocket | null = null;
  // The idle timeout while there is a socket, and the backoff while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    const closingSocket = socket;
    socket = null;
    // Android ignores `close` during the handshake, and would keep the connection open.
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.onmessage = null;
    closingSocket.onclose = null;
    closingSocket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    setTimer(openSocket, calculateBackoffMs(failureCount));
    failureCount += 1;
  }

  function openSocket(): void {
    socket = options.createSocket();
    setTimer(scheduleReconnect, REQUEST_TIMEOUT_MS);
    socket.onopen = () => {
      setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      options.onOpen();
    };
    socket.onmessage = ({ data }) => {
      // Not reset on open: a server that accepts and closes at once must still be backed off from.
      failureCount = 0;
      setTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      const event = parseEvent(data);
      if (event) options.onEvent(event);
    };
    // Every error event is followed by a close event.
    socket.onclose = ({ code }) => {
      if (code === SOCKET_CLOSE_CODES.sessionEnded) {
        closeSocket();
        options.onSessionEnd();
      } else {
        scheduleReconnect();
        options.onClose(failureCount);
      }
    };
  }

  openSocket();
  return closeSocket;
}
