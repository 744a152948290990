import { range } from "es-toolkit";
import { UserFacingError } from "@/domain/errors";
import { createFeature } from "@/domain/geo/geometry";
import { estimateArea } from "@/domain/offlineAreas/areaEstimate";
import { chooseEvictions } from "@/domain/overlays/cachedCell";
import { MAX_DRAWN_POINTS } from "@/domain/overlays/overlayView";
import { HOUR_MS } from "@/domain/time";
import { buildTiles } from "@/functions/overlays/buildTiles";
import { preferencesChanged } from "@/store/device/preferencesSlice";
import { selectMapSources } from "@/store/map/mapSources";
import { viewportChanged } from "@/store/map/mapViewSlice";
import { selectOfflineAreas } from "@/store/offlineAreas/offlineAreasSlice";
import {
  addOfflineArea,
  retryOfflineArea,
} from "@/store/offlineAreas/offlineAreaThunks";
import {
  selectLayerStatus,
  selectRedFlagAt,
} from "@/store/overlays/overlaySelectors";
import { selectCachedCells } from "@/store/overlays/overlaysSlice";
import { buildHotspots } from "../support/hotspots";
import { INCIDENT_CENTER } from "../support/records";
import { buildIrregularRing } from "../support/shapes";
import { Simulation } from "../support/Simulation";

const MONTANA = { lat: 47, lon: -113 };
const EXTENT = {
  bounds: [-120.7, 39.1, -120.5, 39.3],
  minZoom: 6,
  maxZoom: 14,
};
const DETAILED_EXTENT = { ...EXTENT, maxZoom: 15 };

let simulation;
let phone;

beforeEach(async () => {
  simulation = new Simulation();
  phone = await simulation.addPhone();
  await publishLayer("hotspots", [
    ...buildHotspots(12, INCIDENT_CENTER, 0.05, simulation.now),
    ...buildHotspots(12, MONTANA, 0.05, simulation.now),
  ]);
});

async function publishLayer(layer, features, error = undefined) {
  const { cells, tiles } = buildTiles(layer, features);
  tiles.forEach((tile) => simulation.server.putRecord("tiles", tile, layer));
  simulation.server.putRecord("overlays", {
    id: layer,
    cells,
    error,
    fetchedAt: ++simulation.now,
    updatedAt: simulation.now,
  });
  await simulation.flushPromises();
  return tiles;
}

async function viewMap({ lat, lon }, zoom = 12) {
  const halfSpanDeg = 200 / 2 ** zoom;
  phone.dispatch(
    viewportChanged({
      center: { lat, lon },
      zoom,
      bounds: [
        lon - halfSpanDeg,
        lat - halfSpanDeg,
        lon + halfSpanDeg,
        lat + halfSpanDeg,
      ],
    }),
  );
  await simulation.flushPromises();
}

const countDrawn = (source) =>
  selectMapSources(phone.state)[source].features.length;

