import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Polygon } from "geojson";
import { containsPosition, type Bounds } from "../geo/bounds";
import { toCoordinates, type LatLon } from "../geo/position";
import type { OverlayLayer } from "./overlay";

/** The server keeps nothing outside these bounds. */
export const SERVICE_BOUNDS: Bounds = [-180, 17, -52, 72];

const ALASKA: Bounds = [-180, 51, -141, 72];
const ALASKA_PANHANDLE: Bounds = [-141, 54.6, -131, 59.5];
const HAWAII: Bounds = [-161, 18, -154, 23];
const CANADA: Bounds = [-141, 41.6, -52, 72];
const LIGHTNING_FIELD_OF_VIEW: Bounds = [-180, 17, -52, 54];

/** Follows the land borders to within about 50 km. */
// prettier-ignore
const CONTIGUOUS_STATES: Polygon = { type: "Polygon", coordinates: [[
  [-125, 48.4], [-123.2, 48.2], [-123.2, 49], [-95, 49], [-89.5, 48],
  [-84.5, 46.5], [-82.5, 45.3], [-82.4, 43], [-83.1, 42.3], [-82.7, 41.7],
  [-79, 42.8], [-79.1, 43.5], [-76.8, 43.6], [-74.9, 45], [-71.5, 45],
  [-69.2, 47.5], [-67.8, 47.1], [-66.8, 44.7], [-69, 40], [-80, 24],
  [-97.2, 25.9], [-99.1, 26.4], [-101.4, 29.8], [-103.2, 29], [-106.5, 31.7],
  [-108.2, 31.3], [-111.1, 31.3], [-114.8, 32.5], [-119, 32.5], [-125, 39],
  [-125, 48.4],
]] };

function isInUnitedStates(position: LatLon): boolean {
  return (
    booleanPointInPolygon(toCoordinates(position), CONTIGUOUS_STATES) ||
    [ALASKA, ALASKA_PANHANDLE, HAWAII].some((bounds) =>
      containsPosition(bounds, position),
    )
  );
}

/** Outside its coverage, an empty layer says nothing about the ground. */
export function isCovered(layer: OverlayLayer, position: LatLon): boolean {
  switch (layer) {
    case "hotspots":
      return isInUnitedStates(position) || containsPosition(CANADA, position);
    case "perimeters":
    case "redflag":
      return isInUnitedStates(position);
    case "wind":
      return containsPosition(SERVICE_BOUNDS, position);
    case "lightning":
      return containsPosition(LIGHTNING_FIELD_OF_VIEW, position);
  }
}
