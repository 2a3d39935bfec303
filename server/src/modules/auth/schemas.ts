import { z } from 'zod';
import { TEXT_LIMITS } from '../../domain/text.ts';
import { createUntrimmedTextSchema, emailSchema } from '../../validation.ts';

export const newPasswordSchema = createUntrimmedTextSchema(TEXT_LIMITS.password);

/** A short password is a wrong password here, not a validation error. */
export const currentPasswordSchema = createUntrimmedTextSchema({ ...TEXT_LIMITS.password, min: 1 });

export const signUpInputSchema = z
  .object({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpInput' });

export const signInInputSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInInput' });

export type Credentials = z.infer<typeof signInInputSchema>;

export const sessionSchema = z
  .object({ token: z.string(), vendorId: z.uuid() })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;
