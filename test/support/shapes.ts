import { range } from "es-toolkit";
import type { Position } from "geojson";
import type { LatLon } from "@/domain/geo/position";
import { createRandom } from "./random";

/** A closed, ragged ring like a fire's edge. */
export function buildIrregularRing(
  { lat, lon }: LatLon,
  radiusDeg: number,
  vertexCount: number,
  seed: number,
): Position[] {
  const random = createRandom(seed);
  const waves = [2, 3, 5, 9, 17].map((frequency) => ({
    frequency,
    phase: random() * 2 * Math.PI,
  }));
  const ring = range(vertexCount).map((index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    const radius =
      radiusDeg *
      waves.reduce(
        (scale, { frequency, phase }) =>
          scale + (0.3 / frequency) * Math.sin(frequency * angle + phase),
        1,
      );
    return [
      lon + 1.29 * radius * Math.cos(angle),
      lat + radius * Math.sin(angle),
    ];
  });
  return [...ring, ...ring.slice(0, 1)];
}
