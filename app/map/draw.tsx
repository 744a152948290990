import { capitalize } from "es-toolkit";
import { useMemo } from "react";
import { DrawingPanel } from "@/components/drawing/DrawingPanel";
import { Screen } from "@/components/layout/Screen";
import { useDiscardGuard } from "@/components/layout/useDiscardGuard";
import { Crosshair } from "@/components/map/Crosshair";
import { IncidentMap } from "@/components/map/IncidentMap";
import { IconButton } from "@/components/ui/IconButton";
import { Tabs } from "@/components/ui/Tabs";
import {
  FEATURE_KINDS,
  formatFeatureTitle,
} from "@/domain/features/categories";
import {
  changeKind,
  insertVertex,
  placeVertex,
  toggleVertexSelection,
} from "@/domain/features/draftEditing";
import { buildDraftSource } from "@/domain/features/draftSource";
import type { DrawingDraft } from "@/domain/features/drawingDraft";
import { pickDraftHandle } from "@/domain/map/mapHit";
import {
  useAppDispatch,
  useAppSelector,
  useLastDefined,
} from "@/hooks/useAppStore";
import { useCrosshair } from "@/hooks/useCrosshair";
import { useMapCamera } from "@/hooks/useMap";
import type { MapPress } from "@/services/map/MapView";
import { draftsChanged, selectDrawingDraft } from "@/store/map/draftsSlice";
import {
  editDrawingDraft,
  saveDrawingDraft,
  selectHasUnsavedDrawing,
} from "@/store/map/drawingThunks";
import type { ScreenProps } from "../navigation/routes";

const KIND_CHOICES = FEATURE_KINDS.map((kind) => ({
  value: kind,
  label: capitalize(kind),
}));

function applyMapPress(
  draft: DrawingDraft,
  { position, hits }: MapPress,
): DrawingDraft {
  if (draft.lockedGeometry) return draft;
  const handle = pickDraftHandle(hits);
  if (handle?.kind === "vertex")
    return toggleVertexSelection(draft, handle.index);
  return handle
    ? insertVertex(draft, handle.index, { lat: handle.lat, lon: handle.lon })
    : placeVertex(draft, position);
}

export function DrawScreen({ navigation }: ScreenProps<"Draw">) {
  const dispatch = useAppDispatch();
  const draft = useLastDefined(selectDrawingDraft);
  const draftSource = useMemo(() => draft && buildDraftSource(draft), [draft]);
  const { displayedCenter, getCenter, handleMove } = useCrosshair(
    useMapCamera().camera.center,
  );
  const leaveScreen = useDiscardGuard({
    hasUnsavedChanges: useAppSelector(selectHasUnsavedDrawing),
    onLeave: () => dispatch(draftsChanged({ drawing: undefined })),
  });
  const editDraft = (edit: (current: DrawingDraft) => DrawingDraft) =>
    dispatch(editDrawingDraft(edit));
  if (!draft) return null;

  return (
    <Screen
      caption={
        draft.isEdit && !draft.lockedGeometry
          ? "Edit · tap a point to move it"
          : "Draw"
      }
      title={formatFeatureTitle(draft)}
      leading={
        <IconButton
          surface="header"
          icon="close"
          label="Cancel"
          onPress={() => navigation.goBack()}
        />
      }
      headerFooter={
        !draft.isEdit && (
          <Tabs
            choices={KIND_CHOICES}
            value={draft.kind}
            onChange={(kind) =>
              editDraft((current) => changeKind(current, kind))
            }
          />
        )
      }
    >
      <IncidentMap
        draft={draftSource}
        onMove={handleMove}
        onPress={(press) =>
          editDraft((current) => applyMapPress(current, press))
        }
      >
        <Crosshair />
      </IncidentMap>
      <DrawingPanel
        draft={draft}
        crosshairPosition={displayedCenter}
        onEdit={editDraft}
        onPlaceAtCrosshair={() =>
          editDraft((current) => placeVertex(current, getCenter()))
        }
        onSave={() =>
          dispatch(saveDrawingDraft(draft)).then(() => leaveScreen())
        }
      />
    </Screen>
  );
}
