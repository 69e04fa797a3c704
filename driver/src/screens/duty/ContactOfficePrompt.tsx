import { FACE_LOCK_DURATION_MS, MINUTE_MS } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { Prompt } from '../../components/Prompt';
import { ConnectionNeededBanner } from '../../components/RequestErrorBanner';
import type { FaceCheckFailure } from '../../hooks/useFaceCheck';
import { useIsOffline } from '../../hooks/useSyncStatus';
import { FAILURE_HEADINGS } from './selfieHeadings';

const NOT_ENROLLED_MESSAGE = `${FAILURE_HEADINGS.not_enrolled.message} Ask them to approve your selfie.`;
const LOCKED_MESSAGE = `We could not confirm it's you. Ask the office to approve your last selfie, or wait ${FACE_LOCK_DURATION_MS / MINUTE_MS} minutes for new tries.`;

interface ContactOfficePromptProps {
  failure: FaceCheckFailure;
  onRetake(): void;
}

export function ContactOfficePrompt({ failure, onRetake }: ContactOfficePromptProps): ReactElement {
  const isOffline = useIsOffline();
  const note = isOffline ? (
    <ConnectionNeededBanner detail="The office's answer cannot reach you here." />
  ) : (
    <Banner tone="info" icon="time" title="Waiting for the office" detail="This screen moves on by itself." />
  );

  return (
    <Prompt
      icon="headset"
      title="Contact office"
      message={failure.reason === 'not_enrolled' ? NOT_ENROLLED_MESSAGE : LOCKED_MESSAGE}
      note={note}
    >
      {failure.remainingAttemptCount > 0 && (
        <Button label="Take another selfie" icon="camera" variant="tonal" onPress={onRetake} />
      )}
      <CallOfficeButton label="Contact office" />
    </Prompt>
  );
}
