import { useEffect, useState } from 'react';
import type { DevState, FaceResult } from '../../common/devApi';
import { fetchUnrestricted } from '../device/airplaneMode';
import { previewConfig } from '../previewConfig';

const POLL_INTERVAL_MS = 2000;

async function requestDevState(path: string, method = 'GET'): Promise<DevState | null> {
  const response = await fetchUnrestricted(`${previewConfig.apiUrl}/dev${path}`, { method }).catch(
    () => null,
  );
  return response?.ok ? ((await response.json()) as DevState) : null;
}

export interface DevStateHandle {
  /** Null while the development server is unreachable. */
  devState: DevState | null;
  setFaceResult(faceResult: FaceResult): void;
}

export function useDevState(): DevStateHandle {
  const [devState, setDevState] = useState<DevState | null>(null);

  useEffect(() => {
    const refreshState = (): void => void requestDevState('/state').then(setDevState);
    refreshState();
    const timer = setInterval(refreshState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    devState,
    setFaceResult: (faceResult) =>
      void requestDevState(`/face-result/${faceResult}`, 'PUT').then(setDevState),
  };
}
