import { Buffer } from "node:buffer";
export const UTM_10N_PROJECTION =
  'PROJCS["WGS_1984_UTM_Zone_10N",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137.0,298.257223563]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-123.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

const POINT_SHAPE_TYPE = 1;

function buildShp([x, y]: [number, number]): Uint8Array {
  const shp = Buffer.alloc(128);
  // The 100-byte file header. Lengths count 16-bit words.
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(POINT_SHAPE_TYPE, 32);
  // The one record.
  shp.writeInt32BE(1, 100);
  shp.writeInt32BE(10, 104);
  shp.writeInt32LE(POINT_SHAPE_TYPE, 108);
  shp.writeDoubleLE(x, 112);
  shp.writeDoubleLE(y, 120);
  return new Uint8Array(shp);
}

function buildDbf(name: string): Uint8Array {
  const header = Buffer.alloc(65);
  header.writeUInt8(3, 0);
  header.writeUInt32LE(1, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + name.length, 10);
  // One text column, then the header's terminator.
  header.write("NAME", 32);
  header.write("C", 43);
  header.writeUInt8(name.length, 48);
  header.writeUInt8(0x0d, 64);
  return new Uint8Array(
    Buffer.concat([header, Buffer.from(` ${name}`, "latin1")]),
  );
}

/** The .shp and .dbf of one named point, by file name. */
export function buildPointShapefile(
  stem: string,
  coordinates: [number, number],
  name: string,
): Record<string, Uint8Array> {
  return {
    [`${stem}.shp`]: buildShp(coordinates),
    [`${stem}.dbf`]: buildDbf(name),
  };
}
