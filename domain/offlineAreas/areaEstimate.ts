import { clamp, sumBy } from "es-toolkit";
import type { Bounds } from "../geo/bounds";
import { formatMegabytes, MEGABYTE } from "../text";
import {
  MAX_AREA_BYTES,
  MAX_AREA_COUNT,
  MAX_TILE_PACKS,
  type AreaExtent,
  type OfflineArea,
} from "./offlineArea";

const MAX_MERCATOR_LAT = 85.05;

/** A Mapbox pack covers one tile of its lowest zoom. The sizes are guesses, which finished downloads correct. */
const PACK_BANDS = [
  { minZoom: 0, maxZoom: 5, bytesPerPack: 12 * MEGABYTE },
  { minZoom: 6, maxZoom: 10, bytesPerPack: 10 * MEGABYTE },
  { minZoom: 11, maxZoom: 14, bytesPerPack: 3 * MEGABYTE },
  { minZoom: 15, maxZoom: 16, bytesPerPack: 0.1 * MEGABYTE },
];

/** The inclusive range of Web Mercator tiles that cover `bounds`. */
export function getTileRange([west, south, east, north]: Bounds, zoom: number) {
  const toIndex = (fraction: number) =>
    clamp(Math.floor(fraction * 2 ** zoom), 0, 2 ** zoom - 1);
  const toColumn = (lon: number) => toIndex((lon + 180) / 360);
  const toRow = (lat: number) => {
    const radians =
      (clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * Math.PI) / 180;
    return toIndex((1 - Math.asinh(Math.tan(radians)) / Math.PI) / 2);
  };
  return {
    minX: toColumn(west),
    maxX: toColumn(east),
    minY: toRow(north),
    maxY: toRow(south),
  };
}

function measurePacks({ bounds, minZoom, maxZoom }: AreaExtent) {
  const bands = PACK_BANDS.filter(
    (band) => band.minZoom <= maxZoom && band.maxZoom >= minZoom,
  ).map((band) => {
    const { minX, maxX, minY, maxY } = getTileRange(bounds, band.minZoom);
    return { ...band, packCount: (maxX - minX + 1) * (maxY - minY + 1) };
  });
  return {
    packCount: sumBy(bands, (band) => band.packCount),
    byteCount: sumBy(bands, (band) => band.packCount * band.bytesPerPack),
  };
}

interface AreaEstimate {
  byteCount: number;
  /** The limit that forbids the download, if any. */
  problem: string | undefined;
}

export function estimateArea(
  extent: AreaExtent,
  storedAreas: readonly OfflineArea[],
): AreaEstimate {
  const finishedAreas = storedAreas.filter((area) => area.status === "ready");
  const calibration =
    sumBy(finishedAreas, (area) => area.sizeBytes) /
      sumBy(finishedAreas, (area) => measurePacks(area).byteCount) || 1;
  const { packCount, byteCount: guessedBytes } = measurePacks(extent);
  const byteCount = guessedBytes * calibration;
  const storedPackCount = sumBy(
    storedAreas,
    (area) => measurePacks(area).packCount,
  );

  function findProblem(): string | undefined {
    if (storedAreas.length >= MAX_AREA_COUNT)
      return `This phone keeps at most ${MAX_AREA_COUNT} areas. Delete one first.`;
    if (byteCount > MAX_AREA_BYTES)
      return `An area can be at most ${formatMegabytes(MAX_AREA_BYTES)}. Zoom in, or choose less detail.`;
    if (packCount > MAX_TILE_PACKS)
      return "This area is too large at this detail. Zoom in, or choose less detail.";
    if (packCount + storedPackCount > MAX_TILE_PACKS)
      return "This does not fit beside your other areas. Delete one, zoom in, or choose less detail.";
    return undefined;
  }
  return { byteCount, problem: findProblem() };
}
