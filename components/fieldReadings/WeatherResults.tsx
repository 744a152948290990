import { View } from "react-native";
import type { Observation } from "@/domain/fieldReadings/parseReadingDraft";
import {
  formatChangeSummary,
  formatRadioReport,
  formatWorking,
  getWorksheet,
} from "@/domain/fieldReadings/readingText";
import { getDewPointC } from "@/domain/readings/reading";
import { formatClockTime } from "@/domain/time";
import { UNITS } from "@/domain/units/units";
import { computeFireIndices } from "@/domain/weather/fireIndices";
import { usePreviousWeatherReading } from "@/hooks/useRecords";
import { useUnits } from "@/hooks/useUnits";
import { Stat } from "../ui/Stat";
import { Text } from "../ui/Text";

function Paragraph({ caption, text }: { caption: string; text: string }) {
  if (text === "") return null;
  return (
    <View className="gap-0.5">
      <Text variant="caption" color="muted">
        {caption}
      </Text>
      <Text selectable variant="detail">
        {text}
      </Text>
    </View>
  );
}

/** What follows from a reading's temperature and humidity. Renders nothing without both. */
export function WeatherResults({
  observation,
  readingId,
  createdBy,
}: {
  observation: Observation;
  readingId: string;
  createdBy?: string;
}) {
  const units = useUnits();
  const previous = usePreviousWeatherReading(
    readingId,
    observation.ts,
    createdBy,
  );
  const indices = computeFireIndices(observation);
  if (!indices) return null;
  const worksheet = getWorksheet(observation);
  const isWeatherReading = observation.type === "weatherReading";
  const { temperature, percent } = UNITS[units];

  return (
    <View className="gap-3 rounded-field bg-page p-3">
      <View className="flex-row flex-wrap gap-x-6 gap-y-3">
        {observation.wetBulbC !== undefined && (
          <Stat label="RH" value={observation.rhPct} unit={percent} />
        )}
        <Stat
          label="Dew point"
          value={getDewPointC(observation)}
          unit={temperature}
        />
        <Stat
          label="FDFM"
          value={(worksheet ?? indices).fdfmPct}
          unit={percent}
        />
        <Stat
          label={worksheet ? "PIG unshaded" : "PIG"}
          value={worksheet?.unshadedPigPct ?? indices.pigPct}
          unit={percent}
        />
        {worksheet && (
          <Stat
            label="PIG shaded"
            value={worksheet.shadedPigPct}
            unit={percent}
          />
        )}
      </View>
      {worksheet ? (
        <Paragraph
          caption="Working"
          text={formatWorking(observation, worksheet)}
        />
      ) : (
        <Text variant="small" color="muted">
          Worst case: unshaded, with no site correction.
        </Text>
      )}
      {isWeatherReading && previous && (
        <Paragraph
          caption={`Since ${formatClockTime(previous.ts)}`}
          text={formatChangeSummary(observation, previous, units)}
        />
      )}
      {isWeatherReading && (
        <Paragraph
          caption="For the radio"
          text={formatRadioReport(observation, previous, units)}
        />
      )}
    </View>
  );
}
