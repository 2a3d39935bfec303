import { z } from 'zod';
import { defineRoute } from '../../http/define-route.ts';
import { NO_CONTENT_RESPONSE } from '../../http/response-formats.ts';
import { currentPasswordSchema } from '../auth/schemas.ts';
import { runRateLimited } from '../rate-limits/service.ts';
import { deleteAccount } from './service.ts';

export const accountDeletionRoutes = [
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Erase the login, contact details, recipients' details and photos",
    method: 'post',
    path: '/auth/delete-account',
    auth: 'vendor',
    body: z.object({ password: currentPasswordSchema }).meta({ id: 'DeleteAccountInput' }),
    response: NO_CONTENT_RESPONSE,
    errors: ['wrong_password', 'active_batches', 'rate_limited'],
    handle: (dependencies, { caller, ipAddress, body }) =>
      runRateLimited(
        dependencies,
        { action: 'deleteAccount', ipAddress, account: caller.vendorId },
        () => deleteAccount(dependencies, caller.vendorId, body.password),
      ),
  }),
];
