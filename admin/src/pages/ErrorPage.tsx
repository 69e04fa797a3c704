import { RotateCw, TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

/** Shown after a render error, or when a lazy chunk is missing because the server was updated. */
export function ErrorPage(): ReactElement {
  return (
    <main className="grid min-h-dvh place-content-center p-5">
      <EmptyState
        isError
        icon={TriangleAlert}
        title="This page didn't open"
        message="The connection dropped, or Amberlane Office was updated. Reload to continue."
      >
        <Button variant="primary" icon={RotateCw} onClick={() => location.reload()}>
          Reload
        </Button>
      </EmptyState>
    </main>
  );
}
