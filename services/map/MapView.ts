import type { FeatureCollection } from "geojson";
import type { Ref } from "react";
import type { MapLayer } from "@/constants/map/mapLayer";
import type { Bounds, Camera, Viewport } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";

/** A tap finds features within this many points, for gloved fingers. */
export const TAP_RADIUS = 18;

export interface MapHandle {
  fitBounds: (
    bounds: Bounds,
    options: { padding: number; durationMs: number },
  ) => void;
  setCamera: (camera: Camera) => void;
  /** The position under a point of the view. */
  getPositionAt: (x: number, y: number) => Promise<LatLon | undefined>;
}

export interface MapPress {
  position: LatLon;
  /** The properties of each feature near the tap, in no particular order. */
  hits: unknown[];
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  /** A source is sent to the map again only when its identity changes. */
  sources: Record<string, FeatureCollection>;
  /** Bottom first. Fixed for the life of the view, as are `images` and `isRotatable`. */
  layers: MapLayer[];
  images: Record<string, number>;
  initialCamera: Camera;
  isRotatable: boolean;
  /** Fires once the handle can move the camera. */
  onReady?: () => void;
  onPress?: (press: MapPress) => void;
  /** Fires continuously while the map moves. */
  onMove?: (viewport: Viewport) => void;
  onMoveEnd?: (viewport: Viewport) => void;
}
