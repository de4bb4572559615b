import { useMemo } from 'react';
import type { MapCamera, MapStyle } from '../../../platform/MapView';
import type { MapScene } from '../buildMapScene';
import type { NightShapes, Size } from '../mapLayers';
import { loadBaseShapes, loadPlaces } from '../tiles/baseMap';
import { getLevelIndex, listTileIndexes } from '../tiles/tileGrid';
import { buildMapStyle } from './buildMapStyle';
import { cutAtAntimeridian } from './cutAtAntimeridian';
import { collectMarkers, collectPlaces, collectShapes } from './mapSources';
import { getVisibleBounds } from './mercatorCamera';

/** An interactive map has full detail in an area this many times as wide and high as its view. */
const PAN_AREA_SCALE = 1.8;

export interface MapStyleOptions {
  scene: MapScene;
  nightShapes?: NightShapes;
  visibleCamera: MapCamera;
  size: Size;
  isInteractive: boolean;
}

/** Each source keeps its identity until its content changes, so the adapters resend only what changed. */
export function useMapStyle(
  { scene, nightShapes, visibleCamera, size, isInteractive }: MapStyleOptions,
  accentColor: string,
): MapStyle {
  const bounds = useMemo(() => {
    const scale = isInteractive ? PAN_AREA_SCALE : 1;
    return getVisibleBounds(visibleCamera, { width: size.width * scale, height: size.height * scale });
  }, [visibleCamera, size, isInteractive]);

  const levelIndex = getLevelIndex(visibleCamera.zoom);
  const tileKey = JSON.stringify(isInteractive && levelIndex === 0 ? [] : listTileIndexes(bounds));
  const base = useMemo(
    () => collectShapes(loadBaseShapes(levelIndex, JSON.parse(tileKey) as number[], isInteractive)),
    [levelIndex, tileKey, isInteractive],
  );
  const night = useMemo(() => collectShapes(cutAtAntimeridian(nightShapes ?? {})), [nightShapes]);
  const path = useMemo(() => collectShapes(cutAtAntimeridian(scene.shapes)), [scene]);
  const places = useMemo(
    () => collectPlaces(loadPlaces(bounds, visibleCamera.zoom)),
    [bounds, visibleCamera],
  );
  const markers = useMemo(() => collectMarkers(scene.markers), [scene]);

  return useMemo(
    () => buildMapStyle({ base, night, path, places, markers }, accentColor),
    [base, night, path, places, markers, accentColor],
  );
}
