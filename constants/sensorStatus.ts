import type { SensorStatus } from "@/domain/sensors/sensorStatus";
import type { IconName } from "./icons";
import type { Tone } from "./tones";

export const SENSOR_STATUS_STYLES: Record<
  SensorStatus,
  { label: string; icon: IconName; tone: Tone }
> = {
  live: { label: "Live", icon: "bluetooth", tone: "live" },
  cloud: { label: "Cloud", icon: "cloud-outline", tone: "live" },
  stale: { label: "Stale", icon: "clock-alert-outline", tone: "warning" },
  offline: { label: "Offline", icon: "access-point-off", tone: "neutral" },
  packedUp: {
    label: "Packed up",
    icon: "bag-personal-outline",
    tone: "neutral",
  },
};
