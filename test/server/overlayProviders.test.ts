import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { serve } from "@hono/node-server";
import { Firestore } from "firebase-admin/firestore";
import { buildProviderScene } from "@/dev/seed/providerScene";
import { OVERLAY_LAYERS } from "@/domain/overlays/overlay";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { createCollections } from "@/functions/collections";
import { loadPublishedFeatures } from "@/functions/overlays/publishLayer";
import { refreshOverlay } from "@/functions/overlays/refreshOverlay";
import { HOST } from "../emulator/addresses";
import { serverContext } from "../emulator/createCrew";
import {
  createProviderApp,
  getProviderUrls,
} from "../providers/createProviderApp";
import { formatFirmsCsv } from "../providers/providerReplies";

const FEATURE_COUNTS = {
  hotspots: 85,
  perimeters: 3,
  redflag: 2,
  wind: 14,
  lightning: 20,
};

let providerServer, context, scene, now, findFault, requestedUrls;

beforeAll(async () => {
  const app = createProviderApp(
    () => scene,
    (url) => requestedUrls.push(url) && findFault(url),
  );
  providerServer = serve({
    fetch: app.fetch,
    hostname: HOST,
    port: 0,
    overrideGlobalObjects: false,
  });
  await once(providerServer, "listening");
});
afterAll(() => void providerServer.close());

// Overlays are global, so each test has an emulator project of its own.
beforeEach(() => {
  now = Date.now();
  scene = buildProviderScene(now, now);
  findFault = () => undefined;
  requestedUrls = [];
  const firestore = new Firestore({
    projectId: `demo-${randomUUID()}`,
    ignoreUndefinedProperties: true,
  });
  const settings = {
    urls: getProviderUrls(`http://${HOST}:${providerServer.address().port}`),
    userAgent: "test",
    retryDelayScale: 0,
  };
  context = {
    ...serverContext,
    firestore,
    collections: createCollections(firestore),
    getProviderSettings: () => settings,
    getTime: () => now,
  };
});
afterEach(() => context.firestore.terminate());

async function refreshLayer(layer) {
  await refreshOverlay(context, layer);
  const manifest = (await context.collections.overlays.doc(layer).get()).data();
  const features = await loadPublishedFeatures(context, manifest);
  return {
    features,
    count: features.length,
    error: manifest.error,
    fetchedAt: manifest.fetchedAt,
  };
}

const failUrls = (fragment, body, status = 200) =>
  (findFault = (url) =>
    url.includes(fragment) ? new Response(body, { status }) : undefined);

describe.each(OVERLAY_LAYERS)("%s", (layer) => {
  test("is fetched and published", async () => {
    expect(await refreshLayer(layer)).toMatchObject({
      count: FEATURE_COUNTS[layer],
      error: undefined,
      fetchedAt: now,
    });
  });

  test.each([
    ["an error with status 200", '{"error":{"message":"Invalid query"}}', 200],
    ["nothing", "", 200],
    ["status 503", "", 503],
  ])(
    "keeps its cache when the provider answers %s",
    async (_name, body, status) => {
      const { fetchedAt } = await refreshLayer(layer);
      now += MINUTE_MS;
      failUrls("/", body, status);
      expect(await refreshLayer(layer)).toMatchObject({
        count: FEATURE_COUNTS[layer],
        error: expect.any(String),
        fetchedAt,
      });
    },
  );
});

test.each([
  ["hotspots", "hotspots"],
  ["perimeters", "perimeters"],
  ["redflag", "fireAlerts"],
])("a valid empty reply clears %s and its tiles", async (layer, sceneKey) => {
  await refreshLayer(layer);
  scene[sceneKey] = [];
  expect(await refreshLayer(layer)).toMatchObject({
    count: 0,
    error: undefined,
  });
  expect((await context.collections.openTiles(layer).get()).size).toBe(0);
});

test.each([
  [
    "a failed second page",
    "perimeters",
    () => failUrls("resultOffset=2", "", 500),
  ],
  [
    "one failed satellite",
    "hotspots",
    () => failUrls("MODIS", "Invalid MAP_KEY."),
  ],
  [
    "a file cut in mid-row",
    "hotspots",
    () => failUrls("/", formatFirmsCsv(scene.hotspots).slice(0, 400)),
  ],
])(
  "%s loses nothing of %s, and records an error",
  async (_name, layer, injectFault) => {
    await refreshLayer(layer);
    injectFault();
    expect(await refreshLayer(layer)).toMatchObject({
      count: FEATURE_COUNTS[layer],
      error: expect.any(String),
    });
  },
);

test.each([
  ["", 503],
  ['{"error":{"code":429,"message":"Too many requests."}}', 200],
])("a passing failure is retried (%#)", async (body, status) => {
  findFault = () =>
    requestedUrls.length === 1 ? new Response(body, { status }) : undefined;
  expect(await refreshLayer("perimeters")).toMatchObject({
    count: 3,
    error: undefined,
  });
});

test("an unchanged tile is not written again", async () => {
  const listWriteTimes = async () =>
    (await context.collections.openTiles("hotspots").get()).docs.map(
      ({ id, updateTime }) => `${id} ${updateTime.toMillis()}`,
    );
  await refreshLayer("hotspots");
  const before = await listWriteTimes();
  scene.hotspots = [
    ...scene.hotspots,
    { lat: 47, lon: -113, time: now - HOUR_MS },
  ];
  await refreshLayer("hotspots");
  expect(await listWriteTimes()).toEqual(expect.arrayContaining(before));
});

test("hotspots cover a rolling 72 hours", async () => {
  scene.hotspots = [71.9, 72.1].map((hours) => ({
    lat: 40,
    lon: -120,
    time: now - hours * HOUR_MS,
  }));
  expect((await refreshLayer("hotspots")).count).toBe(1);
});

test("fire zones are fetched once", async () => {
  await refreshLayer("redflag");
  await refreshLayer("redflag");
  expect(requestedUrls.filter((url) => url.includes("/zones/"))).toHaveLength(
    2,
  );
});

test("a retired zone leaves the others drawn, and marks the layer incomplete", async () => {
  scene.fireAlerts[0].ring = undefined;
  expect(await refreshLayer("redflag")).toMatchObject({
    count: 1,
    error: "1 warned zone could not be drawn.",
  });
});

test("a cancelled watch that is still in the feed is not drawn", async () => {
  scene.fireAlerts[1].action = "CAN";
  expect((await refreshLayer("redflag")).count).toBe(1);
});

test("lightning adds only new files, with unsigned time offsets", async () => {
  await refreshLayer("lightning");
  const time = scene.lightningFiles.at(-1).time + MINUTE_MS;
  scene.lightningFiles.push({ time, flashes: [{ lat: 30, lon: -90 }] });
  const { features } = await refreshLayer("lightning");
  expect([
    features.length,
    Math.max(...features.map(({ properties }) => properties.time)),
  ]).toEqual([21, time + 15_000]);
});
