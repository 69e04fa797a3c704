import {
  formatClipDuration,
  formatRelativeDate,
  formatTime,
  getLocalDate,
  type VoiceClip,
} from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { ToneView } from '../../components/ToneView';
import { useToday } from '../../hooks/useClock';
import { useSalon } from '../../hooks/useProfile';
import { useClipPlayback, useSpeakerName } from '../../hooks/useTalk';

function useSentTime(clip: VoiceClip): string {
  const { timeZone } = useSalon();
  const today = useToday();
  const date = getLocalDate(clip.sentAt, timeZone);
  const time = formatTime(clip.sentAt, timeZone);
  return date === today ? time : `${formatRelativeDate(date, today)}, ${time}`;
}

/** The whole card is the play button, so that it is easy to hit in a dashboard mount. */
export function ClipRow({ clip }: { clip: VoiceClip }): ReactElement {
  const { positionMs, hasFailed, isUnplayed, togglePlayback } = useClipPlayback(clip);
  const speakerName = useSpeakerName(clip);
  const sentTime = useSentTime(clip);
  const duration = formatClipDuration(clip.durationMs);
  const isPlaying = positionMs !== null;
  const playedPercent = Math.min(100, (100 * (positionMs ?? 0)) / clip.durationMs);

  return (
    <Card
      label={`${isPlaying ? 'Stop' : 'Play'} ${isUnplayed ? 'new clip' : 'clip'} from ${speakerName}, ${sentTime}, ${duration}`}
      onPress={togglePlayback}
      className="flex-row items-center gap-3"
    >
      <ToneView
        tone={isPlaying ? 'primary' : 'neutral'}
        className="-my-1 size-target items-center justify-center rounded-full"
      >
        <Icon name={isPlaying ? 'stop' : 'play'} color={isPlaying ? 'onPrimary' : 'text'} />
      </ToneView>
      <View className="-my-1 flex-1 gap-0.5">
        <View className="min-h-[26px] flex-row items-center gap-2">
          <Text variant="row" numberOfLines={1} className="shrink">
            {speakerName}
          </Text>
          <View className="grow flex-row">{isUnplayed && <StatusChip tone="primary" label="New" />}</View>
          <Text variant="caption" color="muted" className="shrink-0">
            {sentTime}
          </Text>
        </View>
        <View className="flex-row items-center gap-3">
          {hasFailed ? (
            <Text variant="captionStrong" color="error" className="flex-1">
              Could not play. Tap to retry.
            </Text>
          ) : (
            <View className="h-1.5 flex-1 rounded-full bg-border">
              <View className="h-1.5 rounded-full bg-accent" style={{ width: `${playedPercent}%` }} />
            </View>
          )}
          <Text variant="caption" color="muted">
            {duration}
          </Text>
        </View>
      </View>
    </Card>
  );
}
