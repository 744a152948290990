import { MissingScreen } from "@/components/layout/MissingScreen";
import { Screen } from "@/components/layout/Screen";
import { ThresholdSummary } from "@/components/pairing/ThresholdSummary";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SubmitBar } from "@/components/ui/SubmitBar";
import { useAppSelector } from "@/hooks/useAppStore";
import { useShowOnMap } from "@/hooks/useMap";
import { useSensorManagement, useThresholds } from "@/hooks/useSensor";
import { selectSensorLink } from "@/store/radio/radioSlice";
import { selectSensor } from "@/store/sensors/sensorSelectors";
import type { ScreenProps } from "../navigation/routes";

export function SensorPairedScreen({
  navigation,
  route,
}: ScreenProps<"SensorPaired">) {
  const { sensorId } = route.params;
  const showOnMap = useShowOnMap();
  const sensor = useAppSelector((state) => selectSensor(state, sensorId));
  const link = useAppSelector((state) => selectSensorLink(state, sensorId));
  const thresholds = useThresholds(sensorId);
  const { canManage } = useSensorManagement(sensorId);
  if (!sensor) return <MissingScreen noun="sensor" />;

  return (
    <Screen caption="Sensor paired" title={sensor.name}>
      <ScrollBody>
        <Notice
          icon="check-circle"
          message="It is on the map, and watch mode is on. This phone sounds an alarm at these limits."
        />
        <ThresholdSummary thresholds={thresholds} />
        {canManage && (
          <Section>
            <ListRow
              icon="tune-variant"
              title="Change thresholds"
              onPress={() => navigation.navigate("Thresholds", { sensorId })}
            />
            {link?.supportsWifi && (
              <ListRow
                icon="wifi"
                title="Set up Wi-Fi"
                subtitle={
                  sensor.wifiConfigured
                    ? "Already reporting by itself."
                    : "Let it report without a phone nearby."
                }
                onPress={() => navigation.navigate("WifiSetup", { sensorId })}
              />
            )}
          </Section>
        )}
      </ScrollBody>
      <SubmitBar
        label="Show on map"
        onPress={() => showOnMap(sensor, { kind: "sensor", id: sensorId })}
      />
    </Screen>
  );
}
