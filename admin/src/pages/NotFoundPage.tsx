import { Signpost } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';

export function NotFoundPage(): ReactElement {
  return (
    <>
      <PageHeader title="Not found" />
      <EmptyState
        icon={Signpost}
        title="Nothing is at this address"
        message="The link may be incomplete or out of date."
      >
        <LinkButton to="/" variant="primary">
          Go to Today
        </LinkButton>
      </EmptyState>
    </>
  );
}
