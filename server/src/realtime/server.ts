import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { AppDependencies } from '../dependencies.ts';
import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE_CODES } from '../domain/realtime.ts';
import { registerSubscriber, rejectHandshake } from './handshake.ts';
import { startListener } from './listener.ts';
import { SubscriberRegistry } from './subscriber-registry.ts';

const WEB_SOCKET_OPTIONS = {
  noServer: true,
  clientTracking: false,
  // In bytes. Clients have nothing to send but control frames.
  maxPayload: 1024,
  // In milliseconds. A phone without a network never answers a close frame, and delays a shutdown.
  closeTimeout: 3000,
};

export interface RealtimeOptions {
  databaseUrl: string;
  heartbeatIntervalMs?: number;
}

export interface RealtimeServer {
  /** Closes the sockets, which would otherwise keep the HTTP server from stopping. */
  stop(): Promise<void>;
}

/** Serves `/ws` on `httpServer`, and forwards the events of every instance and operator command. */
export async function startRealtimeServer(
  httpServer: Server,
  dependencies: AppDependencies,
  { databaseUrl, heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS }: RealtimeOptions,
): Promise<RealtimeServer> {
  const { logger } = dependencies;
  const registry = new SubscriberRegistry();
  const listener = await startListener({
    databaseUrl,
    logger,
    onNotification: (notification) => registry.deliver(notification),
    // Clients refetch when they reconnect, which replaces the events that were lost.
    onReconnect: () => registry.closeAll(SOCKET_CLOSE_CODES.serviceRestart),
  });
  const heartbeatTimer = setInterval(() => registry.sendHeartbeats(), heartbeatIntervalMs);
  const webSocketServer = new WebSocketServer(WEB_SOCKET_OPTIONS);

  httpServer.on('upgrade', (request, socket, head) => {
    // Node removes its own error listener from a socket that it hands over.
    socket.on('error', () => socket.destroy());
    registerSubscriber(dependencies, registry, request, socket)
      .then((subscriber) => {
        webSocketServer.handleUpgrade(request, socket, head, (webSocket) =>
          subscriber.attach(webSocket),
        );
      })
      .catch((error: unknown) => rejectHandshake(socket, error, logger));
  });

  return {
    async stop() {
      clearInterval(heartbeatTimer);
      webSocketServer.close();
      registry.closeAll(SOCKET_CLOSE_CODES.serviceRestart);
      await listener.stop();
    },
  };
}
