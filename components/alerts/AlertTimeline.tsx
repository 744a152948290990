import { View } from "react-native";
import { ALERT_COLORS } from "@/constants/theme";
import { isRaisingEvent } from "@/domain/alerts/alertEvent";
import type { AlertRow } from "@/domain/alerts/alertRow";
import {
  formatEventLabel,
  formatMetricValue,
  isThresholdMetric,
} from "@/domain/alerts/alertText";
import { joinDetails } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { usePalette } from "@/hooks/usePalette";
import { useUnits } from "@/hooks/useUnits";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

export function AlertTimeline({ row: { events, metric } }: { row: AlertRow }) {
  const palette = usePalette();
  const units = useUnits();
  const now = useMinute();
  return (
    <Section title="Timeline">
      <View className="gap-4">
        <View className="absolute bottom-2 left-[5.5px] top-2 w-px bg-line" />
        {events.map((event) => (
          <View
            key={`${event.ts}-${event.event}-${event.level}`}
            className="flex-row items-center gap-3"
          >
            <View
              className="size-3 rounded-full"
              style={{
                backgroundColor: isRaisingEvent(event)
                  ? ALERT_COLORS[event.level].background
                  : palette.live,
              }}
            />
            <Text variant="detailStrong" className="flex-1">
              {formatEventLabel(event)}
            </Text>
            <Text variant="detail" color="muted">
              {joinDetails(
                isThresholdMetric(metric) &&
                  !event.reason &&
                  formatMetricValue(metric, event.value, units),
                formatTimestamp(event.ts, now),
              )}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
