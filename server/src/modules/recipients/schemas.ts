import { z } from 'zod';
import { timestampSchema } from '../../validation.ts';

const coordinateSchema = z
  .number()
  .nullable()
  .meta({ description: 'Null when a delivery to this location failed as wrong_address.' });

const recipientSchema = z
  .object({
    recipientName: z.string(),
    recipientPhone: z.string(),
    addressText: z.string(),
    lat: coordinateSchema,
    lng: coordinateSchema,
    isLocationApproximate: z.boolean(),
    instructions: z.string().nullable(),
    deliveryCount: z
      .int()
      .meta({ description: 'Stops in submitted batches that are not cancelled.' }),
    lastUsedAt: timestampSchema,
  })
  .meta({ id: 'Recipient' });

export type Recipient = z.infer<typeof recipientSchema>;

export const recipientListSchema = z
  .object({ items: z.array(recipientSchema) })
  .meta({ id: 'RecipientList' });
