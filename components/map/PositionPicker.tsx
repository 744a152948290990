import { View } from "react-native";
import { formatPosition } from "@/domain/geo/coordinateText";
import type { LatLon } from "@/domain/geo/position";
import { useCrosshair } from "@/hooks/useCrosshair";
import { useMapCamera } from "@/hooks/useMap";
import { useSheet } from "@/hooks/useSheet";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";
import { Crosshair } from "./Crosshair";
import { IncidentMap } from "./IncidentMap";

const MIN_PICKING_ZOOM = 13;

/** A sheet that fills the screen with a map under a crosshair. */
export function PositionPicker({
  initialPosition,
  onPick,
}: {
  initialPosition: LatLon | undefined;
  onPick: (position: LatLon) => void;
}) {
  const { closeSheet } = useSheet();
  const { camera } = useMapCamera();
  const initialCamera = initialPosition
    ? { center: initialPosition, zoom: Math.max(camera.zoom, MIN_PICKING_ZOOM) }
    : camera;
  const { displayedCenter, getCenter, handleMove } = useCrosshair(
    initialCamera.center,
  );

  function pickCenter() {
    onPick(getCenter());
    closeSheet();
  }

  return (
    <View
      role="dialog"
      aria-label="Pick a position"
      className="absolute inset-0 bg-page"
    >
      <IncidentMap initialCamera={initialCamera} onMove={handleMove}>
        <Crosshair />
      </IncidentMap>
      <BottomBar>
        <View>
          <Text variant="strong">Move the map under the crosshair</Text>
          <Text variant="detail" color="muted">
            {formatPosition(displayedCenter)}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <Button
            label="Cancel"
            variant="secondary"
            onPress={closeSheet}
            className="px-5"
          />
          <Button
            label="Use this position"
            onPress={pickCenter}
            className="flex-1"
          />
        </View>
      </BottomBar>
    </View>
  );
}
