import { simplify } from "@turf/simplify";
import { attempt } from "es-toolkit";
import type { Geometry, MultiPolygon, Position } from "geojson";
import { z } from "zod";
import { countPositions } from "@/domain/geo/geometry";
import { splitGeometry } from "@/domain/geo/geometryParts";

/** Keeps one encoded shape well inside one document. */
const MAX_SHAPE_POSITIONS = 40_000;
const MAX_TOLERANCE_DEG = 0.05;

export const providerGeometrySchema = z
  .custom<Geometry>(
    (value) => z.object({ type: z.string() }).safeParse(value).success,
  )
  .nullable();

/** A ring too small to simplify is kept as it is: a spot fire must not vanish. */
function simplifyRing(ring: Position[], toleranceDeg: number): Position[] {
  const [, simplified] = attempt(
    () =>
      simplify(
        { type: "LineString" as const, coordinates: ring },
        { tolerance: toleranceDeg },
      ).coordinates,
  );
  return simplified && simplified.length >= 4 ? simplified : ring;
}

/** The polygons of `geometry`, simplified. Undefined if it has none. */
export function simplifyArea(
  geometry: Geometry | null,
  toleranceDeg: number,
): MultiPolygon | undefined {
  const polygons = geometry ? splitGeometry(geometry).polygons : [];
  if (polygons.length === 0) return undefined;
  const area: MultiPolygon = {
    type: "MultiPolygon",
    coordinates: polygons.map((rings) =>
      rings.map((ring) => simplifyRing(ring, toleranceDeg)),
    ),
  };
  return countPositions(area) > MAX_SHAPE_POSITIONS &&
    toleranceDeg < MAX_TOLERANCE_DEG
    ? simplifyArea(area, toleranceDeg * 2)
    : area;
}
