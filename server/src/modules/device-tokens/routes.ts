import { defineRoute } from '../../http/define-route.ts';
import { NO_CONTENT_RESPONSE } from '../../http/response-formats.ts';
import { upsertDeviceToken } from './queries.ts';
import { deviceTokenInputSchema } from './schemas.ts';

export const deviceTokenRoutes = [
  defineRoute({
    operationId: 'registerDeviceToken',
    summary: "Register the push token of the session's phone",
    method: 'post',
    path: '/device-tokens',
    auth: 'vendor',
    body: deviceTokenInputSchema,
    response: NO_CONTENT_RESPONSE,
    handle: ({ pool, clock }, { caller, body }) =>
      upsertDeviceToken(pool, caller.sessionId, body, clock.now()),
  }),
];
