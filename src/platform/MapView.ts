import type { Position } from '@callsign-lookup/core';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';

export interface MapSource {
  type: 'geojson';
  data: FeatureCollection;
  tolerance: number;
  buffer: number;
}

export interface MapStyle extends Pick<StyleSpecification, 'version' | 'layers'> {
  sources: Record<string, MapSource>;
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapViewProps {
  /**
   * Holds all of its data in inline GeoJSON sources, so that drawing it sends no request. Its layers are grouped
   * by source, in the order of the sources. The data includes the operator's position: never write it to disk.
   */
  mapStyle: MapStyle;
  /** The view moves to `camera` whenever the object's identity changes. */
  camera: MapCamera;
  maxZoom: number;
  /** Enables panning and zooming. North always stays at the top. */
  isInteractive: boolean;
  /** Called when the view has stopped moving. */
  onCameraChange?: (camera: MapCamera) => void;
  /** Called at least once after the first complete frame. */
  onReady: () => void;
  /** Called when the map cannot be drawn. */
  onError: () => void;
}

/** A MapLibre map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
