import { isUsCallsign } from '@callsign-lookup/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../ui/layout';
import { ScrollContent } from '../../ui/ScrollContent';
import { useCountryTable } from '../prefix/useCountryTable';
import { NearMisses } from '../search/NearMisses';
import { EndedLicenseNotice } from '../vanity/EndedLicenseNotice';
import { CallsignHeading, CallsignPhonetics } from './CallsignHeading';
import { DeferredSections } from './DeferredSections';
import { locateStation } from './locateStation';
import { LookupNotice } from './LookupNotice';
import { getVisibleRecord } from './lookupResult';
import { PathPanel } from './PathPanel';
import { RecordCard } from './RecordCard';
import { resolveStationPrefix } from './resolveStationPrefix';
import { StationBadges } from './StationBadges';
import { getDisplayedCallsign } from './stationCallsign';
import { StationIdentity } from './StationIdentity';
import { StationLocation } from './StationLocation';
import type { StationQuery } from './stationQuery';
import { useLookupPersistence } from './useLookupPersistence';
import { useStationHeader } from './useStationHeader';
import { useStationLookup } from './useStationLookup';
import { useStructuralSharing } from './useStructuralSharing';
import { useSummaryLayout } from './useSummaryLayout';

/** At the largest text size, a longer name fills a small phone's first screenful. */
const MAX_LEADING_NAME_LENGTH = 70;

export function StationDetail({ query }: { query: StationQuery }) {
  const lookup = useStationLookup(query);
  const { result } = lookup;
  const record = getVisibleRecord(result);
  const callsign = getDisplayedCallsign(query, record);
  useLookupPersistence(query, result);

  const [typedGrid, setTypedGrid] = useState<string | null>(null);
  const countryTable = useCountryTable();
  const prefix = useMemo(
    () => resolveStationPrefix(query, record, countryTable),
    [query, record, countryTable],
  );
  const { mode, baseCallsign, isAwayFromHome } = query;
  // An answer that confirms the cached position must not redraw the map and the cards.
  const stationPosition = useStructuralSharing(
    locateStation({ isAwayFromHome, record, prefixInfo: prefix.info, typedGrid }),
  );
  const { offscreenBearing, isSummaryTall, updateHeight } = useSummaryLayout(stationPosition);
  const scrollProps = useStationHeader(query, record, offscreenBearing);

  // Content that a prompt answer would replace at once is not shown, because it would only flicker.
  const isAnswerImminent = result.status === 'loading' && !lookup.isSlow;
  const isStoredRecord =
    result.status !== 'found' && result.fallback?.source === 'device' && !isAnswerImminent;
  const isAwaitingRecord = result.status === 'loading' && !record;
  const isLicenseMissing = mode === 'US' && (result.status === 'notFound' || (!record && !isAwaitingRecord));
  const isLocationFirst = isSummaryTall && (record?.name?.length ?? 0) > MAX_LEADING_NAME_LENGTH;
  const phonetics = <CallsignPhonetics callsign={callsign} />;
  const badges = record && <StationBadges {...{ query, record, isStoredRecord }} />;
  return (
    <ScrollContent {...scrollProps} onLayout={(event) => updateHeight('viewport', event)}>
      <View style={layout.stack} onLayout={(event) => updateHeight('summary', event)}>
        <View>
          <CallsignHeading callsign={callsign} />
          {!isSummaryTall && phonetics}
        </View>
        <LookupNotice query={query} lookup={lookup} />
        <View style={[layout.stack, isLocationFirst && styles.reversed]}>
          {record && (
            <StationIdentity {...{ query, record, isStoredRecord }}>
              {!isSummaryTall && badges}
            </StationIdentity>
          )}
          <StationLocation
            {...{ query, record, prefix, stationPosition, typedGrid }}
            onTypedGridChange={setTypedGrid}
          />
        </View>
        {isSummaryTall && badges}
        {isSummaryTall && phonetics}
      </View>
      <PathPanel stationPosition={stationPosition} isProvisional={isAwaitingRecord} />
      {isLicenseMissing && isUsCallsign(baseCallsign) && <EndedLicenseNotice callsign={baseCallsign} />}
      {mode === 'US' && result.status === 'notFound' && <NearMisses callsign={baseCallsign} />}
      <DeferredSections {...{ callsign, stationPosition }} canMount={record !== null || !isAnswerImminent}>
        {record && <RecordCard query={query} record={record} />}
      </DeferredSections>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ reversed: { flexDirection: 'column-reverse' } });
