import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { OpenSettingsButton } from '../../components/PermissionDeniedState';
import { Prompt } from '../../components/Prompt';
import type { CameraAvailability } from '../../hooks/useCameraAvailability';

/** Renders `children` while the camera is available, and otherwise the way to make it available. */
export function CameraGuard({
  camera,
  children,
}: PropsWithChildren<{ camera: CameraAvailability }>): ReactNode {
  switch (camera.status) {
    case 'available':
      return children;
    case 'inactive':
      return null;
    case 'undetermined':
      return (
        <Prompt
          icon="camera"
          title="Allow the camera"
          message="You need it to scan your vehicle's QR sticker and to take a selfie."
        >
          <Button label="Allow camera" onPress={camera.requestPermission} />
        </Prompt>
      );
    case 'denied':
      return (
        <Prompt
          icon="camera"
          title="Camera is not allowed"
          message="Duty starts with a QR scan and a selfie. In Settings, turn on Camera for Amberlane."
        >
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
          <CallOfficeButton variant="tonal" />
          <Button label="Try again" icon="refresh" onPress={camera.clearError} />
        </Prompt>
      );
  }
}
