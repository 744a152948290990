import { uniqBy } from "es-toolkit";
import { View } from "react-native";
import {
  canBePlanned,
  CATEGORIES_BY_KIND,
  formatFeatureTitle,
  getSymbolName,
  type FeatureKind,
} from "@/domain/features/categories";
import { FIELD_READING_LABELS } from "@/domain/fieldReadings/fieldReading";
import { Pill } from "../ui/Pill";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";
import { MapSymbol } from "./MapSymbol";

interface LegendItem {
  symbol: string;
  label: string;
}

function listFeatureItems(kinds: FeatureKind[]): LegendItem[] {
  const styles = kinds.flatMap((kind) =>
    CATEGORIES_BY_KIND[kind].flatMap((category) =>
      (canBePlanned(category) ? [false, true] : [false]).map((isPlanned) => ({
        kind,
        category,
        isPlanned,
      })),
    ),
  );
  return uniqBy(
    styles.map((style) => ({
      symbol: getSymbolName(style),
      label: formatFeatureTitle(style),
    })),
    ({ symbol }) => symbol,
  );
}

const LEGEND_GROUPS: Record<string, LegendItem[]> = {
  "Lines and zones": listFeatureItems(["line", "zone"]),
  Markers: listFeatureItems(["marker"]),
  "Field readings": Object.entries(FIELD_READING_LABELS).map(
    ([type, label]) => ({ symbol: `pin-${type}`, label }),
  ),
  "Sensors and warnings": [
    { symbol: "sensor-arrow-dark", label: "Where the wind is going" },
    { symbol: "badge-stale", label: "Stale or offline" },
    { symbol: "badge-critical", label: "Open alert" },
    { symbol: "pin-warning", label: "Crew warning" },
  ],
};

export function LegendSheet() {
  return (
    <Sheet title="Legend">
      {Object.entries(LEGEND_GROUPS).map(([title, items]) => (
        <View key={title} className="gap-2 pb-2">
          <Text variant="caption" color="muted">
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-y-2">
            {items.map(({ symbol, label }) => (
              <View
                key={symbol}
                className="w-1/2 flex-row items-center gap-2 pr-2"
              >
                <MapSymbol name={symbol} />
                <Text variant="detail" className="flex-1">
                  {label}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
      <Text variant="caption" color="muted">
        Halo, 250 m: probability of ignition
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Pill tone="low" label="Low, under 30" />
        <Pill tone="moderate" label="Moderate, 30–59" />
        <Pill tone="high" label="High, 60–79" />
        <Pill tone="extreme" label="Extreme, 80 up" />
      </View>
    </Sheet>
  );
}
