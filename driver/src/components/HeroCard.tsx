import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANEL_GRADIENT } from '../constants/tokens';
import { ThemeScope } from '../context/ThemeContext';

interface HeroCardProps extends PropsWithChildren {
  /** Layout classes for the content, such as `gap-3`. */
  className?: string;
}

/** A navy card for a screen's headline figures. Its content uses the dark palette. */
export function HeroCard({ className, children }: HeroCardProps): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <View className="overflow-hidden rounded-hero border border-raised bg-background">
        <LinearGradient
          colors={PANEL_GRADIENT}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute -right-12 -top-20 size-48 rounded-full bg-primary-tint" />
        <View className={clsx('p-5', className)}>{children}</View>
      </View>
    </ThemeScope>
  );
}
