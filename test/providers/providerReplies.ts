import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import type { Position } from "geojson";
import type { LatLon } from "@/domain/geo/position";
import { HOUR_MS, SECOND_MS } from "@/domain/time";

// Synthetic data, written in each provider's own format.

export interface ProviderScene {
  hotspots: (LatLon & { time: number })[];
  perimeters: {
    name: string;
    acres: number;
    containedPct: number | null;
    time: number;
    ring: Position[];
  }[];
  fireAlerts: {
    zoneId: string;
    zoneName: string;
    ring: Position[] | undefined;
    startsAt: number;
    endsAt: number;
    isWatch?: boolean;
    action?: string;
  }[];
  stations: (LatLon & {
    id: string;
    time: number;
    fromDeg: number;
    speedKt: number;
  })[];
  /** A file for each item. */
  lightningFiles: { time: number; flashes: LatLon[] }[];
}

const formatIso = (ts: number) => new Date(ts).toISOString();

export function formatFirmsCsv(
  hotspots: ProviderScene["hotspots"],
  isModis = false,
): string {
  const rows = hotspots.map(({ lat, lon, time }, index) => {
    const [date, clock = ""] = formatIso(time).split("T");
    return [
      lat.toFixed(5),
      lon.toFixed(5),
      335.2,
      0.4,
      0.4,
      date,
      clock.slice(0, 5).replace(":", ""),
      isModis ? "A" : "N20",
      isModis ? 85 : "nominal",
      "2.0NRT",
      292.4,
      3 + (index % 40),
      "D",
    ].join(",");
  });
  const [firstBand, secondBand] = isModis
    ? ["brightness", "bright_t31"]
    : ["bright_ti4", "bright_ti5"];
  return [
    `latitude,longitude,${firstBand},scan,track,acq_date,acq_time,satellite,confidence,version,${secondBand},frp,daynight`,
    ...rows,
    "",
  ].join("\n");
}

export function buildWfigsPage(
  perimeters: ProviderScene["perimeters"],
  offset: number,
  pageSize: number,
) {
  return {
    type: "FeatureCollection",
    ...(offset + pageSize < perimeters.length && {
      properties: { exceededTransferLimit: true },
    }),
    features: perimeters
      .slice(offset, offset + pageSize)
      .map(({ name, acres, containedPct, time, ring }) => ({
        type: "Feature",
        geometry: { type: "Polygon", coordinates: [ring] },
        properties: {
          attr_IncidentName: name,
          attr_IncidentTypeCategory: "WF",
          poly_GISAcres: acres,
          attr_PercentContained: containedPct,
          poly_DateCurrent: time,
        },
      })),
  };
}

export function buildNwsAlerts(
  alerts: ProviderScene["fireAlerts"],
  baseUrl: string,
) {
  return {
    type: "FeatureCollection",
    features: alerts.map(
      ({ zoneId, zoneName, startsAt, endsAt, isWatch, action = "NEW" }) => ({
        type: "Feature",
        geometry: null,
        properties: {
          event: isWatch ? "Fire Weather Watch" : "Red Flag Warning",
          status: "Actual",
          messageType: "Alert",
          senderName: "NWS training office",
          areaDesc: zoneName,
          sent: formatIso(Math.min(startsAt, Date.now()) - HOUR_MS),
          onset: formatIso(startsAt),
          expires: formatIso(startsAt),
          ends: formatIso(endsAt),
          affectedZones: [`${baseUrl}/zones/fire/${zoneId}`],
          parameters: {
            VTEC: [`/O.${action}.KXXX.FW.${isWatch ? "A" : "W"}.0001/`],
          },
        },
      }),
    ),
  };
}

export function buildMetarCache(
  stations: ProviderScene["stations"],
): Uint8Array {
  const rows = stations.map(({ id, time, lat, lon, fromDeg, speedKt }) =>
    [
      `"METAR ${id}"`,
      id,
      formatIso(time),
      lat,
      lon,
      fromDeg,
      speedKt,
      "",
      "METAR",
    ].join(","),
  );
  return gzipSync(
    [
      "raw_text,station_id,observation_time,latitude,longitude,wind_dir_degrees,wind_speed_kt,wind_gust_kt,metar_type",
      ...rows,
    ].join("\n"),
  );
}

/** Each flash is 15 s into the file, which the format stores as a negative int16. */
export async function buildGlmFile({
  time,
  flashes,
}: ProviderScene["lightningFiles"][number]): Promise<Uint8Array> {
  const h5wasm = await import("h5wasm/node");
  await h5wasm.ready;
  const directory = await mkdtemp(join(tmpdir(), "glm-reply-"));
  const path = join(directory, "flashes.nc");
  const scale = 0.0003814756;

  const file = new h5wasm.File(path, "w");
  file.create_dataset({
    name: "product_time",
    data: Float64Array.of((time - Date.UTC(2000, 0, 1, 12)) / SECOND_MS),
  });
  file.create_dataset({
    name: "flash_lat",
    data: Float32Array.from(flashes, ({ lat }) => lat),
  });
  file.create_dataset({
    name: "flash_lon",
    data: Float32Array.from(flashes, ({ lon }) => lon),
  });
  const offsets = file.create_dataset({
    name: "flash_time_offset_of_first_event",
    data: Int16Array.from(flashes, () => 20 / scale),
  });
  offsets.create_attribute("scale_factor", Float32Array.of(scale));
  offsets.create_attribute("add_offset", Float32Array.of(-5));
  file.close();

  const bytes = await readFile(path);
  await rm(directory, { recursive: true });
  return bytes;
}
