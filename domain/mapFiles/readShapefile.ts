import type { NamedFile } from "./readZip";
import type { SourceItem } from "./sourceItem";

interface ShapefileParser {
  parseShp: (shp: Uint8Array, prj?: Uint8Array) => unknown[];
  parseDbf: (
    dbf: Uint8Array,
    cpg: Uint8Array | string,
  ) => Record<string, unknown>[];
}

/** What a .dbf without a .cpg nearly always is. */
const DEFAULT_DBF_ENCODING = "windows-1252";

/** `files` holds the .prj, .dbf and .cpg that go with `shp`. */
export function readShapefile(
  shp: NamedFile,
  files: readonly NamedFile[],
): SourceItem[] {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro cannot resolve a dependency of the ES module build.
  const { parseShp, parseDbf } = require("shpjs") as ShapefileParser;
  const findCompanion = (extension: string) => {
    const name = shp.name.toLowerCase().replace(/shp$/, extension);
    return files.find((file) => file.name.toLowerCase() === name)?.bytes;
  };
  const dbf = findCompanion("dbf");
  const rows = dbf
    ? parseDbf(dbf, findCompanion("cpg") ?? DEFAULT_DBF_ENCODING)
    : [];
  return parseShp(shp.bytes, findCompanion("prj")).map((geometry, index) => ({
    geometry,
    properties: rows[index] ?? {},
  }));
}
