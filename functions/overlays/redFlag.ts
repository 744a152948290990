import { uniq } from "es-toolkit";
import { z } from "zod";
import { createFeature } from "@/domain/geo/geometry";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import { formatCount } from "@/domain/text";
import {
  loadFireZones,
  NWS_HEADERS,
  ZONE_TOLERANCE_DEG,
  type FireZone,
} from "./fireZones";
import type { OverlayProvider } from "./OverlayProvider";
import { providerGeometrySchema, simplifyArea } from "./simplifyArea";

const WATCH_EVENT = "Fire Weather Watch";
const FIRE_EVENTS = ["Red Flag Warning", WATCH_EVENT];

/** A cancelled or upgraded alert stays in the feed, and only its VTEC action says so. */
const ENDED_VTEC_PATTERN = /^\/.\.(CAN|UPG|EXP)\./;

const timeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text));

const replySchema = z.object({
  features: z.array(
    z.looseObject({ properties: z.looseObject({ event: z.string() }) }),
  ),
});

const alertSchema = z.object({
  geometry: providerGeometrySchema,
  properties: z.object({
    event: z.string(),
    status: z.string(),
    messageType: z.string(),
    senderName: z.string(),
    areaDesc: z.string(),
    sent: timeSchema,
    onset: timeSchema.nullish(),
    ends: timeSchema.nullish(),
    expires: timeSchema,
    affectedZones: z.array(z.string()),
    parameters: z.object({ VTEC: z.array(z.string()).default([]) }),
  }),
});

/** The fire weather alerts that are in force or still to come. */
export function parseFireAlerts(reply: unknown, now: number) {
  return replySchema
    .parse(reply)
    .features.filter(({ properties }) => FIRE_EVENTS.includes(properties.event))
    .map((feature) => alertSchema.parse(feature))
    .filter(
      ({ properties }) =>
        properties.status === "Actual" &&
        properties.messageType !== "Cancel" &&
        !ENDED_VTEC_PATTERN.test(properties.parameters.VTEC[0] ?? ""),
    )
    .map(({ geometry, properties }) => ({
      area: simplifyArea(geometry, ZONE_TOLERANCE_DEG),
      areaName: properties.areaDesc,
      // Only the path is used, so a reply cannot send a request to another host.
      zonePaths: properties.affectedZones.flatMap(
        (url) => /\/zones\/(\w+\/\w+)$/.exec(url)?.[1] ?? [],
      ),
      details: {
        time: properties.sent,
        isWatch: properties.event === WATCH_EVENT,
        startsAt: properties.onset ?? properties.sent,
        // `expires` ends the message, often before the hazard has begun.
        endsAt: properties.ends ?? properties.expires,
        office: properties.senderName,
      },
    }))
    .filter(({ details }) => details.endsAt > now);
}

export function buildRedFlagFeatures(
  alerts: ReturnType<typeof parseFireAlerts>,
  findZone: (path: string) => FireZone | undefined,
): OverlayFeature<"redflag">[] {
  return alerts.flatMap(({ area, areaName, zonePaths, details }) => {
    const createAreaFeature = (path: string, { name, geometry }: FireZone) =>
      createFeature(geometry, {
        kind: "redflag",
        ...details,
        zone: path.replace(/^\w+\//, ""),
        zoneName: name,
      } as const);
    if (area)
      return [
        createAreaFeature(zonePaths[0] ?? "", {
          name: areaName,
          geometry: area,
        }),
      ];
    return zonePaths.flatMap((path) => {
      const zone = findZone(path);
      return zone ? [createAreaFeature(path, zone)] : [];
    });
  });
}

export const redFlagProvider: OverlayProvider = {
  name: "The National Weather Service",
  intervalMinutes: 5,
  async fetchLayer(context) {
    const { http, settings, now } = context;
    const reply = await http
      .get(
        `${settings.urls.nws}/alerts/active?status=actual&event=${encodeURI(FIRE_EVENTS.join(","))}`,
        { headers: NWS_HEADERS },
      )
      .json();
    const alerts = parseFireAlerts(reply, now);
    const paths = uniq(
      alerts.flatMap(({ area, zonePaths }) => (area ? [] : zonePaths)),
    );
    const zones = await loadFireZones(context, paths);
    const missingCount = paths.length - zones.size;
    return {
      features: buildRedFlagFeatures(alerts, (path) => zones.get(path)),
      warning:
        missingCount > 0
          ? `${formatCount(missingCount, "warned zone")} could not be drawn.`
          : undefined,
    };
  },
};
