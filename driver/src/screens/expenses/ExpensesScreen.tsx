import { formatMonth } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notices } from '../../components/Notices';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { SkeletonCards } from '../../components/SkeletonCards';
import { SyncBanner } from '../../components/SyncBanner';
import { useUnsentDrafts } from '../../hooks/useExpenseDrafts';
import { useExpenses, useExpenseSummary } from '../../hooks/useExpenses';
import { DraftRow, ExpenseRow } from './ExpenseRow';
import { ExpenseTotals } from './ExpenseTotals';
import { useOpenExpenseForm } from './useOpenExpenseForm';

export function ExpensesScreen(): ReactElement {
  const expenses = useExpenses();
  const summary = useExpenseSummary();
  const drafts = useUnsentDrafts();
  const openForm = useOpenExpenseForm();

  const resource = {
    ...expenses,
    // A draft stands in for its own expense: one that it edits, or one whose response was lost.
    data: expenses.data?.filter(
      ({ id, status }) => status !== 'submitted' || !drafts.some((draft) => draft.id === id),
    ),
    refetch: () => Promise.all([expenses.refetch(), summary.refetch()]),
  };

  return (
    <Screen>
      <TabHeader
        title="Bills"
        trailing={<IconButton icon="add" label="Scan bill" variant="primary" onPress={openForm} />}
      />
      <PagedList
        resource={resource}
        header={
          <>
            <Notices />
            <SyncBanner resource={expenses} />
            {summary.data && Boolean(expenses.data?.length) && <ExpenseTotals summary={summary.data} />}
            {drafts.length > 0 && <SectionHeading title="On this phone" />}
            {drafts.map((draft) => (
              <DraftRow key={draft.id} draft={draft} />
            ))}
          </>
        }
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        getSectionTitle={(expense) => formatMonth(expense.billDate)}
        skeleton={
          <>
            <Skeleton className="h-40 rounded-hero" />
            <SkeletonCards count={3} />
          </>
        }
        errorTitle="Could not load your bills"
        emptyState={
          drafts.length === 0 && (
            <EmptyState
              icon="receipt"
              title="No bills yet"
              message="Scan a fuel, parking or toll bill and follow its approval here."
            >
              <Button label="Scan your first bill" icon="camera" variant="secondary" onPress={openForm} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
