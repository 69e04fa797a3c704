import clsx from 'clsx';
import { type ReactElement, useEffect, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon, type IconName } from '../../components/Icon';
import { ToneView } from '../../components/ToneView';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { type Tone, TONES } from '../../constants/tokens';
import { type PressMode, type PushToTalkControls, useActiveRecording } from '../../hooks/usePushToTalk';

// Larger than the drift of a thumb on a bumpy road.
const CANCEL_DISTANCE = 90;
const LEVEL_INTERVAL_MS = 150;

const APPEARANCES: Record<PressMode | 'disabled', { icon: IconName; tone: Tone }> = {
  idle: { icon: 'mic', tone: 'primary' },
  held: { icon: 'radio', tone: 'primary' },
  locked: { icon: 'send', tone: 'primary' },
  cancelling: { icon: 'trash', tone: 'error' },
  disabled: { icon: 'mic-off', tone: 'neutral' },
};

interface TalkButtonProps {
  controls: PushToTalkControls;
  isDisabled: boolean;
}

/** Uses responder props, because a Pressable ends its press when the touch leaves its bounds. */
export function TalkButton({ controls, isDisabled }: TalkButtonProps): ReactElement {
  const { mode, startPress, setCancelling, releasePress, cancelPress } = controls;
  const isShortScreen = useIsShortScreen();
  const touchOrigin = useRef({ pageX: 0, pageY: 0 });
  const { icon, tone } = APPEARANCES[isDisabled ? 'disabled' : mode];

  function handleTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchOrigin.current = { pageX, pageY };
    if (mode === 'idle') startPress('held');
  }

  function handleTouchMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const origin = touchOrigin.current;
    setCancelling(Math.hypot(pageX - origin.pageX, pageY - origin.pageY) > CANCEL_DISTANCE);
  }

  // A screen reader cannot hold, so its double tap starts a locked recording and the next one sends it.
  function handleActivate(): void {
    if (mode !== 'idle') releasePress();
    else if (!isDisabled) startPress('locked');
  }

  return (
    <View
      accessible
      role="button"
      aria-label={mode === 'locked' ? 'Send recording' : 'Hold to talk'}
      aria-disabled={isDisabled}
      accessibilityHint={mode === 'idle' ? 'Double tap to record, and again to send' : undefined}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={handleActivate}
      onAccessibilityTap={handleActivate}
      onStartShouldSetResponder={() => !isDisabled}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleTouchStart}
      onResponderMove={handleTouchMove}
      onResponderRelease={releasePress}
      onResponderTerminate={cancelPress}
      className={clsx('p-3', isShortScreen ? 'size-[120px]' : 'size-[152px]')}
    >
      <LevelRing tone={tone} />
      <ToneView tone={tone} className="pointer-events-none flex-1 items-center justify-center rounded-full">
        <Icon name={icon} size={isShortScreen ? 44 : 56} color={TONES[tone].foreground} />
      </ToneView>
    </View>
  );
}

/** A halo that grows with the microphone level, without re-rendering. */
function LevelRing({ tone }: { tone: Tone }): ReactElement {
  const recording = useActiveRecording();
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + 0.2 * level.get() }] }));

  useEffect(() => {
    if (!recording || isMotionReduced) return;
    const timer = setInterval(() => {
      level.set(withTiming(recording.getInputLevel(), { duration: LEVEL_INTERVAL_MS }));
    }, LEVEL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      level.set(0);
    };
  }, [recording, isMotionReduced, level]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <ToneView tone={tone} className="flex-1 rounded-full opacity-20" />
    </Animated.View>
  );
}
