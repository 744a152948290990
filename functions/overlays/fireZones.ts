import { chunk } from "es-toolkit";
import type { MultiPolygon } from "geojson";
import { z } from "zod";
import { DAY_MS } from "@/domain/time";
import type { ProviderContext } from "./OverlayProvider";
import { providerGeometrySchema, simplifyArea } from "./simplifyArea";

/** About 200 m. */
export const ZONE_TOLERANCE_DEG = 0.002;
export const NWS_HEADERS = { Accept: "application/geo+json" };

const MAX_ZONE_AGE_MS = 30 * DAY_MS;
const MAX_PARALLEL_REQUESTS = 4;
/** A busy day needs over 700 zones; the next run fetches the rest. */
const MAX_REQUESTS_PER_RUN = 400;

export interface FireZone {
  name: string;
  geometry: MultiPolygon;
}

const zoneReplySchema = z.object({
  geometry: providerGeometrySchema,
  properties: z.object({ name: z.string() }),
});

export function parseFireZone(reply: unknown): FireZone | undefined {
  const { geometry, properties } = zoneReplySchema.parse(reply);
  const area = simplifyArea(geometry, ZONE_TOLERANCE_DEG);
  return area && { name: properties.name, geometry: area };
}

/** `paths` look like "fire/CAZ269". A zone that cannot be had is left out; an expired copy is used if its renewal fails. */
export async function loadFireZones(
  { http, settings, collections, now }: ProviderContext,
  paths: string[],
): Promise<Map<string, FireZone>> {
  const getReference = (path: string) =>
    collections.fireZones.doc(path.replace("/", "_"));
  const zones = new Map<string, FireZone>();
  const duePaths: string[] = [];

  async function readCachedZone(path: string) {
    const cached = (await getReference(path).get()).data();
    if (cached)
      zones.set(path, {
        name: cached.name,
        geometry: JSON.parse(cached.geometry) as MultiPolygon,
      });
    if (!cached || now - cached.fetchedAt > MAX_ZONE_AGE_MS)
      duePaths.push(path);
  }

  async function fetchZone(path: string) {
    const zone = parseFireZone(
      await http
        .get(`${settings.urls.nws}/zones/${path}`, { headers: NWS_HEADERS })
        .json(),
    );
    if (!zone) return;
    zones.set(path, zone);
    await getReference(path).set({
      id: getReference(path).id,
      name: zone.name,
      geometry: JSON.stringify(zone.geometry),
      fetchedAt: now,
    });
  }

  await Promise.all(paths.map(readCachedZone));
  for (const batch of chunk(
    duePaths.slice(0, MAX_REQUESTS_PER_RUN),
    MAX_PARALLEL_REQUESTS,
  ))
    await Promise.allSettled(batch.map(fetchZone));
  return zones;
}
