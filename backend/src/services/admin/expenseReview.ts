import { EXPENSE_TYPE_LABELS, formatMoney, type Page } from '@amberlane/contracts';
import type { AdminExpense, AdminExpenseQuery, ExpenseDecision } from '@amberlane/contracts/admin';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { drivers, expenses } from '../../models';
import { toExpense } from '../expenses';
import { createPage, isPastCursor } from '../pagination';
import { requireFound, ServiceError } from '../serviceError';
import { type OverrideContext, runOverride } from './overrides';

const POSSIBLE_DUPLICATES = sql<AdminExpense['possibleDuplicates']>`(
  select coalesce(json_agg(json_build_object('id', other.id, 'status', other.status, 'photoUrl', other.photo_url)), '[]')
  from expenses as other
  where (other.driver_id, other.bill_date, other.type, other.amount)
      = (${expenses.driverId}, ${expenses.billDate}, ${expenses.type}, ${expenses.amount})
    and other.id <> ${expenses.id} and other.status <> 'rejected')`;

export async function listAdminExpenses(
  { database }: Dependencies,
  { status, cursor, limit }: AdminExpenseQuery,
): Promise<Page<AdminExpense>> {
  const direction = status === 'submitted' ? 'ascending' : 'descending';
  const rows = await database
    .select({ expense: expenses, driverName: drivers.fullName, possibleDuplicates: POSSIBLE_DUPLICATES })
    .from(expenses)
    .innerJoin(drivers, eq(drivers.id, expenses.driverId))
    .where(and(eq(expenses.status, status), isPastCursor(cursor, expenses.createdAt, expenses.id, direction)))
    .orderBy(...[expenses.createdAt, expenses.id].map(direction === 'ascending' ? asc : desc))
    .limit(limit + 1);
  return createPage(rows, {
    limit,
    getSortKey: ({ expense }) => [expense.createdAt.toISOString(), expense.id],
    toItem: ({ expense, ...joinedFields }) => ({
      editedAt: expense.editedAt?.toISOString() ?? null,
      ...toExpense(expense),
      ...joinedFields,
    }),
  });
}

export function decideExpense(
  dependencies: Dependencies,
  expenseId: string,
  decision: ExpenseDecision & OverrideContext,
): Promise<void> {
  const { status, reason, editedAt } = decision;
  return runOverride(dependencies, decision, async (transaction) => {
    const [row] = await transaction
      .select({ expense: expenses, driverName: drivers.fullName })
      .from(expenses)
      .innerJoin(drivers, eq(drivers.id, expenses.driverId))
      .where(eq(expenses.id, expenseId))
      .for('update', { of: expenses });
    const { expense, driverName } = requireFound(row);
    if (expense.status !== 'submitted') throw new ServiceError('expense_reviewed');
    const displayedEditMs = editedAt === null ? undefined : Date.parse(editedAt);
    if (expense.editedAt?.getTime() !== displayedEditMs) throw new ServiceError('expense_edited');

    await transaction
      .update(expenses)
      .set({ status, reviewerComment: reason || null })
      .where(eq(expenses.id, expenseId));
    return {
      action: status === 'approved' ? 'approve_expense' : 'reject_expense',
      subjectId: expenseId,
      summary: `${driverName}, ${EXPENSE_TYPE_LABELS[expense.type]}, ${formatMoney(expense.amount, expense.currency)}`,
    };
  });
}
