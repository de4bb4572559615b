import { useQuery } from '@tanstack/react-query';
import { useAppConfig } from '../../api/AppConfig';
import { fetchNearMisses } from '../../api/server/nearMisses';
import { useIsOnline } from '../../platform/useIsOnline';
import { formatLicenseCount } from './formatLicenseCount';
import { LicenseList } from './LicenseList';
import { LICENSE_QUERY_OPTIONS } from './licenseQueryOptions';
import { useOpenLicense } from './useOpenLicense';

/** Active licenses one edit away from `callsign`. The list is optional help, so a failure renders nothing. */
export function NearMisses({ callsign }: { callsign: string }) {
  const { serverUrl } = useAppConfig();
  const openLicense = useOpenLicense();
  const { data } = useQuery({
    ...LICENSE_QUERY_OPTIONS,
    queryKey: ['nearMisses', callsign],
    queryFn: ({ signal }) => fetchNearMisses(serverUrl, callsign, signal),
    enabled: useIsOnline(),
  });
  if (!data?.results.length) return null;
  return (
    <LicenseList
      title="Did you hear one of these?"
      announcement={`${formatLicenseCount(data.results.length)} with a similar callsign`}
      licenses={data.results}
      onSelect={openLicense}
    />
  );
}
