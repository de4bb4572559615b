import type { StationRecord } from '@callsign-lookup/core';
import { useLayoutEffect, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { typography } from '../../ui/tokens';
import { AccentProvider } from '../../ui/tone';
import { useAppNavigation } from '../routes';
import { VFO_LABELS } from './lookupMessages';
import { StationActions } from './StationActions';
import { getDisplayedCallsign } from './stationCallsign';
import type { StationQuery } from './stationQuery';

/**
 * Puts the star and share actions in the navigator's header, and the callsign too once it has scrolled out of view.
 * Returns the props for the scroll view.
 */
export function useStationHeader(query: StationQuery, record: StationRecord | null): ScrollViewProps {
  const navigation = useAppNavigation();
  const [isCallsignHidden, setIsCallsignHidden] = useState(false);
  const title = isCallsignHidden ? getDisplayedCallsign(query, record) : VFO_LABELS[query.mode];

  useLayoutEffect(() => {
    const renderActions = (stationRecord: StationRecord) => (
      <AccentProvider mode={query.mode}>
        <StationActions query={query} record={stationRecord} />
      </AccentProvider>
    );
    navigation.setOptions({ title, headerRight: record ? () => renderActions(record) : undefined });
  }, [navigation, title, query, record]);

  return {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) =>
      setIsCallsignHidden(nativeEvent.contentOffset.y > typography.display.lineHeight),
  };
}
