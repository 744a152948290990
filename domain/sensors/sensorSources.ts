import { circle } from "@turf/circle";
import type { Feature } from "geojson";
import type { AlertLevel } from "../alerts/levels";
import { createPointFeature } from "../geo/geometry";
import { toCoordinates, type LatLon } from "../geo/position";
import { joinDetails } from "../text";
import { formatDuration, MINUTE_MS } from "../time";
import { formatQuantity, UNITS, type UnitSystem } from "../units/units";
import type { RiskLevel } from "../weather/fireIndices";
import { getDownwindDeg, getWindFromDeg } from "../weather/wind";
import type { SensorSnapshot } from "./sensorStatus";

const HALO_RADIUS_M = 250;

interface Halo extends LatLon {
  riskLevel: RiskLevel;
}

/** Without current temperature and humidity there is no halo, never a green one. */
export function getHalo({
  sensor,
  isCurrent,
  indices,
}: SensorSnapshot): Halo | undefined {
  return isCurrent && indices
    ? { lat: sensor.lat, lon: sensor.lon, riskLevel: indices.riskLevel }
    : undefined;
}

export function buildHaloFeature(halo: Halo): Feature {
  return circle(toCoordinates(halo), HALO_RADIUS_M, {
    units: "meters",
    steps: 48,
    properties: { riskLevel: halo.riskLevel },
  });
}

function formatMarkerValues(
  { status, isCurrent, lastSeenAt, values, indices }: SensorSnapshot,
  units: UnitSystem,
  now: number,
): string {
  if (status === "packedUp") return "Packed up";
  if (lastSeenAt === undefined) return "Never reported";
  if (!isCurrent) {
    const ageMs = now - lastSeenAt;
    return joinDetails(
      status === "stale" ? "Stale" : "Offline",
      ageMs >= MINUTE_MS && formatDuration(ageMs),
    );
  }
  return joinDetails(
    values.windSpeedMs !== undefined &&
      formatQuantity(values.windSpeedMs, UNITS[units].speed),
    indices && `PIG ${indices.pigPct}`,
  );
}

interface MarkerContext {
  alertLevel: AlertLevel | undefined;
  partnerName: string | undefined;
  units: UnitSystem;
  now: number;
}

export function buildSensorMarker(
  snapshot: SensorSnapshot,
  { alertLevel, partnerName, units, now }: MarkerContext,
): Feature {
  const { sensor, status, isCurrent, values } = snapshot;
  const fromDeg = isCurrent ? getWindFromDeg(values) : undefined;
  const isOverdue = status === "stale" || status === "offline";
  const badge = isOverdue ? "stale" : alertLevel;
  return createPointFeature(sensor, {
    kind: "sensor",
    id: sensor.id,
    label: [sensor.name, partnerName, formatMarkerValues(snapshot, units, now)]
      .filter(Boolean)
      .join("\n"),
    tone: alertLevel ?? (isCurrent ? "current" : "inactive"),
    hasAlert: alertLevel !== undefined,
    ...(badge && { badgeImage: `badge-${badge}` }),
    ...(fromDeg !== undefined && { arrowDeg: getDownwindDeg(fromDeg) }),
  });
}
