import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation, type StackParams } from '../routes';
import { buildMapScene } from './buildMapScene';
import { describeStationPosition, getEstimateLabel } from './describeMap';
import { mapColors, type Size } from './mapLayers';
import { fitCamera } from './mercator/mercatorCamera';
import { MercatorMap } from './mercator/MercatorMap';
import { useLayoutSize } from './useLayoutSize';

/** Shows about 700 km across, from the middle level of detail. */
const INLINE_MAX_ZOOM = 5;
const MAP_HEIGHT = 190;

export type StationProps = StackParams['Map'];

function StaticMap({ callsign, stationPosition, size }: StationProps & { size: Size }) {
  const scene = useMemo(() => buildMapScene(callsign, stationPosition), [callsign, stationPosition]);
  const camera = useMemo(() => fitCamera(scene, size, INLINE_MAX_ZOOM), [scene, size]);
  return (
    <MercatorMap scene={scene} size={size} camera={camera} visibleCamera={camera} isInteractive={false} />
  );
}

/** The map mounts after the first layout, so it does not delay the text around it. */
export function StationMap({ callsign, stationPosition }: StationProps) {
  const navigation = useAppNavigation();
  const [size, handleLayout] = useLayoutSize();
  const estimateLabel = getEstimateLabel(stationPosition);
  return (
    <Touchable
      aria-label={`Open full-screen map. ${describeStationPosition(callsign, stationPosition)}`}
      style={[layout.panel, styles.frame]}
      onPress={() => navigation.navigate('Map', { callsign, stationPosition })}
    >
      <View aria-hidden testID="map-frame" style={styles.content} onLayout={handleLayout}>
        {size && <StaticMap callsign={callsign} stationPosition={stationPosition} size={size} />}
        {estimateLabel !== undefined && (
          <View style={[layout.panel, styles.overlay, styles.estimate]}>
            <AppText variant="monoSmall" tone="secondary">
              {estimateLabel}
            </AppText>
          </View>
        )}
        <View style={[layout.panel, styles.overlay, styles.expandIcon]}>
          <Icon icon={Maximize2} tone="primary" size={16} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { height: MAP_HEIGHT, overflow: 'hidden', backgroundColor: mapColors.water },
  content: { flex: 1, pointerEvents: 'none' },
  overlay: { position: 'absolute', margin: spacing.sm, padding: 6 },
  estimate: { left: 0, bottom: 0, paddingVertical: 2 },
  expandIcon: { top: 0, right: 0 },
});
