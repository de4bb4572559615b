import { useIsOnline } from '../../platform/useIsOnline';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { Notice } from '../../ui/Notice';
import { ApplicationsCard } from './ApplicationsCard';
import { DatesCard } from './DatesCard';
import { HoldersCard } from './HoldersCard';
import { useLicenseHistory, usePendingApplications } from './queries';

/** The cards that come from the server's copy of the FCC data. */
export function FccRecords({ callsign }: { callsign: string }) {
  const isOnline = useIsOnline();
  const history = useLicenseHistory(callsign);
  const applications = usePendingApplications(callsign);
  const failedQueries = [history, applications].filter((query) => query.isError);

  // The cards appear together, so that a late one does not move the others.
  if (history.isFetching || applications.isFetching) return <LoadingIndicator label="Reading FCC records…" />;
  return (
    <>
      {isOnline && failedQueries.length > 0 && (
        <Notice
          tone="warning"
          title={`${history.isError ? 'FCC records' : 'Pending applications'} could not be loaded`}
          message={
            history.isError
              ? 'This call may be in a waiting period, or someone may have applied for it.'
              : 'Someone may have applied for this call.'
          }
          action={{ label: 'Reload', onPress: () => failedQueries.forEach((query) => void query.refetch()) }}
        />
      )}
      {history.isSuccess && <DatesCard {...history.data} />}
      {applications.isSuccess && <ApplicationsCard {...applications.data} />}
      {history.isSuccess && <HoldersCard licenses={history.data.licenses} />}
    </>
  );
}
