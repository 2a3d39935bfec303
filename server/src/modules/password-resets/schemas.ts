import { z } from 'zod';
import { normalizeResetCode } from '../../domain/text.ts';
import { emailSchema } from '../../validation.ts';
import { newPasswordSchema } from '../auth/schemas.ts';

export const requestPasswordResetInputSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'RequestPasswordResetInput' });

const resetCodeSchema = z
  .string()
  .overwrite((text) => normalizeResetCode(text) ?? '')
  .min(1, 'invalid_format')
  .meta({ description: 'The 8 digits from the mail.' });

export const resetPasswordInputSchema = z
  .object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema })
  .meta({ id: 'ResetPasswordInput' });

export type ResetPasswordInput = z.infer<typeof resetPasswordInputSchema>;
