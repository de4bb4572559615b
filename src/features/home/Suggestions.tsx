import { formatQuantity } from '@callsign-lookup/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { useAppConfig } from '../../api/AppConfig';
import { ServerError } from '../../api/server/requestServer';
import { fetchSuggestions } from '../../api/server/suggest';
import { useIsOnline } from '../../platform/useIsOnline';
import { LicenseList } from '../search/LicenseList';
import { LICENSE_QUERY_OPTIONS } from '../search/licenseQueryOptions';
import { StatusText } from './StatusText';
import { useDebouncedValue } from './useDebouncedValue';

export function Suggestions({ prefix, onSelect }: { prefix: string; onSelect: (callsign: string) => void }) {
  const { serverUrl } = useAppConfig();
  const isOnline = useIsOnline();
  const query = useQuery({
    ...LICENSE_QUERY_OPTIONS,
    queryKey: ['suggest', prefix],
    queryFn: ({ signal }) => fetchSuggestions(serverUrl, prefix, signal),
    enabled: useDebouncedValue(prefix) === prefix && isOnline,
    // Until the answer arrives, the rows of the previous prefix that still match stay in position.
    placeholderData: keepPreviousData,
  });
  // A keystroke interrupts the rendering of the query result.
  const { data, error, isPlaceholderData } = useDeferredValue(query);

  if (!isOnline) return null;
  // A refusal by the server is reported. A timeout or a network error clears the list silently.
  if (error) return error instanceof ServerError ? <StatusText text="Search unavailable" /> : null;
  if (!data) return null;

  const licenses = data.results.filter(({ callsign }) => callsign.startsWith(prefix));
  if (licenses.length === 0) {
    return isPlaceholderData ? null : <StatusText text="No active US license starts like this" />;
  }
  return (
    <LicenseList
      title="Suggestions"
      announcement={isPlaceholderData ? null : formatQuantity(licenses.length, 'suggestion')}
      licenses={licenses}
      onSelect={onSelect}
    />
  );
}
