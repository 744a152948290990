export type MapSourceId =
  | "hotspots"
  | "perimeters"
  | "redflag"
  | "wind"
  | "lightning"
  | "summary"
  | "halos"
  | "drawings"
  | "pins"
  | "sensors"
  | "draft";

/** A style-spec layer, limited to what both Mapbox and MapLibre draw. */
export interface MapLayer {
  id: string;
  type: "fill" | "line" | "circle" | "symbol";
  source: MapSourceId;
  minzoom?: number;
  filter?: unknown[];
  layout?: Record<string, unknown>;
  paint?: Record<string, unknown>;
}
