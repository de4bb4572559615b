import { SEARCH_PAGE_SIZE, type LicenseSummary } from '@callsign-lookup/core';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { AppText } from '../../ui/AppText';
import { useScrollProps } from '../../ui/ScrollContent';
import { SectionHeading } from '../../ui/SectionHeading';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useScrollPastForm } from '../../ui/useScrollPastForm';
import { formatLicenseCount } from './formatLicenseCount';
import { LicenseRow } from './LicenseRow';
import { SearchForm } from './SearchForm';
import { SearchStatus } from './SearchStatus';
import { useLicenseSearch } from './useLicenseSearch';
import { useOpenLicense } from './useOpenLicense';

export function AdvancedSearchPanel() {
  const { query, submitQuery, search } = useLicenseSearch();
  const { data, isLoading } = search;
  const openLicense = useOpenLicense();
  const { listProps, handleFormLayout } = useScrollPastForm<LicenseSummary>(query, isLoading);

  const summary = data?.licenses.length ? formatLicenseCount(data.licenses.length, data.hasMore) : null;
  useAnnouncement(summary);

  const renderLicense: ListRenderItem<LicenseSummary> = useCallback(
    ({ item }) => <LicenseRow license={item} onSelect={openLicense} />,
    [openLicense],
  );

  return (
    <FlatList
      {...useScrollProps()}
      {...listProps}
      testID="search-results"
      data={data?.licenses}
      keyExtractor={(license) => license.callsign}
      renderItem={renderLicense}
      initialNumToRender={SEARCH_PAGE_SIZE}
      ListHeaderComponent={
        <>
          <View style={styles.form} onLayout={handleFormLayout}>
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
