import type { Request } from "firebase-functions/v2/https";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { countEvent } from "../rateLimit";
import type { HttpResponse, ServerContext } from "../ServerContext";
import { IngestError, parseIngestBody } from "./parseIngestBody";
import {
  listBucketIds,
  recordReadings,
  WIFI_SOURCE_ID,
} from "./recordReadings";
import { matchesKeyHash, parseAuthorizationHeader } from "./sensorKeys";
import { updateSensor } from "./updateSensor";

const REQUEST_LIMIT = { maxCount: 30, windowMs: MINUTE_MS };
/** Keeps the reply small enough for a microcontroller. */
const MAX_REPORTED_PROBLEMS = 10;

/** Each hour's history is rewritten whole, and a commit holds at most 10 MiB. */
const MAX_BATCH_HOURS = 100;

const createKeyError = () =>
  new IngestError(
    401,
    "Send a current sensor key as: Authorization: Bearer <key>.",
    { "WWW-Authenticate": "Bearer" },
  );

export async function ingestReadings(
  context: ServerContext,
  request: Pick<Request, "method" | "headers" | "rawBody">,
) {
  if (request.method !== "POST")
    throw new IngestError(405, "Use POST.", { Allow: "POST" });
  const key = parseAuthorizationHeader(request.headers.authorization);
  if (!key) throw createKeyError();
  const now = context.getTime();
  const { readings, problems } = parseIngestBody(
    request.rawBody ?? new Uint8Array(),
    now,
  );

  const bucketIds = listBucketIds(readings);
  if (bucketIds.length > MAX_BATCH_HOURS)
    throw new IngestError(
      413,
      `The batch has readings from ${bucketIds.length} different hours. The limit is ${MAX_BATCH_HOURS}.`,
    );
  // The transaction reads the key together with every bucket, which a wrong key must not cost.
  if (bucketIds.length > 2) {
    const monitor = await context.collections.sensorMonitors
      .doc(key.sensorId)
      .get();
    if (!matchesKeyHash(key.secret, monitor.data()?.keyHash))
      throw createKeyError();
  }

  await updateSensor(
    context,
    key.sensorId,
    (state) => {
      const { sensor, monitor } = state;
      if (!sensor || !matchesKeyHash(key.secret, monitor.keyHash))
        throw createKeyError();
      const { window, retryAfterMs } = countEvent(
        monitor.requests,
        REQUEST_LIMIT,
        now,
      );
      if (retryAfterMs !== undefined) {
        throw new IngestError(
          429,
          `A sensor may post ${REQUEST_LIMIT.maxCount} times a minute. Send readings in batches.`,
          { "Retry-After": String(Math.ceil(retryAfterMs / SECOND_MS)) },
        );
      }
      return recordReadings(
        { ...state, monitor: { ...monitor, requests: window } },
        {
          sensor,
          now,
          sourceId: WIFI_SOURCE_ID,
          readings: readings.map((reading) => ({
            ...reading,
            source: "cloud",
          })),
        },
      );
    },
    bucketIds,
  );
  return {
    accepted: readings.length,
    problems: problems.slice(0, MAX_REPORTED_PROBLEMS),
  };
}

export async function handleIngestRequest(
  context: ServerContext,
  request: Request,
  response: HttpResponse,
): Promise<void> {
  try {
    const result = await ingestReadings(context, request);
    if (result.accepted > 0) response.json(result);
    else
      response
        .status(422)
        .json({ error: "No reading could be used.", ...result });
  } catch (error) {
    if (!(error instanceof IngestError)) throw error;
    response
      .status(error.status)
      .set(error.headers)
      .json({ error: error.message });
  }
}
