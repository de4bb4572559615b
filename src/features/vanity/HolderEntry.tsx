import { formatCalendarDate, hasLicenseEnded, type LicenseDetail } from '@callsign-lookup/core';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import { describeLicenseStatus } from './describeLicenseStatus';
import { StationLink } from './StationLink';

/** One license: its holder, term and status, and a link to the callsign that replaced it. */
export function HolderEntry({ license }: { license: LicenseDetail }) {
  const { name, operClass, city, state, grantDate, expiryDate, status, successorCallsign } = license;
  const location = [city, state].filter(Boolean).join(', ');
  return (
    <View>
      <View accessible style={layout.tightStack}>
        <View style={layout.row}>
          <Badge
            label={describeLicenseStatus(license)}
            tone={hasLicenseEnded(status) ? 'secondary' : 'accent'}
          />
        </View>
        <View>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="small" tone="secondary">
            {[operClass, location].filter(Boolean).join(' · ')}
          </AppText>
          {grantDate !== null && expiryDate !== null && (
            <AppText variant="small" tone="secondary">
              {`Latest term: ${formatCalendarDate(grantDate)} to ${formatCalendarDate(expiryDate)}`}
            </AppText>
          )}
        </View>
      </View>
      {successorCallsign !== null && <StationLink label="Moved to" callsign={successorCallsign} />}
    </View>
  );
}
