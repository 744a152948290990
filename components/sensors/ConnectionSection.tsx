import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import {
  describeLockedStreaming,
  SENSOR_PROFILES,
} from "@/domain/bluetooth/profiles/registry";
import type { SensorSnapshot } from "@/domain/sensors/sensorStatus";
import { joinDetails } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { useSensorConnection, useSensorManagement } from "@/hooks/useSensor";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { Section } from "../ui/Section";

function describeBluetooth(
  {
    pairing,
    link,
    radioState,
    relayPhoneName,
  }: ReturnType<typeof useSensorConnection>,
  { status }: SensorSnapshot,
): string {
  if (!pairing?.isEnabled)
    return status === "cloud" && relayPhoneName && !pairing
      ? `Carried by ${relayPhoneName}.`
      : "Not connected to this phone.";
  if (radioState === "off") return "Bluetooth is switched off on this phone.";
  if (radioState === "denied")
    return "Flankvane is not allowed to use Bluetooth.";
  if (status === "live")
    return `Connected to this phone. ${describeLockedStreaming(link?.streamsWhenLocked ?? false)}`;
  return (
    link?.problem ??
    (link?.isConnected
      ? "Connected, but no readings are arriving."
      : "Out of range. It reconnects by itself.")
  );
}

export function ConnectionSection({ snapshot }: { snapshot: SensorSnapshot }) {
  const { sensor } = snapshot;
  const navigation = useNavigation();
  const connection = useSensorConnection(sensor);
  const { pairing, link, hasDeviceRights } = connection;
  const { canManage } = useSensorManagement(sensor.id);
  const disconnect = useAction(connection.disconnect, {
    showsErrorAsToast: true,
  });
  const profile = SENSOR_PROFILES[sensor.profileId];
  const canSetUpWifi = canManage && link?.isConnected && link.supportsWifi;

  return (
    <Section title="Connection">
      <View className="gap-3">
        <ListRow
          icon="bluetooth"
          title="Bluetooth"
          subtitle={describeBluetooth(connection, snapshot)}
        />
        {pairing?.isEnabled ? (
          <Button
            label="Disconnect"
            variant="secondary"
            onPress={disconnect.run}
          />
        ) : (
          hasDeviceRights && (
            <Button
              label="Connect this phone"
              variant="secondary"
              onPress={
                pairing
                  ? connection.connect
                  : () => navigation.navigate("PairSensor")
              }
            />
          )
        )}
      </View>
      {(canSetUpWifi || sensor.wifiConfigured) && (
        <ListRow
          icon="wifi"
          title={sensor.wifiConfigured ? "Wi-Fi" : "Set up Wi-Fi"}
          subtitle={
            sensor.wifiConfigured
              ? "Set up to report by itself."
              : "Let it report without a phone nearby."
          }
          onPress={
            canSetUpWifi
              ? () => navigation.navigate("WifiSetup", { sensorId: sensor.id })
              : undefined
          }
        />
      )}
      <ListRow
        icon="chip"
        title={profile.label}
        subtitle={joinDetails(
          profile.measures,
          sensor.firmware && `Firmware ${sensor.firmware}`,
        )}
      />
    </Section>
  );
}
