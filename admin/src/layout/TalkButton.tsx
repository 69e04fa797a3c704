import { formatClipDuration } from '@amberlane/contracts';
import type { ActiveRecording } from '@amberlane/contracts/talk';
import { clsx } from 'clsx';
import { Mic, MicOff } from 'lucide-react';
import { type KeyboardEvent, type PointerEvent, type ReactElement, useEffect, useState } from 'react';
import { TONE_CLASSES } from '../components/Chip';
import { usePushToTalkState } from '../hooks/useTalk';
import { pushToTalk, startPress } from '../services/talk';

const METER_INTERVAL_MS = 100;
const TALK_KEYS = [' ', 'Enter'];

const APPEARANCES = {
  disconnected: { label: 'Connecting…', icon: MicOff, className: TONE_CLASSES.neutral },
  idle: { label: 'Hold to talk', icon: Mic, className: TONE_CLASSES.primary },
  starting: { label: 'Wait…', icon: Mic, className: 'bg-text text-onPrimary' },
  recording: { label: 'Speak', icon: Mic, className: 'bg-text text-onPrimary ring-4 ring-primary' },
  cancelling: { label: 'Release to cancel', icon: MicOff, className: TONE_CLASSES.error },
};

function RecordingMeter({ recording }: { recording: ActiveRecording }): ReactElement {
  const [{ elapsedMs, level }, setSample] = useState({ elapsedMs: 0, level: 0 });

  useEffect(() => {
    const timer = setInterval(
      () => setSample({ elapsedMs: Date.now() - recording.startedAtMs, level: recording.getInputLevel() }),
      METER_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [recording]);

  return (
    <>
      <span role="timer" className="tabular-nums">
        {formatClipDuration(elapsedMs - (elapsedMs % 1000))}
      </span>
      <span
        className="absolute inset-x-5 bottom-1.5 h-1 rounded-full bg-onPrimary motion-safe:transition"
        style={{ scale: `${level} 1` }}
      />
    </>
  );
}

function isPointerInside({ currentTarget, clientX, clientY }: PointerEvent): boolean {
  return currentTarget.contains(document.elementFromPoint(clientX, clientY));
}

export function TalkButton({ isConnected }: { isConnected: boolean }): ReactElement {
  const { isPressed, recording } = usePushToTalkState();
  const [isCancelling, setIsCancelling] = useState(false);

  function getPhase(): keyof typeof APPEARANCES {
    if (!isPressed) return isConnected ? 'idle' : 'disconnected';
    if (isCancelling) return 'cancelling';
    return recording ? 'recording' : 'starting';
  }
  const phase = getPhase();
  const { label, icon: Icon, className } = APPEARANCES[phase];

  function handlePointerDown(event: PointerEvent): void {
    if (event.button !== 0 || phase !== 'idle') return;
    event.currentTarget.setPointerCapture(event.pointerId);
    void startPress();
  }

  function handleKeyDown({ key, repeat }: KeyboardEvent): void {
    if (key === 'Escape') pushToTalk.cancelPress();
    if (TALK_KEYS.includes(key) && !repeat && phase === 'idle') void startPress();
  }

  return (
    <button
      type="button"
      aria-disabled={phase === 'disconnected'}
      title="Hold the button or the space bar. Slide away or press Esc to cancel."
      onPointerDown={handlePointerDown}
      onPointerMove={(event) => setIsCancelling(isPressed && !isPointerInside(event))}
      onPointerUp={(event) => (isPointerInside(event) ? pushToTalk.releasePress() : pushToTalk.cancelPress())}
      onPointerCancel={pushToTalk.cancelPress}
      onLostPointerCapture={() => setIsCancelling(false)}
      onKeyDown={handleKeyDown}
      onKeyUp={({ key }) => TALK_KEYS.includes(key) && pushToTalk.releasePress()}
      onBlur={pushToTalk.cancelPress}
      // A long touch would open the context menu.
      onContextMenu={(event) => event.preventDefault()}
      className={clsx(
        'relative flex h-14 touch-none items-center justify-center gap-2 rounded-control text-base font-extrabold select-none',
        className,
      )}
    >
      <Icon className="size-5" />
      {label}
      {phase === 'recording' && recording && <RecordingMeter recording={recording} />}
    </button>
  );
}
