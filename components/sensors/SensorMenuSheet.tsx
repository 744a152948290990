import { useNavigation } from "@react-navigation/native";
import type { Sensor } from "@/domain/sensors/sensor";
import { useSensorManagement } from "@/hooks/useSensor";
import { useSheet } from "@/hooks/useSheet";
import { useConfirm } from "../ui/ConfirmSheet";
import { ListRow } from "../ui/ListRow";
import { NameSheet } from "../ui/NameSheet";
import { Sheet } from "../ui/Sheet";
import { SensorKeySheet } from "./SensorKeySheet";
import { WindSettingsSheet } from "./WindSettingsSheet";

export function SensorMenuSheet({ sensor }: { sensor: Sensor }) {
  const navigation = useNavigation();
  const { openSheet, closeSheet } = useSheet();
  const confirm = useConfirm();
  const { updateSensor, packUpSensor, removeSensor } = useSensorManagement(
    sensor.id,
  );

  function openMovePin() {
    closeSheet();
    navigation.navigate("MovePin", { sensorId: sensor.id });
  }

  const confirmPackUp = () =>
    confirm({
      title: `Pack up ${sensor.name}?`,
      message:
        "Its alerts close, and its silence raises no alarm. It wakes again with its next reading.",
      confirmLabel: "Pack up",
      onConfirm: packUpSensor,
    });

  const confirmRemoval = () =>
    confirm({
      title: `Remove ${sensor.name}?`,
      message:
        "Its whole history, its thresholds and any public link are deleted for everyone. Export the history first if you need it.",
      confirmLabel: "Remove sensor",
      onConfirm: () => removeSensor().then(() => navigation.goBack()),
    });

  return (
    <Sheet title={sensor.name}>
      <ListRow
        icon="pencil-outline"
        title="Rename"
        onPress={() =>
          openSheet(
            <NameSheet
              title="Rename sensor"
              initialName={sensor.name}
              onSubmit={(name) => updateSensor({ name })}
            />,
          )
        }
      />
      <ListRow
        icon="map-marker-outline"
        title="Move pin"
        onPress={openMovePin}
      />
      <ListRow
        icon="compass-outline"
        title="North offset and calm floor"
        onPress={() => openSheet(<WindSettingsSheet sensor={sensor} />)}
      />
      <ListRow
        icon="key-outline"
        title="Replace sensor key"
        onPress={() => openSheet(<SensorKeySheet sensorId={sensor.id} />)}
      />
      <ListRow
        icon="bag-personal-outline"
        title="Mark as packed up"
        onPress={confirmPackUp}
      />
      <ListRow
        icon="trash-can-outline"
        tone="accent"
        title="Remove"
        onPress={confirmRemoval}
      />
    </Sheet>
  );
}
