import { View } from "react-native";
import { METRIC_ICONS } from "@/constants/icons";
import {
  formatAlertContext,
  formatAlertEnding,
  formatAlertTitle,
} from "@/domain/alerts/alertText";
import type { PersonalAlertRow } from "@/domain/alerts/attention";
import { joinDetails } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { useUnits } from "@/hooks/useUnits";
import { IconWell } from "../ui/IconWell";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";

export function AlertSummary({ row }: { row: PersonalAlertRow }) {
  const units = useUnits();
  const now = useMinute();
  const event = row.headlineEvent;
  const startTime = formatTimestamp(row.startedAt, now);
  return (
    <View className="flex-row gap-3">
      <IconWell icon={METRIC_ICONS[row.metric]} tone={event.level} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="strong" className="shrink">
            {formatAlertTitle(row, event, units)}
          </Text>
          <Pill
            label={joinDetails(
              row.attention === "missed" && "Missed",
              event.level,
            )}
            tone={event.level}
          />
        </View>
        <Text variant="detail" color="muted">
          {joinDetails(
            row.sourceName,
            row.clearedAt === undefined ? `since ${startTime}` : startTime,
            formatAlertContext(row, event, now),
            formatAlertEnding(row, now),
          )}
        </Text>
      </View>
    </View>
  );
}
