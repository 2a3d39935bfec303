import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { realtimeEventSchema } from './events.ts';
import { SOCKET_PATH } from './handshake.ts';

/** OpenAPI cannot describe a WebSocket, so the handshake's response names the message schema. */
export const SOCKET_PATHS: ZodOpenApiPathsObject = {
  [SOCKET_PATH]: {
    get: {
      operationId: 'openSocket',
      summary: "Open a WebSocket that receives the vendor's events",
      security: [{ vendor: [] }],
      requestParams: {
        query: z.object({
          token: z.string().optional().meta({ description: 'Replaces the bearer header.' }),
        }),
      },
      responses: {
        101: {
          description: 'Each text message is one event.',
          content: { 'application/json': { schema: realtimeEventSchema } },
        },
        401: { description: 'unauthorized' },
      },
    },
  },
};
