import { clsx } from "clsx";
import { View } from "react-native";
import { Text } from "../ui/Text";

const BAR_MIN_RSSI = [-Infinity, -85, -73, -61];

export function SignalBars({ rssi }: { rssi: number }) {
  const barCount = BAR_MIN_RSSI.filter((minRssi) => rssi >= minRssi).length;
  return (
    <View
      role="img"
      aria-label={`Signal ${barCount} of ${BAR_MIN_RSSI.length}`}
      className="items-end gap-1"
    >
      <View className="flex-row items-end gap-0.5">
        {BAR_MIN_RSSI.map((minRssi, index) => (
          <View
            key={minRssi}
            className={clsx(
              "w-1 rounded-sm",
              index < barCount ? "bg-live" : "bg-line",
            )}
            style={{ height: 6 + index * 4 }}
          />
        ))}
      </View>
      <Text variant="tab" color="muted">
        {rssi} dBm
      </Text>
    </View>
  );
}
