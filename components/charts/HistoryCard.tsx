import { memo, useMemo, useState } from "react";
import { ScrollView } from "react-native";
import type { Sensor } from "@/domain/sensors/sensor";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { Card } from "../ui/Card";
import type { Choice } from "../ui/ChipGroup";
import { Tabs } from "../ui/Tabs";
import { Text } from "../ui/Text";
import { HistoryChart, type ChartMetric } from "./HistoryChart";

const METRIC_CHOICES: Choice<ChartMetric>[] = [
  { value: "windSpeed", label: "Wind" },
  { value: "windShift", label: "Direction" },
  { value: "temp", label: "Temp" },
  { value: "rh", label: "RH" },
  { value: "pm25", label: "PM2.5" },
  { value: "pm10", label: "PM10" },
  { value: "dewPoint", label: "Dew point" },
];

export const HistoryCard = memo(function HistoryCard({
  sensor,
}: {
  sensor: Sensor;
}) {
  const [metric, setMetric] = useState<ChartMetric>("windSpeed");
  const minute = useMinute();
  const range = useMemo(
    () => ({ from: minute - DAY_MS, to: minute + MINUTE_MS }),
    [minute],
  );
  return (
    <Card>
      <Text variant="strong">Last 24 hours</Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4 -mt-3"
        contentContainerClassName="px-4"
      >
        <Tabs
          surface="card"
          choices={METRIC_CHOICES}
          value={metric}
          onChange={setMetric}
        />
      </ScrollView>
      <HistoryChart sensor={sensor} metric={metric} range={range} />
    </Card>
  );
});
