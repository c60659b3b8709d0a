import type { TextStyle } from 'react-native';

const lightColors = {
  primary: '#4A7C59',
  onPrimary: '#FFFFFF',
  background: '#FAFDF7',
  cardBackground: '#FFFFFF',
  surface: '#F0F5EB',
  tint: '#E8F0DE',
  onTint: '#345635',
  border: 'rgba(74, 124, 89, 0.18)',
  skeleton: '#DFE9D5',
  backdrop: 'rgba(13, 43, 29, 0.5)',

  text: '#0D2B1D',
  textSecondary: '#3D5A42',
  textMuted: '#56705B',

  headerBackground: '#2D4A35',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9DCC8',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  headerInset: 'rgba(0, 0, 0, 0.2)',
  headerInput: '#FFFFFF',

  warning: '#FDF0D0',
  onWarning: '#7A4B00',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  dangerTint: '#FDE8E6',

  chatBackground: '#F3EEE6',
  outgoingMessageBackground: '#DCF8C6',

  // The tokens below are the same in both schemes: they are brand colours or lie over photos.
  accent: '#F2B84B',
  onAccent: '#0D2B1D',
  brand: '#2D4A35',
  onBrand: '#FAFDF7',
  avatar: '#4A7C59',
  photoControl: 'rgba(255, 255, 255, 0.94)',
  onPhotoControl: '#0D2B1D',
  photoBackdrop: '#000000',
  notification: '#B42318',
  onNotification: '#FFFFFF',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  ...lightColors,
  primary: '#8FBF9A',
  onPrimary: '#0D1A12',
  background: '#0D1A12',
  cardBackground: '#1A2E20',
  surface: '#162419',
  tint: '#223A29',
  onTint: '#B9DCC1',
  border: 'rgba(143, 191, 154, 0.2)',
  skeleton: '#223A29',
  backdrop: 'rgba(0, 0, 0, 0.65)',

  text: '#E8F0DE',
  textSecondary: '#BCD2BF',
  textMuted: '#9DB7A2',

  headerBackground: '#162419',
  headerInput: '#223A29',

  warning: '#3A2E12',
  onWarning: '#F5CE7A',
  danger: '#FF9C92',
  onDanger: '#0D1A12',
  dangerTint: '#3D1B18',

  chatBackground: '#0D1A12',
  outgoingMessageBackground: '#24452F',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

/** One family per weight, because Android does not select a runtime font by `fontWeight`. */
export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const typography = {
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extrabold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { badge: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { button: 52, input: 50, chip: 36, touchTarget: 44 } as const;

export const durations = { fast: 150, normal: 220, slow: 300 } as const;

export const shadows = { floating: '0 6px 20px rgba(0, 0, 0, 0.22)' } as const;

/** Upper bound of the system text scale; larger factors break single words across lines. */
export const MAX_FONT_SCALE = 2;

/** Upper bound of the text scale in bars, overlays and screen titles. */
export const COMPACT_FONT_SCALE = 1.35;
