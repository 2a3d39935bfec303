import { z } from 'zod';
import { BATCH_STATUSES, FAILURE_REASONS, HERO_AVAILABILITIES } from '../../domain/statuses.ts';
import { TEXT_LIMITS } from '../../domain/text.ts';
import { photoSchema } from '../../http/photo-formats.ts';
import { codAmountSchema, createOptionalTextSchema } from '../../validation.ts';
import { batchSchema } from '../batches/schemas.ts';
import { stopSchema } from '../stops/schemas.ts';
import { vendorSchema } from '../vendors/schemas.ts';

// A response is built by parsing a row with its schema, which drops what the vendor pays.

export const availabilityInputSchema = z
  .object({ availability: z.enum(HERO_AVAILABILITIES) })
  .meta({ id: 'AvailabilityInput' });

export const deliverStopInputSchema = z
  .object({
    photo: photoSchema,
    codCollected: z
      .string()
      .regex(/^-?\d+(\.\d+)?$/)
      .transform(Number)
      .pipe(codAmountSchema)
      .meta({ description: 'The cedis collected, such as 80 or 19.99. 0 when none.' }),
  })
  .meta({ id: 'DeliverStopInput' });

export type DeliverStopInput = z.infer<typeof deliverStopInputSchema>;

export const failStopInputSchema = z
  .object({
    failureReason: z.enum(FAILURE_REASONS),
    failureNote: createOptionalTextSchema(TEXT_LIMITS.note),
  })
  .meta({ id: 'FailStopInput' });

export type FailStopInput = z.infer<typeof failStopInputSchema>;

const riderStopSchema = stopSchema
  .omit({ cost: true, proofPhotoKey: true })
  .meta({ id: 'RiderStop' });

export const riderStopResultSchema = z
  .object({ ...riderStopSchema.shape, batchStatus: z.enum(BATCH_STATUSES) })
  .meta({ id: 'RiderStopResult' });

export type RiderStopResult = z.infer<typeof riderStopResultSchema>;

export const riderBatchSummarySchema = batchSchema
  .pick({
    id: true,
    reference: true,
    status: true,
    pickupLat: true,
    pickupLng: true,
    pickupAddressText: true,
    note: true,
    totalCod: true,
    codCollected: true,
    assignedAt: true,
    acceptedAt: true,
  })
  .meta({ id: 'RiderBatchSummary' });

export type RiderBatchSummary = z.infer<typeof riderBatchSummarySchema>;

const riderVendorSchema = vendorSchema
  .pick({ businessName: true, contactName: true, contactPhone: true, photoKey: true })
  .meta({ id: 'RiderVendor' });

export type RiderVendor = z.infer<typeof riderVendorSchema>;

const riderBatchSchema = z
  .object({
    ...riderBatchSummarySchema.shape,
    vendor: riderVendorSchema,
    stops: z.array(riderStopSchema),
  })
  .meta({ id: 'RiderBatch' });

export const riderBatchListSchema = z
  .object({ items: z.array(riderBatchSchema) })
  .meta({ id: 'RiderBatchList' });

export type RiderBatchList = z.infer<typeof riderBatchListSchema>;
