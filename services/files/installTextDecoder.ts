import { TextDecoder } from "@exodus/bytes/encoding-lite.js";

/** Expo's decoder knows only UTF-8, and the shapefile reader asks the global one for Windows-1252. */
export function installTextDecoder(): void {
  Object.defineProperty(globalThis, "TextDecoder", {
    value: TextDecoder,
    configurable: true,
    writable: true,
  });
}
