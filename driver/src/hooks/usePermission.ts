import { useCallback, useEffect, useState } from 'react';
import type { PermissionStatus } from '../adapters/types';
import { useAdapters } from '../context/ServicesContext';

export interface Permission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission(): Promise<void>;
}

/**
 * Reads a system setting on mount and whenever the app returns to the foreground, for example from
 * Settings. `readSetting` must keep its identity between renders.
 */
export function useSystemSetting<Value>(
  readSetting: () => Promise<Value>,
): [Value | undefined, (value: Value) => void] {
  const { appLifecycle } = useAdapters();
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    void readSetting().then(setValue);
    return appLifecycle.subscribe((isActive) => isActive && void readSetting().then(setValue));
  }, [appLifecycle, readSetting]);
  return [value, setValue];
}

export function usePermission(adapterName: 'camera' | 'audioRecorder'): Permission {
  const adapter = useAdapters()[adapterName];
  const [status, setStatus] = useSystemSetting(adapter.getPermission);
  const requestPermission = useCallback(
    () => adapter.requestPermission().then(setStatus),
    [adapter, setStatus],
  );
  return { status, requestPermission };
}
