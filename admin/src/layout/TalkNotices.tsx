import { ERROR_MESSAGES, formatClipDuration, formatCount } from '@amberlane/contracts';
import type { PressOutcome } from '@amberlane/contracts/talk';
import { clsx } from 'clsx';
import { Volume2 } from 'lucide-react';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Button } from '../components/Button';
import { type Tone, TONE_CLASSES } from '../components/Chip';
import { usePlaybackState, useTalkState } from '../hooks/useTalk';
import { useUnloadWarning } from '../hooks/useUnloadWarning';
import { clearPressResult, playMissedClips, removeUnsentClip, sendClip } from '../services/talk';

const OUTCOME_DISPLAY_MS = 4000;

const OUTCOME_MESSAGES: Record<Exclude<PressOutcome, 'recorded'>, string> = {
  cancelled: 'Cancelled. Nothing was sent.',
  too_short: ERROR_MESSAGES.clip_too_short,
  failed: 'The recording failed. Try again.',
};

const MICROPHONE_MESSAGES = {
  blocked: "The microphone is blocked. Allow it from the icon in the browser's address bar.",
  unavailable: 'No microphone is available. Connect one, and open this page over HTTPS.',
};

function TalkNotice({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return (
    <div
      className={clsx(
        'flex flex-wrap items-center gap-1.5 rounded-tile px-3 py-2 text-caption',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </div>
  );
}

export function TalkNotices(): ReactElement {
  const { unplayedClips, unsentClipsById, lastPressOutcome, microphoneProblem } = useTalkState();
  const { failedClipIds } = usePlaybackState();
  // Browsers refuse to play sound until the user has clicked or typed in the page.
  const missedClips = unplayedClips.filter(({ id }) => failedClipIds.includes(id));
  const unsentClips = Object.values(unsentClipsById);
  const outcome = microphoneProblem || lastPressOutcome === 'recorded' ? null : lastPressOutcome;
  useUnloadWarning(unsentClips.length > 0);

  useEffect(() => {
    if (!outcome) return;
    const timer = setTimeout(clearPressResult, OUTCOME_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  return (
    <div
      aria-live="polite"
      className="col-span-full max-h-56 space-y-1.5 overflow-y-auto empty:absolute max-lg:order-first"
    >
      {missedClips.length > 0 && (
        <TalkNotice tone="warning">
          <p className="grow">{formatCount(missedClips.length, 'clip')} could not play automatically.</p>
          <Button size="small" icon={Volume2} onClick={() => playMissedClips(missedClips)}>
            Listen now
          </Button>
        </TalkNotice>
      )}
      {unsentClips.map((clip) =>
        clip.status === 'sending' ? (
          <TalkNotice key={clip.id} tone="neutral">
            Sending…
          </TalkNotice>
        ) : (
          <TalkNotice key={clip.id} tone="error">
            <p className="grow">Your {formatClipDuration(clip.durationMs)} clip was not sent.</p>
            <Button size="small" onClick={() => sendClip(clip)}>
              Retry
            </Button>
            <Button size="small" onClick={() => removeUnsentClip(clip)}>
              Discard
            </Button>
          </TalkNotice>
        ),
      )}
      {microphoneProblem && <TalkNotice tone="error">{MICROPHONE_MESSAGES[microphoneProblem]}</TalkNotice>}
      {outcome && <TalkNotice tone="neutral">{OUTCOME_MESSAGES[outcome]}</TalkNotice>}
    </div>
  );
}