describe("overlays", () => {
  test("only the cells in view are loaded", async () => {
    await viewMap(INCIDENT_CENTER);
    expect(Object.keys(selectCachedCells(phone.state))).toHaveLength(1);
  });

  test.each([
    [24, 4],
    [72, 12],
  ])(
    "the %d h window draws %d hotspots",
    async (hotspotWindowHours, expected) => {
      phone.dispatch(preferencesChanged({ hotspotWindowHours }));
      await viewMap(INCIDENT_CENTER);
      expect(countDrawn("hotspots")).toBe(expected);
    },
  );

  test.each([
    ["noneHere", { lat: 42, lon: -100 }, "up"],
    ["notCovered", { lat: -35, lon: 149 }, "up"],
    ["couldNotLoad", MONTANA, "down"],
  ])("an empty view can be %s", async (expected, position, mode) => {
    await phone.setLink(mode);
    await viewMap(position);
    expect(selectLayerStatus(phone.state, "hotspots").state).toBe(expected);
  });

  test("a layer is outdated after 3 h", async () => {
    await viewMap(INCIDENT_CENTER);
    await simulation.advanceTime(4 * HOUR_MS, undefined, HOUR_MS);
    expect(selectLayerStatus(phone.state, "hotspots")).toMatchObject({
      state: "shown",
      isOutdated: true,
    });
  });

  test("old tiles keep their own fetched time when the new ones cannot load", async () => {
    await viewMap(INCIDENT_CENTER);
    const fetchedAt = simulation.now;
    phone.app.hardware.network.setValue(false);
    simulation.now += HOUR_MS;
    await publishLayer(
      "hotspots",
      buildHotspots(36, INCIDENT_CENTER, 0.05, simulation.now),
    );
    expect(selectLayerStatus(phone.state, "hotspots")).toMatchObject({
      visibleCount: 4,
      fetchedAt,
      error: expect.any(String),
    });
  });

  test("a valid empty layer clears the map", async () => {
    await viewMap(INCIDENT_CENTER);
    await publishLayer("hotspots", []);
    expect(countDrawn("hotspots")).toBe(0);
  });

  test("a Red Flag Warning over a sensor expires without a signal", async () => {
    simulation.addWifiSensor("barn");
    const { now } = simulation;
    const geometry = {
      type: "MultiPolygon",
      coordinates: [[buildIrregularRing(INCIDENT_CENTER, 0.3, 20, 1)]],
    };
    await publishLayer("redflag", [
      createFeature(geometry, {
        kind: "redflag",
        time: now,
        zone: "Z",
        zoneName: "Ridge",
        isWatch: false,
        startsAt: now,
        endsAt: now + HOUR_MS,
        office: "NWS",
      }),
    ]);
    expect(selectRedFlagAt(phone.state, INCIDENT_CENTER).zoneName).toBe(
      "Ridge",
    );
    await phone.setLink("down");
    await simulation.advanceTime(2 * HOUR_MS, undefined, HOUR_MS);
    expect(selectRedFlagAt(phone.state, INCIDENT_CENTER)).toBeUndefined();
  });

  test("100,000 hotspots in one place fit their documents and the map at every zoom", async () => {
    phone.dispatch(preferencesChanged({ hotspotWindowHours: 72 }));
    const tiles = await publishLayer(
      "hotspots",
      buildHotspots(100_000, INCIDENT_CENTER, 1, simulation.now),
    );
    expect(Math.max(...tiles.map(({ data }) => data.length))).toBeLessThan(
      2 ** 20,
    );
    for (const zoom of [3, 6, 9, 12, 15]) {
      await viewMap(INCIDENT_CENTER, zoom);
      const drawnCount = countDrawn("hotspots") + countDrawn("summary");
      expect(drawnCount > 0 && drawnCount <= MAX_DRAWN_POINTS).toBe(true);
    }
  });

  test("the outbox still saves beside a 10 MB overlay under Android's limits", async () => {
    const geometry = {
      type: "MultiPolygon",
      coordinates: [[buildIrregularRing(INCIDENT_CENTER, 0.01, 5, 1)]],
    };
    await publishLayer(
      "perimeters",
      range(50).map((index) =>
        createFeature(geometry, {
          kind: "perimeters",
          name: String(index).padEnd(200_000),
          isPrescribed: false,
        }),
      ),
    );
    await viewMap(INCIDENT_CENTER);
    await phone.saveDrawing("line", "saved");
    expect([countDrawn("perimeters"), phone.getDrawingNotes()]).toEqual([
      50,
      { line: "saved" },
    ]);
  });

  test("eviction takes the oldest cell that no area protects", () => {
    const cells = ["protected", "old", "new"].map((id, loadedAt) => ({
      id,
      loadedAt,
      byteCount: 8e6,
    }));
    expect(
      chooseEvictions(cells, 1e6, ({ id }) => id === "protected"),
    ).toMatchObject([{ id: "old" }]);
  });
});

describe("offline areas", () => {
  async function addArea() {
    await phone.dispatch(addOfflineArea("Ridge", EXTENT));
    await simulation.flushPromises();
  }

  test("an area keeps overlays that were never viewed, through an offline restart", async () => {
    await addArea();
    await phone.setLink("down");
    await phone.restart();
    await viewMap(INCIDENT_CENTER);
    expect(selectLayerStatus(phone.state, "hotspots")).toMatchObject({
      visibleCount: 4,
      fetchedAt: simulation.now,
    });
  });

  test("an interrupted download is marked failed, and can be retried", async () => {
    phone.app.services.tilePacks.download = () => new Promise(() => {});
    await addArea();
    await phone.restart();
    expect(selectOfflineAreas(phone.state)).toMatchObject([
      { status: "failed" },
    ]);
    await phone.dispatch(retryOfflineArea(selectOfflineAreas(phone.state)[0]));
    await simulation.flushPromises();
    expect(selectOfflineAreas(phone.state)).toMatchObject([
      { status: "ready" },
    ]);
  });

  test("a download is stopped once it passes 500 MB", async () => {
    phone.app.services.tilePacks.download = async (
      _request,
      onProgress,
      signal,
    ) => {
      onProgress({ fraction: 0.5, byteCount: 501e6 });
      if (signal.aborted) throw new UserFacingError("Aborted");
    };
    await addArea();
    expect(selectOfflineAreas(phone.state)).toMatchObject([
      { status: "failed", error: expect.stringContaining("500 MB") },
    ]);
  });

  test.each([
    [
      "an eleventh area",
      EXTENT,
      range(10).map(() => EXTENT),
      /at most 10 areas/,
    ],
    [
      "a whole state",
      { ...EXTENT, bounds: [-124, 36, -118, 42] },
      [],
      /at most 500 MB/,
    ],
    [
      "30 km at zoom 15",
      { ...EXTENT, bounds: [-120.8, 39, -120.45, 39.27], maxZoom: 15 },
      [],
      /too large at this detail/,
    ],
    [
      "a second 20 km area at zoom 15",
      DETAILED_EXTENT,
      [DETAILED_EXTENT],
      /does not fit beside your other areas/,
    ],
  ])(
    "%s is refused before it starts",
    (_name, extent, storedAreas, message) => {
      expect(estimateArea(extent, storedAreas).problem).toMatch(message);
    },
  );
});
