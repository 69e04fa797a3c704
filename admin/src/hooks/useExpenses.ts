import type { ExpenseStatus } from '@amberlane/contracts';
import type { AdminExpense, ExpenseDecision } from '@amberlane/contracts/admin';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { decideExpense } from '../services/mutations';
import { type ListQuery, useList } from './useList';

/** Not cached between visits, so that the page never opens on a bill that has since changed. */
export function useExpenses(status: ExpenseStatus): ListQuery<AdminExpense> {
  return useList('/expenses', { params: { status }, gcTime: 0 });
}

/** The server refuses the decision unless `displayedExpense` is still the current version. */
export function useExpenseDecision(
  displayedExpense: AdminExpense,
  onDecided: (status: ExpenseStatus) => void,
): UseMutationResult<void, Error, Omit<ExpenseDecision, 'editedAt'>> {
  const { id, editedAt } = displayedExpense;
  return useMutation({
    mutationFn: (decision) => decideExpense(id, { ...decision, editedAt }),
    onSuccess: (_response, { status }) => onDecided(status),
  });
}
