import { MAP_COLORS } from "../theme";

/** The images are drawn at three times their size on screen. */
export const IMAGE_SCALE = 3;

export const ICON_LAYOUT = {
  "icon-size": 1 / IMAGE_SCALE,
  "icon-allow-overlap": true,
};

/** An arrow that keeps its true bearing when the map is rotated. */
export function createArrowLayout(image: unknown, bearingProperty: string) {
  return {
    ...ICON_LAYOUT,
    "icon-image": image,
    "icon-rotate": ["get", bearingProperty],
    "icon-rotation-alignment": "map",
  };
}

/** A font of the base style, so that offline packs include it. */
export const LABEL_LAYOUT = {
  "text-field": ["get", "label"],
  "text-font": ["DIN Pro Bold", "Arial Unicode MS Bold"],
  "text-size": 13,
  "text-max-width": 12,
};

export const LABEL_PAINT = {
  "text-color": MAP_COLORS.foreground,
  "text-halo-color": MAP_COLORS.outline,
  "text-halo-width": 1.8,
};

export function matchProperty(
  name: string,
  value: string | boolean,
): unknown[] {
  return ["==", ["get", name], value];
}

/** A colour for each value of a property. */
export function matchColors(
  name: string,
  colors: Record<string, { background: string }>,
  fallback: string,
): unknown[] {
  return [
    "match",
    ["get", name],
    ...Object.entries(colors).flatMap(([value, { background }]) => [
      value,
      background,
    ]),
    fallback,
  ];
}
