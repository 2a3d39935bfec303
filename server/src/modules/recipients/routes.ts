import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse } from '../../http/response-formats.ts';
import { selectRecipients } from './queries.ts';
import { recipientListSchema } from './schemas.ts';

export const recipientRoutes = [
  defineRoute({
    operationId: 'listRecipients',
    summary: "List the vendor's 2,000 most recent recipients, one per phone number",
    method: 'get',
    path: '/recipients',
    auth: 'vendor',
    response: createJsonResponse(recipientListSchema),
    handle: async ({ pool }, { caller }) => ({
      items: await selectRecipients(pool, caller.vendorId),
    }),
  }),
];
