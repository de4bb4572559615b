import { computeDaylight, computeStationPath, getPathLeg, type Position } from '@callsign-lookup/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentMinute } from '../../platform/useCurrentMinute';
import { layout } from '../../ui/layout';
import { ScrollContent } from '../../ui/ScrollContent';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import { LocationPrompt } from '../location/LocationPrompt';
import { useOrigin } from '../location/useOrigin';
import type { ScreenProps } from '../routes';
import { AzimuthalMap } from './azimuthal/AzimuthalMap';
import { buildMapScene } from './buildMapScene';
import { buildNightShapes } from './buildNightShapes';
import { describeDaylight, describeStationPosition } from './describeMap';
import { mapColors } from './mapLayers';
import { MapLegend } from './MapLegend';
import { InteractiveMercatorMap } from './mercator/InteractiveMercatorMap';
import { PathSummary } from './PathSummary';
import { PathTypeControl } from './PathTypeControl';
import { useLayoutSize } from './useLayoutSize';

const PROJECTION_OPTIONS = [
  { value: 'mercator', label: 'Standard', accessibleLabel: 'Standard map' },
  { value: 'azimuthal', label: 'Azimuthal', accessibleLabel: 'Azimuthal map, centered on you' },
] as const;

export function MapScreen({ route: { params } }: ScreenProps<'Map'>) {
  const { callsign, stationPosition } = params;
  const origin = useOrigin();
  const time = useCurrentMinute();
  const [size, handleLayout] = useLayoutSize();
  const [projection, setProjection] = useState<'mercator' | 'azimuthal'>('mercator');
  const [pathType, setPathType] = useState(params.pathType);

  const route = useMemo(
    () =>
      origin && {
        origin: origin.position,
        leg: getPathLeg(computeStationPath(origin, stationPosition), pathType),
      },
    [origin, stationPosition, pathType],
  );
  const scene = useMemo(
    () => buildMapScene(callsign, stationPosition, route),
    [callsign, stationPosition, route],
  );
  const nightShapes = useMemo(() => buildNightShapes(new Date(time)), [time]);

  const describeEnd = (name: string, position: Position) =>
    ` At ${name}: ${describeDaylight(computeDaylight(position, new Date(time)))}.`;
  const description =
    `Map. ${describeStationPosition(callsign, stationPosition)}` +
    describeEnd('the station', stationPosition.position) +
    (origin ? describeEnd('your end', origin.position) : '');

  return (
    <View style={layout.fill}>
      <View testID="map-frame" style={[layout.bottomBorder, styles.map]} onLayout={handleLayout}>
        <View accessible role="img" aria-label={description} style={StyleSheet.absoluteFill} />
        {size &&
          (origin && projection === 'azimuthal' ? (
            <AzimuthalMap origin={origin.position} scene={scene} nightShapes={nightShapes} size={size} />
          ) : (
            <InteractiveMercatorMap scene={scene} nightShapes={nightShapes} size={size} />
          ))}
      </View>
      <ScrollContent style={styles.panel}>
        <MapLegend time={time} />
        {origin && route ? (
          <>
            <PathSummary origin={origin} stationPosition={stationPosition} pathType={pathType} />
            <View style={styles.controls}>
              <SegmentedControl
                label="Projection"
                options={PROJECTION_OPTIONS}
                value={projection}
                onChange={setProjection}
              />
              <PathTypeControl value={pathType} onChange={setPathType} />
            </View>
          </>
        ) : (
          <LocationPrompt />
        )}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: mapColors.water },
  panel: { flexGrow: 0, maxHeight: '48%', marginTop: spacing.xs },
  controls: { gap: spacing.sm },
});
