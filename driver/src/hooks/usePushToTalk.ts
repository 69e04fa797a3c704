import type { ActiveRecording, PressOutcome } from '@amberlane/contracts/talk';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../context/ServicesContext';

const OUTCOME_DISPLAY_MS = 3000;

/** `cancelling`: held, but moved far enough to cancel. `locked`: recording without holding. */
export type PressMode = 'idle' | 'held' | 'cancelling' | 'locked';

export interface PushToTalkControls {
  mode: PressMode;
  /** The outcome of the latest press, for a few seconds after it. */
  outcome: PressOutcome | null;
  startPress(mode: 'held' | 'locked'): void;
  setCancelling(isCancelling: boolean): void;
  /** Sends the clip, unless the mode is `cancelling`. */
  releasePress(): void;
  cancelPress(): void;
}

export function useActiveRecording(): ActiveRecording | null {
  return useStore(useAccount().talk.pushToTalk.store, (state) => state.recording);
}

export function usePushToTalk(): PushToTalkControls {
  const { adapters, talk } = useAccount();
  const { pushToTalk } = talk;
  const isPressed = useStore(pushToTalk.store, (state) => state.isPressed);
  const [pressMode, setPressMode] = useState<PressMode>('idle');
  const [outcome, setOutcome] = useState<PressOutcome | null>(null);
  const mode = isPressed ? pressMode : 'idle';

  useEffect(() => {
    if (outcome === null) return;
    const timer = setTimeout(() => setOutcome(null), OUTCOME_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return {
    mode,
    outcome,
    startPress(nextMode) {
      setPressMode(nextMode);
      setOutcome(null);
      void pushToTalk.startPress().then(setOutcome);
    },
    setCancelling(isCancelling) {
      if (mode !== (isCancelling ? 'held' : 'cancelling')) return;
      adapters.haptics.play('selection');
      setPressMode(isCancelling ? 'cancelling' : 'held');
    },
    releasePress: mode === 'cancelling' ? pushToTalk.cancelPress : pushToTalk.releasePress,
    cancelPress: pushToTalk.cancelPress,
  };
}
