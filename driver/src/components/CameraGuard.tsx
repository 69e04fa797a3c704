import type { PropsWithChildren, ReactNode } from 'react';
import type { CameraAvailability } from '../hooks/useCameraAvailability';
import { Button } from './Button';
import { OpenSettingsButton } from './OpenSettingsButton';
import { Prompt } from './Prompt';

interface CameraGuardProps extends PropsWithChildren {
  camera: CameraAvailability;
  /** Completes "You need it to …". */
  purpose: string;
  /** A button that lets the driver continue without the camera. */
  fallbackAction: ReactNode;
}

/** Renders `children` while the camera is available, and otherwise the way to make it available. */
export function CameraGuard({ camera, purpose, fallbackAction, children }: CameraGuardProps): ReactNode {
  switch (camera.status) {
    case 'available':
      return children;
    case 'inactive':
      return null;
    case 'undetermined':
      return (
        <Prompt icon="camera" title="Allow the camera" message={`You need it to ${purpose}.`}>
          {fallbackAction}
          <Button label="Allow camera" onPress={camera.requestPermission} />
        </Prompt>
      );
    case 'denied':
      return (
        <Prompt
          icon="camera"
          title="Camera is not allowed"
          message={`Turn on Camera in Settings to ${purpose}.`}
        >
          {fallbackAction}
          <OpenSettingsButton />
        </Prompt>
      );
    case 'failed':
      return (
        <Prompt
          icon="camera"
          tone="error"
          title="The camera did not start"
          message="Another app may be using it. Close that app, then try again."
        >
          {fallbackAction}
          <Button label="Try again" icon="refresh" onPress={camera.clearError} />
        </Prompt>
      );
  }
}
