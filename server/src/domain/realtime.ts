/** A client that receives no message for about twice this long should reconnect. */
export const HEARTBEAT_INTERVAL_MS = 25_000;

export const SOCKET_CLOSE_CODES = {
  /** The server is stopping or has missed events: reconnect, then refetch. */
  serviceRestart: 1012,
  /** The socket's token is no longer valid: sign out instead of reconnecting. */
  sessionEnded: 4401,
} as const;
