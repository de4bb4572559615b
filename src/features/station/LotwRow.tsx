import { formatCalendarDate, HOUR_MS, spellCallsign, type LotwActivity } from '@callsign-lookup/core';
import { useQuery } from '@tanstack/react-query';
import { useAppConfig } from '../../api/AppConfig';
import { fetchLotwActivity } from '../../api/server/lotw';
import { useIsOnline } from '../../platform/useIsOnline';
import { DetailRow } from '../../ui/DetailRow';

function describeActivity(
  activity: LotwActivity,
  callsign: string,
  formatCallsign: (callsign: string) => string,
): string {
  if (activity.lastUploadDate === null) return 'None listed';
  const date = formatCalendarDate(activity.lastUploadDate);
  return activity.callsign === callsign ? date : `${date} as ${formatCallsign(activity.callsign)}`;
}

export function LotwRow({ callsign }: { callsign: string }) {
  const { serverUrl } = useAppConfig();
  const { data, isFetching } = useQuery({
    queryKey: ['lotw', callsign],
    queryFn: ({ signal }) => fetchLotwActivity(serverUrl, callsign, signal),
    enabled: useIsOnline(),
    staleTime: HOUR_MS,
  });
  const statusText = isFetching ? 'Checking…' : 'Could not check';
  return (
    <DetailRow
      label="Last LoTW upload"
      value={data ? describeActivity(data, callsign, String) : statusText}
      accessibleValue={data && describeActivity(data, callsign, spellCallsign)}
    />
  );
}
