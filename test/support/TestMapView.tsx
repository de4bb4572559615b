import { useEffect } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from '../../src/platform/MapView';

/** Draws nothing. Tests read the style and the camera from the props of the `test-map-view` element. */
export function TestMapView(props: MapViewProps) {
  const { onReady } = props;
  useEffect(onReady, [onReady]);
  return <View testID="test-map-view" {...props} />;
}
