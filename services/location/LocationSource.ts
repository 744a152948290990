import type { LatLon } from "@/domain/geo/position";

export interface LocationFix extends LatLon {
  accuracyM: number | undefined;
}

export interface LocationSource {
  /**
   * Reads the position once. Undefined when it is denied or switched off.
   * A search for a fix can take minutes; aborting `signal` ends it.
   */
  getCurrentFix: (signal?: AbortSignal) => Promise<LocationFix | undefined>;
}
