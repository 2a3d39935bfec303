import { z } from 'zod';
import { batchSchema } from '../modules/batches/schemas.ts';
import { heroSchema } from '../modules/heroes/schemas.ts';
import { stopSchema } from '../modules/stops/schemas.ts';
import { vendorSchema } from '../modules/vendors/schemas.ts';

// An event is built by parsing a row with its schema, which drops the row's other fields.

export const batchUpdatedEventSchema = batchSchema
  .pick({
    reference: true,
    status: true,
    version: true,
    heroId: true,
    hero: true,
    stopCount: true,
    inTransitCount: true,
    deliveredCount: true,
    failedCount: true,
    totalCost: true,
    totalCod: true,
    codCollected: true,
    createdAt: true,
    submittedAt: true,
    assignedAt: true,
    acceptedAt: true,
    startedAt: true,
    completedAt: true,
    cancelledAt: true,
    updatedAt: true,
  })
  .extend({
    type: z.literal('batch.updated'),
    batchId: z.uuid(),
    requiresRefetch: z.boolean().meta({
      description: 'True when the write changed stops or batch fields that no event carries.',
    }),
  })
  .meta({ id: 'BatchUpdatedEvent' });

const batchDeletedEventSchema = z
  .object({ type: z.literal('batch.deleted'), batchId: z.uuid() })
  .meta({ id: 'BatchDeletedEvent' });

export const stopUpdatedEventSchema = stopSchema
  .pick({
    batchId: true,
    sequence: true,
    recipientName: true,
    status: true,
    failureReason: true,
    failureNote: true,
    codCollected: true,
    proofPhotoKey: true,
    statusUpdatedAt: true,
  })
  .extend({
    type: z.literal('stop.updated'),
    stopId: z.uuid(),
    batchReference: z.string(),
    version: z.int().meta({ description: "The batch's version after this change." }),
  })
  .meta({
    id: 'StopUpdatedEvent',
    description: 'A batch.updated event with the same version follows it.',
  });

export const heroAvailabilityEventSchema = heroSchema
  .pick({ availability: true, activeBatchCount: true, lastSeenAt: true })
  .extend({ type: z.literal('hero.availability'), heroId: z.uuid() })
  .meta({ id: 'HeroAvailabilityEvent' });

const heroUpdatedEventSchema = z
  .object({ type: z.literal('hero.updated'), heroId: z.uuid() })
  .meta({
    id: 'HeroUpdatedEvent',
    description: 'An operator created, edited or deactivated the hero: refetch the list.',
  });

export const vendorUpdatedEventSchema = vendorSchema
  .pick({ approvalStatus: true, rejectionNote: true, cityId: true })
  .extend({ type: z.literal('vendor.updated') })
  .meta({ id: 'VendorUpdatedEvent' });

const heartbeatEventSchema = z
  .object({ type: z.literal('heartbeat') })
  .meta({ id: 'HeartbeatEvent' });

export const realtimeEventSchema = z
  .union([
    batchUpdatedEventSchema,
    batchDeletedEventSchema,
    stopUpdatedEventSchema,
    heroAvailabilityEventSchema,
    heroUpdatedEventSchema,
    vendorUpdatedEventSchema,
    heartbeatEventSchema,
  ])
  .meta({ id: 'RealtimeEvent', description: 'A WebSocket message, identified by its `type`.' });

export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;
