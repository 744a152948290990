import { useState } from "react";
import { PositionField } from "@/components/map/PositionField";
import { Card } from "@/components/ui/Card";
import { FormField } from "@/components/ui/FormField";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SubmitBar } from "@/components/ui/SubmitBar";
import { getPositionError, LOCATING_INPUT } from "@/domain/geo/positionInput";
import { nameFormSchema } from "@/domain/schemas";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { pairNewSensor } from "@/store/radio/pairingThunks";
import {
  selectCandidate,
  selectCandidateLatest,
} from "@/store/radio/radioSlice";
import { selectOwnSensors } from "@/store/sensors/sensorSelectors";

interface NewSensorFormProps {
  hasHardwareId: boolean;
  onCreated: (sensorId: string) => void;
  /** The user says that the device is a sensor that the crew already has. */
  onMatched: (sensorId: string) => void;
}

export function NewSensorForm({
  hasHardwareId,
  onCreated,
  onMatched,
}: NewSensorFormProps) {
  const dispatch = useAppDispatch();
  const profileId = useAppSelector(selectCandidate)?.profileId;
  const measuresDirection = useAppSelector(
    (state) => "windDirDeg" in selectCandidateLatest(state),
  );
  const possibleMatches = useAppSelector(selectOwnSensors).filter(
    (sensor) => !hasHardwareId && sensor.profileId === profileId,
  );
  const [input, setInput] = useState(LOCATING_INPUT);
  const { control, submit, isBusy, error } = useSchemaForm(
    nameFormSchema,
    { name: "" },
    ({ name }) =>
      input.position &&
      dispatch(pairNewSensor(name, input.position)).then(onCreated),
  );

  return (
    <>
      <ScrollBody>
        <Section title="Is it one that your crew already has?">
          {possibleMatches.map(({ id, name }) => (
            <ListRow
              key={id}
              icon="link-variant"
              title={name}
              onPress={() => onMatched(id)}
            />
          ))}
        </Section>
        <Card>
          <FormField
            control={control}
            name="name"
            label="Sensor name"
            placeholder="e.g. Ridge Lookout"
            hint="What you would call it on the radio."
            autoCapitalize="words"
          />
          <PositionField value={input} onChange={setInput} />
        </Card>
        {measuresDirection && (
          <Notice
            icon="compass-outline"
            message="Point its north mark at true north. If you cannot, set a north offset from the sensor's menu."
          />
        )}
      </ScrollBody>
      <SubmitBar
        label="Save sensor"
        blockedReason={getPositionError(input)}
        error={error}
        isBusy={isBusy}
        onPress={submit}
      />
    </>
  );
}
