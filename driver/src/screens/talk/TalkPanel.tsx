import { ERROR_MESSAGES, formatClipDuration } from '@amberlane/contracts';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CallOfficeIconButton } from '../../components/CallOfficeButton';
import { IconButton } from '../../components/IconButton';
import { LiveRegion } from '../../components/LiveRegion';
import { OpenSettingsButton } from '../../components/OpenSettingsButton';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useClockValue } from '../../hooks/useClock';
import { type Permission, usePermission } from '../../hooks/usePermission';
import { type PushToTalkControls, useActiveRecording, usePushToTalk } from '../../hooks/usePushToTalk';
import { useIsChannelConnected } from '../../hooks/useTalk';
import { TalkButton } from './TalkButton';

const TIMER_INTERVAL_MS = 250;

const PRESS_HINTS = {
  held: 'Slide away to cancel',
  cancelling: 'Release to cancel',
  locked: 'Tap to send',
};

const IDLE_HINTS = {
  recorded: 'Hold to talk',
  cancelled: 'Cancelled. Nothing was sent.',
  too_short: ERROR_MESSAGES.clip_too_short,
  failed: 'Could not record. Try again.',
};

export function TalkPanel(): ReactElement {
  const controls = usePushToTalk();
  const permission = usePermission('audioRecorder');
  const isConnected = useIsChannelConnected();
  const { mode, cancelPress } = controls;
  // A recording continues when the connection drops: its clip is kept for a retry.
  const isDisabled = mode === 'idle' && !(isConnected && permission.status === 'granted');

  useFocusEffect(useCallback(() => cancelPress, [cancelPress]));

  return (
    <Panel className="gap-2.5">
      <View className="-mt-1 flex-row items-center">
        {mode === 'idle' ? (
          <SideAction caption="Call office">
            <CallOfficeIconButton hasDoubleTapGuard />
          </SideAction>
        ) : (
          <SideAction caption="Cancel">
            <IconButton icon="close" label="Cancel recording" onPress={cancelPress} />
          </SideAction>
        )}
        <TalkButton controls={controls} isDisabled={isDisabled} />
        <SideAction caption="Hands-free">
          <IconButton
            icon="lock-closed-outline"
            label="Record without holding"
            isDisabled={isDisabled || mode !== 'idle'}
            onPress={() => controls.startPress('locked')}
          />
        </SideAction>
      </View>
      {permission.status === 'denied' || permission.status === 'undetermined' ? (
        <MicrophonePrompt permission={permission} />
      ) : (
        <PressHint controls={controls} isConnected={isConnected} />
      )}
    </Panel>
  );
}

function SideAction({ caption, children }: { caption: string; children: ReactElement }): ReactElement {
  return (
    <View className="flex-1 items-center gap-1 pt-5">
      {children}
      <Text aria-hidden variant="chip" color="muted" className="text-center">
        {caption}
      </Text>
    </View>
  );
}

function MicrophonePrompt({ permission }: { permission: Permission }): ReactElement {
  const isDenied = permission.status === 'denied';
  return (
    <>
      <Text variant="bodyStrong" className="text-center">
        {isDenied ? 'Microphone is off. You can still listen.' : 'Allow the microphone to talk.'}
      </Text>
      {isDenied ? (
        <OpenSettingsButton />
      ) : (
        <Button label="Allow microphone" icon="mic" onPress={permission.requestPermission} />
      )}
    </>
  );
}

function PressHint({
  controls,
  isConnected,
}: {
  controls: PushToTalkControls;
  isConnected: boolean;
}): ReactElement {
  const { mode, outcome } = controls;
  const recording = useActiveRecording();

  if (mode === 'idle') {
    const hasProblem = outcome === 'too_short' || outcome === 'failed';
    const hint = isConnected ? IDLE_HINTS[outcome ?? 'recorded'] : 'Talk needs a connection';
    return (
      <LiveRegion announcement={hint}>
        <Text variant="bodyStrong" color={hasProblem ? 'warning' : 'text'} className="text-center">
          {hint}
        </Text>
      </LiveRegion>
    );
  }
  return (
    <View className="flex-row justify-center gap-2">
      {recording && <RecordingTimer startedAtMs={recording.startedAtMs} />}
      <Text variant="bodyStrong" color={mode === 'cancelling' ? 'error' : 'text'}>
        {recording ? PRESS_HINTS[mode] : 'Opening the microphone…'}
      </Text>
    </View>
  );
}

function RecordingTimer({ startedAtMs }: { startedAtMs: number }): ReactElement {
  const secondCount = useClockValue(() => Math.floor((Date.now() - startedAtMs) / 1000), TIMER_INTERVAL_MS);
  return (
    <Text role="timer" variant="bodyStrong" color="primary" className="min-w-10">
      {formatClipDuration(secondCount * 1000)}
    </Text>
  );
}
