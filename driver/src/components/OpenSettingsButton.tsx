import type { ReactElement } from 'react';
import { Button } from './Button';
import { useOpenLink } from './useOpenLink';

export function useOpenAppSettings(): () => void {
  return useOpenLink((links) => links.openAppSettings(), "Open your phone's Settings, then Amberlane.");
}

export function OpenSettingsButton(): ReactElement {
  const openAppSettings = useOpenAppSettings();
  return <Button label="Open Settings" onPress={openAppSettings} />;
}
