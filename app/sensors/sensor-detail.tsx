import { View } from "react-native";
import { HistoryCard } from "@/components/charts/HistoryCard";
import { MissingScreen } from "@/components/layout/MissingScreen";
import { Screen } from "@/components/layout/Screen";
import { ConnectionSection } from "@/components/sensors/ConnectionSection";
import { PublicLinkSection } from "@/components/sensors/PublicLinkSection";
import { AirCard, WindCard } from "@/components/sensors/ReadingCards";
import { RiskCard } from "@/components/sensors/RiskCard";
import { SensorMenuSheet } from "@/components/sensors/SensorMenuSheet";
import { SensorNotices } from "@/components/sensors/SensorNotices";
import { SensorStatusLine } from "@/components/sensors/SensorStatusLine";
import { BottomBar } from "@/components/ui/BottomBar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Text } from "@/components/ui/Text";
import { formatPosition } from "@/domain/geo/coordinateText";
import { useShowOnMap } from "@/hooks/useMap";
import {
  useAlertLevel,
  usePartnerName,
  useSensorManagement,
  useSensorSnapshot,
  useWindShiftDeg,
} from "@/hooks/useSensor";
import { useSheet } from "@/hooks/useSheet";
import type { ScreenProps } from "../navigation/routes";

export function SensorDetailScreen({
  navigation,
  route,
}: ScreenProps<"SensorDetail">) {
  const { sensorId } = route.params;
  const showOnMap = useShowOnMap();
  const { openSheet } = useSheet();
  const snapshot = useSensorSnapshot(sensorId);
  const shiftDeg = useWindShiftDeg(sensorId);
  const shiftLevel = useAlertLevel(sensorId, "windShift");
  const partnerName = usePartnerName(snapshot?.sensor.orgId);
  const { canManage } = useSensorManagement(sensorId);
  if (!snapshot) return <MissingScreen noun="sensor" />;

  const { sensor, isCurrent, values, indices } = snapshot;
  const isOwn = partnerName === undefined;
  // The server can raise a shift from history that this phone lacks, which "warming up" would contradict.
  const showsShift =
    isCurrent &&
    values.windDirDeg !== undefined &&
    (shiftDeg !== undefined || !shiftLevel);

  return (
    <Screen
      caption={partnerName ?? "Sensor"}
      title={sensor.name}
      actions={
        canManage && (
          <IconButton
            surface="header"
            icon="dots-horizontal"
            label="More actions"
            onPress={() => openSheet(<SensorMenuSheet sensor={sensor} />)}
          />
        )
      }
      headerFooter={<SensorStatusLine snapshot={snapshot} />}
    >
      <ScrollBody>
        <SensorNotices snapshot={snapshot} />
        <WindCard values={values} sensorId={sensorId} isMuted={!isCurrent}>
          {showsShift && (
            <Text variant="small" color="muted">
              {shiftDeg === undefined
                ? "Shift detection is warming up"
                : `Shift ${shiftDeg}°`}
            </Text>
          )}
        </WindCard>
        <AirCard
          values={values}
          sensorId={sensorId}
          isMuted={!isCurrent}
          profileId={sensor.profileId}
        />
        <RiskCard indices={indices} isMuted={!isCurrent} />
        <HistoryCard key={sensorId} sensor={sensor} />
        <Card>
          <ListRow
            icon="map-marker-outline"
            title="Show on map"
            subtitle={formatPosition(sensor)}
            onPress={() => showOnMap(sensor, { kind: "sensor", id: sensorId })}
          />
        </Card>
        {isOwn && <ConnectionSection snapshot={snapshot} />}
        {isOwn && <PublicLinkSection sensor={sensor} />}
      </ScrollBody>
      <BottomBar>
        <View className="flex-row gap-2">
          <Button
            label="Export CSV"

            variant="secondary"
            onPress={() => navigation.navigate("Export", { sensorId })}
            className="shrink grow"
          />
          {isOwn && (
            <Button
              label="Thresholds"
              icon="tune-variant"
              onPress={() => navigation.navigate("Thresholds", { sensorId })}
              className="grow"
            />
          )}
        </View>
      </BottomBar>
    </Screen>
  );
}
