import { View } from "react-native";
import { OVERLAY_DESCRIPTIONS } from "@/constants/overlayLayers";
import type { OfflineArea } from "@/domain/offlineAreas/offlineArea";
import { isOutdated, type StoredCoverage } from "@/domain/overlays/layerStatus";
import { formatMegabytes, joinDetails } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { useMinute } from "@/hooks/useClock";
import { useOfflineArea } from "@/hooks/useOfflineArea";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { useConfirm } from "../ui/ConfirmSheet";
import { ErrorMessage } from "../ui/ErrorMessage";
import { ListRow } from "../ui/ListRow";
import { Pill, type PillProps } from "../ui/Pill";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

const STATUS_PILLS: Record<OfflineArea["status"], PillProps> = {
  downloading: { label: "Loading", tone: "neutral" },
  ready: { label: "Ready", tone: "live" },
  failed: { label: "Failed", tone: "critical" },
};

function StoredOverlayLine({
  label,
  coverage: { isComplete, fetchedAt },
}: {
  label: string;
  coverage: StoredCoverage;
}) {
  const now = useMinute();
  const isStored = isComplete && fetchedAt !== undefined;
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <Text
        variant="detail"
        color={isStored && !isOutdated(fetchedAt, now) ? "text" : "accent"}
      >
        {isStored
          ? joinDetails(
              `fetched ${formatTimestamp(fetchedAt, now)}`,
              isOutdated(fetchedAt, now) && "outdated",
            )
          : "not stored yet"}
      </Text>
    </View>
  );
}

export function OfflineAreaCard({
  area,
  onShow,
}: {
  area: OfflineArea;
  onShow: () => void;
}) {
  const { name, status, minZoom, maxZoom, sizeBytes, downloadedAt } = area;
  const { progress, overlays, downloadAgain, removeArea } =
    useOfflineArea(area);
  const download = useAction(downloadAgain);
  const confirm = useConfirm();
  const now = useMinute();
  const confirmRemoval = () =>
    confirm({
      title: `Delete ${name}?`,
      message: "Its map will need a signal again.",
      confirmLabel: "Delete area",
      onConfirm: removeArea,
    });

  return (
    <Card role="group" aria-label={name}>
      <ListRow
        icon="map-outline"
        title={name}
        subtitle={joinDetails(
          status !== "failed" &&
            formatMegabytes(progress?.byteCount ?? sizeBytes),
          `zoom ${minZoom}–${maxZoom}`,
          downloadedAt !== undefined &&
            `saved ${formatTimestamp(downloadedAt, now)}`,
        )}
        trailing={<Pill {...STATUS_PILLS[status]} />}
        onPress={onShow}
      />
      {progress && (
        <ProgressBar
          label={`Downloading ${name}`}
          fraction={progress.fraction}
        />
      )}
      <ErrorMessage message={download.error ?? area.error} />
      <View className="gap-1">
        {overlays.map(({ layer, ...coverage }) => (
          <StoredOverlayLine
            key={layer}
            label={OVERLAY_DESCRIPTIONS[layer].label}
            coverage={coverage}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="secondary"
          onPress={confirmRemoval}
          className="flex-1"
        />
        {status !== "downloading" && (
          <Button
            label={status === "failed" ? "Retry" : "Refresh"}
            icon="refresh"
            variant="secondary"
            onPress={download.run}
            isBusy={download.isBusy}
            className="flex-1"
          />
        )}
      </View>
    </Card>
  );
}
