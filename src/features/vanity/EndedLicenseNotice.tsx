import { hasLicenseEnded } from '@callsign-lookup/core';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useAppNavigation } from '../routes';
import { HolderEntry } from './HolderEntry';
import { useLicenseHistory } from './queries';

const TITLE = 'This call has an ended license';

/** Shows the last license of a callsign that has no current one. Renders nothing while there is none to show. */
export function EndedLicenseNotice({ callsign }: { callsign: string }) {
  const navigation = useAppNavigation();
  const lastLicense = useLicenseHistory(callsign).data?.licenses[0];
  const hasEndedLicense = lastLicense !== undefined && hasLicenseEnded(lastLicense.status);
  useAnnouncement(hasEndedLicense ? TITLE : null);
  if (!hasEndedLicense) return null;
  return (
    <Card title={TITLE}>
      <HolderEntry license={lastLicense} />
      <LinkRow
        title="Callsign history"
        subtitle="Every holder, dates and applications"
        onPress={() => navigation.push('CallsignResearch', { callsign })}
      />
    </Card>
  );
}
