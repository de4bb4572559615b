import { resolvePartialCallsign } from '@callsign-lookup/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { joinDetails } from '../../ui/text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useCountryTable } from '../prefix/useCountryTable';
import { describeTypedCallsign } from './describeTypedCallsign';
import { useDebouncedValue } from './useDebouncedValue';

/** Rendered invisibly while `text` has no description, to load the data, views and fonts before the first keystroke. */
const PLACEHOLDER_PREFIX = 'K';

/** The entity, continent and zones of the text being typed, or `fallback` while its prefix is unresolved. */
export function PrefixReadout({ text, fallback }: { text: string; fallback: ReactNode }) {
  const countryTable = useCountryTable();
  const describePrefix = (prefix: string) =>
    describeTypedCallsign(prefix, resolvePartialCallsign(prefix, countryTable));
  const description = describePrefix(text);
  const { flag, title, details = [], caption } = description ?? describePrefix(PLACEHOLDER_PREFIX) ?? {};
  const accessibleLabel = [title, ...details, caption].filter(Boolean).join(', ');
  useAnnouncement(useDebouncedValue(description && accessibleLabel));
  const answerProps = description
    ? ({ accessible: true, role: 'group', 'aria-label': accessibleLabel, testID: 'prefix-readout' } as const)
    : { 'aria-hidden': true, style: styles.invisible };

  return (
    <>
      {!description && fallback}
      <View style={layout.row} {...answerProps}>
        {flag !== '' && <AppText variant="figure">{flag}</AppText>}
        <View style={layout.fill}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="monoSmall" tone="accent">
            {joinDetails(details)}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ invisible: { position: 'absolute', opacity: 0, pointerEvents: 'none' } });
