import type { VoiceClip } from '@amberlane/contracts';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { usePlayingClip } from '../../hooks/useTalk';
import { useSpeakerName } from './ClipRow';

const styles = StyleSheet.create({
  // The side offsets leave the header's buttons uncovered.
  overlay: { position: 'absolute', left: 76, right: 76, marginTop: 8 },
});

/** Names the speaker above any screen while a clip plays. Pressing it skips the clip. */
export function SpeakerBar(): ReactElement | null {
  const { clip, skipClip } = usePlayingClip();
  const insets = useSafeAreaInsets();
  if (!clip) return null;

  return (
    <View style={[styles.overlay, { top: insets.top }]}>
      <SpeakerButton clip={clip} onPress={skipClip} />
    </View>
  );
}

function SpeakerButton({ clip, onPress }: { clip: VoiceClip; onPress(): void }): ReactElement {
  const speakerName = useSpeakerName(clip);
  return (
    <Pressable
      role="button"
      aria-label={`Speaking: ${speakerName}. Skip`}
      onPress={onPress}
      className="min-h-target flex-row items-center gap-2.5 rounded-full border-2 border-primary bg-secondary px-4 active:opacity-70"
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
