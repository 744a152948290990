import { useMemo } from "react";
import { View } from "react-native";
import {
  formatFeatureTitle,
  getSymbolName,
} from "@/domain/features/categories";
import type { Flag } from "@/domain/features/flag";
import { parseGeometry, type MapFeature } from "@/domain/features/mapFeature";
import { formatFeatureSize } from "@/domain/features/measureFeature";
import { joinDetails } from "@/domain/text";
import { formatAge } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { useMinute } from "@/hooks/useClock";
import { useEditors, useFlags, useRecordDetails } from "@/hooks/useRecords";
import { useSheet } from "@/hooks/useSheet";
import { useUnits } from "@/hooks/useUnits";
import { MapSymbol } from "../map/MapSymbol";
import { SyncStatePill } from "../sync/SyncStatePill";
import { Button } from "../ui/Button";
import { useConfirm } from "../ui/ConfirmSheet";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { FlagPill } from "./FlagPill";
import { FlagSheet } from "./FlagSheet";
import { RecordActions } from "./RecordActions";

function FlagDetails({ flag }: { flag: Flag }) {
  const { authorName, isOwn, isFromPartner, syncState, deleteRecord } =
    useRecordDetails("flags", flag);
  const { canWithdraw, addFlag } = useFlags(flag.targetId);
  const confirm = useConfirm();
  const confirmWithdrawal = () =>
    confirm({
      title: `Withdraw ${authorName}'s flag?`,
      message: "It leaves everyone's map. Check the ground first.",
      confirmLabel: "Withdraw flag",
      onConfirm: () =>
        addFlag({ kind: "withdrawn", note: "", targetId: flag.id }),
    });
  const remove = useAction(deleteRecord, { showsErrorAsToast: true });
  return (
    <View className="gap-1.5 rounded-field bg-page p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <FlagPill kind={flag.kind} />
        <Text variant="small" color="muted">
          {joinDetails(authorName, formatAge(flag.createdAt, useMinute()))}
        </Text>
        {syncState !== "synced" && <SyncStatePill state={syncState} />}
      </View>
      {flag.note !== "" && <Text variant="detail">{flag.note}</Text>}
      {isOwn && (
        <Button label="Remove my flag" variant="text" onPress={remove.run} />
      )}
      {!isOwn && !isFromPartner && canWithdraw && (
        <Button
          label="Withdraw this flag"
          variant="text"
          onPress={confirmWithdrawal}
        />
      )}
    </View>
  );
}

export function FeatureDetails({
  feature,
  onClose,
}: {
  feature: MapFeature;
  onClose: () => void;
}) {
  const { authorName, isOwn, isFromPartner, syncState, deleteRecord } =
    useRecordDetails("features", feature);
  const { flags } = useFlags(feature.id);
  const { openDrawing } = useEditors();
  const { openSheet } = useSheet();
  const units = useUnits();
  const size = useMemo(
    () => formatFeatureSize(feature.kind, parseGeometry(feature), units),
    [feature, units],
  );
  const title = formatFeatureTitle(feature);

  return (
    <>
      <ListRow
        leading={<MapSymbol name={getSymbolName(feature)} />}
        title={title}
        subtitle={joinDetails(
          authorName,
          formatAge(feature.updatedAt, useMinute()),
          feature.importName,
        )}
        trailing={<IconButton icon="close" label="Close" onPress={onClose} />}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{size}</Text>
        {!isFromPartner && <SyncStatePill state={syncState} />}
      </View>
      {feature.note !== "" && <Text selectable>{feature.note}</Text>}
      {flags.map((flag) => (
        <FlagDetails key={flag.id} flag={flag} />
      ))}
      {isOwn && (
        <RecordActions
          title={title}
          onEdit={() => openDrawing(feature)}
          onDelete={deleteRecord}
        />
      )}
      {!isFromPartner && (
        <Button
          label="Flag"
          icon="flag-outline"
          variant={isOwn ? "text" : "secondary"}
          onPress={() => openSheet(<FlagSheet featureId={feature.id} />)}
        />
      )}
    </>
  );
}
