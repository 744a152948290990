import { ALERT_COLORS, MAP_COLORS } from "../theme";
import {
  createArrowLayout,
  ICON_LAYOUT,
  LABEL_LAYOUT,
  LABEL_PAINT,
  matchProperty,
} from "./layerParts";
import type { MapLayer } from "./mapLayer";

const IS_UNSAFE = matchProperty("flag", "unsafe");
const IS_FLAGGED = ["!=", ["get", "flag"], "none"];
const IS_MARKER = matchProperty("shape", "marker");
const HAS_OUTLINE = [
  "match",
  ["get", "shape"],
  ["line", "zone", "vector"],
  true,
  false,
];
const FLAG_COLOR = [
  "case",
  IS_UNSAFE,
  MAP_COLORS.fire,
  ALERT_COLORS.warning.background,
];

const createZoomedWidth = (width: number) => [
  "interpolate",
  ["linear"],
  ["zoom"],
  9,
  width / 2,
  13,
  width,
];

/** Saved drawings and the draft share these layers, so a draft looks as it will when saved. */
function createShapeLayers(source: "drawings" | "draft"): MapLayer[] {
  const zoneColor = [
    "match",
    ["get", "category"],
    "safetyZone",
    MAP_COLORS.safe,
    "smokePlume",
    MAP_COLORS.smoke,
    MAP_COLORS.water,
  ];
  return [
    {
      id: `${source}-fill`,
      type: "fill",
      source,
      filter: matchProperty("shape", "zone"),
      paint: {
        "fill-color": ["case", IS_UNSAFE, MAP_COLORS.fire, zoneColor],
        "fill-opacity": 0.24,
      },
    },
    {
      id: `${source}-line`,
      type: "line",
      source,
      filter: HAS_OUTLINE,
      layout: { "line-join": "round" },
      paint: {
        "line-pattern": ["get", "symbol"],
        "line-width": createZoomedWidth(15),
      },
    },
    {
      id: `${source}-arrowhead`,
      type: "symbol",
      source,
      filter: matchProperty("shape", "arrowhead"),
      layout: createArrowLayout(
        ["concat", "arrowhead-", ["get", "category"]],
        "headingDeg",
      ),
    },
    {
      id: `${source}-marker`,
      type: "symbol",
      source,
      filter: IS_MARKER,
      layout: { ...ICON_LAYOUT, "icon-image": ["get", "symbol"] },
    },
  ];
}

export const DRAWING_STYLE: MapLayer[] = [
  {
    id: "drawings-flag-line",
    type: "line",
    source: "drawings",
    filter: ["all", IS_FLAGGED, HAS_OUTLINE],
    layout: { "line-join": "round", "line-cap": "round" },
    paint: {
      "line-color": FLAG_COLOR,
      "line-opacity": 0.6,
      "line-width": createZoomedWidth(20),
    },
  },
  {
    id: "drawings-flag-marker",
    type: "circle",
    source: "drawings",
    filter: ["all", IS_FLAGGED, IS_MARKER],
    paint: {
      "circle-color": FLAG_COLOR,
      "circle-opacity": 0.6,
      "circle-radius": 21,
    },
  },
  ...createShapeLayers("drawings"),
  {
    id: "drawings-label",
    type: "symbol",
    source: "drawings",
    minzoom: 11,
    filter: ["has", "label"],
    layout: {
      ...LABEL_LAYOUT,
      "text-size": 12,
      "text-anchor": ["get", "labelAnchor"],
      "text-radial-offset": [
        "match",
        ["get", "labelAnchor"],
        "center",
        0,
        "top",
        1.5,
        1,
      ],
      "symbol-sort-key": ["case", IS_FLAGGED, 0, 1],
    },
    paint: {
      ...LABEL_PAINT,
      "text-color": [
        "case",
        IS_UNSAFE,
        MAP_COLORS.fireLabel,
        MAP_COLORS.foreground,
      ],
    },
  },
  {
    id: "pins",
    type: "symbol",
    source: "pins",
    layout: {
      ...ICON_LAYOUT,
      ...LABEL_LAYOUT,
      "icon-image": ["get", "image"],
      "icon-anchor": "bottom",
      "text-size": 11,
      "text-anchor": "top",
      "text-offset": [0, 0.2],
      "text-optional": true,
    },
    paint: LABEL_PAINT,
  },
];

export const DRAFT_STYLE: MapLayer[] = [
  ...createShapeLayers("draft"),
  {
    id: "draft-midpoint",
    type: "circle",
    source: "draft",
    filter: matchProperty("kind", "midpoint"),
    paint: {
      "circle-radius": 4.5,
      "circle-color": MAP_COLORS.observation,
      "circle-stroke-width": 2,
      "circle-stroke-color": MAP_COLORS.outline,
    },
  },
  {
    id: "draft-vertex",
    type: "circle",
    source: "draft",
    filter: matchProperty("kind", "vertex"),
    paint: {
      "circle-radius": ["case", ["get", "isSelected"], 11, 7],
      "circle-color": [
        "case",
        ["get", "isSelected"],
        ALERT_COLORS.warning.background,
        MAP_COLORS.outline,
      ],
      "circle-stroke-width": 2.5,
      "circle-stroke-color": MAP_COLORS.sensor,
    },
  },
];
