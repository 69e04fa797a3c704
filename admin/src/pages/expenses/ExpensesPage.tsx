import { EXPENSE_STATUS_LABELS, EXPENSE_STATUSES, formatCount } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { PageHeader } from '../../components/PageHeader';
import { NextPageButton, QueryView } from '../../components/QueryView';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useExpenses } from '../../hooks/useExpenses';
import { useOverview } from '../../hooks/useOverview';
import { useSearchParam } from '../../hooks/useSearchParam';
import { ExpenseBrowser } from './ExpenseBrowser';

export function ExpensesPage(): ReactElement {
  const [status = 'submitted', setStatus] = useSearchParam('status', z.enum(EXPENSE_STATUSES));
  const query = useExpenses(status);
  const submittedCount = useOverview().data?.submittedExpenseCount;

  return (
    <>
      <PageHeader
        title="Bills"
        subtitle={
          submittedCount
            ? `${formatCount(submittedCount, 'bill')} waiting for a decision`
            : 'Fuel, parking and tolls'
        }
      >
        <SegmentedControl
          label="Status"
          labelsByValue={EXPENSE_STATUS_LABELS}
          value={status}
          onChange={setStatus}
        />
      </PageHeader>
      <QueryView query={query}>
        {(expenses) => (
          <ExpenseBrowser
            key={status}
            status={status}
            expenses={expenses}
            listFooter={<NextPageButton query={query} />}
          />
        )}
      </QueryView>
    </>
  );
}
