import type { VoiceClip } from '@amberlane/contracts';
import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePlayingClip } from '../../hooks/useTalk';
import { useSpeakerName } from './ClipRow';

/** Names the speaker while a clip plays, except on Talk, whose list already does. Pressing it skips. */
export function SpeakerBar(): ReactElement | null {
  const { clip, skipClip } = usePlayingClip();
  const isFocused = useIsFocused();
  const route = useRoute();
  if (!clip || !isFocused || route.name === 'Talk') return null;
  return <SpeakerButton clip={clip} onPress={skipClip} />;
}

function SpeakerButton({ clip, onPress }: { clip: VoiceClip; onPress(): void }): ReactElement {
  const speakerName = useSpeakerName(clip);
  return (
    <Pressable
      role="button"
      aria-label={`Speaking: ${speakerName}. Skip`}
      onPress={onPress}
      className="mx-gutter mt-2 min-h-target flex-row items-center gap-2.5 rounded-full border-2 border-primary bg-secondary px-4 active:opacity-70"
    >
      <Icon name="volume-high" color="primary" />
      <Text variant="bodyStrong" color="onSecondary" numberOfLines={1} className="flex-1">
        {speakerName}
      </Text>
      <Text variant="captionStrong" color="primary">
        Skip
      </Text>
    </Pressable>
  );
}
