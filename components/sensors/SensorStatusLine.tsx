import { View } from "react-native";
import { SENSOR_STATUS_STYLES } from "@/constants/sensorStatus";
import {
  formatLastSeen,
  type SensorSnapshot,
} from "@/domain/sensors/sensorStatus";
import { joinDetails } from "@/domain/text";
import { useNow } from "@/hooks/useClock";
import { useSensorConnection } from "@/hooks/useSensor";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";

export function SensorStatusLine({
  snapshot: { sensor, status, lastSeenAt, values },
}: {
  snapshot: SensorSnapshot;
}) {
  const now = useNow();
  const { relayPhoneName } = useSensorConnection(sensor);
  return (
    <View className="flex-row items-center gap-2.5 pb-3">
      <Pill {...SENSOR_STATUS_STYLES[status]} />
      <Text variant="small" color="onChromeMuted" className="flex-1">
        {joinDetails(
          formatLastSeen(lastSeenAt, now),
          status === "cloud" && relayPhoneName && `via ${relayPhoneName}`,
          values.batteryPct !== undefined && `Battery ${values.batteryPct}%`,
        )}
      </Text>
    </View>
  );
}
