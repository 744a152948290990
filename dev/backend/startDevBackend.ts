import { serve } from "@hono/node-server";
import { xor } from "es-toolkit";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { logError } from "@/domain/errors";
import { OVERLAY_LAYERS } from "@/domain/overlays/overlay";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { createServerContext } from "@/functions/createServerContext";
import {
  OVERLAY_PROVIDERS,
  refreshOverlay,
} from "@/functions/overlays/refreshOverlay";
import { checkSilence } from "@/functions/sensors/checkSilence";
import { HOST, PORTS } from "@/test/emulator/addresses";
import { postReadings } from "@/test/emulator/postReadings";
import { createProviderApp } from "@/test/providers/createProviderApp";
import { buildProviderScene } from "../seed/providerScene";
import { seedIncident } from "../seed/seedIncident";
import { computeWeather } from "../seed/weather";
import { backendControlsSchema } from "./controls";
import { DEV_DEPENDENCIES } from "./dependencies";
import { createPushHub } from "./pushHub";

const WIFI_FEED_INTERVAL_MS = 15 * SECOND_MS;

function scheduleJob(intervalMs: number, job: () => Promise<unknown>): void {
  setInterval(() => void job().catch(logError), intervalMs);
}

/** Seeds the emulators, and runs the providers, the push hub, the Wi-Fi sensors and the scheduled jobs. */
export async function startDevBackend(): Promise<void> {
  const context = createServerContext(DEV_DEPENDENCIES);
  const startedAt = Date.now();
  let controls = backendControlsSchema.parse({});

  const findFault = (url: string) =>
    controls.failingLayers.some((layer) => url.includes(`/${layer}`))
      ? new Response("Service Unavailable", { status: 503 })
      : undefined;
  const app = new Hono()
    .use(cors())
    .route("/push", createPushHub())
    .route(
      "/providers",
      createProviderApp(
        () => buildProviderScene(startedAt, Date.now()),
        findFault,
      ),
    )
    .get("/controls", ({ json }) => json(controls))
    .post("/controls", async ({ req, json }) => {
      const previous = controls;
      controls = backendControlsSchema.parse(await req.json());
      await Promise.all(
        xor(previous.failingLayers, controls.failingLayers).map((layer) =>
          refreshOverlay(context, layer),
        ),
      );
      return json(controls);
    });
  serve({
    fetch: app.fetch,
    hostname: HOST,
    port: PORTS.standIns,
    overrideGlobalObjects: false,
  });

  const [wifiSensors] = await Promise.all([
    seedIncident(context),
    Promise.all(OVERLAY_LAYERS.map((layer) => refreshOverlay(context, layer))),
  ]);

  async function postWifiReadings() {
    if (controls.wifiFeed === "stopped") return;
    const gust = controls.wifiFeed === "gusting" && {
      windSpeedMs: 10.5,
      gustMs: 14,
    };
    await Promise.all(
      wifiSensors.map(({ token, site }) =>
        postReadings(token, {
          ...computeWeather(Date.now(), Date.now(), site),
          ...gust,
        }),
      ),
    );
  }

  scheduleJob(WIFI_FEED_INTERVAL_MS, postWifiReadings);
  scheduleJob(MINUTE_MS, () => checkSilence(context));
  for (const layer of OVERLAY_LAYERS)
    scheduleJob(OVERLAY_PROVIDERS[layer].intervalMinutes * MINUTE_MS, () =>
      refreshOverlay(context, layer),
    );
}
