import {
  Camera,
  Images,
  MapView,
  ShapeSource,
  Style,
  type MapState,
} from "@rnmapbox/maps";
import {
  memo,
  useImperativeHandle,
  useMemo,
  useRef,
  type ComponentProps,
} from "react";
import { StyleSheet } from "react-native";
import { logError } from "@/domain/errors";
import { computePositionBounds, type Viewport } from "@/domain/geo/bounds";
import { toCoordinates, toLatLon } from "@/domain/geo/position";
import { MAP_STYLE_URL } from "./mapboxSetup";
import { TAP_RADIUS, type MapViewProps } from "./MapView";

type PressFeature = Parameters<
  NonNullable<ComponentProps<typeof MapView>["onPress"]>
>[0];

const COMPASS_POSITION = { top: 152, right: 16 };
const SCALE_BAR_POSITION = { bottom: 36, left: 8 };

function toViewport({
  properties: { center, zoom, bounds },
}: MapState): Viewport {
  return {
    center: toLatLon(center),
    zoom,
    bounds: computePositionBounds([bounds.sw, bounds.ne].map(toLatLon)),
  };
}

const StyleLayers = memo(function StyleLayers({
  layers,
}: Pick<MapViewProps, "layers">) {
  // The library's type requires fields that the style specification leaves optional.
  const json = useMemo(
    () => ({ layers }) as unknown as ComponentProps<typeof Style>["json"],
    [layers],
  );
  return <Style json={json} />;
});

export function MapboxView({
  ref,
  sources,
  layers,
  images,
  initialCamera,
  isRotatable,
  onReady,
  onPress,
  onMove,
  onMoveEnd,
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const cameraRef = useRef<Camera>(null);

  useImperativeHandle(
    ref,
    () => ({
      fitBounds: ([west, south, east, north], { padding, durationMs }) =>
        cameraRef.current?.fitBounds(
          [east, north],
          [west, south],
          padding,
          durationMs,
        ),
      setCamera: ({ center, zoom }) =>
        cameraRef.current?.setCamera({
          centerCoordinate: toCoordinates(center),
          zoomLevel: zoom,
          animationDuration: 0,
        }),
      async getPositionAt(x, y) {
        const coordinates = await mapRef.current?.getCoordinateFromView([x, y]);
        return coordinates && toLatLon(coordinates);
      },
    }),
    [],
  );

  async function reportPress({
    geometry,
    properties: { screenPointX: x, screenPointY: y },
  }: PressFeature) {
    const result = await mapRef.current?.queryRenderedFeaturesInRect(
      [y - TAP_RADIUS, x - TAP_RADIUS, y + TAP_RADIUS, x + TAP_RADIUS],
      [],
      layers.map(({ id }) => id),
    );
    onPress?.({
      position: toLatLon(geometry.coordinates),
      hits: result?.features.map(({ properties }) => properties) ?? [],
    });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      styleURL={MAP_STYLE_URL}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={isRotatable}
      compassEnabled
      compassFadeWhenNorth
      compassPosition={COMPASS_POSITION}
      scaleBarPosition={SCALE_BAR_POSITION}
      onPress={(feature) => void reportPress(feature).catch(logError)}
      onDidFinishLoadingStyle={onReady}
      onCameraChanged={(state) => onMove?.(toViewport(state))}
      onMapIdle={(state) => onMoveEnd?.(toViewport(state))}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{
          centerCoordinate: toCoordinates(initialCamera.center),
          zoomLevel: initialCamera.zoom,
        }}
      />
      <Images images={images} />
      {/* A source with children or a handler would be serialised on every render. */}
      {Object.entries(sources).map(([id, shape]) => (
        <ShapeSource key={id} id={id} shape={shape} />
      ))}
      <StyleLayers layers={layers} />
    </MapView>
  );
}
