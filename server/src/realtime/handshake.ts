import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Logger } from 'pino';
import type { ServiceContext } from '../dependencies.ts';
import { AppError, ERROR_CATALOGUE } from '../errors.ts';
import { readBearerToken } from '../http/authentication.ts';
import { convertToAppError } from '../http/problem.ts';
import { authenticateSession } from '../modules/auth/service.ts';
import { selectVendor } from '../modules/vendors/queries.ts';
import type { SubscriberRegistry } from './subscriber-registry.ts';
import { Subscriber } from './subscriber.ts';

export const SOCKET_PATH = '/ws';

function readSocketToken(request: IncomingMessage): string {
  const [path, queryString] = (request.url ?? '').split('?');
  if (path !== SOCKET_PATH) throw new AppError('not_found');
  return new URLSearchParams(queryString).get('token') ?? readBearerToken(request);
}

/** Authenticates an upgrade request, and keeps its subscriber registered until `socket` closes. */
export async function registerSubscriber(
  context: ServiceContext,
  registry: SubscriberRegistry,
  request: IncomingMessage,
  socket: Duplex,
): Promise<Subscriber> {
  const token = readSocketToken(request);
  const subscriber = new Subscriber(await authenticateSession(context, token), socket);
  if (socket.destroyed) return subscriber;
  registry.add(subscriber);
  socket.once('close', () => registry.remove(subscriber));

  // The session and the approval are read after registration, so that a concurrent change to
  // either is visible to these queries or reaches the subscriber as a notification.
  const { vendorId } = await authenticateSession(context, token);
  const vendor = await selectVendor(context.pool, vendorId);
  subscriber.access ??= vendor && { approvalStatus: vendor.approvalStatus, cityId: vendor.cityId };
  return subscriber;
}

export function rejectHandshake(socket: Duplex, error: unknown, logger: Logger): void {
  const { status } = ERROR_CATALOGUE[convertToAppError(error).code];
  if (status >= 500) logger.error({ err: error }, 'WebSocket handshake failed');
  const statusLine = `HTTP/1.1 ${status} ${STATUS_CODES[status]}`;
  socket.end(`${statusLine}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`, () =>
    socket.destroy(),
  );
}
