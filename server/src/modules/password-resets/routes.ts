import { defineRoute } from '../../http/define-route.ts';
import { NO_CONTENT_RESPONSE } from '../../http/response-formats.ts';
import { runRateLimited } from '../rate-limits/service.ts';
import { requestPasswordResetInputSchema, resetPasswordInputSchema } from './schemas.ts';
import { requestPasswordReset, resetPassword } from './service.ts';

export const passwordResetRoutes = [
  defineRoute({
    operationId: 'requestPasswordReset',
    summary: 'Mail a reset code; the response is the same for an unknown email',
    method: 'post',
    path: '/auth/forgot',
    auth: 'none',
    body: requestPasswordResetInputSchema,
    response: NO_CONTENT_RESPONSE,
    errors: ['rate_limited'],
    handle: (dependencies, { ipAddress, body }) =>
      runRateLimited(
        dependencies,
        { action: 'requestPasswordReset', ipAddress, account: body.email },
        () => requestPasswordReset(dependencies, body.email),
      ),
  }),
  defineRoute({
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset code, and end every session',
    method: 'post',
    path: '/auth/reset',
    auth: 'none',
    body: resetPasswordInputSchema,
    response: NO_CONTENT_RESPONSE,
    errors: ['invalid_reset_code', 'rate_limited'],
    handle: (dependencies, { ipAddress, body }) =>
      runRateLimited(
        dependencies,
        { action: 'resetPassword', ipAddress, account: body.email },
        () => resetPassword(dependencies, body),
      ),
  }),
];
