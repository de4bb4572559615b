import { formatCalendarDate, spellCallsign, type LicenseRecord } from '@callsign-lookup/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../platform/useIsOnline';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useAppNavigation } from '../routes';
import { LOOKUP_MESSAGES } from '../station/lookupMessages';
import { usePreloadOnPress } from '../station/useStationPreload';
import { LicenseTermBadge } from './LicenseTermBadge';
import { useLicenseAnswer } from './queries';
import { GRACE_PERIOD_NOTE, NOT_IN_RECORDS } from './vanityMessages';

/** A longer headline, with a long club name, is set smaller. */
const MAX_TITLE_LENGTH = 70;

function formatAssignment({ name, expiryDate }: LicenseRecord): string {
  return `Assigned to ${name}${expiryDate === null ? '' : `, expires ${formatCalendarDate(expiryDate)}`}`;
}

function VerdictCard({ callsign, record }: { callsign: string; record: LicenseRecord | null }) {
  const navigation = useAppNavigation();
  const preloadProps = usePreloadOnPress(callsign, 'US');
  const headline = record ? formatAssignment(record) : NOT_IN_RECORDS;
  useAnnouncement(`${spellCallsign(callsign)}: ${headline}. ${GRACE_PERIOD_NOTE}`);
  return (
    <Card>
      <AppText variant={headline.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>{headline}</AppText>
      {record && <LicenseTermBadge expiryDate={record.expiryDate} />}
      <AppText variant="small" tone="secondary">
        {GRACE_PERIOD_NOTE}
      </AppText>
      {record && (
        <LinkRow
          title="Open station"
          {...preloadProps}
          onPress={() => navigation.push('Station', { callsign, mode: 'US' })}
        />
      )}
    </Card>
  );
}

/** Shows a verdict only after the license service has answered; every other outcome has its own message. */
export function Verdict({ callsign }: { callsign: string }) {
  const isOnline = useIsOnline();
  const { data: answer, isFetching, isSuccess, refetch } = useLicenseAnswer(callsign);
  const retryAction = { label: 'Try again', onPress: () => void refetch() };

  if (!isOnline) {
    return (
      <Notice
        icon={WifiOff}
        title={LOOKUP_MESSAGES.offline}
        message="The check runs when you are back online."
      />
    );
  }
  if (isFetching) return <LoadingIndicator label="Checking the license…" />;
  if (!isSuccess)
    return <Notice tone="error" title={LOOKUP_MESSAGES.licenseServiceUnavailable} action={retryAction} />;
  if (answer.status === 'updating') return <Notice title={LOOKUP_MESSAGES.updating} action={retryAction} />;
  // For a former callsign, the service returns the record of its holder's new one.
  const record = answer.status === 'found' && answer.record.callsign === callsign ? answer.record : null;
  return <VerdictCard callsign={callsign} record={record} />;
}
