import type { LookupMode } from '@callsign-lookup/core';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { accentColors, colors } from './tokens';

const toneStyles = StyleSheet.create({
  primary: { color: colors.text },
  secondary: { color: colors.textSecondary },
  muted: { color: colors.textMuted },
  onAccent: { color: colors.textOnAccent },
  positive: { color: colors.positive },
  warning: { color: colors.warning },
  error: { color: colors.error },
  US: { color: accentColors.US },
  DX: { color: accentColors.DX },
});

/** The role of a foreground color. `accent` is the color of the enclosing `AccentProvider`. */
export type Tone = keyof typeof toneStyles | 'accent';

const AccentContext = createContext<LookupMode>('US');

export function AccentProvider({ mode, children }: { mode: LookupMode; children: ReactNode }) {
  return <AccentContext value={mode}>{children}</AccentContext>;
}

export function useToneStyle(tone: Tone): { color: string } {
  const mode = useContext(AccentContext);
  return toneStyles[tone === 'accent' ? mode : tone];
}

export function useToneColor(tone: Tone): string {
  return useToneStyle(tone).color;
}
