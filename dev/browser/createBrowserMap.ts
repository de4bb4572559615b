import { Map, setWorkerUrl, type MapOptions } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';

setWorkerUrl(workerUrl);

export function createBrowserMap(options: MapOptions): Map {
  const map = new Map({
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    validateStyle: false,
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}
