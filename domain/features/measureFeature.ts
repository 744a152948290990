import { area } from "@turf/area";
import { bearing } from "@turf/bearing";
import { length } from "@turf/length";
import type { LineString } from "geojson";
import { formatPosition } from "../geo/coordinateText";
import { createFeature, type SimpleGeometry } from "../geo/geometry";
import { formatArea, formatLineLength } from "../geo/measurements";
import { toLatLon } from "../geo/position";
import { formatCount, joinDetails } from "../text";
import type { UnitSystem } from "../units/units";
import { formatCompassPoint, normalizeDegrees } from "../weather/wind";
import type { FeatureKind } from "./categories";

/** The true bearing of a line's last segment, where its arrowhead points. */
export function computeHeadingDeg({ coordinates }: LineString): number {
  const [from, to] = coordinates.slice(-2);
  return from && to ? normalizeDegrees(Math.round(bearing(from, to))) : 0;
}

export function formatFeatureSize(
  kind: FeatureKind,
  geometry: SimpleGeometry,
  units: UnitSystem,
): string {
  if (geometry.type === "Point")
    return formatPosition(toLatLon(geometry.coordinates));
  if (geometry.type === "MultiPoint")
    return formatCount(geometry.coordinates.length, "point");
  if (kind === "zone") return formatArea(area(geometry), units);

  const lengthText = formatLineLength(
    length(createFeature(geometry, {}), { units: "meters" }),
    units,
  );
  if (kind !== "vector" || geometry.type !== "LineString") return lengthText;
  const headingDeg = computeHeadingDeg(geometry);
  return joinDetails(
    `${headingDeg}° ${formatCompassPoint(headingDeg)}`,
    lengthText,
  );
}
