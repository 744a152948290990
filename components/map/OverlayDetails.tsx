import { OVERLAY_DESCRIPTIONS } from "@/constants/overlayLayers";
import type { OverlayProperties } from "@/domain/overlays/overlay";
import {
  describeOverlayFeature,
  formatObservationTime,
} from "@/domain/overlays/overlayText";
import { useNow } from "@/hooks/useClock";
import { useUnits } from "@/hooks/useUnits";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { MapSymbol } from "./MapSymbol";

export function OverlayDetails({
  properties,
  onClose,
}: {
  properties: OverlayProperties;
  onClose: () => void;
}) {
  const now = useNow();
  const { title, details } = describeOverlayFeature(
    properties,
    useUnits(),
    now,
  );
  return (
    <>
      <ListRow
        leading={<MapSymbol name={`overlay-${properties.kind}`} />}
        title={title}
        subtitle={formatObservationTime(properties, now)}
        trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      <Text>{details}</Text>
      <Text variant="small" color="muted">
        Source: {OVERLAY_DESCRIPTIONS[properties.kind].source}
      </Text>
    </>
  );
}
