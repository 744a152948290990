import { useMemo } from "react";
import { View } from "react-native";
import {
  canBePlanned,
  CATEGORIES_BY_KIND,
  CATEGORY_LABELS,
} from "@/domain/features/categories";
import {
  canUndo,
  removeSelectedVertex,
  undoVertex,
} from "@/domain/features/draftEditing";
import {
  buildDraftGeometry,
  isSelfCrossingZone,
  MAX_DRAFT_VERTICES,
  type DrawingDraft,
} from "@/domain/features/drawingDraft";
import { formatFeatureSize } from "@/domain/features/measureFeature";
import { formatPosition } from "@/domain/geo/coordinateText";
import type { LatLon } from "@/domain/geo/position";
import { formatCount, joinDetails } from "@/domain/text";
import type { UnitSystem } from "@/domain/units/units";
import { useAction } from "@/hooks/useAction";
import { useSheet } from "@/hooks/useSheet";
import { useUnits } from "@/hooks/useUnits";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { ChipGroup } from "../ui/ChipGroup";
import { ErrorMessage } from "../ui/ErrorMessage";
import { Text } from "../ui/Text";
import { NoteSheet } from "./NoteSheet";

function summarizeDraft(draft: DrawingDraft, units: UnitSystem) {
  const geometry = buildDraftGeometry(draft);
  const pointCount = draft.vertices.length;
  const measurement = joinDetails(
    pointCount > 0 && formatCount(pointCount, "point"),
    pointCount === MAX_DRAFT_VERTICES && "the most allowed",
    geometry &&
      draft.kind !== "marker" &&
      formatFeatureSize(draft.kind, geometry, units),
    draft.lockedGeometry && "imported shape",
  );
  return {
    isComplete: geometry !== undefined,
    isCrossing: isSelfCrossingZone(draft),
    text: measurement || "Tap the map",
  };
}

interface DrawingPanelProps {
  draft: DrawingDraft;
  crosshairPosition: LatLon;
  onEdit: (edit: (draft: DrawingDraft) => DrawingDraft) => void;
  onPlaceAtCrosshair: () => void;
  onSave: () => Promise<void>;
}

export function DrawingPanel({
  draft,
  crosshairPosition,
  onEdit,
  onPlaceAtCrosshair,
  onSave,
}: DrawingPanelProps) {
  const { openSheet } = useSheet();
  const units = useUnits();
  const save = useAction(onSave, { successMessage: "Drawing saved" });
  const { isComplete, isCrossing, text } = useMemo(
    () => summarizeDraft(draft, units),
    [draft, units],
  );
  const hasSelection = draft.selectedIndex !== undefined;
  const updateDraft = (changes: Partial<DrawingDraft>) =>
    onEdit((current) => ({ ...current, ...changes }));

  return (
    <BottomBar>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text aria-live="polite" variant="strong">
          {text}
        </Text>
        <Text variant="small" color="muted">
          {formatPosition(crosshairPosition)}
        </Text>
      </View>
      <ChipGroup
        isCompact
        label="Category"
        choices={CATEGORIES_BY_KIND[draft.kind].map((category) => ({
          value: category,
          label: CATEGORY_LABELS[category],
        }))}
        value={draft.category}
        onChange={(category) => updateDraft({ category })}
      />
      {draft.lockedGeometry === undefined && (
        <View className="flex-row gap-2">
          {hasSelection ? (
            <Button
              label="Remove"
              icon="minus"
              variant="secondary"
              onPress={() => onEdit(removeSelectedVertex)}
            />
          ) : (
            <Button
              label="Undo"
              icon="undo"
              variant="secondary"
              isDisabled={!canUndo(draft)}
              onPress={() => onEdit(undoVertex)}
              className="px-5"
            />
          )}
          <Button
            label={hasSelection ? "Move here" : "Add point"}
            icon={hasSelection ? "cursor-move" : "plus"}
            variant="secondary"
            onPress={onPlaceAtCrosshair}
            className="h-14 flex-1"
          />
        </View>
      )}
      <ErrorMessage
        message={
          isCrossing
            ? "This zone crosses itself. Undo or move a point."
            : save.error
        }
      />
      <View className="flex-row gap-2">
        {canBePlanned(draft.category) && (
          <Chip
            role="checkbox"
            label="Planned"
            icon="checkbox-blank-outline"
            isSelected={draft.isPlanned}
            onPress={() => updateDraft({ isPlanned: !draft.isPlanned })}
          />
        )}
        <Button
          isIconOnly
          label="Note"
          icon={draft.note === "" ? "note-plus-outline" : "note-text"}
          variant="secondary"
          onPress={() =>
            openSheet(
              <NoteSheet
                initialNote={draft.note}
                onChange={(note) => updateDraft({ note })}
              />,
            )
          }
        />
        <Button
          label="Save"
          isDisabled={!isComplete || isCrossing}
          isBusy={save.isBusy}
          onPress={save.run}
          className="flex-1"
        />
      </View>
    </BottomBar>
  );
}
