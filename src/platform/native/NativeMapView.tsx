import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type StyleSpecification,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { fontFamilies } from '../../ui/tokens';
import type { MapSource, MapStyle, MapViewProps } from '../MapView';

/** MapLibre Native cannot use system fonts. `asset://` is Android's assets directory and the iOS bundle's root. */
const FONT_FACES = {
  [fontFamilies.mono]:
    Platform.OS === 'ios' ? 'asset://GeistMono_500Medium.ttf' : 'asset://fonts/GeistMono-Medium.ttf',
};

type SourceLayersProps = MapSource & Pick<MapStyle, 'layers'> & { id: string };

function SourceLayers({ id, data, tolerance, buffer, layers }: SourceLayersProps) {
  const json = useMemo(() => JSON.stringify(data), [data]);
  return (
    <GeoJSONSource id={id} data={json} tolerance={tolerance} buffer={buffer}>
      {layers
        .filter((layer) => 'source' in layer && layer.source === id)
        .map((layer) => (
          <Layer key={layer.id} {...layer} />
        ))}
    </GeoJSONSource>
  );
}

export function NativeMapView({
  mapStyle,
  camera,
  maxZoom,
  isInteractive,
  onCameraChange,
  onReady,
  onError,
}: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(camera);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    if (isLoaded)
      cameraRef.current?.jumpTo({ center: [camera.center.lon, camera.center.lat], zoom: camera.zoom });
  }, [camera, isLoaded]);

  // On iOS the library writes this prop to a temporary file, so the sources are passed as children instead.
  const rootStyle: StyleSpecification = {
    version: mapStyle.version,
    'font-faces': FONT_FACES,
    sources: {},
    layers: mapStyle.layers.filter((layer) => !('source' in layer)),
  };

  return (
    <Map
      mapStyle={rootStyle}
      // A SurfaceView ignores the clipping and opacity of the scrolling card around the inline map.
      androidView={isInteractive ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) => {
        if (isLoaded) onCameraChange?.({ center: { lat: center[1], lon: center[0] }, zoom });
      }}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onDidFinishRenderingMapFully={onReady}
      onDidFailLoadingMap={onError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={{
          center: [initialCamera.center.lon, initialCamera.center.lat],
          zoom: initialCamera.zoom,
        }}
        maxZoom={maxZoom}
      />
      {Object.entries(mapStyle.sources).map(([id, source]) => (
        <SourceLayers key={id} id={id} {...source} layers={mapStyle.layers} />
      ))}
    </Map>
  );
}
