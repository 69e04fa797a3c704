// tailwind.config.js and scripts/generateIcons.ts load this module in Node, so it has no runtime imports.
import type { TextStyle } from 'react-native';

export const BRAND_COLORS = { gold: '#FFD700', navy: '#0F172A', white: '#FFFFFF' } as const;

const LIGHT_PALETTE = {
  primary: BRAND_COLORS.gold,
  onPrimary: BRAND_COLORS.navy,
  primaryTint: '#F6F0CF',
  /** The strongest color that is readable on `background`. */
  accent: BRAND_COLORS.navy,
  secondary: BRAND_COLORS.navy,
  onSecondary: BRAND_COLORS.white,
  background: '#F4F6FA',
  surface: BRAND_COLORS.white,
  raised: '#EEF2F7',
  border: '#E2E8F0',
  disabled: '#E2E8F0',
  map: '#E2E9F3',
  decoration: '#F6F0CF',
  text: BRAND_COLORS.navy,
  muted: '#556379',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  backdrop: '#020617A6',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  primary: BRAND_COLORS.gold,
  onPrimary: BRAND_COLORS.navy,
  primaryTint: '#FFD70014',
  accent: BRAND_COLORS.gold,
  secondary: '#3D4D66',
  onSecondary: BRAND_COLORS.white,
  background: BRAND_COLORS.navy,
  surface: '#1E293B',
  raised: '#2B394F',
  border: '#334155',
  disabled: '#FFFFFF0F',
  map: BRAND_COLORS.navy,
  decoration: '#162036',
  text: BRAND_COLORS.white,
  muted: '#A9B6C9',
  success: '#86EFAC',
  successTint: '#14382B',
  warning: '#FCD34D',
  warningTint: '#3D3214',
  error: '#FCA5A5',
  errorTint: '#451F28',
  info: '#93C5FD',
  infoTint: '#1B3157',
  backdrop: '#020617CC',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const PANEL_GRADIENT = ['#26344B', BRAND_COLORS.navy] as const;

/** Each pair has a contrast ratio of at least 4.5 in both color schemes. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'raised' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'secondary' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  info: { foreground: 'info', background: 'infoTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

// Each weight is its own family: Android falls back to the system font when `fontWeight` is set.
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

const { medium, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  figureLarge: { fontFamily: extraBold, fontSize: 56, lineHeight: 68, letterSpacing: -1.5 },
  figure: { fontFamily: extraBold, fontSize: 42, lineHeight: 52, letterSpacing: -1 },
  figureSmall: { fontFamily: extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  subtitle: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  button: { fontFamily: extraBold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21 },
  notice: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  noticeStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: 'uppercase' },
  header: {
    fontFamily: extraBold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = { gutter: 20, target: 48, control: 58, header: 64 } as const;

export const RADII = { tile: 14, control: 20, card: 24, hero: 28, panel: 36 } as const;

export const MOTION_DURATION_MS = 200;
