import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import { chunk, sumBy } from "es-toolkit";
import type { Bounds } from "@/domain/geo/bounds";
import {
  LIGHTNING_WINDOW_MS,
  type OverlayFeature,
} from "@/domain/overlays/overlay";
import { isInBounds } from "@/domain/overlays/overlayView";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import {
  settleTasks,
  type OverlayProvider,
  type ProviderContext,
} from "./OverlayProvider";
import { parseLightningFile } from "./parseLightningFile";

/** The two satellites overlap, so each keeps its own side of the midpoint between them. */
const SATELLITES: { id: "goesWest" | "goesEast"; bounds: Bounds }[] = [
  { id: "goesWest", bounds: [-180, -90, -106, 90] },
  { id: "goesEast", bounds: [-106, -90, 0, 90] },
];

/** An hour of 20-second files. */
const MAX_FILES_PER_RUN = 180;
const MAX_PARALLEL_REQUESTS = 6;

export function formatHourPrefix(ts: number): string {
  const date = new Date(ts);
  const year = date.getUTCFullYear();
  const dayOfYear = Math.floor((ts - Date.UTC(year, 0, 1)) / DAY_MS) + 1;
  return `GLM-L2-LCFA/${year}/${String(dayOfYear).padStart(3, "0")}/${String(date.getUTCHours()).padStart(2, "0")}/`;
}

function parseListing(xml: string): string[] {
  const document = new DOMParser({
    onError: onErrorStopParsing,
  }).parseFromString(xml, "text/xml");
  if (document.documentElement?.tagName !== "ListBucketResult")
    throw new Error("The reply is not an S3 listing");
  return Array.from(document.getElementsByTagName("Key")).flatMap(
    (element) => element.textContent ?? [],
  );
}

async function fetchSatellite(
  { http, settings, cursors, now }: ProviderContext,
  { id, bounds }: (typeof SATELLITES)[number],
) {
  const bucketUrl = settings.urls[id];
  async function listNewKeys(ts: number) {
    const prefix = formatHourPrefix(ts);
    return parseListing(
      await http
        .get(`${bucketUrl}/`, {
          searchParams: {
            "list-type": 2,
            prefix,
            "start-after": cursors[id] ?? prefix,
          },
        })
        .text(),
    );
  }
  const keys = (await Promise.all([now - HOUR_MS, now].map(listNewKeys)))
    .flat()
    .slice(-MAX_FILES_PER_RUN);
  const lastKey = keys.at(-1);
  // A quiet sky still produces files, so none at all is an outage.
  if (lastKey === undefined)
    throw new Error(`${id} has published no new files`);

  const outcomes: PromiseSettledResult<OverlayFeature[]>[] = [];
  for (const batch of chunk(keys, MAX_PARALLEL_REQUESTS)) {
    outcomes.push(
      ...(await Promise.allSettled(
        batch.map(async (key) =>
          parseLightningFile(
            new Uint8Array(await http.get(`${bucketUrl}/${key}`).arrayBuffer()),
          ),
        ),
      )),
    );
  }
  const files = outcomes.filter((outcome) => outcome.status === "fulfilled");
  if (files.length === 0)
    throw new Error(
      `None of the ${keys.length} files from ${id} could be read`,
    );
  return {
    id,
    lastKey,
    failureCount: keys.length - files.length,
    flashes: files
      .flatMap(({ value }) => value)
      .filter((flash) => isInBounds(flash, bounds)),
  };
}

export const lightningProvider: OverlayProvider = {
  name: "NOAA GOES",
  intervalMinutes: 2,
  async fetchLayer(context) {
    const { results, failureCount } = await settleTasks(
      SATELLITES.map((satellite) => fetchSatellite(context, satellite)),
    );
    const flashes = [
      ...(await context.loadPublishedFeatures()),
      ...results.flatMap((result) => result.flashes),
    ];
    const isIncomplete =
      failureCount + sumBy(results, (result) => result.failureCount) > 0;
    return {
      features: flashes.filter(
        ({ properties: { time = 0 } }) =>
          context.now - time <= LIGHTNING_WINDOW_MS,
      ),
      cursors: {
        ...context.cursors,
        ...Object.fromEntries(results.map(({ id, lastKey }) => [id, lastKey])),
      },
      warning: isIncomplete
        ? "Part of the satellite feed failed, so flashes may be missing."
        : undefined,
    };
  },
};
