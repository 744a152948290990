import { useMemo } from "react";
import type { AlertRow } from "@/domain/alerts/alertRow";
import { formatMetricValue } from "@/domain/alerts/alertText";
import type { ThresholdMetric } from "@/domain/alerts/thresholds";
import type { Sensor } from "@/domain/sensors/sensor";
import { formatCount, joinDetails } from "@/domain/text";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { useCurrentValue } from "@/hooks/useSensor";
import { useUnits } from "@/hooks/useUnits";
import { HistoryChart } from "../charts/HistoryChart";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

const CHART_MARGIN_MS = 30 * MINUTE_MS;

export function AlertChartCard({
  row: { startedAt, clearedAt, peak, count },
  sensor,
  metric,
}: {
  row: AlertRow;
  sensor: Sensor;
  metric: ThresholdMetric;
}) {
  const units = useUnits();
  const currentValue = useCurrentValue(sensor.id, metric);
  const to = Math.min(
    useMinute() + MINUTE_MS,
    (clearedAt ?? Infinity) + CHART_MARGIN_MS,
  );
  const from = Math.max(to - DAY_MS, startedAt - CHART_MARGIN_MS);
  const range = useMemo(() => ({ from, to }), [from, to]);

  /** `peak` is stored with each event, so it is complete only once the alert has ended. */
  function formatValue(): string {
    if (clearedAt !== undefined)
      return `${metric === "rh" ? "Lowest" : "Peak"} ${formatMetricValue(metric, peak, units)}`;
    return currentValue === undefined
      ? "No reading now"
      : `Now ${formatMetricValue(metric, currentValue, units)}`;
  }

  return (
    <Card>
      <Text variant="strong">
        {joinDetails(
          formatValue(),
          count > 1 && `fired ${formatCount(count, "time")}`,
        )}
      </Text>
      <HistoryChart sensor={sensor} metric={metric} range={range} />
    </Card>
  );
}
