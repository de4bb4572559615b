import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../../platform/MapView';
import { usePlatform } from '../../../platform/PlatformContext';
import { AppText } from '../../../ui/AppText';
import { layout } from '../../../ui/layout';
import { spacing } from '../../../ui/tokens';
import { MAX_ZOOM } from './mercatorCamera';
import { useMapStyle, type MapStyleOptions } from './useMapStyle';

type MercatorMapProps = MapStyleOptions & Pick<MapViewProps, 'camera' | 'onCameraChange'>;

export function MercatorMap({ camera, onCameraChange, ...styleOptions }: MercatorMapProps) {
  const { MapView } = usePlatform();
  const mapStyle = useMapStyle(styleOptions);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  if (status === 'failed') {
    return (
      <View style={styles.failure}>
        <AppText variant="small" tone="secondary" style={layout.centeredText}>
          The map could not be drawn on this device.
        </AppText>
      </View>
    );
  }
  return (
    <View testID={`map-${status}`} style={layout.fill}>
      <MapView
        mapStyle={mapStyle}
        camera={camera}
        maxZoom={MAX_ZOOM}
        isInteractive={styleOptions.isInteractive}
        onCameraChange={onCameraChange}
        onReady={handleReady}
        onError={handleError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ failure: { flex: 1, justifyContent: 'center', padding: spacing.xl } });
