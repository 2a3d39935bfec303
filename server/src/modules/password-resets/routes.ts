import { defineRoute } from '../../http/define-route.ts';
import { NO_CONTENT_RESPONSE } from '../../http/response-formats.ts';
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
    handle: (dependencies, { body }) => requestPasswordReset(dependencies, body.email),
  }),
  defineRoute({
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset code, and end every session',
    method: 'post',
    path: '/auth/reset',
    auth: 'none',
    body: resetPasswordInputSchema,
    response: NO_CONTENT_RESPONSE,
    errors: ['invalid_reset_code'],
    handle: (context, { body }) => resetPassword(context, body),
  }),
];
