import { capitalize } from "es-toolkit";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { Screen } from "@/components/layout/Screen";
import { useDiscardGuard } from "@/components/layout/useDiscardGuard";
import { PositionField } from "@/components/map/PositionField";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitBar } from "@/components/ui/SubmitBar";
import { SwitchRow } from "@/components/ui/SwitchRow";
import {
  MAX_WARNING_LENGTH,
  WARNING_DURATIONS_MS,
  warningFormSchema,
  type WarningForm,
} from "@/domain/alerts/crewWarning";
import { ALERT_LEVELS } from "@/domain/alerts/levels";
import {
  createPositionInput,
  getPositionError,
  LOCATING_INPUT,
} from "@/domain/geo/positionInput";
import { truncateText } from "@/domain/text";
import { formatDuration, HOUR_MS } from "@/domain/time";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { sendWarning } from "@/store/alerts/alertThunks";
import type { ScreenProps } from "../navigation/routes";

const LEVEL_CHOICES = ALERT_LEVELS.map((level) => ({
  value: level,
  label: capitalize(level),
}));
const DURATION_CHOICES = WARNING_DURATIONS_MS.map((durationMs) => ({
  value: durationMs,
  label: formatDuration(durationMs),
}));

export function SendWarningScreen({
  navigation,
  route: { params },
}: ScreenProps<"SendWarning">) {
  const dispatch = useAppDispatch();
  const { isDisconnected } = useSyncStatus();
  const [positionInput, setPositionInput] = useState(
    params && createPositionInput(params.position, "saved"),
  );
  const defaults: WarningForm = {
    text: truncateText(params?.text ?? "", MAX_WARNING_LENGTH),
    level: "warning",
    durationMs: 2 * HOUR_MS,
  };
  const { control, formState, submit, isBusy, error } = useSchemaForm(
    warningFormSchema,
    defaults,
    submitWarning,
  );
  const leaveScreen = useDiscardGuard({
    hasUnsavedChanges: formState.dirtyFields.text === true,
  });

  async function submitWarning(form: WarningForm): Promise<void> {
    const alertId = await dispatch(
      sendWarning({ ...form, position: positionInput?.position }),
    );
    leaveScreen(() => navigation.replace("AlertDetail", { alertId }));
  }

  return (
    <Screen caption="Alarms every member" title="Warn the crew">
      <ScrollBody>
        {params && (
          <Notice
            icon="check-circle"
            message="Your weather change is on the map. Send a warning too, or go back."
          />
        )}
        {isDisconnected && (
          <Notice
            tone="warning"
            icon="radio-handheld"
            message="With no signal it waits on this phone. Radio it in as well."
          />
        )}
        <Card>
          <FormField
            control={control}
            name="text"
            label="Message"
            placeholder="e.g. Outflow expected 16:00"
            multiline
          />
          <Controller
            control={control}
            name="level"
            render={({ field }) => (
              <ChipGroup
                label="Level"
                choices={LEVEL_CHOICES}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="durationMs"
            render={({ field }) => (
              <ChipGroup
                label="Expires after"
                choices={DURATION_CHOICES}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
        <Card>
          <SwitchRow
            icon="map-marker-outline"
            title="Pin a place"
            subtitle="Shows on the map while the warning lasts."
            isOn={positionInput !== undefined}
            onChange={(isOn) =>
              setPositionInput(isOn ? LOCATING_INPUT : undefined)
            }
          />
          {positionInput && (
            <PositionField value={positionInput} onChange={setPositionInput} />
          )}
        </Card>
      </ScrollBody>
      <SubmitBar
        label="Send warning"
        icon="bullhorn"
        blockedReason={positionInput && getPositionError(positionInput)}
        error={error}
        isBusy={isBusy}
        onPress={submit}
      />
    </Screen>
  );
}
