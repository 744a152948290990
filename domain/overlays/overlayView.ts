import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { FeatureCollection } from "geojson";
import {
  computeBounds,
  getBoundsCenter,
  intersectsBounds,
  type Bounds,
  type Viewport,
} from "../geo/bounds";
import {
  createCollection,
  createFeature,
  createPointFeature,
} from "../geo/geometry";
import { formatArea, SQUARE_METRES_PER_ACRE } from "../geo/measurements";
import { toCoordinates, type LatLon } from "../geo/position";
import { joinDetails } from "../text";
import { HOUR_MS } from "../time";
import { formatQuantity, UNITS, type UnitSystem } from "../units/units";
import { getDownwindDeg } from "../weather/wind";
import {
  LIGHTNING_WINDOW_MS,
  type OverlayCell,
  type OverlayFeature,
  type OverlayLayer,
  type OverlayProperties,
} from "./overlay";

/** Further out, the map shows each cell's count and loads no tiles. */
export const MIN_DETAIL_ZOOM = 5.5;
export const MAX_DRAWN_POINTS = 4000;
const MIN_WINDOW_STEP_DEG = 0.125;

/** The view, padded and snapped to a grid so that a small pan leaves it unchanged. */
export function getDetailWindow({
  zoom,
  bounds: [west, south, east, north],
}: Viewport): Bounds | undefined {
  if (zoom < MIN_DETAIL_ZOOM) return undefined;
  const spanDeg = Math.max(east - west, north - south);
  const step = Math.max(
    MIN_WINDOW_STEP_DEG,
    2 ** Math.floor(Math.log2(spanDeg / 4)),
  );
  const snapDown = (degrees: number) => (Math.floor(degrees / step) - 1) * step;
  const snapUp = (degrees: number) => (Math.ceil(degrees / step) + 1) * step;
  return [snapDown(west), snapDown(south), snapUp(east), snapUp(north)];
}

export function isInBounds(
  { geometry }: OverlayFeature,
  bounds: Bounds,
): boolean {
  if (geometry.type !== "Point")
    return intersectsBounds(computeBounds(geometry), bounds);
  const [lon = 0, lat = 0] = geometry.coordinates;
  return intersectsBounds([lon, lat, lon, lat], bounds);
}

/** Decided on the phone, so that things expire without a signal too. */
export function isExpired(
  properties: OverlayProperties,
  now: number,
  hotspotWindowMs: number,
): boolean {
  if (properties.kind === "redflag") return properties.endsAt <= now;
  if (properties.kind === "hotspots")
    return now - properties.time > hotspotWindowMs;
  return (
    properties.kind === "lightning" &&
    now - properties.time > LIGHTNING_WINDOW_MS
  );
}

/** Keeps the newest point in each square, doubling the squares until few enough remain. */
function thinPoints(
  features: OverlayFeature[],
  squareDeg: number,
): OverlayFeature[] {
  if (features.length <= MAX_DRAWN_POINTS) return features;
  const bySquare = new Map<string, OverlayFeature>();
  for (const feature of features) {
    if (feature.geometry.type !== "Point") return features;
    const [lon = 0, lat = 0] = feature.geometry.coordinates;
    const key = `${Math.floor(lon / squareDeg)},${Math.floor(lat / squareDeg)}`;
    if (
      (feature.properties.time ?? 0) >
      (bySquare.get(key)?.properties.time ?? -1)
    )
      bySquare.set(key, feature);
  }
  return thinPoints([...bySquare.values()], squareDeg * 2);
}

function getDisplayProperties(
  properties: OverlayProperties,
  units: UnitSystem,
) {
  switch (properties.kind) {
    case "perimeters": {
      const { name, acres, containedPct } = properties;
      const size =
        acres !== undefined &&
        formatArea(acres * SQUARE_METRES_PER_ACRE, units);
      return {
        label: `${name}\n${joinDetails(size, containedPct !== undefined && `${containedPct}%`)}`,
      };
    }
    case "wind":
      return {
        label: formatQuantity(properties.speedMs, UNITS[units].speed),
        ...(properties.fromDeg !== undefined && {
          arrowDeg: getDownwindDeg(properties.fromDeg),
        }),
      };
    default:
      return {};
  }
}

export function buildOverlaySource(
  features: OverlayFeature[],
  [west, , east]: Bounds,
  now: number,
  units: UnitSystem,
): FeatureCollection {
  return createCollection(
    thinPoints(features, (east - west) / 400).map(({ geometry, properties }) =>
      createFeature(geometry, {
        ...properties,
        ...getDisplayProperties(properties, units),
        ageHours: (now - (properties.time ?? now)) / HOUR_MS,
      }),
    ),
  );
}

export function buildSummarySource(
  cellsByLayer: [OverlayLayer, OverlayCell[]][],
): FeatureCollection {
  return createCollection(
    cellsByLayer.flatMap(([layer, cells]) =>
      cells.map(({ bounds, featureCount }) =>
        createPointFeature(getBoundsCenter(bounds), {
          kind: "summary",
          layer,
          featureCount,
        }),
      ),
    ),
  );
}

/** The warning, or failing that the watch, whose zone contains `position`. */
export function findRedFlag(
  features: readonly OverlayFeature[],
  position: LatLon,
  now: number,
): OverlayProperties<"redflag"> | undefined {
  const matches = features.flatMap(({ geometry, properties }) =>
    properties.kind === "redflag" &&
    properties.endsAt > now &&
    geometry.type === "MultiPolygon" &&
    booleanPointInPolygon(toCoordinates(position), geometry)
      ? [properties]
      : [],
  );
  return matches.sort(
    (first, second) =>
      Number(first.isWatch) - Number(second.isWatch) ||
      first.startsAt - second.startsAt,
  )[0];
}
