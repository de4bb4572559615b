import type { PathType, StationPosition } from '@callsign-lookup/core';
import { View } from 'react-native';
import { useSetting } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { layout } from '../../ui/layout';
import type { Origin } from '../location/useOrigin';
import { createPathReadout } from '../station/pathReadout';
import { getEstimateName } from './describeMap';

interface PathSummaryProps {
  origin: Origin;
  stationPosition: StationPosition;
  pathType: PathType;
}

export function PathSummary({ origin, stationPosition, pathType }: PathSummaryProps) {
  const units = useSetting('units');
  const { heading, distance, headingNote } = createPathReadout(origin, stationPosition, units, pathType);
  const originName = origin.source === 'myGrid' ? 'your grid' : 'this phone';
  const estimateName = getEstimateName(stationPosition);
  const destination = estimateName === undefined ? stationPosition.grid : `the center of the ${estimateName}`;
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
      <AppText variant="small" tone="secondary">
        From {originName} ({origin.grid}) to {destination}
      </AppText>
    </View>
  );
}
