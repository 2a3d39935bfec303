import { z } from 'zod';
import { BATCH_STATUSES, FAILURE_REASONS, STOP_STATUSES } from '../../domain/statuses.ts';
import { TEXT_LIMITS } from '../../domain/text.ts';
import {
  codAmountSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  phoneSchema,
  timestampSchema,
} from '../../validation.ts';

export const stopInputSchema = z
  .object({
    id: idSchema,
    recipientName: createTextSchema(TEXT_LIMITS.recipientName),
    recipientPhone: phoneSchema,
    addressText: createTextSchema(TEXT_LIMITS.addressText),
    lat: latitudeSchema,
    lng: longitudeSchema,
    codAmount: codAmountSchema,
    itemDescription: createOptionalTextSchema(TEXT_LIMITS.itemDescription),
    instructions: createOptionalTextSchema(TEXT_LIMITS.instructions),
    isLocationApproximate: z.boolean().nullish().transform(Boolean),
  })
  .meta({ id: 'StopInput' });

export type StopInput = z.infer<typeof stopInputSchema>;

export const stopSchema = z
  .object({
    id: z.uuid(),
    batchId: z.uuid(),
    sequence: z.int(),
    recipientName: z.string(),
    recipientPhone: z.string(),
    addressText: z.string(),
    lat: z.number(),
    lng: z.number(),
    isLocationApproximate: z.boolean(),
    zoneId: z.uuid(),
    zoneName: z.string(),
    distanceKm: z.number(),
    cost: z.number(),
    codAmount: z.number(),
    codCollected: z.number().nullable(),
    itemDescription: z.string().nullable(),
    instructions: z.string().nullable(),
    status: z.enum(STOP_STATUSES),
    failureReason: z.enum(FAILURE_REASONS).nullable(),
    failureNote: z.string().nullable(),
    proofPhotoKey: z.string().nullable(),
    statusUpdatedAt: timestampSchema,
  })
  .meta({ id: 'Stop' });

export type Stop = z.infer<typeof stopSchema>;

/** The fields of a stop that the server calculates from its location. */
export type StopPricing = Pick<Stop, 'zoneId' | 'zoneName' | 'distanceKm' | 'cost'>;

export const stopListSchema = z
  .object({ items: z.array(stopSchema), batchVersion: z.int() })
  .meta({ id: 'StopList' });

export type StopList = z.infer<typeof stopListSchema>;

const stopStatusChangeSchema = z
  .object({ status: z.enum(STOP_STATUSES), changedAt: timestampSchema })
  .meta({ id: 'StopStatusChange' });

export const stopDetailSchema = z
  .object({
    ...stopSchema.shape,
    batchReference: z.string(),
    batchStatus: z.enum(BATCH_STATUSES),
    batchVersion: z.int(),
    statusHistory: z.array(stopStatusChangeSchema).meta({ description: 'Oldest first.' }),
  })
  .meta({ id: 'StopDetail' });

export type StopDetail = z.infer<typeof stopDetailSchema>;
