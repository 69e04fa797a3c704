import {
  EXPENSE_TYPE_LABELS,
  type ExpenseStatus,
  type ExpenseType,
  formatMoney,
  formatRelativeDate,
} from '@amberlane/contracts';
import type { AdminExpense } from '@amberlane/contracts/admin';
import { Fuel, type LucideIcon, ReceiptText, SquareParking, Ticket } from 'lucide-react';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useClock } from '../../hooks/useClock';
import { ExpenseReview } from './ExpenseReview';

const TYPE_ICONS: Record<ExpenseType, LucideIcon> = { fuel: Fuel, parking: SquareParking, toll: Ticket };

const EMPTY_TEXTS: Record<ExpenseStatus, { title: string; message: string }> = {
  submitted: { title: 'No bills waiting', message: 'A bill shows here as soon as a driver scans it.' },
  approved: { title: 'No approved bills', message: 'Bills that you approve under Submitted are kept here.' },
  rejected: { title: 'No rejected bills', message: 'Bills that you reject are kept here with the reason.' },
};

function ExpenseRow({
  expense,
  isSelected,
  onSelect,
}: {
  expense: AdminExpense;
  isSelected: boolean;
  onSelect(): void;
}): ReactElement {
  const { today } = useClock();
  const Icon = TYPE_ICONS[expense.type];

  return (
    <button
      type="button"
      aria-pressed={isSelected}
      onClick={onSelect}
      className="group flex w-full items-center gap-3 rounded-control p-3 text-left -outline-offset-2 hover:bg-raised/50 active:bg-raised aria-pressed:bg-background"
    >
      <span className="grid size-10 shrink-0 place-items-center rounded-tile bg-raised text-muted group-aria-pressed:bg-primary group-aria-pressed:text-onPrimary">
        <Icon className="size-4.5" />
      </span>
      <span className="min-w-0 flex-1 text-caption">
        <span className="flex justify-between gap-2 text-sm font-bold">
          <span className="truncate">{expense.driverName}</span>
          <span className="shrink-0">{formatMoney(expense.amount, expense.currency)}</span>
        </span>
        <span className="block text-muted">
          {EXPENSE_TYPE_LABELS[expense.type]} · {formatRelativeDate(expense.billDate, today)}
        </span>
        {expense.possibleDuplicates.length > 0 && (
          <span className="block font-bold text-warning">Possible duplicate</span>
        )}
      </span>
    </button>
  );
}

interface ExpenseBrowserProps {
  status: ExpenseStatus;
  expenses: AdminExpense[];
  listFooter: ReactNode;
}

export function ExpenseBrowser({ status, expenses, listFooter }: ExpenseBrowserProps): ReactElement {
  // A snapshot, not an id: a refetch must not replace the figures that are being decided on.
  const [displayedExpense, setDisplayedExpense] = useState(expenses[0]);
  const reviewRef = useRef<HTMLElement>(null);
  if (!displayedExpense && expenses[0]) setDisplayedExpense(expenses[0]);
  if (!displayedExpense) return <EmptyState icon={ReceiptText} {...EMPTY_TEXTS[status]} />;

  const index = expenses.findIndex(({ id }) => id === displayedExpense.id);

  function showExpense(expense: AdminExpense | undefined): void {
    setDisplayedExpense(expense);
    reviewRef.current?.focus();
  }

  return (
    <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[21rem_minmax(0,1fr)]">
      <div
        role="group"
        aria-label="Bills"
        className="grid max-h-44 grid-cols-1 gap-0.5 overflow-y-auto card p-2 md:max-xl:grid-cols-2 xl:max-h-[calc(100dvh-7.5rem)]"
      >
        {expenses.length === 0 && <p className="p-3 text-muted">{EMPTY_TEXTS[status].title}</p>}
        {expenses.map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            isSelected={expense.id === displayedExpense.id}
            onSelect={() => showExpense(expense)}
          />
        ))}
        {listFooter}
      </div>
      <section ref={reviewRef} tabIndex={-1} aria-label="Selected bill" className="@container card p-5">
        <ExpenseReview
          key={`${displayedExpense.id} ${displayedExpense.editedAt}`}
          expense={displayedExpense}
          latestExpense={expenses[index]}
          onShowLatest={() => showExpense(expenses[index])}
          onShowNext={() => showExpense(expenses[index + 1] ?? expenses[index - 1])}
        />
      </section>
    </div>
  );
}
