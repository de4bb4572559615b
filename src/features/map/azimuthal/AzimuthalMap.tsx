import type { Position } from '@callsign-lookup/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useSetting } from '../../../store/hooks';
import { colors } from '../../../ui/tokens';
import { useToneColor } from '../../../ui/tone';
import { BEARING_SCALE_WIDTH, BearingScale } from '../BearingScale';
import { BASE_LAYERS, listPathLayers, mapColors, MARKER_STYLE, NIGHT_LAYERS } from '../mapLayers';
import type { InteractiveMapProps } from '../mercator/InteractiveMercatorMap';
import { useZoomControls } from '../useZoomControls';
import {
  constrainRange,
  createAzimuthalView,
  fitRange,
  listRingDistances,
  loadVisibleBaseShapes,
} from './azimuthalView';
import { layOutLabels, projectMarkers } from './layOutLabels';
import { MapLabels } from './MapLabels';
import { ShapePaths } from './ShapePaths';

/** An azimuthal equidistant map centered on `origin`: every beam heading is a straight line from the center. */
export function AzimuthalMap({
  origin,
  scene,
  nightShapes,
  size,
}: InteractiveMapProps & { origin: Position }) {
  const units = useSetting('units');
  const accentColor = useToneColor('accent');
  const fittedRangeKm = useMemo(() => fitRange(origin, scene), [origin, scene]);
  const [zoomState, setZoomState] = useState<{ fittedRangeKm: number; rangeKm: number }>();
  const rangeKm = zoomState?.fittedRangeKm === fittedRangeKm ? zoomState.rangeKm : fittedRangeKm;
  useZoomControls({
    onZoom: (step) => setZoomState({ fittedRangeKm, rangeKm: constrainRange(rangeKm / 2 ** step) }),
    onReset: () => setZoomState(undefined),
  });

  const diameter = Math.min(size.width, size.height);
  const radiusPx = diameter / 2 - BEARING_SCALE_WIDTH;
  const view = useMemo(() => createAzimuthalView(origin, rangeKm, radiusPx), [origin, rangeKm, radiusPx]);
  const baseShapes = useMemo(() => loadVisibleBaseShapes(view), [view]);
  const markers = useMemo(() => projectMarkers(view, scene.markers), [view, scene]);
  const { markerLabels, mapLabels } = useMemo(
    () => layOutLabels(view, markers, units),
    [view, markers, units],
  );

  return (
    <View aria-hidden testID="azimuthal-map" style={styles.container}>
      <Svg
        width={diameter}
        height={diameter}
        viewBox={`${-diameter / 2} ${-diameter / 2} ${diameter} ${diameter}`}
      >
        <Circle r={radiusPx} fill={mapColors.water} />
        <ShapePaths view={view} shapes={baseShapes} layers={BASE_LAYERS} />
        <ShapePaths view={view} shapes={nightShapes} layers={NIGHT_LAYERS} />
        {listRingDistances(rangeKm, units).map((distanceKm) => (
          <Circle
            key={distanceKm}
            r={(radiusPx * distanceKm) / rangeKm}
            fill="none"
            stroke={colors.textMuted}
            strokeDasharray="1 4"
          />
        ))}
        <BearingScale radius={radiusPx} />
        <MapLabels labels={mapLabels} />
        <ShapePaths view={view} shapes={scene.shapes} layers={listPathLayers(accentColor)} />
        <MapLabels labels={markerLabels} />
        {markers.map(({ kind, point }) => (
          <Circle
            key={kind}
            testID={`azimuthal-${kind}-pin`}
            cx={point[0]}
            cy={point[1]}
            r={MARKER_STYLE.radius + MARKER_STYLE.outlineWidth / 2}
            fill={kind === 'station' ? accentColor : mapColors.origin}
            stroke={mapColors.halo}
            strokeWidth={MARKER_STYLE.outlineWidth}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
});
