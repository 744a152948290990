import { format } from "date-fns/format";
import { deburr, kebabCase } from "es-toolkit";

const MIME_TYPES = {
  csv: "text/csv",
  geojson: "application/geo+json",
  kml: "application/vnd.google-earth.kml+xml",
};

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

export function createExportFile(
  title: string,
  extension: keyof typeof MIME_TYPES,
  text: string,
  now: number,
): ExportFile {
  const stem = kebabCase(deburr(title).replace(/[^A-Za-z0-9]+/g, " "));
  return {
    name: `${stem}-${format(now, "yyyy-MM-dd-HHmm")}.${extension}`,
    mimeType: MIME_TYPES[extension],
    text,
  };
}
