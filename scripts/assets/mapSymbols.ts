import {
  FIELD_READING_ICONS,
  LEVEL_ICONS,
  type IconName,
} from "@/constants/icons";
import { ALERT_COLORS, MAP_COLORS, type ColorPair } from "@/constants/theme";
import { ALERT_LEVELS } from "@/domain/alerts/levels";
import { createSvg, drawIcon } from "./svgParts";

const { foreground, outline, planned, safe, smoke, water, fire, aviation } =
  MAP_COLORS;

const drawOutlinedShape = (
  path: string,
  color: string,
  outlineColor = outline,
) =>
  `<path d="${path}" fill="${color}" stroke="${outlineColor}" stroke-width="3" stroke-linejoin="round" paint-order="stroke"/>`;

const CIRCLE = "M15 3a12 12 0 1 0 .01 0Z";
const SQUARE = "M4 4h22v22H4Z";
const TRIANGLE = "M15 3 28 26H2Z";
const DIAMOND = "M15 2 28 15 15 28 2 15Z";

/** One repeat of a line, 16 units square. */
function createLinePattern(path: string, color: string, width: number): string {
  const drawStroke = (
    strokeColor: string,
    strokeWidth: number,
    opacity: number,
  ) =>
    `<path d="${path}" fill="none" stroke="${strokeColor}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`;
  return createSvg(
    16,
    16,
    drawStroke(outline, width + 2, 0.8) + drawStroke(color, width, 1),
  );
}

/** NWCG's symbols where it has one. Planned line differs by its gaps as well as its colour. */
export const LINE_PATTERNS: Record<string, string> = {
  "line-fireline": createLinePattern(
    "M-1 8H17M5 2.5v11M11 2.5v11",
    foreground,
    2.2,
  ),
  "line-fireline-planned": createLinePattern(
    "M5 8h6M5 2.5v11M11 2.5v11",
    planned,
    2.2,
  ),
  "line-dozerGuard": createLinePattern(
    "M-2 1 18 15M-2 15 18 1",
    foreground,
    2.2,
  ),
  "line-dozerGuard-planned": createLinePattern(
    "M4 3.5l8 9M4 12.5l8-9",
    planned,
    2.2,
  ),
  "line-escapeRoute": createLinePattern("M-1 8H17M6 6h4v4H6Z", safe, 2.8),
  "line-safetyZone": createLinePattern("M-1 6H17M-1 10H17", safe, 2),
  "line-smokePlume": createLinePattern("M-8 8q4 7 8 0t8 0 8 0 8 0", smoke, 2.2),
  "line-other": createLinePattern("M-1 8H17", water, 3),
};

const createMarker = (shape: string, color: string, content = "") =>
  createSvg(30, 30, drawOutlinedShape(shape, color) + content);

const createArrowhead = (color: string) =>
  createMarker("M15 3 25 24 15 19 5 24Z", color);

function createPin(icon: IconName, colors: ColorPair): string {
  const shape = drawOutlinedShape(
    "M16 38C12 31 3 25 3 15a13 13 0 0 1 26 0c0 10-9 16-13 23Z",
    colors.background,
  );
  return createSvg(
    32,
    40,
    shape + drawIcon(icon, colors.foreground, 16, 15.5, 18),
  );
}

function createBadge(icon: IconName, colors: ColorPair): string {
  return createSvg(
    22,
    22,
    drawOutlinedShape("M11 2a9 9 0 1 0 .01 0Z", colors.background) +
      drawIcon(icon, colors.foreground, 11, 10.8, 13),
  );
}

const createSensorArrow = (color: string) =>
  createSvg(30, 30, `<path d="M15 5 22 23 15 19 8 23Z" fill="${color}"/>`);

const createAreaSwatch = (color: string) =>
  createSvg(
    24,
    24,
    `<path d="M4 8 13 3l8 6-3 11-12 1Z" fill="${color}" fill-opacity=".2" stroke="${color}" stroke-width="2" stroke-linejoin="round"/>`,
  );

export const POINT_SYMBOLS: Record<string, string> = {
  "marker-dropPoint": createMarker(
    SQUARE,
    water,
    drawIcon("package-variant-closed", outline, 15, 15, 17),
  ),
  "marker-helispot": createMarker(
    CIRCLE,
    aviation,
    drawIcon("alpha-h", outline, 15, 15, 30),
  ),
  "marker-waterSource": createMarker(
    CIRCLE,
    water,
    drawIcon("waves", outline, 15, 15, 16),
  ),
  "marker-lookout": createMarker(
    TRIANGLE,
    foreground,
    drawIcon("binoculars", outline, 15, 19, 12),
  ),
  "marker-hazard": createMarker(
    DIAMOND,
    ALERT_COLORS.warning.background,
    drawIcon("exclamation-thick", foreground, 15, 15, 17),
  ),
  "marker-spotFire": createMarker(
    CIRCLE,
    fire,
    drawIcon("fire", outline, 15, 15, 18),
  ),
  "marker-other": createMarker("M15 8a7 7 0 1 0 .01 0Z", water),
  "arrowhead-smokePlume": createArrowhead(smoke),
  "arrowhead-escapeRoute": createArrowhead(safe),
  "arrowhead-other": createArrowhead(water),
  "sensor-arrow": createSensorArrow(outline),
  "sensor-arrow-dark": createSensorArrow(ALERT_COLORS.warning.foreground),
  "badge-stale": createBadge("clock-outline", ALERT_COLORS.warning),
  "overlay-hotspots": createSvg(
    24,
    24,
    drawOutlinedShape("M8 8h8v8H8Z", MAP_COLORS.hotspot),
  ),
  "overlay-lightning": createSvg(
    24,
    24,
    drawOutlinedShape(
      "M13.5 4 7 13.5h4.5l-1 6.5L17 10.5h-4.5Z",
      ALERT_COLORS.warning.background,
      foreground,
    ),
  ),
  "overlay-wind": createMarker("M15 3l7 10h-5.5v14h-3V13H8Z", water),
  "overlay-perimeters": createAreaSwatch(fire),
  "overlay-redflag": createAreaSwatch(MAP_COLORS.redFlag),
  ...Object.fromEntries([
    ...Object.entries(FIELD_READING_ICONS).map(
      ([type, icon]) =>
        [
          `pin-${type}`,
          createPin(icon, {
            background: MAP_COLORS.observation,
            foreground: outline,
          }),
        ] as const,
    ),
    ...ALERT_LEVELS.map(
      (level) =>
        [`pin-${level}`, createPin("bullhorn", ALERT_COLORS[level])] as const,
    ),
    ...ALERT_LEVELS.map(
      (level) =>
        [
          `badge-${level}`,
          createBadge(LEVEL_ICONS[level], ALERT_COLORS[level]),
        ] as const,
    ),
  ]),
};
