import { createHash } from "node:crypto";
import { groupBy, sortBy } from "es-toolkit";
import {
  computeBounds,
  getBoundsCenter,
  intersectsBounds,
} from "@/domain/geo/bounds";
import { createCollection } from "@/domain/geo/geometry";
import { SERVICE_BOUNDS } from "@/domain/overlays/coverage";
import type {
  OverlayCell,
  OverlayFeature,
  OverlayLayer,
} from "@/domain/overlays/overlay";
import { encodeTile } from "@/domain/overlays/tileCodec";

/** Layers that change everywhere on every fetch use larger cells, for fewer writes. */
const CELL_SIZES_DEG: Record<OverlayLayer, number> = {
  hotspots: 2,
  perimeters: 2,
  redflag: 4,
  lightning: 4,
  wind: 8,
};

const MAX_TILE_LENGTH = 300_000;

interface Tile {
  id: string;
  data: string;
}

function encodeTiles(layer: OverlayLayer, features: OverlayFeature[]): Tile[] {
  const data = encodeTile(layer, features);
  if (data.length <= MAX_TILE_LENGTH || features.length === 1)
    return [
      {
        id: createHash("sha256")
          .update(layer + data)
          .digest("hex")
          .slice(0, 20),
        data,
      },
    ];
  const middle = Math.ceil(features.length / 2);
  return [
    ...encodeTiles(layer, features.slice(0, middle)),
    ...encodeTiles(layer, features.slice(middle)),
  ];
}

export function buildTiles(
  layer: OverlayLayer,
  features: OverlayFeature[],
): { cells: OverlayCell[]; tiles: Tile[] } {
  const sizeDeg = CELL_SIZES_DEG[layer];
  const located = features
    .map((feature) => ({ feature, bounds: computeBounds(feature) }))
    .filter(({ bounds }) => intersectsBounds(bounds, SERVICE_BOUNDS))
    .map(({ feature, bounds }) => ({
      feature,
      time: feature.properties.time,
      ...getBoundsCenter(bounds),
    }));
  const groups = groupBy(
    located,
    ({ lat, lon }) =>
      `${layer}_${Math.floor(lon / sizeDeg)}_${Math.floor(lat / sizeDeg)}`,
  );

  const tiles: Tile[] = [];
  const cells = Object.entries(groups).map(([id, group]) => {
    // A fixed order keeps an unchanged cell's hash, and makes its deltas small.
    const cellFeatures = sortBy(group, ["time", "lat", "lon"]).map(
      ({ feature }) => feature,
    );
    const cellTiles = encodeTiles(layer, cellFeatures);
    tiles.push(...cellTiles);
    return {
      id,
      bounds: computeBounds(createCollection(cellFeatures)),
      featureCount: group.length,
      tileIds: cellTiles.map((tile) => tile.id),
    };
  });
  return { cells, tiles };
}
