import {
  classifyCallsign,
  computeGracePeriodEnd,
  computeTermPhase,
  estimateReassignmentDate,
  formatCalendarDate,
  hasLicenseEnded,
  type CalendarDate,
  type LicensesResponse,
} from '@callsign-lookup/core';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { describeLicenseStatus } from './describeLicenseStatus';
import { useFccDate } from './useFccDate';
import { formatDataDate } from './vanityMessages';

const NO_DATES_NOTE =
  'No dates on record apply. The FCC also withholds calls for reasons that its data does not show.';
const WAITING_PERIOD_NOTE =
  'The FCC holds a call for two years after its license ends, and for at least 30 days after it records a cancellation. A former holder or a close relative of a deceased holder can be exempt.';

function describeTerm(expiryDate: CalendarDate | null, today: CalendarDate): string {
  if (expiryDate === null) return 'The FCC lists the license without an expiry date.';
  const formattedDate = formatCalendarDate(expiryDate);
  switch (computeTermPhase(expiryDate, today)) {
    case 'current':
      return `The FCC lists an active license until ${formattedDate}.`;
    case 'renewalWindow':
      return `The FCC lists an active license until ${formattedDate}. It is in its 90-day renewal window.`;
    case 'gracePeriod':
      return `Expired ${formattedDate}. In its grace period until ${formatCalendarDate(computeGracePeriodEnd(expiryDate))}: the holder can still renew.`;
    case 'lapsed':
      return 'The FCC still lists this license as active after its grace period, so no reassignment date can be estimated.';
  }
}

export function DatesCard({ licenses: [license], updatedAt }: LicensesResponse) {
  const today = useFccDate();
  const isHeld = license !== undefined && !hasLicenseEnded(license.status);
  const reassignmentDate =
    license && classifyCallsign(license.callsign).isAssignable
      ? estimateReassignmentDate(license, today)
      : null;
  return (
    <Card title="Dates">
      {isHeld && (
        <AppText>
          {license.status === 'A'
            ? describeTerm(license.expiryDate, today)
            : `${describeLicenseStatus(license)}: the call stays assigned until the FCC decides.`}
        </AppText>
      )}
      {reassignmentDate !== null && (
        <View>
          <AppText variant="heading">
            {`Cannot be reassigned before ${formatCalendarDate(reassignmentDate)} (estimate)`}
          </AppText>
          <AppText variant="small" tone="secondary">
            {isHeld
              ? 'This assumes that the holder neither renews the license nor gives it up.'
              : WAITING_PERIOD_NOTE}
          </AppText>
        </View>
      )}
      {!isHeld && reassignmentDate === null && <AppText tone="secondary">{NO_DATES_NOTE}</AppText>}
      <AppText variant="monoSmall" tone="muted">
        {formatDataDate(updatedAt)}
      </AppText>
    </Card>
  );
}
