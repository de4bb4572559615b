import { spellCallsign, type PathType, type StationPosition } from '@callsign-lookup/core';
import { View } from 'react-native';
import { useSetting } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { Origin } from '../location/useOrigin';
import { createPathReadout, describePathReadout } from '../station/pathReadout';
import { getEstimateName } from './describeMap';

interface PathSummaryProps {
  origin: Origin;
  stationPosition: StationPosition;
  pathType: PathType;
}

function describeEndpoints(
  origin: Origin,
  station: StationPosition,
  formatGrid: (grid: string) => string,
): string {
  const originName = origin.source === 'myGrid' ? 'your grid' : 'this phone';
  const estimateName = getEstimateName(station);
  const destination =
    estimateName === undefined ? formatGrid(station.grid ?? '') : `the center of the ${estimateName}`;
  return `From ${originName} (${formatGrid(origin.grid)}) to ${destination}`;
}

export function PathSummary({ origin, stationPosition, pathType }: PathSummaryProps) {
  const units = useSetting('units');
  const readout = createPathReadout(origin, stationPosition, units, pathType);
  useAnnouncement(describePathReadout(readout));
  const { heading, distance, headingNote } = readout;
  return (
    <View accessible>
      <View style={[layout.wrappingRow, layout.spaceBetween]}>
        {heading && (
          <AppText variant="figure" tone="accent" aria-label={heading.accessibleText}>
            {heading.text}
          </AppText>
        )}
        <AppText variant="figure" aria-label={distance.accessibleText}>
          {distance.text}
        </AppText>
      </View>
      {headingNote !== null && <AppText variant="small">{headingNote}</AppText>}
      <AppText
        variant="small"
        tone="secondary"
        aria-label={describeEndpoints(origin, stationPosition, spellCallsign)}
      >
        {describeEndpoints(origin, stationPosition, String)}
      </AppText>
    </View>
  );
}
