import type { ReactElement } from 'react';
import { Card } from './Card';
import { SkeletonRow } from './Skeleton';

/** The placeholder of a list of cards that each hold one ListRow. */
export function SkeletonCards({ count }: { count: number }): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <SkeletonRow />
    </Card>
  ));
}
