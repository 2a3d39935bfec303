import { z } from 'zod';
import { FAILURE_REASONS } from '../../domain/statuses.ts';
import { PERIODS } from '../../time/periods.ts';
import { batchSchema } from '../batches/schemas.ts';

export const dashboardQuerySchema = z.object({ period: z.enum(PERIODS).default('today') });

const dailyStopCountsSchema = z
  .object({ date: z.iso.date(), deliveredCount: z.int(), failedCount: z.int() })
  .meta({ id: 'DailyStopCounts' });

export type DailyStopCounts = z.infer<typeof dailyStopCountsSchema>;

const failureReasonCountSchema = z
  .object({ reason: z.enum(FAILURE_REASONS), count: z.int() })
  .meta({ id: 'FailureReasonCount' });

export type FailureReasonCount = z.infer<typeof failureReasonCountSchema>;

export const dashboardSchema = z
  .object({
    date: z.iso.date().meta({ description: "Today's date in Accra." }),
    monthBatchCount: z.int(),
    deliveredCount: z.int(),
    failedCount: z.int(),
    successRate: z
      .number()
      .nullable()
      .meta({ description: 'Delivered ÷ finished, from 0 to 1. Null when no stop has finished.' }),
    codExpected: z.number(),
    codCollected: z.number(),
    deliveryCost: z.number(),
    dailyStopCounts: z
      .array(dailyStopCountsSchema)
      .meta({ description: 'The last 14 days, oldest first, by the day a stop finished.' }),
    failureReasons: z
      .array(failureReasonCountSchema)
      .meta({ description: "The period's reasons, most frequent first." }),
    recentBatches: z.array(batchSchema).meta({
      description: "Unfinished batches of any date and the period's latest others, newest first.",
    }),
  })
  .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
