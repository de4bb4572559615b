import type { Map, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapViewProps } from '../../src/platform/MapView';
import type { createBrowserMap } from './createBrowserMap';

/** Imports maplibre-gl on first use, so that launching the preview does not load it. */
export function BrowserMapView(props: MapViewProps) {
  const { camera } = props;
  // maplibre-gl has its own copy of the style specification's types.
  const style = props.mapStyle as StyleSpecification;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map>(null);

  const handleReady = useEffectEvent(props.onReady);
  const handleError = useEffectEvent(props.onError);
  const handleMoveEnd = useEffectEvent((map: Map) => {
    const { lat, lng } = map.getCenter().wrap();
    props.onCameraChange?.({ center: { lat, lon: lng }, zoom: map.getZoom() });
  });
  const mountMap = useEffectEvent((createMap: typeof createBrowserMap) => {
    const { maxZoom, isInteractive } = props;
    const map = createMap({
      ...camera,
      container: containerRef.current!,
      style,
      maxZoom,
      interactive: isInteractive,
    });
    map.on('load', () => handleReady());
    map.on('moveend', () => handleMoveEnd(map));
    mapRef.current = map;
  });

  useEffect(() => {
    let isMounted = true;
    import('./createBrowserMap')
      .then((module) => {
        if (isMounted) mountMap(module.createBrowserMap);
      })
      .catch(() => handleError());
    return () => {
      isMounted = false;
      mapRef.current?.remove();
      mapRef.current = null;
    };
  }, []);
  useEffect(() => void mapRef.current?.setStyle(style), [style]);
  useEffect(() => void mapRef.current?.jumpTo(camera), [camera]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}
