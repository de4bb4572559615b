import { resolvePartialCallsign, spellCallsign } from '@callsign-lookup/core';
import { memo } from 'react';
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
/** Screen readers skip `?` and `*` unless they are spelled. */
const WILDCARD_WORD = /\w*[?*]\w*/g;

export function FieldHint({ text, isVisible = true }: { text: string; isVisible?: boolean }) {
  return (
    <AppText
      variant="small"
      tone="muted"
      aria-label={text.replace(WILDCARD_WORD, spellCallsign)}
      aria-hidden={!isVisible}
      style={!isVisible && styles.invisible}
    >
      {text}
    </AppText>
  );
}

interface PrefixAnswerProps {
  flag?: string;
  title?: string;
  details: string;
  caption?: string;
  /** `null` makes the answer invisible. */
  accessibleLabel: string | null;
}

const PrefixAnswer = memo(function PrefixAnswer({
  flag,
  title,
  details,
  caption,
  accessibleLabel,
}: PrefixAnswerProps) {
  useAnnouncement(useDebouncedValue(accessibleLabel));
  const answerProps =
    accessibleLabel === null
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'group',
          'aria-label': accessibleLabel,
          testID: 'prefix-readout',
        } as const);
  return (
    <View style={[layout.row, accessibleLabel === null && styles.invisible]} {...answerProps}>
      {flag !== '' && <AppText variant="figure">{flag}</AppText>}
      <View style={layout.fill}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="monoSmall" tone="accent">
          {details}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
});

/**
 * The entity, continent and zones of the text being typed, or `hint` while its prefix is unresolved. Both stay mounted,
 * so that the first keystroke only toggles their visibility.
 */
export function PrefixReadout({ text, hint }: { text: string; hint: string }) {
  const countryTable = useCountryTable();
  const describePrefix = (prefix: string) =>
    describeTypedCallsign(prefix, resolvePartialCallsign(prefix, countryTable));
  const description = describePrefix(text);
  const { flag, title, details = [], caption } = description ?? describePrefix(PLACEHOLDER_PREFIX) ?? {};
  const accessibleLabel = description && [title, ...details, caption].filter(Boolean).join(', ');
  return (
    <>
      <FieldHint text={hint} isVisible={!description} />
      <PrefixAnswer {...{ flag, title, caption, accessibleLabel }} details={joinDetails(details)} />
    </>
  );
}

const styles = StyleSheet.create({
  // The width equals the visible width, so that the text is not laid out again.
  invisible: { position: 'absolute', width: '100%', opacity: 0, pointerEvents: 'none' },
});
