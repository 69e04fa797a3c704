import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

const TRACK_STYLE = { height: 6, borderRadius: 3 };

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers only. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps): ReactElement {
  return (
    <View style={TRACK_STYLE}>
      <PaperProgressBar aria-label={label} progress={progress} style={TRACK_STYLE} />
    </View>
  );
}
