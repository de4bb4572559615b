import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { CallsignText } from '../../ui/CallsignText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation } from '../routes';
import { usePreloadOnPress } from '../station/useStationPreload';

interface StationLinkProps {
  /** The text before the callsign. */
  label: string;
  callsign: string;
  name?: string | null;
}

/** A row that opens Station Detail for a related US callsign. */
export function StationLink({ label, callsign, name = null }: StationLinkProps) {
  const navigation = useAppNavigation();
  const preloadProps = usePreloadOnPress(callsign, 'US');
  return (
    <Touchable
      style={layout.row}
      {...preloadProps}
      onPress={() => navigation.push('Station', { callsign, mode: 'US' })}
    >
      <View style={layout.fill}>
        <View style={layout.wrappingRow}>
          <AppText>{label}</AppText>
          <CallsignText callsign={callsign} />
        </View>
        {name !== null && (
          <AppText variant="small" tone="secondary">
            {name}
          </AppText>
        )}
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </Touchable>
  );
}
