import { Hono } from "hono";
import { formatHourPrefix } from "@/functions/overlays/lightning";
import type { ProviderSettings } from "@/functions/overlays/providerSettings";
import {
  buildGlmFile,
  buildMetarCache,
  buildNwsAlerts,
  buildWfigsPage,
  formatFirmsCsv,
  type ProviderScene,
} from "./providerReplies";

/** Smaller than any page that is asked for, so that paging always runs. */
const WFIGS_PAGE_SIZE = 2;

/** Each address starts with its layer's name. */
export function getProviderUrls(baseUrl: string): ProviderSettings["urls"] {
  return {
    firms: `${baseUrl}/hotspots`,
    wfigs: `${baseUrl}/perimeters`,
    nws: `${baseUrl}/redflag`,
    metar: `${baseUrl}/wind`,
    goesEast: `${baseUrl}/lightning/east`,
    goesWest: `${baseUrl}/lightning/west`,
  };
}

/** Serves a scene as the five providers would. `findFault` can answer a request in their place. */
export function createProviderApp(
  getScene: () => ProviderScene,
  findFault: (url: string) => Response | undefined,
) {
  const getFileKey = ({ time }: { time: number }) =>
    `${formatHourPrefix(time)}OR_GLM-L2-LCFA_s${time}.nc`;

  return new Hono()
    .use(async ({ req }, next) => findFault(req.url) ?? next())
    .get("/hotspots/*", ({ req, text }) => {
      const isModis = req.path.includes("MODIS");
      const hasRows =
        req.path.includes("USA_contiguous") && !req.path.includes("J2_");
      return text(
        formatFirmsCsv(
          getScene().hotspots.filter(
            (_hotspot, index) => hasRows && isModis === (index % 5 === 4),
          ),
          isModis,
        ),
      );
    })
    .get("/perimeters", ({ req, json }) =>
      json(
        buildWfigsPage(
          getScene().perimeters,
          Number(req.query("resultOffset")),
          WFIGS_PAGE_SIZE,
        ),
      ),
    )
    .get("/redflag/alerts/active", ({ req, json }) =>
      json(
        buildNwsAlerts(
          getScene().fireAlerts,
          new URL("..", req.url).href.slice(0, -1),
        ),
      ),
    )
    .get("/redflag/zones/fire/:zoneId", ({ req, json, notFound }) => {
      const zone = getScene().fireAlerts.find(
        ({ zoneId }) => zoneId === req.param("zoneId"),
      );
      return zone?.ring
        ? json({
            type: "Feature",
            geometry: { type: "Polygon", coordinates: [zone.ring] },
            properties: { name: zone.zoneName },
          })
        : notFound();
    })
    .get(
      "/wind",
      () => new Response(new Uint8Array(buildMetarCache(getScene().stations))),
    )
    .get("/lightning/:satellite/", ({ req, text }) => {
      const keys = getScene()
        .lightningFiles.map(getFileKey)
        .filter(
          (key) =>
            key.startsWith(req.query("prefix") ?? "") &&
            key > (req.query("start-after") ?? ""),
        );
      return text(
        `<ListBucketResult>${keys.map((key) => `<Contents><Key>${key}</Key></Contents>`).join("")}</ListBucketResult>`,
      );
    })
    .get("/lightning/*", async ({ req, notFound }) => {
      const file = getScene().lightningFiles.find((candidate) =>
        req.path.endsWith(getFileKey(candidate)),
      );
      return file
        ? new Response(new Uint8Array(await buildGlmFile(file)))
        : notFound();
    });
}
