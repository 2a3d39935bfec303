type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

/** Unlike a browser's, React Native's WebSocket takes headers, which keeps `token` out of URLs. */
export function createNativeSocket(url: string, token: string): WebSocket {
  const NativeWebSocket = WebSocket as unknown as NativeWebSocketConstructor;
  return new NativeWebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
