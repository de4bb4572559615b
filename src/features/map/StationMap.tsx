import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAppNavigation, type StackParams } from '../routes';
import { buildMapScene } from './buildMapScene';
import { describeStationPosition } from './describeMap';
import { mapColors, type Size } from './mapLayers';
import { fitCamera, INLINE_MAX_ZOOM } from './mercator/mercatorCamera';
import { MercatorMap } from './mercator/MercatorMap';
import { useLayoutSize } from './useLayoutSize';

export const STATION_MAP_HEIGHT = 190;

export type StationProps = Omit<StackParams['Map'], 'pathType'>;

function StaticMap({ callsign, stationPosition, size }: StationProps & { size: Size }) {
  const scene = useMemo(() => buildMapScene(callsign, stationPosition), [callsign, stationPosition]);
  const camera = useMemo(() => fitCamera(scene, size, INLINE_MAX_ZOOM), [scene, size]);
  return (
    <MercatorMap scene={scene} size={size} camera={camera} visibleCamera={camera} isInteractive={false} />
  );
}

export function StationMap({ callsign, stationPosition, pathType }: StackParams['Map']) {
  const navigation = useAppNavigation();
  const [size, handleLayout] = useLayoutSize();
  return (
    <Touchable
      style={[layout.panel, styles.frame]}
      onPress={() => navigation.navigate('Map', { callsign, stationPosition, pathType })}
    >
      {/* React Native would flatten this view and discard its label. */}
      <View
        collapsable={false}
        role="img"
        style={StyleSheet.absoluteFill}
        aria-label={`Open full-screen map. ${describeStationPosition(callsign, stationPosition)}`}
      />
      <View aria-hidden testID="map-frame" style={styles.content} onLayout={handleLayout}>
        {size && <StaticMap callsign={callsign} stationPosition={stationPosition} size={size} />}
        <View style={[layout.panel, styles.expandIcon]}>
          <Icon icon={Maximize2} tone="primary" size={16} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { height: STATION_MAP_HEIGHT, overflow: 'hidden', backgroundColor: mapColors.water },
  content: { flex: 1, pointerEvents: 'none' },
  expandIcon: { position: 'absolute', top: spacing.sm, right: spacing.sm, padding: 6 },
});
