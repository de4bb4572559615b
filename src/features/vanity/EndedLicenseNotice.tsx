import { hasLicenseEnded } from '@callsign-lookup/core';
import { Card } from '../../ui/Card';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { CallsignHistoryLink } from './CallsignHistoryLink';
import { HolderEntry } from './HolderEntry';
import { LicenseTermBadge } from './LicenseTermBadge';
import { useLicenseHistory } from './queries';
import { useFccDate } from './useFccDate';

const TITLE = 'This call has an ended license';

/** Shows the last license of a callsign that has no current one. Renders nothing while there is none to show. */
export function EndedLicenseNotice({ callsign }: { callsign: string }) {
  const lastLicense = useLicenseHistory(callsign).data?.licenses[0];
  const today = useFccDate();
  // The FCC keeps an expired license active during its grace period, when the license service may omit it.
  const hasEndedLicense =
    lastLicense !== undefined &&
    (hasLicenseEnded(lastLicense.status) || (lastLicense.expiryDate ?? today) < today);
  useAnnouncement(hasEndedLicense ? TITLE : null);
  if (!hasEndedLicense) return null;
  return (
    <Card title={TITLE}>
      <HolderEntry license={lastLicense} />
      {!hasLicenseEnded(lastLicense.status) && <LicenseTermBadge expiryDate={lastLicense.expiryDate} />}
      <CallsignHistoryLink callsign={callsign} />
    </Card>
  );
}
