import Ionicons from '@expo/vector-icons/Ionicons';
import { vars } from 'nativewind';
import {
  type ComponentProps,
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
} from 'react';
import { useColorScheme, View } from 'react-native';
import { type MD3Theme, PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { createPaperTheme } from '../constants/themes';
import { type ColorScheme, type Palette, PALETTES } from '../constants/tokens';

const ColorSchemeContext = createContext<ColorScheme>('light');

const COLOR_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} />
  ),
};

/** Returns the color scheme of the nearest ThemeScope. */
export function useScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

/** Returns the palette of the nearest ThemeScope, for props that accept no class name. */
export function useColors(): Palette {
  return PALETTES[useScheme()];
}

function usePaperTheme(scheme: ColorScheme): MD3Theme {
  const isMotionReduced = useReducedMotion();
  return useMemo(() => createPaperTheme(scheme, isMotionReduced), [scheme, isMotionReduced]);
}

interface ThemeScopeProps extends PropsWithChildren {
  scheme: ColorScheme;
  className?: string;
}

/** A View whose subtree uses `scheme` in color classes, useColors and Paper components. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps): ReactElement {
  const paperTheme = usePaperTheme(scheme);
  return (
    <ColorSchemeContext value={scheme}>
      <PaperThemeProvider theme={paperTheme}>
        <View className={className} style={COLOR_VARIABLES[scheme]}>
          {children}
        </View>
      </PaperThemeProvider>
    </ColorSchemeContext>
  );
}

/** Applies the system's color scheme and hosts Paper's portals. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paperTheme = usePaperTheme(scheme);
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeScope>
  );
}
