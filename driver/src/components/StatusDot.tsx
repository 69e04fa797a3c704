import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { ColorName } from '../constants/tokens';
import { useColors } from '../context/ThemeContext';
import { usePulse } from './usePulse';

const DOT_STYLE = { width: 8, height: 8, borderRadius: 4 };

interface StatusDotProps {
  color: ColorName;
  isPulsing?: boolean;
}

export function StatusDot({ color, isPulsing = false }: StatusDotProps): ReactElement {
  const backgroundColor = useColors()[color];
  return (
    <View style={[DOT_STYLE, { backgroundColor }]}>
      {isPulsing && <PulseRing backgroundColor={backgroundColor} />}
    </View>
  );
}

function PulseRing({ backgroundColor }: { backgroundColor: string }): ReactElement {
  const progress = usePulse();
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + progress.get() }] }));
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, DOT_STYLE, { backgroundColor, opacity: 0.25 }, animatedStyle]}
    />
  );
}
