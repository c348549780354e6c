import type { ColourKey } from '@phone-shop/domain';

const lightColors = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  fill: '#E9EBEF',
  selectedSegment: '#FFFFFF',
  border: '#E3E6EB',
  text: '#11141A',
  textMuted: '#5F6775',
  accent: '#2450E6',
  onAccent: '#FFFFFF',
  accentSubtle: '#E8EDFE',
  success: '#0B7A48',
  successSubtle: '#E4F2EB',
  caution: '#8A6500',
  cautionSubtle: '#FBF3D5',
  warning: '#B4480A',
  warningSubtle: '#FDEDE1',
  danger: '#C42533',
  dangerSubtle: '#FBE7E9',
  chartNeutral: '#C2C8D3',
  pressed: 'rgba(17, 20, 26, 0.08)',
  scrim: 'rgba(12, 14, 18, 0.5)',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0C0E12',
  surface: '#181B22',
  fill: '#242832',
  selectedSegment: '#3B4150',
  border: '#2A2F3A',
  text: '#F2F4F8',
  textMuted: '#9AA3B2',
  accent: '#86A2FF',
  onAccent: '#0C0E12',
  accentSubtle: '#1E2748',
  success: '#45D08C',
  successSubtle: '#1C322D',
  caution: '#F2CB45',
  cautionSubtle: '#353122',
  warning: '#FF9A52',
  warningSubtle: '#392B24',
  danger: '#FF7580',
  dangerSubtle: '#3A242B',
  chartNeutral: '#4B5262',
  pressed: 'rgba(242, 244, 248, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const themes: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
};

/** Pairs of a foreground and a background colour, each with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  caution: { foreground: 'caution', background: 'cautionSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { control: 12, card: 16, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, row: 64 } as const;

export const ANIMATION_DURATION_MS = 200;

export const typography = {
  display: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  captionMedium: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** The paint of a drawn device. It is the same in both themes. */
export const deviceColors: Record<ColourKey | 'unknown' | 'lens' | 'outline', string> = {
  black: '#2B2E35',
  white: '#F7F7F4',
  grey: '#7C818B',
  silver: '#D5D8DD',
  titanium: '#8F8A81',
  gold: '#E6CFA1',
  blue: '#9BBFE6',
  navy: '#2F4471',
  green: '#B4D6A4',
  purple: '#CDC2EA',
  pink: '#F4CDD3',
  red: '#C4372B',
  orange: '#EE8A45',
  yellow: '#F4E08A',
  cream: '#E9E4D7',
  unknown: '#AEB5C2',
  lens: '#14161B',
  outline: 'rgba(128, 134, 146, 0.45)',
};
