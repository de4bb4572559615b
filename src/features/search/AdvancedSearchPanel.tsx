import { SEARCH_PAGE_SIZE, type LicenseSummary } from '@callsign-lookup/core';
import { useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { AppText } from '../../ui/AppText';
import { useScrollProps } from '../../ui/ScrollContent';
import { SectionHeading } from '../../ui/SectionHeading';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { formatLicenseCount } from './formatLicenseCount';
import { LicenseRow } from './LicenseRow';
import { SearchForm } from './SearchForm';
import { SearchStatus } from './SearchStatus';
import { useLicenseSearch } from './useLicenseSearch';
import { useOpenLicense } from './useOpenLicense';

/** After a search, the list scrolls until this much of the outcome shows under the form. */
const MIN_VISIBLE_RESULTS_HEIGHT = 280;

export function AdvancedSearchPanel() {
  const { query, submitQuery, search } = useLicenseSearch();
  const { data, isLoading } = search;
  const openLicense = useOpenLicense();
  const listRef = useRef<FlatList<LicenseSummary>>(null);
  const heights = useRef({ form: 0, list: 0 });

  const summary = data?.licenses.length ? formatLicenseCount(data.licenses.length, data.hasMore) : null;
  useAnnouncement(summary);

  useEffect(() => {
    const offset = heights.current.form + MIN_VISIBLE_RESULTS_HEIGHT - heights.current.list;
    if (query && offset > 0)
      listRef.current?.scrollToOffset({ offset: Math.min(offset, heights.current.form) });
  }, [query, isLoading]);

  const renderLicense: ListRenderItem<LicenseSummary> = useCallback(
    ({ item }) => <LicenseRow license={item} onSelect={openLicense} />,
    [openLicense],
  );

  return (
    <FlatList
      {...useScrollProps()}
      ref={listRef}
      testID="search-results"
      data={data?.licenses}
      keyExtractor={(license) => license.callsign}
      renderItem={renderLicense}
      initialNumToRender={SEARCH_PAGE_SIZE}
      // Android takes the focus from a text field that it clips.
      removeClippedSubviews={false}
      onLayout={(event) => (heights.current.list = event.nativeEvent.layout.height)}
      ListHeaderComponent={
        <>
          <View
            style={styles.form}
            onLayout={(event) => (heights.current.form = event.nativeEvent.layout.height)}
          >
            <SearchForm onSearch={submitQuery} />
          </View>
          {summary !== null && <SectionHeading title={summary} />}
        </>
      }
      ListFooterComponentStyle={summary !== null && styles.footerAfterRows}
      ListFooterComponent={
        query ? (
          <SearchStatus search={search} />
        ) : (
          <AppText variant="small" tone="secondary">
            Searches every active US license. One field is enough, and so is the start of a name.
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  form: { paddingBottom: spacing.lg },
  footerAfterRows: { paddingTop: spacing.md },
});
