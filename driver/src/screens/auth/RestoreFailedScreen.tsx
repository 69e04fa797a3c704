import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenBody } from '../../components/Screen';
import { useRetryRestore } from '../../hooks/useAuth';

export function RestoreFailedScreen(): ReactElement {
  const retryRestore = useRetryRestore();
  return (
    <Screen hasCircle>
      <ScreenBody>
        <EmptyState
          icon="warning"
          tone="error"
          title="Amberlane could not start"
          message="The data saved on this phone could not be read. Free some storage or restart the phone, then try again."
        >
          <Button
            label="Retry"
            icon="refresh"
            isLoading={retryRestore.isPending}
            onPress={retryRestore.mutate}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
