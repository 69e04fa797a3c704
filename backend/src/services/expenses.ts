import {
  addMonths,
  type CreateExpenseRequest,
  dateSchema,
  type Expense,
  type ExpenseSummary,
  getLocalDate,
  getLocalMonth,
  idSchema,
  type Page,
  type PageQuery,
  type UpdateExpenseRequest,
  validateBillDate,
} from '@amberlane/contracts';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Database, getFirstRow, memoize, type Queryable, runTransaction } from '../config/database';
import type { Dependencies } from '../dependencies';
import { type ExpenseRow, expenses, type MediaFileRow } from '../models';
import { findOpenSessionId, runDriverTransaction } from './dutySessions';
import { getOwnMedia } from './media';
import { createPage, cursorTimestampSchema, NIL_ID, parseCursor } from './pagination';
import { createIdConflictError, requireFound, ServiceError } from './serviceError';

export function toExpense({ editedAt, ...row }: ExpenseRow): Expense {
  return {
    ...row,
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

function isOwnExpense(driverId: string, expenseId: string): SQL | undefined {
  return and(eq(expenses.id, expenseId), eq(expenses.driverId, driverId));
}

async function findExpense(
  queryable: Queryable,
  driverId: string,
  expenseId: string,
): Promise<Expense | undefined> {
  const [row] = await queryable.select().from(expenses).where(isOwnExpense(driverId, expenseId));
  return row && toExpense(row);
}

export async function getExpense(
  { database }: Dependencies,
  driverId: string,
  expenseId: string,
): Promise<Expense> {
  return requireFound(await findExpense(database, driverId, expenseId));
}

const sortKeySchema = z.tuple([dateSchema, cursorTimestampSchema, idSchema]);
const FIRST_PAGE_KEY = ['infinity', 'infinity', NIL_ID];

const getPageStatement = memoize((database: Database) =>
  database
    .select()
    .from(expenses)
    .where(
      and(
        eq(expenses.driverId, sql.placeholder('driverId')),
        sql`(${expenses.billDate}, ${expenses.createdAt}, ${expenses.id})
          < (${sql.placeholder('billDate')}, ${sql.placeholder('createdAt')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(expenses.billDate), desc(expenses.createdAt), desc(expenses.id))
    .limit(sql.placeholder('rowCount'))
    .prepare('list_expenses'),
);

export async function listExpenses(
  { database }: Dependencies,
  driverId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Expense>> {
  const [billDate, createdAt, id] = cursor ? parseCursor(sortKeySchema, cursor) : FIRST_PAGE_KEY;
  const rows = await getPageStatement(database).execute({
    driverId,
    billDate,
    createdAt,
    id,
    rowCount: limit + 1,
  });
  return createPage(rows, {
    limit,
    getSortKey: (row) => [row.billDate, row.createdAt.toISOString(), row.id],
    toItem: toExpense,
  });
}

// Separate subqueries, so that each uses its own index and none reads the driver's whole history.
const SUMMARY_SQL = `
  select
    (select coalesce(sum(amount), 0.00) from expenses
      where driver_id = $1 and status = 'submitted') as "submittedTotal",
    (select coalesce(sum(amount), 0.00) from expenses
      where driver_id = $1 and status = 'approved' and bill_date >= $2 and bill_date < $3) as "approvedTotal",
    (select count(*)::int from expenses where driver_id = $1 and is_unread) as "unreadCount"`;

export async function getExpenseSummary(
  { config, database }: Dependencies,
  driverId: string,
): Promise<ExpenseSummary> {
  const month = getLocalMonth(Date.now(), config.salon.timeZone);
  const { rows } = await database.$client.query<Omit<ExpenseSummary, 'month'>>({
    name: 'get_expense_summary',
    text: SUMMARY_SQL,
    values: [driverId, `${month}-01`, `${addMonths(month, 1)}-01`],
  });
  return { month, ...getFirstRow(rows) };
}

export function getExpensePhoto(
  queryable: Queryable,
  driverId: string,
  photoUrl: string,
): Promise<MediaFileRow> {
  return getOwnMedia(queryable, {
    url: photoUrl,
    ownerId: driverId,
    kind: 'expense_photo',
    field: 'photoUrl',
  });
}

function requireValidBillDate(billDate: string, timeZone: string): void {
  const errorCode = validateBillDate(billDate, getLocalDate(Date.now(), timeZone));
  if (errorCode) throw new ServiceError(errorCode, { field: 'billDate' });
}

export async function createExpense(
  { config, database }: Dependencies,
  driverId: string,
  request: CreateExpenseRequest,
): Promise<Expense> {
  const sessionId = await findOpenSessionId(database, driverId);
  return runDriverTransaction(database, driverId, async (transaction) => {
    const replayedExpense = request.id && (await findExpense(transaction, driverId, request.id));
    if (replayedExpense) return replayedExpense;

    requireValidBillDate(request.billDate, config.salon.timeZone);
    await getExpensePhoto(transaction, driverId, request.photoUrl);
    const [row] = await transaction
      .insert(expenses)
      .values({ ...request, driverId, sessionId, currency: config.salon.currency })
      .onConflictDoNothing()
      .returning();
    if (!row) throw createIdConflictError('id');
    return toExpense(row);
  });
}

/** The row lock orders the caller's write before or after a concurrent decision by the office. */
async function lockSubmittedExpense(
  transaction: Queryable,
  driverId: string,
  expenseId: string,
): Promise<ExpenseRow> {
  const [row] = await transaction
    .select()
    .from(expenses)
    .where(isOwnExpense(driverId, expenseId))
    .for('update');
  const expense = requireFound(row);
  if (expense.status !== 'submitted') throw new ServiceError('expense_reviewed');
  return expense;
}

export function updateExpense(
  { config, database }: Dependencies,
  driverId: string,
  expenseId: string,
  changes: UpdateExpenseRequest,
): Promise<Expense> {
  return runTransaction(database, async (transaction) => {
    const expense = await lockSubmittedExpense(transaction, driverId, expenseId);
    const { type, amount, billDate, note, photoUrl } = { ...expense, ...changes };
    // A date that was valid on submission stays valid, however long the office takes to decide.
    if (billDate !== expense.billDate) requireValidBillDate(billDate, config.salon.timeZone);
    if (photoUrl !== expense.photoUrl) await getExpensePhoto(transaction, driverId, photoUrl);

    const rows = await transaction
      .update(expenses)
      .set({ type, amount, billDate, note, photoUrl })
      .where(eq(expenses.id, expenseId))
      .returning();
    return toExpense(getFirstRow(rows));
  });
}

export function deleteExpense(
  { database }: Dependencies,
  driverId: string,
  expenseId: string,
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await lockSubmittedExpense(transaction, driverId, expenseId);
    await transaction.delete(expenses).where(eq(expenses.id, expenseId));
  });
}

export async function markExpenseRead(
  { database }: Dependencies,
  driverId: string,
  expenseId: string,
): Promise<Expense> {
  const [row] = await database
    .update(expenses)
    .set({ isUnread: false })
    .where(isOwnExpense(driverId, expenseId))
    .returning();
  return toExpense(requireFound(row));
}
