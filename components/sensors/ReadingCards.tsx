import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { LEVEL_ICONS } from "@/constants/icons";
import type { ThresholdMetric } from "@/domain/alerts/thresholds";
import { SENSOR_PROFILES } from "@/domain/bluetooth/profiles/registry";
import type { ProfileId } from "@/domain/bluetooth/profiles/sensorProfile";
import { getDewPointC, type ReadingValues } from "@/domain/readings/reading";
import { formatValue, UNITS } from "@/domain/units/units";
import { computeAirQuality } from "@/domain/weather/airQuality";
import { formatCompassPoint, getWindFromDeg } from "@/domain/weather/wind";
import { useAlertLevel } from "@/hooks/useSensor";
import { useUnits } from "@/hooks/useUnits";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { Pill } from "../ui/Pill";
import { Stat } from "../ui/Stat";
import { Text } from "../ui/Text";
import { WindDial } from "./WindDial";

interface ReadingCardProps {
  values: ReadingValues;
  /** Absent for a device that is still being paired. */
  sensorId?: string;
  isMuted?: boolean;
}

function LevelPill({
  sensorId = "",
  metric,
}: {
  sensorId?: string;
  metric: ThresholdMetric;
}) {
  const level = useAlertLevel(sensorId, metric);
  return (
    level && (
      <Pill
        label={metric === "windShift" ? `Shift ${level}` : level}
        tone={level}
        icon={metric === "windSpeed" ? LEVEL_ICONS[level] : undefined}
      />
    )
  );
}

export function WindCard({
  values,
  sensorId,
  isMuted = false,
  children,
}: PropsWithChildren<ReadingCardProps>) {
  const { speed } = UNITS[useUnits()];
  const fromDeg = getWindFromDeg(values);
  return (
    <Card>
      <View className="flex-row items-center gap-4">
        <WindDial fromDeg={fromDeg} isMuted={isMuted} />
        <Stat
          variant="hero"
          label={
            fromDeg === undefined
              ? "Wind"
              : `Wind from ${formatCompassPoint(fromDeg)} · ${fromDeg}°`
          }
          value={values.windSpeedMs}
          unit={speed}
          isMuted={isMuted}
          className="flex-1"
        >
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 self-stretch">
            <LevelPill sensorId={sensorId} metric="windSpeed" />
            <LevelPill sensorId={sensorId} metric="windShift" />
            {values.gustMs !== undefined && (
              <Text variant="detail" color="muted">
                Gust {formatValue(values.gustMs, speed)}
              </Text>
            )}
          </View>
          {children}
        </Stat>
      </View>
    </Card>
  );
}

export function AirCard({
  values,
  sensorId,
  isMuted,
  profileId,
}: ReadingCardProps & { profileId: ProfileId }) {
  const { temperature, percent, concentration } = UNITS[useUnits()];
  const { maxConcentration = Infinity } = SENSOR_PROFILES[profileId];
  const airQuality = computeAirQuality(values);
  const stats = [
    { label: "Temp", value: values.tempC, unit: temperature, metric: "temp" },
    { label: "Humidity", value: values.rhPct, unit: percent, metric: "rh" },
    {
      label: "Dew point",
      value: getDewPointC(values),
      unit: temperature,
      metric: undefined,
    },
    { label: "PM2.5", value: values.pm25, unit: concentration, metric: "pm25" },
    { label: "PM10", value: values.pm10, unit: concentration, metric: "pm10" },
  ] as const;

  return (
    <Card>
      <View className="flex-row flex-wrap gap-y-3">
        {stats.map(({ metric, ...stat }) => (
          <Stat
            key={stat.label}
            {...stat}
            isMuted={isMuted}
            isAtLimit={
              stat.unit === concentration &&
              (stat.value ?? 0) >= maxConcentration
            }
            className="min-w-[33%] pr-1"
          >
            {metric && <LevelPill sensorId={sensorId} metric={metric} />}
          </Stat>
        ))}
      </View>
      {airQuality && (
        <>
          <Divider />
          <Text variant="detail" color="muted">
            Air quality{" "}
            <Text variant="detailStrong" color={isMuted ? "muted" : "text"}>
              {airQuality.label}
            </Text>{" "}
            · indicative AQI {airQuality.aqiText}
          </Text>
        </>
      )}
    </Card>
  );
}
