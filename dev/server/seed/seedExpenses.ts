import { expenses } from '@amberlane/backend/src/models/index';
import { addDays } from '@amberlane/contracts';
import { getSalonTime, type SeedContext } from './seedContext';
import { createSeedId } from './seedIds';
import { insertMediaRow } from './seedMedia';

type ExpenseValues = Omit<typeof expenses.$inferInsert, 'currency' | 'photoUrl'>;

const RECENT_EXPENSES = [
  {
    ageDays: 1,
    type: 'fuel',
    amount: '118.75',
    status: 'submitted',
    note: 'Full tank before the bridal booking.',
  },
  { ageDays: 1, type: 'parking', amount: '20.00', status: 'submitted' },
  {
    ageDays: 2,
    type: 'toll',
    amount: '8.00',
    status: 'rejected',
    isUnread: true,
    reviewerComment: 'This gate was already charged to the salon’s toll tag.',
  },
  {
    ageDays: 3,
    type: 'parking',
    amount: '35.00',
    status: 'approved',
    isUnread: true,
    note: 'Waited for Mariam at Marina Gate.',
  },
] as const;

async function insertExpense(context: SeedContext, values: ExpenseValues): Promise<void> {
  const { transaction } = context;
  const photo = await insertMediaRow(transaction, { kind: 'expense_photo', ownerId: values.driverId });
  await transaction.insert(expenses).values({
    ...values,
    id: createSeedId(),
    currency: context.salon.currency,
    photoUrl: photo.url,
    createdAt: getSalonTime(context, values.billDate, 13.7),
    reviewedAt: values.status === 'submitted' ? null : getSalonTime(context, values.billDate, 18.2),
  });
}

/** Adds an approved bill on about one day in three. */
export async function insertRoutineExpense(
  context: SeedContext,
  workday: Pick<ExpenseValues, 'driverId' | 'sessionId' | 'billDate'>,
  dayNumber: number,
): Promise<void> {
  const routineExpenses = [
    { intervalDays: 5, type: 'fuel', amount: 98 + (dayNumber % 19) * 2.25 },
    { intervalDays: 9, type: 'parking', amount: 10 + (dayNumber % 4) * 5 },
    { intervalDays: 13, type: 'toll', amount: 4 + (dayNumber % 3) * 4 },
  ] as const;
  const expense = routineExpenses.find(({ intervalDays }) => dayNumber % intervalDays === 0);
  if (!expense) return;
  await insertExpense(context, {
    ...workday,
    type: expense.type,
    amount: expense.amount.toFixed(2),
    status: 'approved',
  });
}

/** Adds bills in every status, two of them with an unread decision. */
export async function seedRecentExpenses(context: SeedContext, driverId: string): Promise<void> {
  for (const { ageDays, ...values } of RECENT_EXPENSES) {
    await insertExpense(context, { ...values, driverId, billDate: addDays(context.today, -ageDays) });
  }
}
