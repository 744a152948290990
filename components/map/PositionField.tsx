import { View } from "react-native";
import { formatPosition } from "@/domain/geo/coordinateText";
import { formatDistance } from "@/domain/geo/measurements";
import {
  createPositionInput,
  createTypedPositionInput,
  LOCATING_INPUT,
  type PositionInput,
} from "@/domain/geo/positionInput";
import { formatQuantity, UNITS, type UnitSystem } from "@/domain/units/units";
import { useGpsPrefill } from "@/hooks/useGpsPrefill";
import { useMapCamera } from "@/hooks/useMap";
import { useSheet } from "@/hooks/useSheet";
import { useUnits } from "@/hooks/useUnits";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { TextField } from "../ui/TextField";
import { PositionPicker } from "./PositionPicker";

function describeSource(
  { source, position, accuracyM }: PositionInput,
  units: UnitSystem,
): string {
  switch (source) {
    case "locating":
      return "Getting a GPS position…";
    case "gps":
      return accuracyM === undefined
        ? "From GPS"
        : `From GPS, within ${formatQuantity(accuracyM, UNITS[units].length)}`;
    case "mapCenter":
      return "From the map centre: GPS gave no position";
    case "crosshair":
      return "Picked on the map";
    case "saved":
      return "Degrees and decimal minutes";
    case "typed":
      return position
        ? `Read as ${formatPosition(position)}`
        : "Decimal degrees, decimal minutes or seconds";
  }
}

/** A position from GPS, the crosshair or the keyboard. It reads GPS whenever its value is `LOCATING_INPUT`. */
export function PositionField({
  value,
  onChange,
}: {
  value: PositionInput;
  onChange: (value: PositionInput) => void;
}) {
  const units = useUnits();
  const { camera } = useMapCamera();
  const { openSheet } = useSheet();
  const isLocating = value.source === "locating";
  useGpsPrefill(value.source, onChange);

  const openPicker = () =>
    openSheet(
      <PositionPicker
        initialPosition={
          value.source === "mapCenter" ? undefined : value.position
        }
        onPick={(position) =>
          onChange(createPositionInput(position, "crosshair"))
        }
      />,
    );

  return (
    <View className="gap-3">
      <TextField
        label="Position"
        value={value.text}
        onChangeText={(text) =>
          onChange(createTypedPositionInput(text, camera.center))
        }
        hint={describeSource(value, units)}
        isInvalid={!isLocating && !value.position}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {value.queriedDistanceM !== undefined && (
        <>
          <Notice
            tone="warning"
            icon="map-marker-question-outline"
            message={`This is ${formatDistance(value.queriedDistanceM, units)} from the centre of your map. West longitudes need a W or a minus sign.`}
          />
          <Button
            label="This position is right"
            variant="secondary"
            onPress={() => onChange({ ...value, queriedDistanceM: undefined })}
          />
        </>
      )}
      <View className="flex-row gap-2">
        <Button
          label="GPS"
          icon="crosshairs-gps"
          variant="secondary"
          isBusy={isLocating}
          onPress={() => onChange(LOCATING_INPUT)}
          className="grow"
        />
        <Button
          label="Pick on map"
          icon="map-outline"
          variant="secondary"
          onPress={openPicker}
          className="grow"
        />
      </View>
    </View>
  );
}
