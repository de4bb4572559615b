import { useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { useAppConfig } from '../../api/AppConfig';
import { fetchMatches } from '../../api/server/match';
import { useIsOnline } from '../../platform/useIsOnline';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { formatLicenseCount } from '../search/formatLicenseCount';
import { LicenseList } from '../search/LicenseList';
import { LICENSE_QUERY_OPTIONS } from '../search/licenseQueryOptions';
import { SearchFailure } from '../search/SearchFailure';
import { useOpenLicense } from '../search/useOpenLicense';
import { StatusText } from './StatusText';
import { useDebouncedValue } from './useDebouncedValue';

/** Opening a match leaves the pattern in the field, so that the operator can return and try the next one. */
export function PatternMatches({ pattern }: { pattern: string }) {
  const { serverUrl } = useAppConfig();
  const isOnline = useIsOnline();
  const openLicense = useOpenLicense();
  const query = useQuery({
    ...LICENSE_QUERY_OPTIONS,
    queryKey: ['match', pattern],
    queryFn: ({ signal }) => fetchMatches(serverUrl, pattern, signal),
    enabled: useDebouncedValue(pattern) === pattern && isOnline,
  });
  // A keystroke interrupts the rendering of the query result.
  const { data, error, isFetching, refetch } = useDeferredValue(query);

  if (!data) {
    const hasFailed = (error !== null || !isOnline) && !isFetching;
    return hasFailed ? (
      <SearchFailure error={error} onRetry={refetch} />
    ) : (
      <LoadingIndicator label="Matching…" />
    );
  }
  if (data.results.length === 0) {
    return <StatusText text="No active US license matches. Try * in place of a doubtful character." />;
  }
  return (
    <>
      <LicenseList
        title={formatLicenseCount(data.results.length, data.hasMore)}
        licenses={data.results}
        onSelect={openLicense}
      />
      {data.hasMore && <StatusText text="More licenses match. Add a character to see the rest." />}
    </>
  );
}
