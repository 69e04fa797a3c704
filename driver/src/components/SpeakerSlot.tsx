import type { VoiceClip } from '@amberlane/contracts';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { usePlayingClip, useSpeakerName } from '../hooks/useTalk';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * The flexible part of a header row. While a clip plays, the speaker bar replaces `children`,
 * so that no content moves under the driver's finger.
 */
export function SpeakerSlot({ children }: PropsWithChildren): ReactElement {
  const { clip, skipClip } = usePlayingClip();
  const isFocused = useIsFocused();
  return (
    <View className="flex-1">
      {clip && isFocused ? <SpeakerBar clip={clip} onSkip={skipClip} /> : children}
    </View>
  );
}

function SpeakerBar({ clip, onSkip }: { clip: VoiceClip; onSkip(): void }): ReactElement {
  const speakerName = useSpeakerName(clip);
  return (
    <Pressable
      role="button"
      aria-label={`Speaking: ${speakerName}. Skip`}
      onPress={() => onSkip()}
      className="min-h-target flex-row items-center gap-2 rounded-full border-2 border-primary bg-secondary px-3.5 active:opacity-70"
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
