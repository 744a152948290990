import contour from "maplibre-contour";
import { addProtocol, type StyleSpecification } from "maplibre-gl";
import { FONT_FAMILIES, MAP_COLORS } from "@/constants/theme";
import { loadHeights } from "./BrowserTilePacks";
import { MAX_TERRAIN_ZOOM, TILE_SIZE } from "./terrain";

const CONTOUR_COLOR = "#7A6A4F";

const getTileKey = (url: string) => url.replace(/^\w+:\/\//, "");

function encodeTerrarium(heights: Float32Array): ImageData {
  const image = new ImageData(TILE_SIZE, TILE_SIZE);
  const pixels = new DataView(image.data.buffer);
  heights.forEach((height, index) =>
    pixels.setUint32(index * 4, (((height + 32_768) * 256) << 8) | 0xff),
  );
  return image;
}

const contourManager = new contour.LocalDemManager({
  demUrlPattern: "{z}/{x}/{y}",
  cacheSize: 100,
  encoding: "terrarium",
  maxzoom: MAX_TERRAIN_ZOOM,
  timeoutMs: 60_000,
  getTile: (tileKey) => Promise.resolve({ data: new Blob([tileKey]) }),
  decodeImage: async (blob) => ({
    width: TILE_SIZE,
    height: TILE_SIZE,
    data: await loadHeights(await blob.text()),
  }),
});

addProtocol("dem", async ({ url }) => {
  // MapLibre's colour relief throws on a missing tile, so one is drawn as blank ground at height 0.
  const heights = await loadHeights(getTileKey(url)).catch(
    () => new Float32Array(TILE_SIZE * TILE_SIZE),
  );
  return { data: await createImageBitmap(encodeTerrarium(heights)) };
});

addProtocol("contour", async ({ url }, abortController) => {
  const [zoom = 0, x = 0, y = 0] = getTileKey(url).split("/").map(Number);
  const { arrayBuffer } = await contourManager.fetchContourTile(
    zoom,
    x,
    y,
    { levels: [20, 100], subsampleBelow: 0 },
    abortController,
  );
  return { data: arrayBuffer.slice(0) };
});

export const TERRAIN_STYLE: StyleSpecification = {
  version: 8,
  sources: {
    terrain: {
      type: "raster-dem",
      tiles: ["dem://{z}/{x}/{y}"],
      encoding: "terrarium",
      tileSize: 256,
      maxzoom: MAX_TERRAIN_ZOOM,
    },
    contours: {
      type: "vector",
      tiles: ["contour://{z}/{x}/{y}"],
      minzoom: 12,
      maxzoom: MAX_TERRAIN_ZOOM,
    },
  },
  layers: [
    {
      id: "background",
      type: "background",
      paint: { "background-color": MAP_COLORS.background },
    },
    {
      id: "relief",
      type: "color-relief",
      source: "terrain",
      paint: {
        "color-relief-color": [
          "interpolate",
          ["linear"],
          ["elevation"],
          0,
          MAP_COLORS.background,
          900,
          "#C9DDB4",
          1300,
          "#E2E8C8",
          1700,
          "#F3EBDA",
        ],
      },
    },
    {
      id: "hillshade",
      type: "hillshade",
      source: "terrain",
      paint: {
        "hillshade-exaggeration": 0.3,
        "hillshade-shadow-color": "#4F5A44",
      },
    },
    {
      id: "contour-lines",
      type: "line",
      source: "contours",
      "source-layer": "contours",
      paint: {
        "line-color": CONTOUR_COLOR,
        "line-opacity": 0.35,
        "line-width": ["match", ["get", "level"], 1, 1.1, 0.5],
      },
    },
    {
      id: "contour-labels",
      type: "symbol",
      source: "contours",
      "source-layer": "contours",
      minzoom: 13.5,
      filter: ["==", ["get", "level"], 1],
      layout: {
        "symbol-placement": "line",
        "symbol-spacing": 500,
        "text-field": ["concat", ["get", "ele"], " m"],
        "text-font": [FONT_FAMILIES.regular],
        "text-size": 10,
      },
      paint: { "text-color": CONTOUR_COLOR },
    },
  ],
};
