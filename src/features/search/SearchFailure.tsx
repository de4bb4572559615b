import { ServerError } from '../../api/server/requestServer';
import { useIsOnline } from '../../platform/useIsOnline';
import { Notice } from '../../ui/Notice';

function describeFailure(error: Error | null, isOnline: boolean): string {
  if (!isOnline) return "You're offline. Searching needs a connection.";
  if (error instanceof ServerError && error.code === 'rate_limited') {
    return 'Too many searches came from your network. Wait a minute and try again.';
  }
  if (error instanceof ServerError && error.code === 'invalid_request') return error.message;
  return 'The license database did not answer. You can still look up a complete callsign.';
}

export function SearchFailure({ error, onRetry }: { error: Error | null; onRetry: () => unknown }) {
  return (
    <Notice
      tone="error"
      title="Search unavailable"
      message={describeFailure(error, useIsOnline())}
      action={{ label: 'Try again', onPress: () => void onRetry() }}
    />
  );
}
