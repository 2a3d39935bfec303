import { z } from 'zod';
import { timestampSchema } from '../../validation.ts';

const reportDateSchema = z.iso
  .date()
  .refine((date) => date >= '2000-01-01' && date <= '2999-12-31', 'out_of_range')
  .meta({ description: 'A date in Accra. The range includes it.' });

export const dateRangeQuerySchema = z
  .object({ from: reportDateSchema, to: reportDateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'before_from' });

export type DateRangeQuery = z.infer<typeof dateRangeQuerySchema>;

const cashTotalsSchema = z
  .object({
    deliveredCount: z.int(),
    failedCount: z.int(),
    openCount: z.int(),
    codExpected: z
      .number()
      .meta({ description: 'codCollected + codOutstanding + codFailed + codShort − codOver' }),
    codCollected: z.number(),
    codOutstanding: z.number().meta({ description: 'The COD of stops that are still open.' }),
    codFailed: z.number().meta({ description: 'The COD of stops that failed.' }),
    codShort: z.number(),
    codOver: z.number(),
    deliveryCost: z.number(),
  })
  .meta({ id: 'CashTotals' });

export type CashTotals = z.infer<typeof cashTotalsSchema>;

const heroCashSchema = z
  .object({
    heroId: z.uuid().nullable().meta({ description: 'Null for batches that have no hero yet.' }),
    heroName: z.string().nullable(),
    heroCode: z.string().nullable(),
    totals: cashTotalsSchema,
  })
  .meta({ id: 'HeroCash' });

export type HeroCash = z.infer<typeof heroCashSchema>;

const paymentDifferenceSchema = z
  .object({
    stopId: z.uuid(),
    batchId: z.uuid(),
    batchReference: z.string(),
    sequence: z.int(),
    recipientName: z.string(),
    heroId: z.uuid(),
    codAmount: z.number(),
    codCollected: z.number(),
    deliveredAt: timestampSchema,
  })
  .meta({ id: 'PaymentDifference' });

export type PaymentDifference = z.infer<typeof paymentDifferenceSchema>;

const dashboardComparisonSchema = z
  .object({
    codCollected: z.number().meta({ description: 'Collected on batches created in the range.' }),
    codFromEarlierBatches: z
      .number()
      .meta({ description: 'Collected in the range, on batches created before it.' }),
    codCollectedLater: z
      .number()
      .meta({ description: 'Collected after the range, on batches created in it.' }),
  })
  .meta({ id: 'DashboardComparison' });

export const cashStatementSchema = z
  .object({
    from: z.iso.date(),
    to: z.iso.date(),
    totals: cashTotalsSchema,
    heroes: z.array(heroCashSchema).meta({ description: 'Most cash collected first.' }),
    differences: z
      .array(paymentDifferenceSchema)
      .meta({ description: 'Every short or over payment, newest first.' }),
    dashboard: dashboardComparisonSchema,
  })
  .meta({ id: 'CashStatement' });

export type CashStatement = z.infer<typeof cashStatementSchema>;
