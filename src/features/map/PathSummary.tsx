import {
  formatBearing,
  formatDistance,
  type PathLeg,
  type PathType,
  type StationPosition,
} from '@callsign-lookup/core';
import { View } from 'react-native';
import { useSetting } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { layout } from '../../ui/layout';
import type { Origin } from '../location/useOrigin';
import { describePathLeg, getEstimateLabel } from './describeMap';

interface PathSummaryProps {
  origin: Origin;
  stationPosition: StationPosition;
  pathType: PathType;
  leg: PathLeg;
}

export function PathSummary({ origin, stationPosition, pathType, leg }: PathSummaryProps) {
  const units = useSetting('units');
  const estimateLabel = getEstimateLabel(stationPosition);
  return (
    <View>
      <View
        accessible
        role="group"
        aria-label={describePathLeg(pathType, leg, units)}
        style={[layout.wrappingRow, layout.spaceBetween]}
      >
        {leg.bearingDegrees !== null && (
          <AppText variant="figure" tone="accent">
            {formatBearing(leg.bearingDegrees)}
          </AppText>
        )}
        <AppText variant="figure">{formatDistance(leg.distanceKm, units)}</AppText>
      </View>
      <View style={[layout.wrappingRow, layout.spaceBetween]}>
        <AppText variant="small" tone="secondary" style={layout.shrink}>
          {`From ${origin.source === 'myGrid' ? 'My grid square' : 'your position'}, ${origin.grid}`}
        </AppText>
        {estimateLabel !== undefined && <Badge label={estimateLabel} tone="warning" />}
      </View>
    </View>
  );
}
