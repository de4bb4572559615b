import { useCallback, useState } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../../platform/MapView';
import { usePlatform } from '../../../platform/PlatformContext';
import { layout } from '../../../ui/layout';
import { useToneColor } from '../../../ui/tone';
import { MapNote } from '../MapNote';
import { MAX_ZOOM } from './mercatorCamera';
import { useMapStyle, type MapStyleOptions } from './useMapStyle';

type MercatorMapProps = MapStyleOptions & Pick<MapViewProps, 'camera' | 'onCameraChange'>;

export function MercatorMap({ camera, onCameraChange, ...styleOptions }: MercatorMapProps) {
  const { MapView } = usePlatform();
  const mapStyle = useMapStyle(styleOptions, useToneColor('accent'));
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const handleReady = useCallback(() => setStatus('ready'), []);
  const handleError = useCallback(() => setStatus('failed'), []);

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
      {status === 'failed' && <MapNote edge="top" text="The map could not be drawn on this phone." />}
    </View>
  );
}
