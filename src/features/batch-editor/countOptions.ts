import { formatCount } from '@/utils/format';

/** The options for a plural message: `count` selects the form, and `formattedCount` is shown. */
export function createCountOptions(count: number): { count: number; formattedCount: string } {
  return { count, formattedCount: formatCount(count) };
}
