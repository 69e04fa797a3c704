import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANEL_GRADIENT } from '../constants/tokens';
import { ThemeScope } from '../context/ThemeContext';

interface PanelProps extends PropsWithChildren {
  /** Layout classes for the content, such as `gap-3`. */
  className?: string;
}

/** The navy panel above the tab bar that holds a tab's main action. Its content uses the dark palette. */
export function Panel({ className, children }: PanelProps): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <View className="overflow-hidden rounded-t-panel bg-background">
        <LinearGradient colors={PANEL_GRADIENT} style={StyleSheet.absoluteFill} />
        <View className={clsx('px-gutter pb-3 pt-5', className)}>{children}</View>
      </View>
    </ThemeScope>
  );
}
