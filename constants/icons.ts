import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { AlertMetric } from "@/domain/alerts/alertEvent";
import type { AlertLevel } from "@/domain/alerts/levels";
import type { FieldReadingType } from "@/domain/fieldReadings/fieldReading";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const LEVEL_ICONS: Record<AlertLevel, IconName> = {
  warning: "alert",
  critical: "alert-octagon",
  emergency: "alarm-light",
};

export const METRIC_ICONS: Record<AlertMetric, IconName> = {
  windSpeed: "weather-windy",
  windShift: "compass-outline",
  rh: "water-percent",
  temp: "thermometer",
  pm25: "smoke",
  pm10: "blur",
  silence: "access-point-off",
  crew: "bullhorn",
};

export const FIELD_READING_ICONS: Record<FieldReadingType, IconName> = {
  weatherReading: "thermometer",
  weatherChange: "weather-windy-variant",
  smokeColumn: "smoke",
  testFire: "fire",
  lightningStrike: "lightning-bolt",
};
