import { useState } from "react";
import { MissingScreen } from "@/components/layout/MissingScreen";
import { Screen } from "@/components/layout/Screen";
import { useDiscardGuard } from "@/components/layout/useDiscardGuard";
import { PositionField } from "@/components/map/PositionField";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitBar } from "@/components/ui/SubmitBar";
import {
  createPositionInput,
  getPositionError,
  LOCATING_INPUT,
} from "@/domain/geo/positionInput";
import { useAction } from "@/hooks/useAction";
import { useAppSelector } from "@/hooks/useAppStore";
import { useSensorManagement } from "@/hooks/useSensor";
import { selectSensor } from "@/store/sensors/sensorSelectors";
import type { ScreenProps } from "../navigation/routes";

export function MovePinScreen({ route }: ScreenProps<"MovePin">) {
  const { sensorId } = route.params;
  const sensor = useAppSelector((state) => selectSensor(state, sensorId));
  const { updateSensor } = useSensorManagement(sensorId);
  const [input, setInput] = useState(
    sensor ? createPositionInput(sensor, "saved") : LOCATING_INPUT,
  );
  const leaveScreen = useDiscardGuard({
    hasUnsavedChanges: input.source !== "saved",
  });
  const save = useAction(
    () => updateSensor({ ...input.position }).then(() => leaveScreen()),
    { successMessage: "Pin moved" },
  );
  if (!sensor) return <MissingScreen noun="sensor" />;

  return (
    <Screen caption={sensor.name} title="Move pin">
      <ScrollBody>
        <Card>
          <PositionField value={input} onChange={setInput} />
        </Card>
        <Notice message="Moving the pin restarts wind-shift detection, which then needs five minutes to warm up." />
      </ScrollBody>
      <SubmitBar
        label="Save position"
        blockedReason={getPositionError(input)}
        error={save.error}
        isBusy={save.isBusy}
        onPress={save.run}
      />
    </Screen>
  );
}
