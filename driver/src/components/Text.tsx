import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, TYPOGRAPHY } from '../constants/tokens';
import { useColors } from '../context/ThemeContext';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Titles and figures are already large, so the system text size enlarges them less. */
export function getMaxFontScale(variant: TextVariant): number {
  return TYPOGRAPHY[variant].fontSize >= TYPOGRAPHY.subtitle.fontSize ? 1.1 : 1.5;
}

/** `variant` and `color` set the typography. Use `className` for layout only. */
export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
