import { defineRoute } from '../../http/define-route.ts';
import { createVersionedJsonResponse } from '../../http/response-formats.ts';
import { selectRecipientListVersion, selectRecipients } from './queries.ts';
import { recipientListSchema } from './schemas.ts';

export const recipientRoutes = [
  defineRoute({
    operationId: 'listRecipients',
    summary: "List the vendor's 2,000 most recent recipients, one per phone number",
    method: 'get',
    path: '/recipients',
    auth: 'vendor',
    // A phone's HTTP cache would keep the recipients after a sign-out.
    response: createVersionedJsonResponse(recipientListSchema, 'no-store'),
    handle: async ({ pool }, { caller }) => ({
      version: await selectRecipientListVersion(pool, caller.vendorId),
      loadBody: async () => ({ items: await selectRecipients(pool, caller.vendorId) }),
    }),
  }),
];
