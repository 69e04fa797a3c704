import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { type Tone, TONES } from '../constants/tokens';
import { useColors } from '../context/ThemeContext';

/** A View with the background of `tone`. Draw its content in `TONES[tone].foreground`. */
export function ToneView({ tone, style, ...viewProps }: ViewProps & { tone: Tone }): ReactElement {
  const colors = useColors();
  return <View style={[{ backgroundColor: colors[TONES[tone].background] }, style]} {...viewProps} />;
}
