import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { environmentStore } from '../device/environmentStore';

interface ViewfinderProps {
  isTorchOn?: boolean;
  onReady?(): void;
  onError(error: Error): void;
  children: ReactNode;
}

/** Shows `children` as the camera's scene, unless the simulated camera is broken. */
export function Viewfinder({ isTorchOn, onReady, onError, children }: ViewfinderProps): ReactNode {
  const isBroken = useStore(environmentStore, (environment) => environment.isCameraBroken);
  const reportReady = useEffectEvent(() => onReady?.());
  const reportError = useEffectEvent(() => onError(new Error('The simulated camera is broken')));

  useEffect(() => {
    if (isBroken) reportError();
    else reportReady();
  }, [isBroken]);

  return (
    <div className="viewfinder" data-torch={isTorchOn}>
      {!isBroken && children}
    </div>
  );
}
