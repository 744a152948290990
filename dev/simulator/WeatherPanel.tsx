import { useState } from "react";
import { View } from "react-native";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { getUserMessage } from "@/domain/errors";
import { parseReadingsCsv } from "@/domain/readings/parseReadingsCsv";
import type { ReadingField } from "@/domain/readings/reading";
import { parseDecimal } from "@/domain/units/quantityInput";
import { DEV_WIFI_NETWORKS } from "../logins";
import { browserFiles } from "../standIns/BrowserFiles";
import { playReadings } from "./sensors";
import {
  updateSimulator,
  useSimulatorState,
  type WeatherScript,
} from "./simulatorState";

const SCRIPT_CHOICES: { value: WeatherScript; label: string }[] = [
  { value: "calm", label: "Calm" },
  { value: "drying", label: "Drying afternoon" },
  { value: "gustFront", label: "Gust front" },
  { value: "smoke", label: "Smoke" },
  { value: "manual", label: "Set values" },
  { value: "file", label: "Play a CSV" },
  { value: "frozen", label: "No samples" },
];

const MANUAL_FIELDS: [ReadingField, string][] = [
  ["windSpeedMs", "Wind m/s"],
  ["windDirDeg", "From °"],
  ["tempC", "Temp °C"],
  ["rhPct", "RH %"],
  ["pm25", "PM2.5"],
  ["pm10", "PM10"],
];

/** Applies on Enter or on leaving the field, so that a half-typed number raises no alarm. */
function ManualField({ field, label }: { field: ReadingField; label: string }) {
  const { manualValues } = useSimulatorState();
  const [text, setText] = useState(String(manualValues[field] ?? ""));
  return (
    <TextField
      label={label}
      value={text}
      onChangeText={setText}
      onBlur={() =>
        updateSimulator({
          manualValues: { ...manualValues, [field]: parseDecimal(text) },
        })
      }
      className="w-[30%] grow"
    />
  );
}

export function WeatherPanel() {
  const { script } = useSimulatorState();
  const [error, setError] = useState<string>();

  async function startScript(nextScript: WeatherScript) {
    setError(undefined);
    if (nextScript !== "file")
      return updateSimulator({
        script: nextScript,
        scriptStartedAt: Date.now(),
      });
    const file = await browserFiles.pickFile();
    if (file)
      playReadings(
        parseReadingsCsv(new TextDecoder().decode(await file.readBytes())).map(
          ({ ts: _ts, ...values }) => values,
        ),
      );
  }

  return (
    <Section title="Bluetooth sensors">
      <View className="gap-3">
        <ChipGroup
          label="Weather"
          choices={SCRIPT_CHOICES}
          value={script}
          onChange={(value) =>
            void startScript(value).catch((cause: unknown) =>
              setError(getUserMessage(cause)),
            )
          }
        />
        <ErrorMessage message={error} />
        {script === "manual" && (
          <View className="flex-row flex-wrap gap-2">
            {MANUAL_FIELDS.map(([field, label]) => (
              <ManualField key={field} field={field} label={label} />
            ))}
          </View>
        )}
        <Text variant="small" color="muted">
          The Wi-Fi password is {DEV_WIFI_NETWORKS[0]?.password}.
        </Text>
      </View>
    </Section>
  );
}
