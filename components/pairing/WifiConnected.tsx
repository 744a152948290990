import type { Sensor } from "@/domain/sensors/sensor";
import { useAction } from "@/hooks/useAction";
import { useShowOnMap } from "@/hooks/useMap";
import { useSensorConnection } from "@/hooks/useSensor";
import { useServices } from "@/hooks/useServices";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ErrorMessage } from "../ui/ErrorMessage";
import { ListRow } from "../ui/ListRow";
import { Notice } from "../ui/Notice";
import { ScrollBody } from "../ui/ScrollBody";
import { WifiProgress } from "./WifiProgress";

/** The end of Wi-Fi set-up. A phone that stays connected raises a silence alert when it leaves Bluetooth range. */
export function WifiConnected({
  sensor,
  onStayConnected,
}: {
  sensor: Sensor;
  onStayConnected: () => void;
}) {
  const { push } = useServices();
  const { disconnect } = useSensorConnection(sensor);
  const showOnMap = useShowOnMap();
  const finish = useAction(async () => {
    await disconnect();
    showOnMap(sensor, { kind: "sensor", id: sensor.id });
  });
  return (
    <>
      <ScrollBody>
        <WifiProgress step="connected" />
        <Card>
          <ListRow
            icon="cloud-check-outline"
            title="Cloud connected"
            subtitle={`${sensor.name} now reports by itself. If this phone stays connected, it will alarm when you walk away.`}
          />
        </Card>
        {!push && (
          <Notice
            tone="warning"
            icon="bell-alert-outline"
            message="Its alarms reach you only while Flankvane is open. For the night, plug in and switch on watch mode under Alarm check."
          />
        )}
      </ScrollBody>
      <BottomBar>
        <ErrorMessage message={finish.error} />
        <Button
          label="Stay connected"
          variant="secondary"
          onPress={onStayConnected}
        />
        <Button
          label="Disconnect and finish"
          isBusy={finish.isBusy}
          onPress={finish.run}
        />
      </BottomBar>
    </>
  );
}
