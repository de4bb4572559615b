import type { StationRecord } from '@callsign-lookup/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { typography } from '../../ui/tokens';
import { useAppNavigation } from '../routes';
import { scheduleAfterPaint } from '../../ui/scheduleAfterPaint';
import { StationActions } from './StationActions';
import { getDisplayedCallsign } from './stationCallsign';
import type { StationQuery } from './stationQuery';

/** The number of characters that fit between the header's buttons on a 320 pt screen. */
const MAX_TITLE_LENGTH = 12;

/**
 * Puts the star and share actions in the navigator's header, and the callsign too once it has scrolled out of view.
 * Until then `offscreenBearing` replaces the title. Returns the props for the scroll view.
 */
export function useStationHeader(
  query: StationQuery,
  record: StationRecord | null,
  offscreenBearing: string | undefined,
): ScrollViewProps {
  const navigation = useAppNavigation();
  const [isCallsignHidden, setIsCallsignHidden] = useState(false);
  const callsign =
    query.callsign.length > MAX_TITLE_LENGTH ? query.baseCallsign : getDisplayedCallsign(query, record);
  const headerTitle = isCallsignHidden ? callsign : offscreenBearing;

  useFocusEffect(
    useCallback(() => {
      const headerRight = record ? () => <StationActions query={query} record={record} /> : undefined;
      // New options re-render the navigator, which must not delay the screen's text.
      return scheduleAfterPaint(() => navigation.setOptions({ headerTitle, headerRight }));
    }, [navigation, headerTitle, query, record]),
  );

  return {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) =>
      setIsCallsignHidden(nativeEvent.contentOffset.y > typography.display.lineHeight),
  };
}
