import { isUsCallsign, type LookupMode } from '@callsign-lookup/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useDeviceStore } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { LoadingIndicator } from '../../ui/LoadingIndicator';
import { spacing } from '../../ui/tokens';
import { AccentProvider } from '../../ui/tone';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useAppNavigation } from '../routes';
import { LOOKUP_MESSAGES, VFO_LABELS } from './lookupMessages';
import type { LookupStatus } from './lookupResult';
import type { StationQuery } from './stationQuery';
import type { StationLookup } from './useStationLookup';

type ProblemStatus = Exclude<LookupStatus, 'loading' | 'found'>;

const STATUS_ICONS = { notFound: SearchX, updating: RefreshCw, offline: WifiOff, unavailable: CircleAlert };

function getProblemMessage(status: ProblemStatus, mode: LookupMode): string {
  if (status === 'notFound') return LOOKUP_MESSAGES[mode === 'US' ? 'licenseNotFound' : 'dxNotFound'];
  if (status === 'unavailable')
    return LOOKUP_MESSAGES[mode === 'US' ? 'licenseServiceUnavailable' : 'dxUnavailable'];
  return LOOKUP_MESSAGES[status];
}

/** Returns why "not found" does not mean that the station is unlicensed. */
function getNotFoundCaveat({ mode, callsign }: StationQuery): string | null {
  if (mode === 'DX') return 'It may still be licensed.';
  return isUsCallsign(callsign) ? null : 'VFO A has US calls only.';
}

/** VFO A cannot know a foreign call, so that offer does not wait for the answer. */
function getSuggestedMode({ mode, callsign }: StationQuery, status: LookupStatus): LookupMode | null {
  if (mode === 'US') return isUsCallsign(callsign) ? null : 'DX';
  return isUsCallsign(callsign) && status !== 'loading' ? 'US' : null;
}

function ProblemPanel({
  status,
  query,
  lookup,
}: {
  status: ProblemStatus;
  query: StationQuery;
  lookup: StationLookup;
}) {
  const message = getProblemMessage(status, query.mode);
  const caveat = status === 'notFound' ? getNotFoundCaveat(query) : null;
  useAnnouncement(lookup.isFetching ? null : message);
  return (
    <Card style={[layout.wrappingRow, styles.panel]}>
      <View style={[layout.row, styles.message]}>
        <Icon icon={STATUS_ICONS[status]} tone={status === 'unavailable' ? 'error' : 'warning'} />
        <View style={layout.shrink}>
          <AppText variant="heading">{message}</AppText>
          {caveat !== null && (
            <AppText variant="small" tone="secondary">
              {caveat}
            </AppText>
          )}
        </View>
      </View>
      <Button variant="plain" label="Try again" isBusy={lookup.isFetching} onPress={lookup.retryLookup} />
    </Card>
  );
}

/** The state of a lookup that has not found a record, and what to do next. */
export function LookupNotice({ query, lookup }: { query: StationQuery; lookup: StationLookup }) {
  const navigation = useAppNavigation();
  const { settings } = useDeviceStore();
  if (lookup.result.status === 'found') return null;
  const { status, fallback } = lookup.result;
  if (fallback && (status === 'loading' || status === 'offline')) return null;
  const suggestedMode = fallback ? null : getSuggestedMode(query, status);
  return (
    <>
      {status === 'loading' ? (
        <LoadingIndicator label="Looking up…" />
      ) : (
        <ProblemPanel status={status} query={query} lookup={lookup} />
      )}
      {suggestedMode && (
        <AccentProvider mode={suggestedMode}>
          <Button
            variant="primary"
            label={`Look up in ${VFO_LABELS[suggestedMode]}`}
            onPress={() => {
              settings.update({ lastVfo: suggestedMode });
              navigation.setParams({ mode: suggestedMode });
            }}
          />
        </AccentProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  message: { flexBasis: '60%', flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
