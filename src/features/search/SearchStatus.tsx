import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { Notice } from '../../ui/Notice';
import { SearchFailure } from './SearchFailure';
import type { LicenseSearch } from './useLicenseSearch';

/** What follows the loaded rows of a submitted search. */
export function SearchStatus({ search }: { search: LicenseSearch }) {
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = search;
  if (error && !isFetching) return <SearchFailure error={error} onRetry={data ? fetchNextPage : refetch} />;
  if (!data) return <LoadingIndicator label="Searching…" />;
  if (hasNextPage)
    return <Button label="Load more" isBusy={isFetching} onPress={() => void fetchNextPage()} />;
  if (data.hasMore)
    return <Notice title="More licenses match" message="Fill in another field to see the rest." />;
  if (data.licenses.length > 0) return null;
  return (
    <EmptyState
      icon={SearchX}
      title="No active licenses match"
      message="Check the spelling, or use fewer fields."
    />
  );
}
