import type { PropsWithChildren, ReactElement } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useOpenLink } from './useOpenLink';

export function useOpenAppSettings(): () => void {
  return useOpenLink((links) => links.openAppSettings(), "Open your phone's Settings, then Amberlane.");
}

export function OpenSettingsButton(): ReactElement {
  const openAppSettings = useOpenAppSettings();
  return <Button label="Open Settings" icon="settings" onPress={openAppSettings} />;
}

interface PermissionDeniedStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a denied permission and links to Settings. `children` are further buttons. */
export function PermissionDeniedState({ children, ...stateProps }: PermissionDeniedStateProps): ReactElement {
  return (
    <EmptyState tone="warning" {...stateProps}>
      <OpenSettingsButton />
      {children}
    </EmptyState>
  );
}
