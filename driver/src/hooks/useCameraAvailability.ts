import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { usePermission } from './usePermission';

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
