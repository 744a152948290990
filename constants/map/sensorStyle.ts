import { ALERT_COLORS, MAP_COLORS, RISK_COLORS } from "../theme";
import {
  createArrowLayout,
  ICON_LAYOUT,
  IMAGE_SCALE,
  LABEL_LAYOUT,
  LABEL_PAINT,
  matchColors,
  matchProperty,
} from "./layerParts";
import type { MapLayer } from "./mapLayer";

const RISK_COLOR = matchColors("riskLevel", RISK_COLORS, MAP_COLORS.inactive);
const MARKER_COLOR = matchColors(
  "tone",
  { ...ALERT_COLORS, current: { background: MAP_COLORS.sensor } },
  MAP_COLORS.inactive,
);

export const HALO_STYLE: MapLayer[] = [
  {
    id: "halo-fill",
    type: "fill",
    source: "halos",
    paint: { "fill-color": RISK_COLOR, "fill-opacity": 0.26 },
  },
  {
    id: "halo-line",
    type: "line",
    source: "halos",
    paint: { "line-color": RISK_COLOR, "line-width": 2 },
  },
];

export const SENSOR_STYLE: MapLayer[] = [
  {
    id: "sensor-alert-ring",
    type: "circle",
    source: "sensors",
    filter: matchProperty("hasAlert", true),
    paint: {
      "circle-radius": 23,
      "circle-opacity": 0,
      "circle-stroke-width": 4,
      "circle-stroke-color": MARKER_COLOR,
    },
  },
  {
    id: "sensor-marker",
    type: "circle",
    source: "sensors",
    paint: {
      "circle-radius": 15,
      "circle-color": MARKER_COLOR,
      "circle-stroke-width": 3,
      "circle-stroke-color": MAP_COLORS.outline,
    },
  },
  {
    id: "sensor-arrow",
    type: "symbol",
    source: "sensors",
    filter: ["has", "arrowDeg"],
    layout: createArrowLayout(
      [
        "case",
        matchProperty("tone", "warning"),
        "sensor-arrow-dark",
        "sensor-arrow",
      ],
      "arrowDeg",
    ),
  },
  {
    id: "sensor-badge",
    type: "symbol",
    source: "sensors",
    filter: ["has", "badgeImage"],
    layout: {
      ...ICON_LAYOUT,
      "icon-image": ["get", "badgeImage"],
      "icon-offset": [16 * IMAGE_SCALE, -16 * IMAGE_SCALE],
    },
  },
  {
    id: "sensor-label",
    type: "symbol",
    source: "sensors",
    layout: {
      ...LABEL_LAYOUT,
      "text-variable-anchor": ["top", "bottom"],
      "text-radial-offset": 2.2,
    },
    paint: LABEL_PAINT,
  },
];
