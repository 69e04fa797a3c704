import type { Expense, ExpenseSummary } from '@amberlane/contracts';
import { useInfiniteQuery, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '../context/ServicesContext';
import { getPagedItems } from '../services/pagedQuery';
import { type PagedResource, type Resource, toPagedResource, toResource } from './resource';

function compareNewestFirst(first: Expense, second: Expense): number {
  const billDateDifference = Date.parse(second.billDate) - Date.parse(first.billDate);
  return billDateDifference || Date.parse(second.createdAt) - Date.parse(first.createdAt);
}

export function useExpenses(): PagedResource<Expense> {
  const query = useInfiniteQuery(useAccount().expenses.cache.listOptions);
  return toPagedResource(query, getPagedItems(query.data).sort(compareNewestFirst));
}

export function useExpenseSummary(): Resource<ExpenseSummary> {
  const query = useQuery(useAccount().expenses.cache.summaryOptions);
  return toResource(query, query.data);
}

/** Undefined until the first successful load. */
export function useUnreadExpenseCount(): number | undefined {
  return useQuery(useAccount().expenses.cache.summaryOptions).data?.unreadCount;
}

/** The data is null when the expense was deleted. */
export function useExpense(expenseId: string): Resource<Expense | null> {
  const { cache } = useAccount().expenses;
  const listQuery = useInfiniteQuery(cache.listOptions);
  const listedExpense = getPagedItems(listQuery.data).find(({ id }) => id === expenseId);
  const detailQuery = useQuery({ ...cache.getDetailOptions(expenseId), enabled: !listedExpense });
  return listedExpense ? toResource(listQuery, listedExpense) : toResource(detailQuery, detailQuery.data);
}

/** Tells the server that the driver has seen the office's decision. Offline, the expense stays unread. */
export function useMarkExpenseRead({ id, isUnread }: Expense): void {
  const { mutate: markRead } = useMutation({ mutationFn: useAccount().expenses.markRead });
  useEffect(() => {
    if (isUnread) markRead(id);
  }, [id, isUnread, markRead]);
}

export function useDeleteExpense(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: useAccount().expenses.deleteExpense });
}
