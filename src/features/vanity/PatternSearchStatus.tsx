import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../platform/useIsOnline';
import { Button } from '../../ui/Button';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { Notice } from '../../ui/Notice';
import { SearchFailure } from '../search/SearchFailure';
import { LOOKUP_MESSAGES } from '../station/lookupMessages';
import type { PatternSearch } from './queries';

/** The end of the result list: its loading, error or empty state, or the button for the next page. */
export function PatternSearchStatus({ search }: { search: PatternSearch }) {
  const isOnline = useIsOnline();
  const { data, error, hasNextPage, isFetching } = search;
  const fetchPage = () => void (data ? search.fetchNextPage() : search.refetch());

  if (!isOnline && (!data || hasNextPage))
    return (
      <Notice icon={WifiOff} title={LOOKUP_MESSAGES.offline} message="Pattern search needs a connection." />
    );
  if (error && !isFetching) return <SearchFailure error={error} onRetry={fetchPage} />;
  if (!data) return <LoadingIndicator label="Searching…" />;
  if (hasNextPage) return <Button label="Load more" isBusy={isFetching} onPress={fetchPage} />;
  if (data.pages[0]?.results.length === 0)
    return <Notice title="No calls match these filters" message="Change Show or Your class to see more." />;
  return null;
}
