import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { CallOfficeButton } from '../../components/CallOfficeButton';
import { OpenSettingsButton } from '../../components/PermissionDeniedState';
import { usePermission } from '../../hooks/usePermission';
import { Prompt } from './Prompt';

export interface CameraAvailability {
  status: 'available' | 'inactive' | 'undetermined' | 'denied' | 'failed';
  requestPermission(): void;
  reportError(): void;
  clearError(): void;
}

export function useCameraAvailability(): CameraAvailability {
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const [hasError, setHasError] = useState(false);

  function getStatus(): CameraAvailability['status'] {
    // Only one preview may be mounted, so a screen that is covered by another releases the camera.
    if (!isFocused || permission.status === undefined) return 'inactive';
    if (permission.status !== 'granted') return permission.status;
    return hasError ? 'failed' : 'available';
  }

  return {
    status: getStatus(),
    requestPermission: permission.requestPermission,
    reportError: () => setHasError(true),
    clearError: () => setHasError(false),
  };
}

/** Renders `children` while the camera is available, and otherwise the way to make it available. */
export function CameraGuard({
  camera,
  children,
}: {
  camera: CameraAvailability;
  children: ReactElement | ReactElement[];
}): ReactNode {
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
          tone="warning"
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
          message="Close any other app that is using it, then try again."
        >
          <CallOfficeButton variant="tonal" />
          <Button label="Try again" icon="refresh" onPress={camera.clearError} />
        </Prompt>
      );
  }
}
