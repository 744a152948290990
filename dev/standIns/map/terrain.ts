export const TILE_SIZE = 128;
export const MAX_TERRAIN_ZOOM = 14;

const OCTAVE_COUNT = 6;
const FEATURES_PER_WORLD = 11_000;

function hashLatticePoint(x: number, y: number): number {
  const mixed = Math.imul(x, 374_761_393) + Math.imul(y, 668_265_263);
  const scrambled = Math.imul(mixed ^ (mixed >>> 13), 1_274_126_177);
  return ((scrambled ^ (scrambled >>> 16)) >>> 0) / 2 ** 31 - 1;
}

/** Value noise whose finer octaves are damped on slopes, which looks like eroded hills. */
function computeHeightM(worldX: number, worldY: number): number {
  let x = worldX * FEATURES_PER_WORLD;
  let y = worldY * FEATURES_PER_WORLD;
  let height = 0;
  let slopeX = 0;
  let slopeY = 0;
  for (let octave = 0; octave < OCTAVE_COUNT; octave++) {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const fractionX = x - column;
    const fractionY = y - row;
    const blendX = fractionX * fractionX * (3 - 2 * fractionX);
    const blendY = fractionY * fractionY * (3 - 2 * fractionY);
    const corner = hashLatticePoint(column, row);
    const riseX = hashLatticePoint(column + 1, row) - corner;
    const riseY = hashLatticePoint(column, row + 1) - corner;
    const twist =
      hashLatticePoint(column + 1, row + 1) - corner - riseX - riseY;

    slopeX += 6 * fractionX * (1 - fractionX) * (riseX + twist * blendY);
    slopeY += 6 * fractionY * (1 - fractionY) * (riseY + twist * blendX);
    height +=
      (corner + riseX * blendX + riseY * blendY + twist * blendX * blendY) /
      (1 << octave) /
      (1 + 0.3 * (slopeX * slopeX + slopeY * slopeY));
    const rotatedX = 1.6 * x - 1.2 * y;
    y = 1.2 * x + 1.6 * y;
    x = rotatedX;
  }
  return 1300 + 420 * height;
}

/** Invented elevations for the tile at "z/x/y". Far out, the hills are enlarged so that they do not alias. */
export function generateHeights(tileKey: string): Float32Array {
  const [zoom = 0, tileX = 0, tileY = 0] = tileKey.split("/").map(Number);
  const pixelsPerWorld = TILE_SIZE * 2 ** Math.max(zoom, 12);
  const heights = new Float32Array(TILE_SIZE * TILE_SIZE);
  for (let index = 0; index < heights.length; index++) {
    const pixelX = tileX * TILE_SIZE + (index % TILE_SIZE) + 0.5;
    const pixelY = tileY * TILE_SIZE + Math.floor(index / TILE_SIZE) + 0.5;
    heights[index] = computeHeightM(
      pixelX / pixelsPerWorld,
      pixelY / pixelsPerWorld,
    );
  }
  return heights;
}
