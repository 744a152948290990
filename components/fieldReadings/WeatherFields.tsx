import { View } from "react-native";
import type {
  DraftErrors,
  DraftTextField,
} from "@/domain/fieldReadings/parseReadingDraft";
import type { ReadingDraft } from "@/domain/fieldReadings/readingDraft";
import { UNITS, type Quantity } from "@/domain/units/units";
import { ChipGroup } from "../ui/ChipGroup";
import { getKeyboardType } from "../ui/keyboardTypes";
import { TextField } from "../ui/TextField";

const HUMIDITY_METHODS = [
  { value: "meter", label: "RH meter" },
  { value: "sling", label: "Wet bulb" },
] as const;

interface WeatherFieldsProps {
  draft: ReadingDraft;
  errors: DraftErrors;
  onChange: (changes: Partial<ReadingDraft>) => void;
}

export function WeatherFields({ draft, errors, onChange }: WeatherFieldsProps) {
  const isSling = draft.humidityMethod === "sling";

  const bindField = (field: DraftTextField, quantity?: Quantity) => ({
    value: draft[field],
    error: errors[field],
    onChangeText: (text: string) => onChange({ [field]: text }),
    suffix: quantity && UNITS[draft.units][quantity].symbol,
    keyboardType: quantity && getKeyboardType(quantity),
  });

  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <TextField
          label="Wind speed"
          {...bindField("windSpeed", "speed")}
          className="flex-1"
        />
        <TextField
          label="Wind from"
          {...bindField("windFrom")}
          placeholder="SW or 225"
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
        />
      </View>
      <ChipGroup
        label="Humidity by"
        choices={HUMIDITY_METHODS}
        value={draft.humidityMethod}
        onChange={(humidityMethod) => onChange({ humidityMethod })}
      />
      <View className="flex-row gap-2">
        <TextField
          label={isSling ? "Dry bulb" : "Temperature"}
          {...bindField("temperature", "temperature")}
          className="flex-1"
        />
        {isSling ? (
          <TextField
            label="Wet bulb"
            {...bindField("wetBulb", "temperature")}
            className="flex-1"
          />
        ) : (
          <TextField
            label="RH"
            {...bindField("humidity", "percent")}
            className="flex-1"
          />
        )}
      </View>
      {isSling && (
        <TextField label="Elevation" {...bindField("elevation", "length")} />
      )}
    </View>
  );
}
