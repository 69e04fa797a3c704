import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

// PostgreSQL accepts UUIDs of any version and prints them in lower case.
export const idSchema = z.guid().toLowerCase();

// PostgreSQL rejects year 0, which ISO 8601 allows.
const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;
const UNSUPPORTED_YEAR_MESSAGE = 'Year must be from 1900 to 2999';
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .regex(SUPPORTED_YEAR, UNSUPPORTED_YEAR_MESSAGE);
export const dateSchema = z.iso.date().regex(SUPPORTED_YEAR, UNSUPPORTED_YEAR_MESSAGE);
export const monthSchema = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Must have the form YYYY-MM');

/** Trimmed text that PostgreSQL can store: its text type rejects the NUL character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((text) => !text.includes('\0'), 'Must not contain a NUL character');
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Replaces Arabic-Indic (U+0660) and Persian (U+06F0) digits with ASCII digits. */
export function normalizeDigits(text: string): string {
  // Both Unicode ranges start at a multiple of 16.
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}
