import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { IncidentMap } from "@/components/map/IncidentMap";
import {
  AreaFrame,
  type FrameInsets,
} from "@/components/offlineAreas/AreaFrame";
import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { NameSheet } from "@/components/ui/NameSheet";
import { Text } from "@/components/ui/Text";
import { logError } from "@/domain/errors";
import { computePositionBounds, type Bounds } from "@/domain/geo/bounds";
import { formatBoundsSize } from "@/domain/geo/measurements";
import { estimateArea } from "@/domain/offlineAreas/areaEstimate";
import {
  MAX_AREA_ZOOM,
  type AreaExtent,
} from "@/domain/offlineAreas/offlineArea";
import { formatMegabytes } from "@/domain/text";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useMapCamera } from "@/hooks/useMap";
import { useSheet } from "@/hooks/useSheet";
import { useUnits } from "@/hooks/useUnits";
import type { MapHandle } from "@/services/map/MapView";
import { selectOfflineAreas } from "@/store/offlineAreas/offlineAreasSlice";
import { addOfflineArea } from "@/store/offlineAreas/offlineAreaThunks";
import type { ScreenProps } from "../navigation/routes";

/** Mapbox packs zooms together, so other ranges would download the same tiles as one of these. */
const MIN_ZOOM = 6;
const ZOOM_CHOICES = [
  { value: 10, label: "Region 6–10" },
  { value: 14, label: "Trails 6–14" },
  { value: MAX_AREA_ZOOM, label: "Full 6–15" },
];

export function NewOfflineAreaScreen({
  navigation,
}: ScreenProps<"NewOfflineArea">) {
  const dispatch = useAppDispatch();
  const { openSheet } = useSheet();
  const { camera } = useMapCamera();
  const areas = useAppSelector(selectOfflineAreas);
  const units = useUnits();
  const mapRef = useRef<MapHandle>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [mapSize, setMapSize] = useState({ width: 0, height: 0 });
  const [insets, setInsets] = useState<FrameInsets>({
    top: 48,
    right: 32,
    bottom: 64,
    left: 32,
  });
  const [bounds, setBounds] = useState<Bounds>();
  const [maxZoom, setMaxZoom] = useState(14);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !isMapReady || mapSize.width === 0) return;
    Promise.all([
      map.getPositionAt(insets.left, insets.top),
      map.getPositionAt(
        mapSize.width - insets.right,
        mapSize.height - insets.bottom,
      ),
    ])
      .then(
        ([northWest, southEast]) =>
          northWest &&
          southEast &&
          setBounds(computePositionBounds([northWest, southEast])),
      )
      .catch(logError);
  }, [isMapReady, mapSize, insets, camera]);

  const extent = bounds && { bounds, minZoom: MIN_ZOOM, maxZoom };
  const estimate = extent && estimateArea(extent, areas);

  const askForName = (chosenExtent: AreaExtent) =>
    openSheet(
      <NameSheet
        title="Name this area"
        initialName={`Area ${areas.length + 1}`}
        submitLabel="Start download"
        onSubmit={(name) =>
          dispatch(addOfflineArea(name, chosenExtent)).then(() =>
            navigation.goBack(),
          )
        }
      />,
    );

  return (
    <Screen caption="Move the map or drag a corner" title="New offline area">
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) => setMapSize(nativeEvent.layout)}
      >
        <IncidentMap
          ref={mapRef}
          isRotatable={false}
          onReady={() => setIsMapReady(true)}
        >
          <AreaFrame insets={insets} mapSize={mapSize} onChange={setInsets} />
        </IncidentMap>
      </View>
      <BottomBar>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong">
            {estimate
              ? `Roughly ${formatMegabytes(estimate.byteCount)}`
              : "Measuring…"}
          </Text>
          {bounds && (
            <Text variant="detail" color="muted">
              {formatBoundsSize(bounds, units)}
            </Text>
          )}
        </View>
        <ChipGroup
          label="Zoom range"
          choices={ZOOM_CHOICES}
          value={maxZoom}
          onChange={setMaxZoom}
        />
        <ErrorMessage message={estimate?.problem} />
        <Button
          label="Download"
          icon="download"
          isDisabled={!estimate || estimate.problem !== undefined}
          onPress={() => extent && askForName(extent)}
        />
      </BottomBar>
    </Screen>
  );
}
