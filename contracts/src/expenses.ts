import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  normalizeDigits,
  timestampSchema,
} from './common';
import { ERROR_MESSAGES, type ErrorCode } from './errors';
import { mediaUrlSchema } from './media';
import { countDaysBetween } from './time';

export const MAX_EXPENSE_AMOUNT = 5000;
export const MAX_BILL_AGE_DAYS = 30;
export const MAX_EXPENSE_NOTE_LENGTH = 500;

export const EXPENSE_TYPES = ['fuel', 'parking', 'toll'] as const;
export type ExpenseType = (typeof EXPENSE_TYPES)[number];

export const EXPENSE_TYPE_LABELS: Record<ExpenseType, string> = {
  fuel: 'Fuel',
  parking: 'Parking',
  toll: 'Toll',
};

export const EXPENSE_STATUSES = ['submitted', 'approved', 'rejected'] as const;
export type ExpenseStatus = (typeof EXPENSE_STATUSES)[number];

export const EXPENSE_STATUS_LABELS: Record<ExpenseStatus, string> = {
  submitted: 'Submitted',
  approved: 'Approved',
  rejected: 'Rejected',
};

export type ParsedAmount = { amount: string } | { errorCode: ErrorCode };

/** Removes a thousands separator where it cannot be a decimal separator: "1,250.00", "1.250,00", "1 250". */
function removeThousandsSeparators(text: string): string {
  if (/^\d{1,3}(,\d{3})+\.\d*$/.test(text)) return text.replaceAll(',', '');
  if (/^\d{1,3}(\.\d{3})+,\d*$/.test(text)) return text.replaceAll('.', '');
  if (/^\d{1,3}([\s\u066C]\d{3})+([.,]\d*)?$/.test(text)) return text.replace(/[\s\u066C]/g, '');
  return text;
}

/** Converts an amount as typed to a string with two decimal places. It never rounds or guesses. */
export function parseAmount(input: string): ParsedAmount {
  // U+066B is the Arabic decimal separator; U+066C is the Arabic thousands separator.
  const text = removeThousandsSeparators(normalizeDigits(input).replaceAll('\u066B', '.').trim());
  if (text === '') return { errorCode: 'amount_required' };
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return { errorCode: 'amount_not_numeric' };
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return { errorCode: 'amount_ambiguous' };
  if (/[.,]\d{3}/.test(text)) return { errorCode: 'amount_too_precise' };

  const value = Number(text.replace(',', '.'));
  if (value <= 0) return { errorCode: 'amount_not_positive' };
  if (value > MAX_EXPENSE_AMOUNT) return { errorCode: 'amount_above_limit' };
  return { amount: value.toFixed(2) };
}

export function validateBillDate(billDate: string, today: string): ErrorCode | null {
  const ageDays = countDaysBetween(billDate, today);
  if (ageDays < 0) return 'bill_date_in_future';
  return ageDays > MAX_BILL_AGE_DAYS ? 'bill_date_too_old' : null;
}

const amountInputSchema = z
  .string()
  .max(30)
  .transform((input, context) => {
    const parsed = parseAmount(input);
    if ('amount' in parsed) return parsed.amount;
    context.addIssue({ code: 'custom', message: ERROR_MESSAGES[parsed.errorCode] });
    return z.NEVER;
  });

export const expenseSchema = z.object({
  id: idSchema,
  driverId: idSchema,
  sessionId: idSchema.nullable(),
  type: z.enum(EXPENSE_TYPES),
  amount: z.string(),
  currency: z.string(),
  billDate: dateSchema,
  note: z.string(),
  photoUrl: z.string(),
  status: z.enum(EXPENSE_STATUSES),
  reviewerComment: z.string().nullable(),
  reviewedAt: timestampSchema.nullable(),
  /** True from the office's decision until POST /expenses/:id/read. */
  isUnread: z.boolean(),
  createdAt: timestampSchema,
});
export type Expense = z.infer<typeof expenseSchema>;

export const expensePageSchema = createPageSchema(expenseSchema);

const expenseFieldsSchema = z.object({
  type: z.enum(EXPENSE_TYPES, 'Choose fuel, parking or toll.'),
  amount: amountInputSchema,
  billDate: dateSchema,
  note: createTextSchema(MAX_EXPENSE_NOTE_LENGTH).optional(),
  photoUrl: mediaUrlSchema,
});

export const createExpenseRequestSchema = expenseFieldsSchema.extend({ id: idSchema.optional() });
export type CreateExpenseRequest = z.infer<typeof createExpenseRequestSchema>;

export const updateExpenseRequestSchema = expenseFieldsSchema.partial();
export type UpdateExpenseRequest = z.infer<typeof updateExpenseRequestSchema>;

/** GET /expenses/summary. `submittedTotal` covers all months; `approvedTotal`, bill dates in `month`. */
export const expenseSummarySchema = z.object({
  month: monthSchema,
  submittedTotal: z.string(),
  approvedTotal: z.string(),
  unreadCount: z.number(),
});
export type ExpenseSummary = z.infer<typeof expenseSummarySchema>;

export const expenseSuggestionRequestSchema = z.object({ photoUrl: mediaUrlSchema });

/** POST /expenses/suggestion. A field is null when the photo does not show it clearly. */
export const expenseSuggestionSchema = z.object({
  amount: z.string().nullable(),
  billDate: dateSchema.nullable(),
  type: z.enum(EXPENSE_TYPES).nullable(),
});
export type ExpenseSuggestion = z.infer<typeof expenseSuggestionSchema>;
