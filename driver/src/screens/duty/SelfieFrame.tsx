import { clsx } from 'clsx';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import type { ColorName } from '../../constants/tokens';
import { useColors } from '../../context/ThemeContext';
import type { FaceCheckState } from '../../hooks/useFaceCheck';

const RING_RADIUS = 48.5;
const RING_CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const ROTATION_DURATION_MS = 1400;
const REPEAT_FOREVER = -1;

/** Clips `children` to a circle, inside a ring that shows the progress or outcome of `state`. */
export function SelfieFrame({ state, children }: PropsWithChildren<{ state: FaceCheckState }>): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <View className={clsx('p-4', isShortScreen ? 'size-56' : 'size-72')}>
      <Arc fraction={1} color={state.phase === 'failed' ? 'error' : 'border'} />
      {state.phase === 'uploading' && <Arc fraction={state.progress} color="primary" />}
      {state.phase === 'pending' && <RotatingArc />}
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-raised">
        {children}
      </View>
    </View>
  );
}

function Arc({ fraction, color }: { fraction: number; color: ColorName }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors[color]}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_CIRCUMFERENCE, RING_CIRCUMFERENCE]}
          transform="rotate(-90)"
        />
      </Svg>
    </View>
  );
}

function RotatingArc(): ReactElement {
  const angle = useSharedValue(0);
  useEffect(() => {
    const rotation = withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear });
    angle.set(withRepeat(rotation, REPEAT_FOREVER));
  }, [angle]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Arc fraction={1 / 3} color="primary" />
    </Animated.View>
  );
}
