import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";
import { LEVEL_ICONS } from "@/constants/icons";
import { SENSOR_STATUS_STYLES } from "@/constants/sensorStatus";
import { formatLastSeen } from "@/domain/sensors/sensorStatus";
import { joinDetails } from "@/domain/text";
import { UNITS } from "@/domain/units/units";
import { formatCompassPoint, getWindFromDeg } from "@/domain/weather/wind";
import { useNow } from "@/hooks/useClock";
import {
  useAlertLevel,
  usePartnerName,
  useSensorSnapshot,
} from "@/hooks/useSensor";
import { useUnits } from "@/hooks/useUnits";
import { Divider } from "../ui/Divider";
import { ListRow } from "../ui/ListRow";
import { Pill } from "../ui/Pill";
import { Stat } from "../ui/Stat";
import { Touchable } from "../ui/Touchable";

/** A sensor in brief, for the list and the map. It selects its own sensor, so others' readings do not render it. */
export const SensorSummary = memo(function SensorSummary({
  sensorId,
}: {
  sensorId: string;
}) {
  const navigation = useNavigation();
  const snapshot = useSensorSnapshot(sensorId);
  const alertLevel = useAlertLevel(sensorId);
  const partnerName = usePartnerName(snapshot?.sensor.orgId);
  const { speed, temperature, percent } = UNITS[useUnits()];
  const now = useNow();
  if (!snapshot) return null;

  const { sensor, status, isCurrent, lastSeenAt, values, indices } = snapshot;
  const { label, icon, tone } = SENSOR_STATUS_STYLES[status];
  const fromDeg = getWindFromDeg(values);
  return (
    <Touchable
      onPress={() => navigation.navigate("SensorDetail", { sensorId })}
      className="gap-2.5"
    >
      <ListRow
        icon={icon}
        tone={tone}
        title={sensor.name}
        subtitle={joinDetails(
          partnerName,
          formatLastSeen(lastSeenAt, now),
          sensor.isPublic && "Public",
        )}
        trailing={
          <View className="items-end gap-1">
            <Pill label={label} tone={tone} />
            {alertLevel && (
              <Pill
                label={alertLevel}
                tone={alertLevel}
                icon={LEVEL_ICONS[alertLevel]}
              />
            )}
          </View>
        }
      />
      {(isCurrent || status === "stale") && (
        <>
          <Divider />
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Stat
              label={
                fromDeg === undefined
                  ? "Wind"
                  : `Wind ${formatCompassPoint(fromDeg)}`
              }
              value={values.windSpeedMs}
              unit={speed}
              isMuted={!isCurrent}
            />
            <Stat
              label="Temp"
              value={values.tempC}
              unit={temperature}
              isMuted={!isCurrent}
            />
            <Stat
              label="RH"
              value={values.rhPct}
              unit={percent}
              isMuted={!isCurrent}
            />
            <Stat
              label="PIG"
              value={indices?.pigPct}
              unit={percent}
              isMuted={!isCurrent}
            />
          </View>
        </>
      )}
    </Touchable>
  );
});
