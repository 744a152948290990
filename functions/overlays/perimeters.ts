import { delay } from "es-toolkit";
import { z } from "zod";
import { createFeature } from "@/domain/geo/geometry";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import { MINUTE_MS } from "@/domain/time";
import type { OverlayProvider, ProviderContext } from "./OverlayProvider";
import { providerGeometrySchema, simplifyArea } from "./simplifyArea";

/** About 10 m. Done here, because the provider's own simplification drops small fires. */
const TOLERANCE_DEG = 0.0001;
const PAGE_SIZE = 100;
const MAX_PAGE_COUNT = 50;

const fieldsSchema = z.object({
  attr_IncidentName: z.string().nullish(),
  poly_IncidentName: z.string().nullish(),
  attr_IncidentTypeCategory: z.string().nullish(),
  poly_GISAcres: z.number().nullish(),
  attr_IncidentSize: z.number().nullish(),
  attr_PercentContained: z.number().nullish(),
  poly_DateCurrent: z.number().nullish(),
});

const pagingSchema = z.object({
  exceededTransferLimit: z.boolean().optional(),
});

const pageSchema = pagingSchema.extend({
  type: z.literal("FeatureCollection"),
  properties: pagingSchema.nullish(),
  features: z.array(
    z.object({ geometry: providerGeometrySchema, properties: fieldsSchema }),
  ),
});

/** ArcGIS sends its errors with status 200. */
const getErrorMessage = (reply: unknown) =>
  z.object({ error: z.object({ message: z.string() }) }).safeParse(reply).data
    ?.error.message;

export function parsePerimeterPage(reply: unknown) {
  const errorMessage = getErrorMessage(reply);
  if (errorMessage !== undefined)
    throw new Error(`WFIGS returned an error: ${errorMessage}`);

  const page = pageSchema.parse(reply);
  const features = page.features.flatMap(
    ({ geometry, properties: fields }): OverlayFeature<"perimeters">[] => {
      const area = simplifyArea(geometry, TOLERANCE_DEG);
      if (!area) return [];
      return [
        createFeature(area, {
          kind: "perimeters",
          name:
            fields.attr_IncidentName?.trim() ||
            fields.poly_IncidentName?.trim() ||
            "Unnamed fire",
          isPrescribed: fields.attr_IncidentTypeCategory === "RX",
          acres: fields.poly_GISAcres ?? fields.attr_IncidentSize ?? undefined,
          containedPct: fields.attr_PercentContained ?? undefined,
          time: fields.poly_DateCurrent ?? undefined,
        }),
      ];
    },
  );
  return {
    features,
    recordCount: page.features.length,
    hasMore: Boolean(
      page.exceededTransferLimit || page.properties?.exceededTransferLimit,
    ),
  };
}

async function fetchPage(
  { http, settings }: ProviderContext,
  resultOffset: number,
) {
  const searchParams = {
    where: "1=1",
    outFields: Object.keys(fieldsSchema.shape).join(","),
    outSR: 4326,
    f: "geojson",
    geometryPrecision: 5,
    orderByFields: "OBJECTID",
    resultRecordCount: PAGE_SIZE,
    resultOffset,
  };
  const requestPage = () =>
    http.get(settings.urls.wfigs, { searchParams }).json();
  const reply = await requestPage();
  if (!getErrorMessage(reply)?.includes("Too many requests"))
    return parsePerimeterPage(reply);
  await delay(MINUTE_MS * (settings.retryDelayScale ?? 1));
  return parsePerimeterPage(await requestPage());
}

export const perimeterProvider: OverlayProvider = {
  name: "NIFC WFIGS",
  intervalMinutes: 10,
  async fetchLayer(context) {
    const features: OverlayFeature[] = [];
    let offset = 0;
    for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
      const page = await fetchPage(context, offset);
      features.push(...page.features);
      if (!page.hasMore) return { features };
      // A page can be short or empty while more follow.
      offset += page.recordCount || PAGE_SIZE;
    }
    throw new Error(`WFIGS had more than ${MAX_PAGE_COUNT} pages`);
  },
};
