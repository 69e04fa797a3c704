import { ScrollText } from 'lucide-react';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { ListView } from '../../components/QueryView';
import { useOverrides } from '../../hooks/useOverrides';
import { OverrideTable } from './OverrideTable';

export function OverridesPage(): ReactElement {
  const query = useOverrides();

  return (
    <>
      <PageHeader title="Log" subtitle="Every override and decision by the office, newest first" />
      <ListView
        query={query}
        emptyState={
          <EmptyState
            icon={ScrollText}
            title="Nothing logged yet"
            message="When someone unlocks a trip, ends a duty or decides on a bill, it shows here with the reason."
          />
        }
      >
        {(overrides) => <OverrideTable overrides={overrides} />}
      </ListView>
    </>
  );
}
