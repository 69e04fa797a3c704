import type { ReactElement } from 'react';
import { getErrorMessage } from '../utils/appError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: Error;
  onRetry(): void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="cloud-offline" tone="error" title={title} message={getErrorMessage(error)}>
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
