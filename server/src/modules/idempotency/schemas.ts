import { z } from 'zod';

export const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': z
    .string()
    .regex(/^[!-~]{1,255}$/)
    .optional()
    .meta({ description: 'A repeat with the same key gets the first successful response.' }),
});

export type IdempotencyHeaders = z.infer<typeof idempotencyHeadersSchema>;
