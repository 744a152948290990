import { flattenEach } from "@turf/meta";
import type { Geometry, Position } from "geojson";

interface GeometryParts {
  points: Position[];
  lines: Position[][];
  polygons: Position[][][];
}

/** Splits any geometry, nested collections included, into its single parts. */
export function splitGeometry(
  geometry: Geometry,
  parts: GeometryParts = { points: [], lines: [], polygons: [] },
): GeometryParts {
  if (geometry.type === "GeometryCollection") {
    geometry.geometries.forEach((member) => splitGeometry(member, parts));
    return parts;
  }
  flattenEach(geometry, ({ geometry: part }: { geometry: Geometry }) => {
    if (part.type === "Point") parts.points.push(part.coordinates);
    if (part.type === "LineString") parts.lines.push(part.coordinates);
    if (part.type === "Polygon") parts.polygons.push(part.coordinates);
  });
  return parts;
}
