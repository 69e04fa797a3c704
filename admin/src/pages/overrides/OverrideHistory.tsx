import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { NextPageButton, QueryView } from '../../components/QueryView';
import { useOverrides } from '../../hooks/useOverrides';
import { OverrideTable } from './OverrideTable';

/** Most trips, drivers and vehicles have no overrides, and then nothing is rendered. */
export function OverrideHistory({ subjectId }: { subjectId: string }): ReactNode {
  const query = useOverrides(subjectId);
  if (query.isPending || query.data?.length === 0) return null;

  return (
    <>
      <Card title="Log">
        <QueryView query={query}>{(overrides) => <OverrideTable overrides={overrides} />}</QueryView>
      </Card>
      <NextPageButton query={query} />
    </>
  );
}
