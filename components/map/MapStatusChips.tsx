import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { OVERLAY_DESCRIPTIONS } from "@/constants/overlayLayers";
import type { MapSelection } from "@/domain/map/mapHit";
import type { LayerStatus } from "@/domain/overlays/layerStatus";
import { formatRedFlagTitle } from "@/domain/overlays/overlayText";
import { useMapCamera, useRedFlagAt, useTroubledLayers } from "@/hooks/useMap";
import { usePreferences } from "@/hooks/usePreferences";
import { useEditors } from "@/hooks/useRecords";
import { Pill, type PillProps } from "../ui/Pill";
import { Touchable } from "../ui/Touchable";

function StatusChip({ onPress, ...pill }: PillProps & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress} className="-my-1.5 min-h-12 justify-center">
      <Pill {...pill} />
    </Touchable>
  );
}

function describeLayerProblems([first, ...others]: LayerStatus[]):
  string | undefined {
  if (!first) return undefined;
  const subject =
    others.length > 0
      ? `${others.length + 1} layers`
      : OVERLAY_DESCRIPTIONS[first.layer].label;
  return `${subject} ${[first, ...others].some(({ error }) => error) ? "not updated" : "outdated"}`;
}

/** Conditions that change how far the map and its alarms can be trusted. */
export function MapStatusChips({
  onOpenLayers,
  onSelect,
}: {
  onOpenLayers: () => void;
  onSelect: (selection: MapSelection) => void;
}) {
  const navigation = useNavigation();
  const { isAlertSoundOn, isWatchModeOn } = usePreferences();
  const { hasUnsavedDrawing, hasUnsavedReading, openDrawing, openReading } =
    useEditors();
  const redFlag = useRedFlagAt(useMapCamera().camera.center);
  const layerProblems = describeLayerProblems(useTroubledLayers());
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-3 right-20 top-1.5 flex-row flex-wrap gap-x-2"
    >
      {!isAlertSoundOn && (
        <StatusChip
          label="Sound off"
          icon="volume-off"
          tone="warning"
          onPress={() => navigation.navigate("Settings")}
        />
      )}
      {redFlag && (
        <StatusChip
          label={formatRedFlagTitle(redFlag)}
          icon="flag-variant"
          tone="accent"
          onPress={() => onSelect(redFlag)}
        />
      )}
      {isWatchModeOn && (
        <StatusChip
          label="On watch"
          icon="binoculars"
          tone="live"
          onPress={() => navigation.navigate("AlarmCheck")}
        />
      )}
      {layerProblems !== undefined && (
        <StatusChip
          label={layerProblems}
          icon="layers-off-outline"
          tone="warning"
          onPress={onOpenLayers}
        />
      )}
      {hasUnsavedDrawing && (
        <StatusChip
          label="Unsaved drawing"
          icon="pencil"
          tone="warning"
          onPress={openDrawing}
        />
      )}
      {hasUnsavedReading && (
        <StatusChip
          label="Unsaved reading"
          icon="pencil"
          tone="warning"
          onPress={openReading}
        />
      )}
    </View>
  );
}
