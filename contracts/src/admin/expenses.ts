import { z } from 'zod';
import { createTextSchema, pageQuerySchema, timestampSchema } from '../common';
import { type Expense, EXPENSE_STATUSES } from '../expenses';
import { MAX_REASON_LENGTH } from './overrides';

export interface AdminExpense extends Expense {
  driverName: string;
  editedAt: string | null;
  /** The driver's other expenses with the same type, date and amount, except rejected ones. */
  possibleDuplicates: Pick<Expense, 'id' | 'status' | 'photoUrl'>[];
}

/** Submitted expenses are listed oldest first, and decided ones newest first. */
export const adminExpenseQuerySchema = pageQuerySchema.extend({ status: z.enum(EXPENSE_STATUSES) });
export type AdminExpenseQuery = z.infer<typeof adminExpenseQuerySchema>;

export const expenseDecisionSchema = z
  .object({
    status: z.enum(['approved', 'rejected']),
    reason: createTextSchema(MAX_REASON_LENGTH),
    /** The value that the dispatcher saw. The server refuses the decision when it has changed. */
    editedAt: timestampSchema.nullable(),
  })
  .refine(({ status, reason }) => status === 'approved' || reason !== '', {
    path: ['reason'],
    message: 'Give a reason',
  });
export type ExpenseDecision = z.infer<typeof expenseDecisionSchema>;
