import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { OVERLAY_DESCRIPTIONS } from "@/constants/overlayLayers";
import type { LayerStatus } from "@/domain/overlays/layerStatus";
import type { OverlayLayer } from "@/domain/overlays/overlay";
import { joinDetails } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useMinute } from "@/hooks/useClock";
import { useLayerStatus } from "@/hooks/useMap";
import { usePreferences } from "@/hooks/usePreferences";
import { Pill, type PillProps } from "../ui/Pill";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";
import { MapSymbol } from "./MapSymbol";

const STATE_PILLS: Record<Exclude<LayerStatus["state"], "shown">, PillProps> = {
  noneHere: { label: "None here", tone: "neutral" },
  notCovered: {
    label: "Not covered",
    tone: "warning",
    icon: "map-marker-off-outline",
  },
  couldNotLoad: {
    label: "Could not load",
    tone: "critical",
    icon: "alert-circle",
  },
  loading: { label: "Loading", tone: "neutral" },
  overview: { label: "Zoom in to see", tone: "neutral" },
};

export function OverlayLayerRow({
  layer,
  children,
}: PropsWithChildren<{ layer: OverlayLayer }>) {
  const { hiddenLayers, toggleLayer } = usePreferences();
  const { state, visibleCount, fetchedAt, isOutdated, error } =
    useLayerStatus(layer);
  const now = useMinute();
  const { label, legend, source } = OVERLAY_DESCRIPTIONS[layer];
  const isOn = !hiddenLayers.includes(layer);

  return (
    <View role="group" aria-label={`${label} layer`} className="gap-1.5">
      <SwitchRow
        leading={<MapSymbol name={`overlay-${layer}`} />}
        title={label}
        subtitle={legend}
        isOn={isOn}
        onChange={() => toggleLayer(layer)}
      />
      {isOn && (
        <View className="gap-1.5 pl-[54px]">
          <View className="flex-row flex-wrap gap-1.5">
            {state === "shown" ? (
              <Pill
                label={`${visibleCount.toLocaleString("en-US")} in view`}
                tone="live"
              />
            ) : (
              <Pill {...STATE_PILLS[state]} />
            )}
            {isOutdated && (
              <Pill
                label="Outdated"
                tone="warning"
                icon="clock-alert-outline"
              />
            )}
            {error !== undefined && state !== "couldNotLoad" && (
              <Pill label="Update failed" tone="critical" icon="alert-circle" />
            )}
          </View>
          {error !== undefined && (
            <Text variant="small" color="accent">
              {error}
            </Text>
          )}
          <Text variant="small" color="muted">
            {joinDetails(
              source,
              fetchedAt !== undefined &&
                `fetched ${formatTimestamp(fetchedAt, now)}`,
            )}
          </Text>
          {children}
        </View>
      )}
    </View>
  );
}
