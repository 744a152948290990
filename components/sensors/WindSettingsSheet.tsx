import { z } from "zod";
import { MAX_CALM_FLOOR_MS, type Sensor } from "@/domain/sensors/sensor";
import {
  createQuantitySchema,
  formatInputValue,
} from "@/domain/units/quantityInput";
import { UNITS } from "@/domain/units/units";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSensorManagement } from "@/hooks/useSensor";
import { useSheet } from "@/hooks/useSheet";
import { useUnits } from "@/hooks/useUnits";
import { FormField } from "../ui/FormField";
import { Sheet } from "../ui/Sheet";

export function WindSettingsSheet({
  sensor: { id, northOffsetDeg, calmFloorMs },
}: {
  sensor: Sensor;
}) {
  const { closeSheet } = useSheet();
  const { updateSensor } = useSensorManagement(id);
  const { angle, speed } = UNITS[useUnits()];
  const { control, submit, isBusy, error } = useSchemaForm(
    z.object({
      northOffsetDeg: createQuantitySchema({
        unit: angle,
        range: [0, 360],
        initialValue: northOffsetDeg,
      }),
      calmFloorMs: createQuantitySchema({
        unit: speed,
        range: [0, MAX_CALM_FLOOR_MS],
        initialValue: calmFloorMs,
      }),
    }),
    {
      northOffsetDeg: formatInputValue(northOffsetDeg, angle),
      calmFloorMs: formatInputValue(calmFloorMs, speed),
    },
    (changes) => updateSensor(changes).then(closeSheet),
  );

  return (
    <Sheet
      title="Wind settings"
      error={error}
      action={{ label: "Save", onPress: submit, isBusy }}
    >
      <FormField
        control={control}
        name="northOffsetDeg"
        label="North offset"
        suffix={angle.symbol}
        keyboardType="decimal-pad"
        hint="The true bearing that the sensor's north mark points to."
      />
      <FormField
        control={control}
        name="calmFloorMs"
        label="Calm floor"
        suffix={speed.symbol}
        keyboardType="decimal-pad"
        hint="In lighter wind than this, a shift raises no alarm."
      />
    </Sheet>
  );
}
