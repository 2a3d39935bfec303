import { defineRoute } from '../../http/define-route.ts';
import { createJsonResponse, NO_CONTENT_RESPONSE } from '../../http/response-formats.ts';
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
    errors: ['email_taken'],
    handle: (context, { body }) => signUp(context, body),
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Create a session',
    method: 'post',
    path: '/auth/login',
    auth: 'none',
    body: signInInputSchema,
    response: createJsonResponse(sessionSchema),
    errors: ['invalid_credentials'],
    handle: (context, { body }) => signIn(context, body),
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
