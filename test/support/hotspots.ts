import { range } from "es-toolkit";
import { createPointFeature } from "@/domain/geo/geometry";
import type { LatLon } from "@/domain/geo/position";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import { floorToInterval, HOUR_MS, MINUTE_MS } from "@/domain/time";
import { createRandom } from "./random";

/** Detections around `center`, from twelve satellite passes over the last 72 hours. */
export function buildHotspots(
  count: number,
  center: LatLon,
  spreadDeg: number,
  now: number,
  seed = 1,
): OverlayFeature<"hotspots">[] {
  const random = createRandom(seed);
  return range(count).map((index) =>
    createPointFeature(
      {
        lat: Number((center.lat + (random() - 0.5) * spreadDeg).toFixed(5)),
        lon: Number((center.lon + (random() - 0.5) * spreadDeg).toFixed(5)),
      },
      {
        kind: "hotspots",
        time:
          floorToInterval(now, MINUTE_MS) - (1 + (index % 12) * 6) * HOUR_MS,
        satellite: "VIIRS",
        confidence: "nominal",
        powerMw: Math.round(200 * random() ** 4),
      },
    ),
  );
}
