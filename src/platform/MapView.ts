import type { Position } from '@callsign-lookup/core';
import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType } from 'react';

export type MapStyle = StyleSpecification;

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface MapViewProps {
  /** Holds all of its data inline, so that drawing it sends no request. */
  mapStyle: MapStyle;
  /** The view moves to `camera` whenever the object's identity changes. */
  camera: MapCamera;
  maxZoom: number;
  /** Enables panning and zooming. North always stays at the top. */
  isInteractive: boolean;
  /** Called at least once after the first complete frame. */
  onReady: () => void;
  /** Called when the map cannot be drawn. */
  onError: () => void;
}

/** A MapLibre map that fills its parent. */
export type MapView = ComponentType<MapViewProps>;
