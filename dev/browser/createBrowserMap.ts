import { Map, prewarm, setWorkerUrl, type MapOptions } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';

/** Software WebGL spends most of the loading time on partial frames, so those are tiny and hidden. */
const LOADING_PIXEL_RATIO = 0.05;

setWorkerUrl(workerUrl);
// Keeps the worker alive between maps.
prewarm();

export function createBrowserMap(options: MapOptions): Map {
  const map = new Map({
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    pixelRatio: LOADING_PIXEL_RATIO,
    validateStyle: false,
    ...options,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.getCanvas().style.visibility = 'hidden';
  map.on('load', () => {
    map.setPixelRatio(window.devicePixelRatio);
    map.redraw().getCanvas().style.visibility = '';
  });
  return map;
}
