import { upperFirst } from "es-toolkit";
import { formatArea, SQUARE_METRES_PER_ACRE } from "../geo/measurements";
import { joinDetails } from "../text";
import { formatAge, formatTimestamp } from "../time";
import { formatQuantity, UNITS, type UnitSystem } from "../units/units";
import { formatCompassPoint } from "../weather/wind";
import type { OverlayLayer, OverlayProperties } from "./overlay";

const TIME_VERBS: Record<OverlayLayer, string> = {
  hotspots: "Seen",
  perimeters: "Mapped",
  redflag: "Issued",
  wind: "Measured",
  lightning: "Seen",
};

export function formatRedFlagTitle({
  isWatch,
}: OverlayProperties<"redflag">): string {
  return isWatch ? "Fire Weather Watch" : "Red Flag Warning";
}

export function formatRedFlagPeriod(
  { startsAt, endsAt }: OverlayProperties<"redflag">,
  now: number,
): string {
  const until = `until ${formatTimestamp(endsAt, now)}`;
  return startsAt > now
    ? `from ${formatTimestamp(startsAt, now)} ${until}`
    : until;
}

export function formatObservationTime(
  { kind, time }: OverlayProperties,
  now: number,
): string {
  return time === undefined
    ? "Time not reported"
    : joinDetails(
        `${TIME_VERBS[kind]} ${formatTimestamp(time, now)}`,
        formatAge(time, now),
      );
}

export function describeOverlayFeature(
  properties: OverlayProperties,
  units: UnitSystem,
  now: number,
): { title: string; details: string } {
  switch (properties.kind) {
    case "hotspots": {
      const { satellite, confidence, powerMw } = properties;
      return {
        title: "Satellite hotspot",
        details: `${satellite}, ${confidence} confidence, ${powerMw} MW. The heat is somewhere in a pixel about ${satellite === "VIIRS" ? "375 m" : "1 km"} across.`,
      };
    }
    case "perimeters": {
      const { name, isPrescribed, acres, containedPct } = properties;
      const size =
        acres !== undefined &&
        formatArea(acres * SQUARE_METRES_PER_ACRE, units);
      return {
        title: name,
        details: joinDetails(
          isPrescribed && "Prescribed burn",
          size,
          containedPct === undefined
            ? "Containment unknown"
            : `${containedPct}% contained`,
        ),
      };
    }
    case "redflag":
      return {
        title: formatRedFlagTitle(properties),
        details: `${upperFirst(formatRedFlagPeriod(properties, now))}. ${properties.zoneName}. ${properties.office}.`,
      };
    case "wind": {
      const { station, speedMs, fromDeg, gustMs } = properties;
      const { speed } = UNITS[units];
      const direction =
        fromDeg === undefined
          ? "variable"
          : `from ${formatCompassPoint(fromDeg)}`;
      return {
        title:
          speedMs === 0
            ? "Calm"
            : `Wind ${formatQuantity(speedMs, speed)} ${direction}`,
        details: joinDetails(
          `Station ${station}`,
          gustMs !== undefined && `Gusts to ${formatQuantity(gustMs, speed)}`,
        ),
      };
    }
    case "lightning":
      return {
        title: "Lightning flash",
        details:
          "Seen by satellite, to within about 8 km. It may have stayed in the cloud.",
      };
  }
}
