import { MAP_COLORS } from "../theme";
import {
  createArrowLayout,
  ICON_LAYOUT,
  IMAGE_SCALE,
  LABEL_LAYOUT,
  LABEL_PAINT,
  matchProperty,
} from "./layerParts";
import type { MapLayer } from "./mapLayer";

const RED_FLAG_COLOR = [
  "case",
  ["get", "isWatch"],
  MAP_COLORS.watch,
  MAP_COLORS.redFlag,
];

const createAgeFade = (maxAgeHours: number) => [
  "interpolate",
  ["linear"],
  ["get", "ageHours"],
  0,
  1,
  maxAgeHours / 3,
  0.55,
  maxAgeHours,
  0.3,
];

export const OVERLAY_STYLE: MapLayer[] = [
  {
    id: "redflag-fill",
    type: "fill",
    source: "redflag",
    // Close in, a zone covers the whole screen, and a chip names it instead.
    paint: {
      "fill-color": RED_FLAG_COLOR,
      "fill-opacity": ["interpolate", ["linear"], ["zoom"], 8, 0.16, 12, 0.02],
    },
  },
  {
    id: "redflag-warning",
    type: "line",
    source: "redflag",
    filter: matchProperty("isWatch", false),
    paint: { "line-color": RED_FLAG_COLOR, "line-width": 2 },
  },
  {
    id: "redflag-watch",
    type: "line",
    source: "redflag",
    filter: matchProperty("isWatch", true),
    paint: {
      "line-color": RED_FLAG_COLOR,
      "line-width": 2,
      "line-dasharray": [3, 2],
    },
  },
  {
    id: "perimeter-fill",
    type: "fill",
    source: "perimeters",
    paint: { "fill-color": MAP_COLORS.fire, "fill-opacity": 0.13 },
  },
  {
    id: "perimeter-line",
    type: "line",
    source: "perimeters",
    layout: { "line-join": "round" },
    paint: { "line-color": MAP_COLORS.fire, "line-width": 2.5 },
  },
  {
    id: "hotspots",
    type: "symbol",
    source: "hotspots",
    layout: {
      ...ICON_LAYOUT,
      "icon-image": "overlay-hotspots",
      "icon-ignore-placement": true,
      "icon-size": [
        "interpolate",
        ["linear"],
        ["zoom"],
        7,
        0.5 / IMAGE_SCALE,
        13,
        1 / IMAGE_SCALE,
      ],
    },
    paint: { "icon-opacity": createAgeFade(72) },
  },
  {
    id: "lightning",
    type: "symbol",
    source: "lightning",
    layout: {
      ...ICON_LAYOUT,
      "icon-image": "overlay-lightning",
      "icon-ignore-placement": true,
    },
    paint: { "icon-opacity": createAgeFade(1) },
  },
  {
    id: "wind-arrow",
    type: "symbol",
    source: "wind",
    filter: ["has", "arrowDeg"],
    layout: createArrowLayout("overlay-wind", "arrowDeg"),
  },
  {
    id: "wind-label",
    type: "symbol",
    source: "wind",
    layout: {
      ...LABEL_LAYOUT,
      "text-size": 12,
      "text-anchor": "top",
      "text-offset": [0, 1.7],
    },
    paint: { ...LABEL_PAINT, "text-color": MAP_COLORS.water },
  },
  {
    id: "perimeter-label",
    type: "symbol",
    source: "perimeters",
    layout: LABEL_LAYOUT,
    paint: { ...LABEL_PAINT, "text-color": MAP_COLORS.fireLabel },
  },
  {
    id: "summary",
    type: "symbol",
    source: "summary",
    layout: {
      ...ICON_LAYOUT,
      ...LABEL_LAYOUT,
      "icon-image": ["concat", "overlay-", ["get", "layer"]],
      "text-field": ["to-string", ["get", "featureCount"]],
      "text-anchor": "top",
      "text-offset": [0, 1.3],
      "text-optional": true,
    },
    paint: LABEL_PAINT,
  },
];
