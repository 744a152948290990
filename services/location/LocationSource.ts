import type { LatLon } from "@/domain/geo/position";

export interface LocationFix extends LatLon {
  accuracyM: number | undefined;
}

export interface LocationSource {
  /** Reads the position once. Undefined when it is denied or switched off; may never settle. */
  getCurrentFix: () => Promise<LocationFix | undefined>;
}
