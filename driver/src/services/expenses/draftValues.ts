import { type Expense, EXPENSE_TYPES, type ExpenseSuggestion } from '@amberlane/contracts';
import { z } from 'zod';

const SUGGESTIBLE_FIELDS = ['type', 'amount', 'billDate'] as const;
export type SuggestibleField = (typeof SUGGESTIBLE_FIELDS)[number];

export const draftValuesSchema = z.object({
  type: z.enum(EXPENSE_TYPES).nullable(),
  amount: z.string(),
  billDate: z.string(),
  note: z.string(),
  /** Who set each field. A field without a source still has its default value. */
  sources: z.partialRecord(z.enum(SUGGESTIBLE_FIELDS), z.enum(['driver', 'photo'])),
});
export type DraftValues = z.infer<typeof draftValuesSchema>;

export function getDefaultValues(today: string): DraftValues {
  return { type: null, amount: '', billDate: today, note: '', sources: {} };
}

export function getExpenseValues({ type, amount, billDate, note }: Expense): DraftValues {
  return { type, amount, billDate, note, sources: { type: 'driver', amount: 'driver', billDate: 'driver' } };
}

/** Fills the fields that the driver has not set, and clears what an earlier photo suggested. */
export function applySuggestion(
  values: DraftValues,
  suggestion: ExpenseSuggestion,
  today: string,
): DraftValues {
  const result = { ...values, sources: { ...values.sources } };
  for (const field of SUGGESTIBLE_FIELDS) {
    if (values.sources[field] === 'driver') continue;
    if (suggestion[field] !== null) {
      Object.assign(result, { [field]: suggestion[field] });
      result.sources[field] = 'photo';
    } else if (values.sources[field] === 'photo') {
      Object.assign(result, { [field]: getDefaultValues(today)[field] });
      result.sources[field] = undefined;
    }
  }
  return result;
}

/** Ignores `sources`, which also changes when a field only gets the focus. */
export function hasSameValues(first: DraftValues, second: DraftValues): boolean {
  return first.note === second.note && SUGGESTIBLE_FIELDS.every((field) => first[field] === second[field]);
}
