import {
  describeLockedStreaming,
  SENSOR_PROFILES,
  type SensorDevice,
} from "@/domain/bluetooth/profiles/registry";
import { usePairedName } from "@/hooks/useSensor";
import { useSensorScan } from "@/hooks/useSensorScan";
import { Card } from "../ui/Card";
import { ErrorMessage } from "../ui/ErrorMessage";
import { ListRow } from "../ui/ListRow";
import { Skeleton } from "../ui/Skeleton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { BluetoothPrompt } from "./BluetoothPrompt";
import { SignalBars } from "./SignalBars";

function DeviceCard({
  device,
  rssi,
  onPress,
}: {
  device: SensorDevice;
  rssi: number;
  onPress: () => void;
}) {
  const { label, measures } = SENSOR_PROFILES[device.profileId];
  const pairedName = usePairedName(device.peripheralId);
  return (
    <Card>
      <Touchable className="gap-2" onPress={onPress}>
        <ListRow
          icon={pairedName ? "check" : "bluetooth"}
          title={device.name}
          subtitle={pairedName ? `Paired as ${pairedName}` : label}
          trailing={<SignalBars rssi={rssi} />}
        />
        <Text variant="detail" color="muted">
          {measures}.{" "}
          {describeLockedStreaming(device.transport === "connection")}
        </Text>
      </Touchable>
    </Card>
  );
}

export function ScanList({
  onSelect,
}: {
  onSelect: (device: SensorDevice) => void;
}) {
  const { results, error, radioState } = useSensorScan();
  if (radioState !== "ready" && radioState !== "unknown")
    return <BluetoothPrompt state={radioState} />;

  return (
    <>
      <Text variant="caption" color="muted" className="px-1">
        {results.length === 0
          ? "Looking for sensors…"
          : "Tap a sensor to connect"}
      </Text>
      <ErrorMessage message={error} />
      {results.length === 0 && <Skeleton />}
      {results.map(({ device, rssi }) => (
        <DeviceCard
          key={device.peripheralId}
          device={device}
          rssi={rssi}
          onPress={() => onSelect(device)}
        />
      ))}
      <Text variant="detail" color="muted" className="px-1">
        Not listed? Switch it on, stand beside it, and disconnect it from any
        other phone.
      </Text>
    </>
  );
}
