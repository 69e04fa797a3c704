import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../types';

export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  // Android reports the status "denied" after a first refusal, although it would prompt again.
  return canAskAgain ? 'undetermined' : 'denied';
}
