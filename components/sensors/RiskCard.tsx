import { View } from "react-native";
import { UNITS } from "@/domain/units/units";
import type { FireIndices } from "@/domain/weather/fireIndices";
import { Card } from "../ui/Card";
import { Pill } from "../ui/Pill";
import { Stat } from "../ui/Stat";
import { Text } from "../ui/Text";

export function RiskCard({
  indices,
  isMuted,
}: {
  indices: FireIndices | undefined;
  isMuted: boolean;
}) {
  const { percent } = UNITS.metric;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">
          Ignition risk{" "}
          <Text variant="detail" color="muted">
            worst case
          </Text>
        </Text>
        {indices && !isMuted && (
          <Pill
            label={indices.riskLevel}
            tone={indices.riskLevel}
            icon="fire"
          />
        )}
      </View>
      <View className="flex-row">
        <Stat
          label="PIG"
          value={indices?.pigPct}
          unit={percent}
          isMuted={isMuted}
          className="w-1/3"
        />
        <Stat
          label="FDFM"
          value={indices?.fdfmPct}
          unit={percent}
          isMuted={isMuted}
          className="w-1/3 shrink"
        />
        <Stat
          label="BI simplified"
          value={indices?.burningIndex}
          isMuted={isMuted}
        />
      </View>
      {!indices && (
        <Text variant="small" color="muted">
          Needs both temperature and humidity.
        </Text>
      )}
      {indices?.isBelowTable && (
        <Text variant="small" color="muted">
          The table starts at 30 °F, so its coldest row is used.
        </Text>
      )}
    </Card>
  );
}
