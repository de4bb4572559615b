import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useCountryTable } from '../prefix/useCountryTable';
import { describeTypedCallsign } from './describeTypedCallsign';
import { useDebouncedValue } from './useDebouncedValue';

const NO_BREAK_SPACE = '\u00A0';

/** The entity, continent and zones of the text being typed, or `fallback` while its prefix says nothing. */
export function PrefixReadout({ text, fallback }: { text: string; fallback: ReactNode }) {
  const description = describeTypedCallsign(text, useCountryTable());
  const accessibleLabel =
    description &&
    [description.title, ...description.details, description.caption].filter(Boolean).join(', ');
  useAnnouncement(useDebouncedValue(accessibleLabel));
  if (!description || !accessibleLabel) return fallback;

  const { flag, title, details, caption } = description;
  return (
    <View accessible role="img" aria-label={accessibleLabel} testID="prefix-readout" style={layout.row}>
      {Boolean(flag) && <AppText variant="figure">{flag}</AppText>}
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="monoSmall" tone="accent">
          {details.map((detail) => detail.replace(/ (?=\d)/, NO_BREAK_SPACE)).join(' · ')}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}
