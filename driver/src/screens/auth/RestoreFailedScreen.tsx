import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { useRetryRestore } from '../../hooks/useAuth';

export function RestoreFailedScreen(): ReactElement {
  const retryRestore = useRetryRestore();
  return (
    <Screen hasCircle>
      <Prompt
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
      </Prompt>
    </Screen>
  );
}
