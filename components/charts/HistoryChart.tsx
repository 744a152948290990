import { useMemo } from "react";
import {
  METRIC_DEFINITIONS,
  type ThresholdMetric,
} from "@/domain/alerts/thresholds";
import { extractSeries } from "@/domain/readings/chart";
import type { Sensor } from "@/domain/sensors/sensor";
import type { TimeRange } from "@/domain/time";
import { UNITS } from "@/domain/units/units";
import { usePartnerName, useThresholds } from "@/hooks/useSensor";
import { useSensorHistory } from "@/hooks/useSensorHistory";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { useUnits } from "@/hooks/useUnits";
import { Button } from "../ui/Button";
import { Notice } from "../ui/Notice";
import { Skeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";
import { CHART_HEIGHT, LineChart } from "./LineChart";

export type ChartMetric = ThresholdMetric | "dewPoint";

const DEW_POINT = {
  label: "Dew point",
  quantity: "temperature",
  field: "dewPointC",
} as const;

/** Wind shift is charted as the wind's direction. */
export function HistoryChart({
  sensor,
  metric,
  range,
}: {
  sensor: Sensor;
  metric: ChartMetric;
  range: TimeRange;
}) {
  const { readings, status, retry } = useSensorHistory(sensor, range);
  const {
    label,
    quantity,
    field = "windDirDeg",
  } = metric === "dewPoint" ? DEW_POINT : METRIC_DEFINITIONS[metric];
  const series = useMemo(
    () => extractSeries(readings, field),
    [readings, field],
  );
  const unit = UNITS[useUnits()][quantity];
  const thresholds = useThresholds(sensor.id);
  const { isDisconnected } = useSyncStatus();
  const isOwn = usePartnerName(sensor.orgId) === undefined;
  const threshold =
    isOwn && metric !== "dewPoint" && metric !== "windShift"
      ? thresholds[metric]
      : undefined;

  return (
    <>
      {series.length > 0 && (
        <LineChart
          key={metric}
          label={label}
          series={series}
          range={range}
          unit={unit}
          limits={threshold?.enabled ? threshold : undefined}
          isDirection={metric === "windShift"}
        />
      )}
      {series.length === 0 && status === "loading" && (
        <Skeleton count={1} height={CHART_HEIGHT} />
      )}
      {series.length === 0 && status === "ready" && (
        <Text variant="detail" color="muted" className="py-10 text-center">
          No readings of this kind in this period.
        </Text>
      )}
      {status === "failed" && (
        <>
          <Notice
            tone="neutral"
            icon="cloud-off-outline"
            message="Earlier readings need a signal."
          />
          {!isDisconnected && (
            <Button label="Try again" variant="secondary" onPress={retry} />
          )}
        </>
      )}
    </>
  );
}
