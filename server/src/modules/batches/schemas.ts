import { z } from 'zod';
import { BATCH_STATUSES } from '../../domain/statuses.ts';
import { TEXT_LIMITS } from '../../domain/text.ts';
import { PERIODS } from '../../time/periods.ts';
import {
  amountSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../../validation.ts';
import { tariffFeesSchema } from '../cities/schemas.ts';
import { stopInputSchema, type StopInput } from '../stops/schemas.ts';
import { pickupInputShape, pickupShape } from '../vendors/schemas.ts';
import { cursorSchema } from './cursor.ts';

// zod collects an issue for every invalid field, and a 10 MB body can hold millions of them.

/** More valid stops than this cannot fit in a request body. */
const MAX_STOP_ARRAY_LENGTH = 80_000;

/** An array up to this length has few enough fields to be validated in one pass. */
const MAX_SINGLE_PASS_LENGTH = 10_000;

const MAX_INVALID_STOP_COUNT = 1000;

/** Drops the stops after the last invalid one that is reported. The rest still fails validation. */
function truncateAfterInvalidStops(stops: unknown[]): unknown[] {
  let invalidCount = 0;
  for (const [index, stop] of stops.entries()) {
    if (!stopInputSchema.safeParse(stop).success) invalidCount += 1;
    if (invalidCount === MAX_INVALID_STOP_COUNT) return stops.slice(0, index + 1);
  }
  return stops;
}

function limitIssueCount(value: unknown, context: z.RefinementCtx): unknown {
  if (!Array.isArray(value) || value.length <= MAX_SINGLE_PASS_LENGTH) return value;
  if (value.length <= MAX_STOP_ARRAY_LENGTH) return truncateAfterInvalidStops(value);
  context.addIssue('too_long');
  return value;
}

function checkUniqueIds(stops: StopInput[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  for (const [index, { id }] of stops.entries()) {
    if (seenIds.has(id)) {
      context.addIssue({ code: 'custom', message: 'duplicate', path: [index, 'id'] });
    }
    seenIds.add(id);
  }
}

const draftContentSchema = z.object({
  ...pickupInputShape,
  note: createOptionalTextSchema(TEXT_LIMITS.note),
  stops: z
    .preprocess(limitIssueCount, z.array(stopInputSchema).superRefine(checkUniqueIds))
    .nonoptional(),
});

export type DraftContent = z.infer<typeof draftContentSchema>;

export const versionSchema = z.int().min(1);

export const createBatchInputSchema = draftContentSchema
  .extend({ id: idSchema })
  .meta({ id: 'CreateBatchInput' });

export type CreateBatchInput = z.infer<typeof createBatchInputSchema>;

export const updateBatchInputSchema = draftContentSchema
  .extend({ version: versionSchema })
  .meta({ id: 'UpdateBatchInput' });

export type UpdateBatchInput = z.infer<typeof updateBatchInputSchema>;

export const submitBatchInputSchema = z
  .object({ version: versionSchema, expectedTotalCost: amountSchema })
  .meta({ id: 'SubmitBatchInput' });

export type SubmitBatchInput = z.infer<typeof submitBatchInputSchema>;

export const cancelBatchInputSchema = z
  .object({ version: versionSchema })
  .meta({ id: 'CancelBatchInput' });

export type CancelBatchInput = z.infer<typeof cancelBatchInputSchema>;

export const listBatchesQuerySchema = z.object({
  period: z.enum(PERIODS).default('all'),
  status: z.enum(BATCH_STATUSES).optional(),
  q: createTextSchema({ min: 0, max: 200 })
    .optional()
    .meta({ description: "Part of the reference, or of a recipient's name or phone number." }),
  cursor: cursorSchema.optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});

export type ListBatchesQuery = z.infer<typeof listBatchesQuerySchema>;

const batchHeroSchema = z
  .object({ id: z.uuid(), fullName: z.string(), heroCode: z.string(), phone: z.string() })
  .meta({ id: 'BatchHero' });

export const batchSchema = z
  .object({
    id: z.uuid(),
    reference: z.string(),
    vendorId: z.uuid(),
    status: z.enum(BATCH_STATUSES),
    version: z.int(),
    heroId: z.uuid().nullable(),
    hero: batchHeroSchema.nullable(),
    cityId: z.uuid(),
    cityName: z.string(),
    ...pickupShape,
    note: z.string().nullable(),
    tariff: tariffFeesSchema,
    stopCount: z.int(),
    inTransitCount: z.int(),
    deliveredCount: z.int(),
    failedCount: z.int(),
    totalCost: z.number(),
    totalCod: z.number(),
    codCollected: z.number(),
    createdAt: timestampSchema,
    submittedAt: timestampSchema.nullable(),
    assignedAt: timestampSchema.nullable(),
    acceptedAt: timestampSchema.nullable(),
    startedAt: timestampSchema.nullable(),
    completedAt: timestampSchema.nullable(),
    cancelledAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Batch' });

export type Batch = z.infer<typeof batchSchema>;

export const batchPageSchema = z
  .object({ items: z.array(batchSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'BatchPage' });

export type BatchPage = z.infer<typeof batchPageSchema>;
