import { gpx, kml } from "@tmcw/togeojson";
import { DOMParser, onErrorStopParsing, type Document } from "@xmldom/xmldom";
import { chunk } from "es-toolkit";
import type { SourceItem } from "./sourceItem";

const KML_SKIP_REASONS: Record<string, string> = {
  networklink: "It is a link to another file, and links are not followed",
  groundoverlay: "It is an image, not a shape",
};

function parseXml(text: string): Document {
  return new DOMParser({
    onError: onErrorStopParsing,
    locator: false,
  }).parseFromString(text.trim(), "text/xml");
}

/** Infrared products join their triples with commas alone, which would lose the whole shape. */
function normalizeCoordinates(text: string): string {
  const unpadded = text.trim().split(/\s+/).join(" ").replace(/ ?, ?/g, ",");
  const numbers = unpadded.includes(" ")
    ? []
    : unpadded.split(",").filter(Boolean);
  return numbers.length > 3 ? chunk(numbers, 3).join(" ") : unpadded;
}

export function readKml(text: string): SourceItem[] {
  const document = parseXml(text);
  for (const element of Array.from(
    document.getElementsByTagName("coordinates"),
  )) {
    element.textContent = normalizeCoordinates(element.textContent ?? "");
  }
  return kml(document).features.map(({ geometry, properties }) => ({
    geometry,
    properties: properties ?? {},
    skipReason: KML_SKIP_REASONS[String(properties?.["@geometry-type"])],
  }));
}

export function readGpx(text: string): SourceItem[] {
  return gpx(parseXml(text)).features.map(({ geometry, properties }) => ({
    geometry,
    properties: properties ?? {},
  }));
}
