import { View } from "react-native";
import {
  FIELD_READING_LABELS,
  type FieldReading,
} from "@/domain/fieldReadings/fieldReading";
import { formatWeatherSummary } from "@/domain/fieldReadings/readingText";
import { formatPosition } from "@/domain/geo/coordinateText";
import { joinDetails } from "@/domain/text";
import { formatAge, formatTimestamp } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { useEditors, useRecordDetails } from "@/hooks/useRecords";
import { useUnits } from "@/hooks/useUnits";
import { WeatherResults } from "../fieldReadings/WeatherResults";
import { MapSymbol } from "../map/MapSymbol";
import { SyncStatePill } from "../sync/SyncStatePill";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { RecordActions } from "./RecordActions";

export function FieldReadingDetails({
  reading,
  onClose,
}: {
  reading: FieldReading;
  onClose: () => void;
}) {
  const { authorName, isOwn, isFromPartner, syncState, deleteRecord } =
    useRecordDetails("fieldReadings", reading);
  const { openReading } = useEditors();
  const now = useMinute();
  const summary = formatWeatherSummary(reading, useUnits());
  const title = FIELD_READING_LABELS[reading.type];

  return (
    <>
      <ListRow
        leading={<MapSymbol name={`pin-${reading.type}`} />}
        title={title}
        subtitle={joinDetails(
          authorName,
          formatTimestamp(reading.ts, now),
          formatAge(reading.ts, now),
        )}
        trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      {summary !== "" && <Text variant="strong">{summary}</Text>}
      {reading.note !== "" && <Text selectable>{reading.note}</Text>}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text selectable variant="detail" color="muted">
          {formatPosition(reading)}
        </Text>
        {!isFromPartner && <SyncStatePill state={syncState} />}
      </View>
      {isOwn && (
        <RecordActions
          title={title}
          onEdit={() => openReading(reading)}
          onDelete={deleteRecord}
        />
      )}
      <WeatherResults
        observation={reading}
        readingId={reading.id}
        createdBy={reading.createdBy}
      />
    </>
  );
}
