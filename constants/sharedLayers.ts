import type { SharedLayer } from "@/domain/orgs/collaboration";

export const SHARED_LAYER_LABELS: Record<SharedLayer, string> = {
  sensors: "Sensors",
  features: "Drawings",
  readings: "Field readings",
};
