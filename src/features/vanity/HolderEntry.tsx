import { formatCalendarDate, hasLicenseEnded, type LicenseDetail } from '@callsign-lookup/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { CallsignText } from '../../ui/CallsignText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';
import { describeLicenseStatus } from './describeLicenseStatus';

/** One license: its holder, term and status, and a link to the callsign that replaced it. */
export function HolderEntry({ license }: { license: LicenseDetail }) {
  const navigation = useAppNavigation();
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
      {successorCallsign !== null && (
        <Touchable
          style={layout.row}
          onPress={() => navigation.push('Station', { callsign: successorCallsign, mode: 'US' })}
        >
          <View style={[layout.wrappingRow, layout.fill]}>
            <AppText>Moved to</AppText>
            <CallsignText callsign={successorCallsign} />
          </View>
          <Icon icon={ChevronRight} tone="muted" />
        </Touchable>
      )}
    </View>
  );
}
