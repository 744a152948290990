import { useState } from "react";
import { SiteFields } from "@/components/fieldReadings/SiteFields";
import { WeatherFields } from "@/components/fieldReadings/WeatherFields";
import { WeatherResults } from "@/components/fieldReadings/WeatherResults";
import { Screen } from "@/components/layout/Screen";
import { useDiscardGuard } from "@/components/layout/useDiscardGuard";
import { PositionField } from "@/components/map/PositionField";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SubmitBar } from "@/components/ui/SubmitBar";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { TextField } from "@/components/ui/TextField";
import { FIELD_READING_ICONS } from "@/constants/icons";
import {
  FIELD_READING_LABELS,
  FIELD_READING_TYPES,
  type FieldReadingContent,
} from "@/domain/fieldReadings/fieldReading";
import { parseReadingDraft } from "@/domain/fieldReadings/parseReadingDraft";
import type { ReadingDraft } from "@/domain/fieldReadings/readingDraft";
import { formatWeatherSummary } from "@/domain/fieldReadings/readingText";
import { joinDetails } from "@/domain/text";
import { formatAge, formatTimestamp } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import {
  useAppDispatch,
  useAppSelector,
  useLastDefined,
} from "@/hooks/useAppStore";
import { useMinute } from "@/hooks/useClock";
import { usePreferences } from "@/hooks/usePreferences";
import { useUnits } from "@/hooks/useUnits";
import {
  draftsChanged,
  readingDraftEdited,
  selectReadingDraft,
} from "@/store/map/draftsSlice";
import {
  saveFieldReading,
  selectEditedReading,
  selectHasUnsavedReading,
} from "@/store/map/fieldReadingThunks";
import { revealPosition } from "@/store/map/mapThunks";
import type { ScreenProps } from "../navigation/routes";

const TYPE_CHOICES = FIELD_READING_TYPES.map((type) => ({
  value: type,
  label: FIELD_READING_LABELS[type],
  icon: FIELD_READING_ICONS[type],
}));

export function FieldReadingScreen({
  navigation,
}: ScreenProps<"FieldReading">) {
  const dispatch = useAppDispatch();
  const draft = useLastDefined(selectReadingDraft);
  const [original] = useState(useAppSelector(selectEditedReading));
  const now = useMinute();
  const units = useUnits();
  const { isWeatherReminderOn, setWeatherReminder } = usePreferences();
  const setReminder = useAction(setWeatherReminder, {
    showsErrorAsToast: true,
  });
  const leaveScreen = useDiscardGuard({
    hasUnsavedChanges: useAppSelector(selectHasUnsavedReading),
    onLeave: () => dispatch(draftsChanged({ reading: undefined })),
  });

  async function saveReading(readingId: string, content: FieldReadingContent) {
    await dispatch(saveFieldReading(readingId, content));
    const position = { lat: content.lat, lon: content.lon };
    dispatch(revealPosition(position));
    const offerWarning = () =>
      navigation.replace("SendWarning", {
        position,
        text: joinDetails(content.note, formatWeatherSummary(content, units)),
      });
    leaveScreen(
      content.type === "weatherChange" && !original ? offerWarning : undefined,
    );
  }
  const save = useAction(saveReading, { successMessage: "Reading saved" });

  if (!draft) return null;
  const { errors, observation, content } = parseReadingDraft(
    draft,
    now,
    original,
  );
  const updateDraft = (changes: Partial<ReadingDraft>) =>
    void dispatch(readingDraftEdited(changes));
  const isWeatherReading = draft.type === "weatherReading";

  return (
    <Screen
      caption={original ? "Edit field reading" : "Add field reading"}
      title={FIELD_READING_LABELS[draft.type]}
    >
      <ScrollBody>
        <ChipGroup
          label="Type"
          choices={TYPE_CHOICES}
          value={draft.type}
          onChange={(type) => updateDraft({ type })}
        />
        <Card>
          <PositionField
            value={draft.position}
            onChange={(position) => updateDraft({ position })}
          />
          <TextField
            label="Time"
            value={draft.time}
            onChangeText={(time) => updateDraft({ time })}
            hint={joinDetails(
              formatTimestamp(observation.ts, now),
              formatAge(observation.ts, now),
            )}
            error={errors.time}
            keyboardType="numbers-and-punctuation"
          />
        </Card>
        <Card>
          <WeatherFields draft={draft} errors={errors} onChange={updateDraft} />
          {isWeatherReading && (
            <SiteFields draft={draft} onChange={updateDraft} />
          )}
          <WeatherResults
            observation={observation}
            readingId={draft.readingId}
          />
        </Card>
        <Card>
          <TextField
            label="Note"
            value={draft.note}
            onChangeText={(note) => updateDraft({ note })}
            error={errors.note}
            multiline
          />
          {isWeatherReading && (
            <SwitchRow
              icon="timer-outline"
              title="Hourly reminder"
              subtitle="An hour after each weather reading."
              isOn={isWeatherReminderOn}
              onChange={setReminder.run}
            />
          )}
        </Card>
      </ScrollBody>
      <SubmitBar
        label="Save reading"
        blockedReason={Object.values(errors)[0]}
        error={save.error}
        isBusy={save.isBusy}
        onPress={() => content && save.run(draft.readingId, content)}
      />
    </Screen>
  );
}
