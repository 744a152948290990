import { View } from "react-native";
import { ALERT_LEVELS } from "@/domain/alerts/levels";
import {
  METRIC_DEFINITIONS,
  THRESHOLD_METRICS,
  type Thresholds,
} from "@/domain/alerts/thresholds";
import { formatInputValue } from "@/domain/units/quantityInput";
import { appendSymbol, UNITS } from "@/domain/units/units";
import { useUnits } from "@/hooks/useUnits";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";

export function ThresholdSummary({ thresholds }: { thresholds: Thresholds }) {
  const units = UNITS[useUnits()];
  return (
    <Section title="Warning / critical / emergency">
      {THRESHOLD_METRICS.map((metric) => {
        const { label, quantity } = METRIC_DEFINITIONS[metric];
        const limitsText = ALERT_LEVELS.map((level) =>
          formatInputValue(thresholds[metric][level], units[quantity]),
        ).join(" / ");
        return (
          <View
            key={metric}
            className="flex-row flex-wrap justify-between gap-x-3"
          >
            <Text variant="detail" color="muted">
              {label}
            </Text>
            <Text variant="detailStrong">
              {thresholds[metric].enabled
                ? appendSymbol(limitsText, units[quantity])
                : "Off"}
            </Text>
          </View>
        );
      })}
    </Section>
  );
}
