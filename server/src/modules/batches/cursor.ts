import { z } from 'zod';

/** The sort key of the last batch on a page. */
export interface BatchCursor {
  createdAt: string;
  id: string;
}

// PostgreSQL has no year 0, which ISO 8601 allows.
const cursorPartsSchema = z.tuple([z.iso.datetime({ precision: 3 }).regex(/^[1-9]/), z.uuid()]);

export function encodeCursor({ createdAt, id }: BatchCursor): string {
  return Buffer.from(`${createdAt} ${id}`).toString('base64url');
}

export const cursorSchema = z.string().transform((text, context): BatchCursor => {
  const parts = cursorPartsSchema.safeParse(Buffer.from(text, 'base64url').toString().split(' '));
  if (parts.success) return { createdAt: parts.data[0], id: parts.data[1] };
  context.issues.push({ code: 'custom', message: 'invalid_format', input: text });
  return z.NEVER;
});
