import { DRAFT_STYLE, DRAWING_STYLE } from "./drawingStyle";
import type { MapLayer } from "./mapLayer";
import { OVERLAY_STYLE } from "./overlayStyle";
import { HALO_STYLE, SENSOR_STYLE } from "./sensorStyle";

/** Bottom first. */
export const MAP_LAYERS: MapLayer[] = [
  ...OVERLAY_STYLE,
  ...HALO_STYLE,
  ...DRAWING_STYLE,
  ...SENSOR_STYLE,
  ...DRAFT_STYLE,
];
