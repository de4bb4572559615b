import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { useScrollProps } from '../../ui/ScrollContent';
import { spacing } from '../../ui/tokens';
import { useScrollPastForm } from '../../ui/useScrollPastForm';
import { CallsignReport } from './CallsignReport';
import type { VanityInput } from './parseVanityInput';
import { PatternFilterBar } from './PatternFilterBar';
import { PatternRow } from './PatternRow';
import { PatternSearchStatus } from './PatternSearchStatus';
import { PatternSummary } from './PatternSummary';
import { usePatternSearch, type PatternFilters } from './queries';
import { useFccDate } from './useFccDate';
import { VanityForm } from './VanityForm';
import { VanityGuide } from './VanityGuide';

/** Vanity Check: a report for one callsign, or a paged list for a pattern. It scrolls by itself. */
export function VanityPanel() {
  const [input, setInput] = useState<VanityInput | null>(null);
  const [submissionId, setSubmissionId] = useState(0);
  const [filters, setFilters] = useState<PatternFilters>({ sort: 'callsign' });
  const pattern = input?.kind === 'pattern' ? input.pattern : null;
  const search = usePatternSearch(pattern, filters, submissionId);
  const pages = search.data?.pages ?? [];
  const today = useFccDate();
  const scrollProps = useScrollProps();
  const results = pages.flatMap((page) => page.results);
  const { listProps, handleFormLayout } = useScrollPastForm<(typeof results)[number]>(
    input?.kind === 'invalid' ? null : input,
    search.isLoading,
  );

  function handleInput(nextInput: VanityInput | null) {
    setInput(nextInput);
    if (nextInput) setSubmissionId(submissionId + 1);
  }

  return (
    <FlatList
      {...scrollProps}
      {...listProps}
      data={results}
      keyExtractor={({ callsign }) => callsign}
      renderItem={({ item }) => <PatternRow result={item} today={today} />}
      ListHeaderComponent={
        <View style={layout.stack}>
          <View onLayout={handleFormLayout}>
            <VanityForm invalidInput={input?.kind === 'invalid' ? input : null} onInput={handleInput} />
          </View>
          {(input === null || input.kind === 'invalid') && <VanityGuide />}
          {input?.kind === 'callsign' && <CallsignReport key={submissionId} callsign={input.callsign} />}
          {pattern !== null && <PatternFilterBar filters={filters} onChange={setFilters} />}
          {pages[0] && <PatternSummary {...pages[0]} />}
        </View>
      }
      ListFooterComponent={pattern === null ? undefined : <PatternSearchStatus search={search} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
