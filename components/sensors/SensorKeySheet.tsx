import { useState } from "react";
import type { IngestCredentials } from "@/domain/bluetooth/cloudLink";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import { ShareButton } from "../ui/ShareButton";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

export function SensorKeySheet({ sensorId }: { sensorId: string }) {
  const { api } = useServices();
  const [credentials, setCredentials] = useState<IngestCredentials>();
  const { run, isBusy, error } = useAction(() =>
    api.call("issueSensorKey", { sensorId }).then(setCredentials),
  );

  if (!credentials) {
    return (
      <Sheet
        title="Replace the sensor key?"
        error={error}
        action={{
          label: "Replace key",
          variant: "danger",
          onPress: run,
          isBusy,
        }}
      >
        <Text color="muted">
          The old key stops working at once. The sensor cannot report over Wi-Fi
          until you run Wi-Fi set-up again, or give it the new key yourself.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet title="New sensor key">
      <Text color="muted">
        It is shown only once. Anyone who has it can post readings as this
        sensor.
      </Text>
      <Text variant="caption" color="muted">
        Address
      </Text>
      <Text selectable variant="detail">
        {credentials.ingestUrl}
      </Text>
      <Text variant="caption" color="muted">
        Key
      </Text>
      <Text selectable variant="detail">
        {credentials.token}
      </Text>
      <ShareButton
        label="Share"
        variant="secondary"
        text={`${credentials.ingestUrl}\n${credentials.token}`}
      />
    </Sheet>
  );
}
