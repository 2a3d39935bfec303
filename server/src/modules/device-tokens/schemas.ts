import { z } from 'zod';

/** Push providers' tokens are printable ASCII, and far shorter than an index entry's limit. */
const MAX_TOKEN_LENGTH = 2048;

export const deviceTokenInputSchema = z
  .object({
    token: z
      .string()
      .max(MAX_TOKEN_LENGTH, 'too_long')
      .regex(/^[!-~]+$/, 'invalid_characters'),
    platform: z.enum(['android', 'ios']),
  })
  .meta({ id: 'DeviceTokenInput' });

export type DeviceTokenInput = z.infer<typeof deviceTokenInputSchema>;
