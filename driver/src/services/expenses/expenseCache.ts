import {
  type Expense,
  expensePageSchema,
  expenseSchema,
  type ExpenseSummary,
  expenseSummarySchema,
} from '@amberlane/contracts';
import type { QueryObserverOptions } from '@tanstack/react-query';
import { ignoreNotFound } from '../../utils/appError';
import type { AccountContext } from '../accountContext';
import {
  createPagedQueryOptions,
  type PagedData,
  type PagedQueryOptions,
  prependPagedItem,
  replacePagedItem,
} from '../pagedQuery';
import { UNLISTED_RECORD_OPTIONS } from '../queryCache';

const EXPENSES_KEY = ['expenses'];
const LIST_KEY = [...EXPENSES_KEY, 'list'];

/** The expenses that the server has. */
export interface ExpenseCache {
  listOptions: PagedQueryOptions<Expense>;
  summaryOptions: QueryObserverOptions<ExpenseSummary>;
  /** For an expense that no cached page holds. The data is null when the expense does not exist. */
  getDetailOptions(expenseId: string): QueryObserverOptions<Expense | null>;
  /** Stores the result of a write, with null for a deletion. Resolves when it is on disk. */
  storeExpense(expenseId: string, expense: Expense | null): Promise<void>;
  refresh(): void;
}

export function createExpenseCache({ api, queryCache }: AccountContext): ExpenseCache {
  function refresh(): void {
    void queryCache.refresh(EXPENSES_KEY);
  }

  return {
    listOptions: createPagedQueryOptions(LIST_KEY, (cursor, signal) =>
      api.get('/expenses', expensePageSchema, { params: { cursor }, signal }),
    ),
    summaryOptions: {
      queryKey: [...EXPENSES_KEY, 'summary'],
      queryFn: ({ signal }) => api.get('/expenses/summary', expenseSummarySchema, { signal }),
    },
    getDetailOptions: (expenseId) => ({
      ...UNLISTED_RECORD_OPTIONS,
      queryKey: [...EXPENSES_KEY, 'detail', expenseId],
      queryFn: ({ signal }) =>
        api.get(`/expenses/${expenseId}`, expenseSchema, { signal }).catch(ignoreNotFound),
    }),
    async storeExpense(expenseId, expense) {
      queryCache.client.setQueryData<PagedData<Expense>>(LIST_KEY, (data) =>
        expense ? prependPagedItem(data, expense) : replacePagedItem(data, expenseId, null),
      );
      refresh();
      await queryCache.save();
    },
    refresh,
  };
}
