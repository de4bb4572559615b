import type { LookupMode } from '@callsign-lookup/core';
import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0A0C0F',
  panel: '#12161B',
  raised: '#1B2128',
  border: '#28313A',
  controlBorder: '#62707E',
  scrim: '#000000B3',
  text: '#E9EEF3',
  textSecondary: '#AEB9C5',
  textMuted: '#8F9CAA',
  textOnAccent: '#0A0C0F',
  positive: '#62D98F',
  warning: '#F3CF55',
  error: '#FF8A80',
} as const;

export const accentColors: Record<LookupMode, string> = { US: '#FFB340', DX: '#4FD6EB' };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const BORDER_RADIUS = 6;
export const BORDER_WIDTH = 1;
export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 680;
export const ICON_SIZE = 20;

/** The system text size enlarges a font up to this size. */
export const MAX_SCALED_FONT_SIZE = 44;

export const fontFamilies = {
  system: 'System',
  mono: 'GeistMono-Medium',
  monoBold: 'GeistMono-Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.monoBold, fontSize: 40, lineHeight: 48 },
  figure: { fontFamily: fontFamilies.monoBold, fontSize: 24, lineHeight: 30 },
  callsign: { fontFamily: fontFamilies.monoBold, fontSize: 18, lineHeight: 24 },
  mono: { fontFamily: fontFamilies.mono, fontSize: 15, lineHeight: 22 },
  monoSmall: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 17 },
  label: {
    fontFamily: fontFamilies.mono,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  title: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export function getMaxFontSizeMultiplier(fontSize: number): number {
  return Math.max(1, MAX_SCALED_FONT_SIZE / fontSize);
}

/** Returns `color` (`#RRGGBB`) at 12% opacity, as the background of text in that color. */
export function getTintColor(color: string): string {
  return `${color}1F`;
}
