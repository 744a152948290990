import { View } from "react-native";
import { METRIC_ICONS } from "@/constants/icons";
import { ALERT_LEVELS, type AlertLevel } from "@/domain/alerts/levels";
import type { ThresholdInput } from "@/domain/alerts/thresholdForm";
import {
  METRIC_DEFINITIONS,
  type ThresholdMetric,
} from "@/domain/alerts/thresholds";
import { formatSetting } from "@/domain/units/quantityInput";
import { formatQuantity, UNITS } from "@/domain/units/units";
import { useCurrentValue, useSensorSnapshot } from "@/hooks/useSensor";
import { useUnits } from "@/hooks/useUnits";
import { Card } from "../ui/Card";
import { getKeyboardType } from "../ui/keyboardTypes";
import { SwitchRow } from "../ui/SwitchRow";
import { TextField } from "../ui/TextField";

function useCurrentValueText(
  sensorId: string,
  metric: ThresholdMetric,
): string {
  const snapshot = useSensorSnapshot(sensorId);
  const value = useCurrentValue(sensorId, metric);
  const units = UNITS[useUnits()];
  const { quantity } = METRIC_DEFINITIONS[metric];
  const isWarmingUp =
    metric === "windShift" &&
    snapshot?.isCurrent &&
    snapshot.values.windDirDeg !== undefined;
  const missingText = isWarmingUp ? "Warming up" : "No reading now";
  const currentText =
    value !== undefined
      ? `Now ${formatQuantity(value, units[quantity])}`
      : missingText;

  if (metric === "rh") return `${currentText}, alerts as it falls`;
  return metric === "windShift" && snapshot
    ? `${currentText}, in wind over ${formatSetting(snapshot.sensor.calmFloorMs, units.speed)}`
    : currentText;
}

interface ThresholdCardProps {
  sensorId: string;
  metric: ThresholdMetric;
  input: ThresholdInput;
  invalidLevels: AlertLevel[];
  isEditable: boolean;
  onChange: (changes: Partial<ThresholdInput>) => void;
}

export function ThresholdCard({
  sensorId,
  metric,
  input,
  invalidLevels,
  isEditable,
  onChange,
}: ThresholdCardProps) {
  const { label, quantity } = METRIC_DEFINITIONS[metric];
  const { symbol } = UNITS[useUnits()][quantity];
  // This unit is too wide for a field on a small phone, so it joins the title.
  const isWideUnit = quantity === "concentration";
  return (
    <Card>
      <SwitchRow
        icon={METRIC_ICONS[metric]}
        title={isWideUnit ? `${label} in ${symbol}` : label}
        subtitle={useCurrentValueText(sensorId, metric)}
        isOn={input.enabled}
        isDisabled={!isEditable}
        onChange={(enabled) => onChange({ enabled })}
      />
      <View className="flex-row gap-2">
        {ALERT_LEVELS.map((level) => (
          <TextField
            key={level}
            label={level}
            aria-label={`${label} ${level}`}
            value={input[level]}
            onChangeText={(text) => onChange({ [level]: text })}
            suffix={isWideUnit ? undefined : symbol}
            isInvalid={invalidLevels.includes(level)}
            keyboardType={getKeyboardType(quantity)}
            readOnly={!isEditable}
            className="flex-1"
          />
        ))}
      </View>
    </Card>
  );
}
