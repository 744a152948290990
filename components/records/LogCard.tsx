import { View } from "react-native";
import { getSymbolName } from "@/domain/features/categories";
import { formatWeatherSummary } from "@/domain/fieldReadings/readingText";
import { getLogTime, type LogEntry } from "@/domain/map/logEntry";
import { formatRecordLabel } from "@/domain/sync/recordLabel";
import { joinDetails } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { useFlags, useRecordDetails } from "@/hooks/useRecords";
import { useUnits } from "@/hooks/useUnits";
import { MapSymbol } from "../map/MapSymbol";
import { SyncStatePill } from "../sync/SyncStatePill";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { FlagPill } from "./FlagPill";

export function LogCard({
  entry,
  onPress,
}: {
  entry: LogEntry;
  onPress: () => void;
}) {
  const isDrawing = "geometry" in entry;
  const { authorName, syncState } = useRecordDetails(
    isDrawing ? "features" : "fieldReadings",
    entry,
  );
  const { leadingKind } = useFlags(entry.id);
  const units = useUnits();
  const now = useMinute();
  const details = joinDetails(
    !isDrawing && formatWeatherSummary(entry, units),
    entry.note,
  );

  return (
    <Card>
      <Touchable onPress={onPress} className="gap-1.5">
        <ListRow
          leading={
            <MapSymbol
              name={isDrawing ? getSymbolName(entry) : `pin-${entry.type}`}
            />
          }
          title={formatRecordLabel(entry)}
          subtitle={joinDetails(
            authorName,
            formatTimestamp(getLogTime(entry), now),
          )}
          trailing={<Icon name="map-search-outline" color="muted" />}
        />
        {details !== "" && (
          <Text variant="detail" numberOfLines={2}>
            {details}
          </Text>
        )}
        {(leadingKind !== undefined || syncState !== "synced") && (
          <View className="flex-row flex-wrap gap-2">
            {leadingKind && <FlagPill kind={leadingKind} />}
            {syncState !== "synced" && <SyncStatePill state={syncState} />}
          </View>
        )}
      </Touchable>
    </Card>
  );
}
