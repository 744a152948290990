import { uniqBy } from "es-toolkit";
import { z } from "zod";
import { createPointFeature } from "@/domain/geo/geometry";
import { latitudeSchema, longitudeSchema } from "@/domain/geo/position";
import {
  CONFIDENCES,
  HOTSPOT_WINDOW_MS,
  type OverlayFeature,
  type OverlayProperties,
} from "@/domain/overlays/overlay";
import { isExpired } from "@/domain/overlays/overlayView";
import { getPointKey } from "@/domain/overlays/tileCodec";
import { settleTasks, type OverlayProvider } from "./OverlayProvider";
import { numberCellSchema, parseProviderCsv } from "./parseProviderCsv";

/** NOAA-20, NOAA-21 and MODIS. Suomi NPP has ended, and its empty files would look like "no fires". */
const SOURCE_PATHS = [
  "noaa-20-viirs-c2/csv/J1_VIIRS_C2",
  "noaa-21-viirs-c2/csv/J2_VIIRS_C2",
  "modis-c6.1/csv/MODIS_C6_1",
];
const REGIONS = ["USA_contiguous_and_Hawaii", "Alaska", "Canada"];

const rowSchema = z.object({
  latitude: numberCellSchema.pipe(latitudeSchema),
  longitude: numberCellSchema.pipe(longitudeSchema),
  acq_date: z.iso.date(),
  acq_time: z
    .string()
    .transform((time) => time.padStart(4, "0").replace(/^\d\d/, "$&:"))
    .pipe(z.iso.time()),
  confidence: z.string(),
  frp: numberCellSchema.catch(0),
});

/** VIIRS gives a word or its initial, and MODIS a percentage. */
function parseConfidence(
  text: string,
): OverlayProperties<"hotspots">["confidence"] {
  const named = CONFIDENCES.find(
    (confidence) => confidence[0] === text[0]?.toLowerCase(),
  );
  if (named) return named;
  if (Number(text) < 30) return "low";
  return Number(text) >= 80 ? "high" : "nominal";
}

/** The detections of the 72 hours up to `now`. */
export function parseHotspots(
  csv: string,
  now: number,
): OverlayFeature<"hotspots">[] {
  const satellite = csv.split("\n", 1)[0]?.includes("bright_ti4")
    ? "VIIRS"
    : "MODIS";
  return parseProviderCsv(csv, rowSchema).flatMap((row) => {
    const time = Date.parse(`${row.acq_date}T${row.acq_time}Z`);
    if (time > now || now - time > HOTSPOT_WINDOW_MS) return [];
    return createPointFeature({ lat: row.latitude, lon: row.longitude }, {
      kind: "hotspots",
      time,
      satellite,
      confidence: parseConfidence(row.confidence),
      powerMw: Math.max(0, row.frp),
    } as const);
  });
}

export const hotspotProvider: OverlayProvider = {
  name: "NASA FIRMS",
  intervalMinutes: 15,
  async fetchLayer({ http, settings, now, loadPublishedFeatures }) {
    // The shorter files count UTC dates, so only the 7-day one holds a rolling 72 hours.
    const urls = SOURCE_PATHS.flatMap((path) =>
      REGIONS.map(
        (region) => `${settings.urls.firms}/${path}_${region}_7d.csv`,
      ),
    );
    const { results, failureCount } = await settleTasks(
      urls.map(async (url) => parseHotspots(await http.get(url).text(), now)),
    );

    const retained =
      failureCount > 0
        ? (await loadPublishedFeatures()).filter(
            ({ properties }) => !isExpired(properties, now, HOTSPOT_WINDOW_MS),
          )
        : [];
    return {
      // The regions overlap.
      features: uniqBy([...results.flat(), ...retained], getPointKey),
      warning:
        failureCount > 0
          ? `${failureCount} of ${urls.length} satellite feeds failed, so new hotspots may be missing.`
          : undefined,
    };
  },
};
