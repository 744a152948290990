import { METRIC_DEFINITIONS } from "@/domain/alerts/thresholds";
import {
  formatRedFlagPeriod,
  formatRedFlagTitle,
} from "@/domain/overlays/overlayText";
import type { SensorSnapshot } from "@/domain/sensors/sensorStatus";
import { formatList } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { useRedFlagAt } from "@/hooks/useMap";
import { useSensorConnection } from "@/hooks/useSensor";
import { Notice } from "../ui/Notice";

/** What a reader must know before trusting the values under it. */
export function SensorNotices({
  snapshot: { sensor, status, isCurrent, lastSeenAt, stoppedFields },
}: {
  snapshot: SensorSnapshot;
}) {
  const now = useMinute();
  const redFlag = useRedFlagAt(sensor);
  const { pairing, isRelayedByUser, relayPhoneName } =
    useSensorConnection(sensor);

  const stoppedMetrics = Object.values(METRIC_DEFINITIONS).filter(
    ({ field = "windDirDeg" }) => stoppedFields.includes(field),
  );

  // The status stays "cloud" for minutes after this phone's last relayed reading.
  const hasLostLink =
    status !== "live" && pairing?.isEnabled && isRelayedByUser;

  function describeCause(): string {
    if (status === "packedUp") return "Packed up.";
    if (hasLostLink) return "This phone has lost the sensor.";
    return relayPhoneName && !pairing
      ? `Out of contact with ${relayPhoneName}.`
      : "Not reporting.";
  }

  return (
    <>
      {(!isCurrent || hasLostLink) && lastSeenAt !== undefined && (
        <Notice
          tone={status === "packedUp" ? "neutral" : "warning"}
          icon="clock-alert-outline"
          message={`${describeCause()} These values are from ${formatTimestamp(lastSeenAt, now)}, not from now.`}
        />
      )}
      {stoppedMetrics.length > 0 && (
        <Notice
          tone="warning"
          icon="alert"
          message={`${formatList(stoppedMetrics.map(({ label }) => label))}: no readings are arriving, so no alarm can sound for this.`}
        />
      )}
      {redFlag && (
        <Notice
          tone="accent"
          icon="flag-variant"
          message={`Inside a ${formatRedFlagTitle(redFlag)}, ${formatRedFlagPeriod(redFlag, now)}.`}
        />
      )}
    </>
  );
}
