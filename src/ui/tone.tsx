import type { LookupMode } from '@callsign-lookup/core';
import { createContext, useContext, type ReactNode } from 'react';
import { accentColors, colors } from './tokens';

const TONE_COLORS = {
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  onAccent: colors.textOnAccent,
  positive: colors.positive,
  warning: colors.warning,
  error: colors.error,
};

/** The role of a foreground color. `accent` is the color of the enclosing `AccentProvider`. */
export type Tone = keyof typeof TONE_COLORS | 'accent';

const AccentContext = createContext(accentColors.US);

export function AccentProvider({ mode, children }: { mode: LookupMode; children: ReactNode }) {
  return <AccentContext value={accentColors[mode]}>{children}</AccentContext>;
}

export function useToneColor(tone: Tone): string {
  const accentColor = useContext(AccentContext);
  return tone === 'accent' ? accentColor : TONE_COLORS[tone];
}
