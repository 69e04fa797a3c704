import { formatClipDuration, getFirstName, type VoiceClip } from '@amberlane/contracts';
import { clsx } from 'clsx';
import { Play, Square } from 'lucide-react';
import type { ReactElement } from 'react';
import { useAccount } from '../hooks/useAccount';
import { useClock } from '../hooks/useClock';
import { usePlaybackState } from '../hooks/useTalk';
import { playbackQueue } from '../services/talk';

export function ClipRow({ clip }: { clip: VoiceClip }): ReactElement {
  const { dispatcher } = useAccount();
  const { formatRelativeTime } = useClock();
  const playback = usePlaybackState();
  const isPlaying = playback.clip?.id === clip.id;
  const Icon = isPlaying ? Square : Play;

  return (
    <button
      type="button"
      onClick={() => (isPlaying ? playbackQueue.skipClip() : playbackQueue.playClipNow(clip))}
      className="flex w-full items-center gap-2.5 rounded-tile px-2 py-1.5 text-left -outline-offset-2 hover:bg-raised active:bg-border"
    >
      <span
        role="img"
        aria-label={isPlaying ? 'Stop' : 'Play'}
        className={clsx(
          'grid size-8 shrink-0 place-items-center rounded-full text-onPrimary',
          isPlaying ? 'bg-primary' : 'bg-text',
        )}
      >
        <Icon className="size-3.5 fill-current" />
      </span>
      <span className="min-w-0 flex-1">
        <span className="block truncate font-bold">
          {clip.senderId === dispatcher.id ? 'You' : getFirstName(clip.senderName)}
        </span>
        {playback.failedClipIds.includes(clip.id) ? (
          <span className="block text-xs text-warning">Not played</span>
        ) : (
          <span className="block truncate text-xs text-muted">{formatRelativeTime(clip.sentAt)}</span>
        )}
      </span>
      <span className="text-caption text-muted tabular-nums">
        {formatClipDuration(isPlaying ? playback.positionMs : clip.durationMs)}
      </span>
    </button>
  );
}
