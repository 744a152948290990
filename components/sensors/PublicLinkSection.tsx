import { View } from "react-native";
import type { Sensor } from "@/domain/sensors/sensor";
import { useAction } from "@/hooks/useAction";
import { useSensorManagement } from "@/hooks/useSensor";
import { useServices } from "@/hooks/useServices";
import { ErrorMessage } from "../ui/ErrorMessage";
import { Section } from "../ui/Section";
import { ShareButton } from "../ui/ShareButton";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

export function PublicLinkSection({ sensor }: { sensor: Sensor }) {
  const { api } = useServices();
  const { isAdmin, publicLink } = useSensorManagement(sensor.id);
  const setPublic = useAction((isPublic: boolean) =>
    api.call("setSensorPublic", { sensorId: sensor.id, isPublic }),
  );
  if (!isAdmin && !sensor.isPublic) return null;

  return (
    <Section title="Sharing">
      <View className="gap-3">
        <SwitchRow
          icon="earth"
          title="Public page"
          subtitle="Anyone with the link sees its name, exact location and readings."
          isOn={sensor.isPublic}
          onChange={setPublic.run}
          isDisabled={!isAdmin || setPublic.isBusy}
        />
        <ErrorMessage message={setPublic.error} />
        {publicLink !== undefined && (
          <>
            <Text selectable variant="small" color="live">
              {publicLink}
            </Text>
            <ShareButton
              label="Share link"
              text={publicLink}
              variant="secondary"
            />
          </>
        )}
      </View>
    </Section>
  );
}
