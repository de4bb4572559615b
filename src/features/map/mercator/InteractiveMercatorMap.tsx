import { useMemo, useState } from 'react';
import type { MapCamera } from '../../../platform/MapView';
import type { MapScene } from '../buildMapScene';
import type { NightShapes, Size } from '../mapLayers';
import { MapNote } from '../MapNote';
import { useZoomControls } from '../useZoomControls';
import { constrainCamera, fitCamera, MAX_LATITUDE } from './mercatorCamera';
import { MercatorMap } from './MercatorMap';

/** Without a path, the first view shows the station's four-character grid square and its surroundings. */
const REGIONAL_ZOOM = 6.5;

export interface InteractiveMapProps {
  scene: MapScene;
  nightShapes: NightShapes;
  size: Size;
}

interface CameraState {
  /** The state applies only to this fit, so a new scene or size is framed again. */
  fittedCamera: MapCamera;
  requestedCamera: MapCamera;
  /** Differs from `requestedCamera` after a gesture. */
  visibleCamera: MapCamera;
}

export function InteractiveMercatorMap({ scene, nightShapes, size }: InteractiveMapProps) {
  const fittedCamera = useMemo(
    () => fitCamera(scene, size, scene.pathPositions.length > 0 ? undefined : REGIONAL_ZOOM),
    [scene, size],
  );
  const [state, setState] = useState<CameraState>();
  const { requestedCamera, visibleCamera } =
    state?.fittedCamera === fittedCamera
      ? state
      : { requestedCamera: fittedCamera, visibleCamera: fittedCamera };
  const moveCamera = (camera: MapCamera) =>
    setState({ fittedCamera, requestedCamera: camera, visibleCamera: camera });

  useZoomControls({
    onZoom: (step) =>
      moveCamera(constrainCamera({ ...visibleCamera, zoom: visibleCamera.zoom + step }, size)),
    onReset: () => moveCamera({ ...fittedCamera }),
  });

  return (
    <>
      <MercatorMap
        isInteractive
        scene={scene}
        nightShapes={nightShapes}
        size={size}
        camera={requestedCamera}
        visibleCamera={visibleCamera}
        onCameraChange={(camera) => setState({ fittedCamera, requestedCamera, visibleCamera: camera })}
      />
      {scene.pathPositions.some(({ lat }) => Math.abs(lat) > MAX_LATITUDE) && (
        <MapNote text="The path crosses the pole, off this map. The azimuthal map shows all of it." />
      )}
    </>
  );
}
