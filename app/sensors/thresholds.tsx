import { isEqual, pickBy } from "es-toolkit";
import { useMemo, useState } from "react";
import { MissingScreen } from "@/components/layout/MissingScreen";
import { Screen } from "@/components/layout/Screen";
import { useDiscardGuard } from "@/components/layout/useDiscardGuard";
import { ThresholdCard } from "@/components/sensors/ThresholdCard";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitBar } from "@/components/ui/SubmitBar";
import {
  createThresholdForm,
  createThresholdFormSchema,
  listThresholdErrors,
  type ThresholdForm,
} from "@/domain/alerts/thresholdForm";
import {
  DEFAULT_THRESHOLDS,
  THRESHOLD_METRICS,
  type Thresholds,
} from "@/domain/alerts/thresholds";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useSensorManagement, useThresholds } from "@/hooks/useSensor";
import { useUnits } from "@/hooks/useUnits";
import { selectSensor } from "@/store/sensors/sensorSelectors";
import { queueSensorCommand } from "@/store/sensors/sensorThunks";
import type { ScreenProps } from "../navigation/routes";

export function ThresholdsScreen({ route }: ScreenProps<"Thresholds">) {
  const { sensorId } = route.params;
  const dispatch = useAppDispatch();
  const sensorName = useAppSelector(
    (state) => selectSensor(state, sensorId)?.name,
  );
  const stored = useThresholds(sensorId);
  const { canManage } = useSensorManagement(sensorId);
  const units = useUnits();
  const [edits, setEdits] = useState<Partial<ThresholdForm>>({});
  const [isReset, setIsReset] = useState(false);

  const baseline = isReset ? DEFAULT_THRESHOLDS : stored;
  const form = { ...createThresholdForm(baseline, units), ...edits };
  const { data: thresholds, error } = useMemo(
    () => createThresholdFormSchema(baseline, units),
    [baseline, units],
  ).safeParse(form);
  const errors = listThresholdErrors(error);
  const leaveScreen = useDiscardGuard({
    hasUnsavedChanges: !isEqual(thresholds, stored),
  });

  // Only changed metrics are sent, so that two people's edits to different ones both stand.
  async function saveThresholds(edited: Thresholds) {
    const metrics = pickBy(
      edited,
      (threshold, metric) => !isEqual(threshold, stored[metric]),
    );
    if (Object.keys(metrics).length > 0)
      await dispatch(
        queueSensorCommand({ type: "setThresholds", sensorId, metrics }),
      );
    leaveScreen();
  }
  const save = useAction(saveThresholds, {
    successMessage: "Thresholds saved",
  });

  function restoreDefaults() {
    setIsReset(true);
    setEdits({});
  }

  if (sensorName === undefined) return <MissingScreen noun="sensor" />;
  return (
    <Screen
      caption={sensorName}
      title="Thresholds"
      actions={
        canManage && (
          <IconButton
            surface="header"
            icon="restore"
            label="Restore defaults"
            onPress={restoreDefaults}
          />
        )
      }
    >
      <ScrollBody>
        {!canManage && (
          <Notice
            message="Only an admin or this sensor's installer can change these."
            icon="lock-outline"
          />
        )}
        {THRESHOLD_METRICS.map((metric) => (
          <ThresholdCard
            key={metric}
            sensorId={sensorId}
            metric={metric}
            input={form[metric]}
            invalidLevels={errors
              .filter((problem) => problem.metric === metric)
              .map(({ level }) => level)}
            isEditable={canManage}
            onChange={(changes) =>
              setEdits({ ...edits, [metric]: { ...form[metric], ...changes } })
            }
          />
        ))}
      </ScrollBody>
      {canManage && (
        <SubmitBar
          label="Save thresholds"
          blockedReason={errors[0]?.message}
          error={save.error}
          isBusy={save.isBusy}
          onPress={() => thresholds && save.run(thresholds)}
        />
      )}
    </Screen>
  );
}
