import type { Boundary } from '@debris/core/places/boundary';
import type { Point } from '@debris/core/places/point';
import type { ComponentType } from 'react';

export interface MapMarker extends Point {
  id: string;
  fill: string;
  stroke: string;
  /** In screen points. */
  radius: number;
}

export interface MapLine {
  points: Point[];
  color: string;
}

/** West, south, east, north. East exceeds 180 where the box crosses the 180th meridian. */
export type MapBounds = [number, number, number, number];

export interface MapViewProps {
  boundary: Boundary | null;
  lines: MapLine[];
  /** Later markers are drawn on top. */
  markers: MapMarker[];
  /** The view moves to these bounds whenever their values change; the user pans in between. */
  bounds: MapBounds;
  /** A MapLibre style. When null or out of reach, the shapes are drawn on a plain background. */
  baseMapUrl: string | null;
  onPress?(point: Point, markerId: string | null): void;
}

export interface MapProvider {
  /** The base map this build is configured with. */
  baseMapUrl: string | null;
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
}
