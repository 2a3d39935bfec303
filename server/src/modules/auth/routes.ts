import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse, NO_CONTENT_RESPONSE } from '../../http/response-formats.ts';
import { runRateLimited } from '../rate-limits/service.ts';
import { sessionSchema, signInInputSchema, signUpInputSchema } from './schemas.ts';
import { signIn, signOut, signUp } from './service.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'signUp',
    summary: 'Create an account and a session',
    method: 'post',
    path: '/auth/signup',
    auth: 'none',
    body: signUpInputSchema,
    response: createJsonResponse(sessionSchema, 201),
    errors: ['email_taken', 'rate_limited'],
    handle: (dependencies, { ipAddress, body }) =>
      runRateLimited(dependencies, { action: 'signUp', ipAddress, account: body.email }, () =>
        signUp(dependencies, body),
      ),
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Create a session',
    method: 'post',
    path: '/auth/login',
    auth: 'none',
    body: signInInputSchema,
    response: createJsonResponse(sessionSchema),
    errors: ['invalid_credentials', 'rate_limited'],
    handle: (dependencies, { ipAddress, body }) =>
      runRateLimited(dependencies, { action: 'signIn', ipAddress, account: body.email }, () =>
        signIn(dependencies, body),
      ),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'End the current session',
    method: 'post',
    path: '/auth/logout',
    auth: 'vendor',
    response: NO_CONTENT_RESPONSE,
    handle: (context, { caller }) => signOut(context, caller),
  }),
];
