import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { type ColorScheme, FONT_FAMILIES, PALETTES } from './tokens';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme(scheme: ColorScheme, isMotionReduced: boolean): MD3Theme {
  const palette = PALETTES[scheme];
  return {
    // Importing MD3DarkTheme would bundle all of Paper, because its Babel plugin does not map that name.
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: PAPER_FONTS,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...DefaultTheme.colors,
      // Paper draws spinners and progress bars in `primary`, and gold is invisible on white.
      primary: palette.accent,
      onPrimary: palette.background,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.border,
      onSurfaceVariant: palette.muted,
      inverseSurface: palette.secondary,
      inverseOnSurface: palette.onSecondary,
      inversePrimary: palette.primary,
      outline: palette.border,
      outlineVariant: palette.border,
      error: palette.error,
      backdrop: palette.backdrop,
      elevation: { ...DefaultTheme.colors.elevation, level3: palette.surface },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): NavigationTheme {
  const palette = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.border,
      notification: palette.primary,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.extraBold, fontWeight: 'normal' },
    },
  };
}
