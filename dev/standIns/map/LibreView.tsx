import "maplibre-gl/dist/maplibre-gl.css";
import { memoize } from "es-toolkit";
import { Asset } from "expo-asset";
import type { FeatureCollection } from "geojson";
import {
  Map as LibreMap,
  type GeoJSONSource,
  type LayerSpecification,
} from "maplibre-gl";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { Text } from "@/components/ui/Text";
import { FONT_FAMILIES, MAP_COLORS } from "@/constants/theme";
import { logError } from "@/domain/errors";
import type { Viewport } from "@/domain/geo/bounds";
import { EMPTY_COLLECTION } from "@/domain/geo/geometry";
import { toCoordinates, toLatLon } from "@/domain/geo/position";
import { TAP_RADIUS, type MapViewProps } from "@/services/map/MapView";
import { watchSimulator } from "../../simulator/simulatorState";
import { TERRAIN_STYLE } from "./terrainStyle";

const readyMaps = new Set<LibreMap>();

/** The stack hides the screens under the top one. */
const isVisible = (map: LibreMap) => map.getContainer().clientWidth > 0;

export const findVisibleMap = () => [...readyMaps].findLast(isVisible);

const loadImage = memoize(async (assetId: number) =>
  createImageBitmap(await (await fetch(Asset.fromModule(assetId).uri)).blob()),
);

function getViewport(map: LibreMap): Viewport {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center: toLatLon(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bounds: [west, south, east, north],
  };
}

async function addAppStyle(
  map: LibreMap,
  { sources, layers, images }: MapViewProps,
  signal: AbortSignal,
): Promise<void> {
  const [bitmaps] = await Promise.all([
    Promise.all(
      Object.entries(images).map(
        async ([name, assetId]) => [name, await loadImage(assetId)] as const,
      ),
    ),
    map.once("style.load"),
  ]);
  if (signal.aborted) return;
  for (const [name, bitmap] of bitmaps) map.addImage(name, bitmap);
  for (const id of Object.keys(sources))
    map.addSource(id, { type: "geojson", data: EMPTY_COLLECTION });
  for (const layer of layers) {
    // Without glyph files, MapLibre draws text in a font of the page.
    const layout = layer.layout?.["text-font"]
      ? { ...layer.layout, "text-font": [FONT_FAMILIES.semibold] }
      : layer.layout;
    map.addLayer({ ...layer, layout: layout ?? {} } as LayerSpecification);
  }
}

/** Draws the app's layers with MapLibre, over generated terrain. */
export function LibreView({ ref, ...props }: MapViewProps) {
  const { sources } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const sentSourcesRef = useRef(
    new WeakMap<GeoJSONSource, FeatureCollection>(),
  );
  const [map, setMap] = useState<LibreMap>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const { initialCamera, isRotatable, layers } = getProps();
    const newMap = new LibreMap({
      container: containerRef.current,
      style: TERRAIN_STYLE,
      center: toCoordinates(initialCamera.center),
      zoom: initialCamera.zoom,
      maxPitch: 0,
      dragRotate: isRotatable,
      doubleClickZoom: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    newMap.on(
      "move",
      () => isVisible(newMap) && getProps().onMove?.(getViewport(newMap)),
    );
    newMap.on(
      "moveend",
      () => isVisible(newMap) && getProps().onMoveEnd?.(getViewport(newMap)),
    );
    newMap.on("click", ({ point: { x, y }, lngLat }) => {
      if (!readyMaps.has(newMap)) return;
      const features = newMap.queryRenderedFeatures(
        [
          [x - TAP_RADIUS, y - TAP_RADIUS],
          [x + TAP_RADIUS, y + TAP_RADIUS],
        ],
        { layers: layers.map(({ id }) => id) },
      );
      getProps().onPress?.({
        position: toLatLon(lngLat.toArray()),
        hits: features.map(({ properties }) => properties),
      });
    });

    const unmount = new AbortController();
    addAppStyle(newMap, getProps(), unmount.signal).then(
      () => unmount.signal.aborted || setMap(newMap),
      logError,
    );
    return () => {
      unmount.abort();
      readyMaps.delete(newMap);
      newMap.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: (bounds, { padding, durationMs }) =>
        map?.resize().fitBounds(bounds, { padding, duration: durationMs }),
      setCamera: ({ center, zoom }) =>
        map?.jumpTo({ center: toCoordinates(center), zoom }),
      getPositionAt: (x, y) =>
        Promise.resolve(map && toLatLon(map.unproject([x, y]).toArray())),
    }),
    [map],
  );

  useEffect(() => {
    for (const [id, data] of Object.entries(sources)) {
      const source = map?.getSource<GeoJSONSource>(id);
      if (!source || sentSourcesRef.current.get(source) === data) continue;
      sentSourcesRef.current.set(source, data);
      source.setData(data);
    }
  }, [map, sources]);

  useEffect(() => {
    if (!map) return undefined;
    readyMaps.add(map);
    getProps().onReady?.();
    let hasLostSignal = false;
    return watchSimulator("signal", (signal) => {
      if (hasLostSignal && signal === "online")
        Object.keys(TERRAIN_STYLE.sources).forEach((id) =>
          map.refreshTiles(id),
        );
      hasLostSignal = signal !== "online";
    });
  }, [map]);

  return (
    <>
      <div ref={containerRef} style={{ position: "absolute", inset: 0 }} />
      <Text
        variant="tab"
        style={{
          position: "absolute",
          left: 12,
          bottom: 8,
          color: MAP_COLORS.foreground,
          pointerEvents: "none",
        }}
      >
        Training terrain
      </Text>
    </>
  );
}
