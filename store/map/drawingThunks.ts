import { isEqual } from "es-toolkit";
import { UserFacingError } from "@/domain/errors";
import type {
  FeatureCategory,
  FeatureKind,
} from "@/domain/features/categories";
import {
  buildDraftContent,
  createDraft,
  createDraftFromFeature,
  type DrawingDraft,
} from "@/domain/features/drawingDraft";
import { parseGeometry, type MapFeature } from "@/domain/features/mapFeature";
import { computeBounds } from "@/domain/geo/bounds";
import { assertFileSize } from "@/domain/mapFiles/limits";
import { readMapFile, type ImportPreview } from "@/domain/mapFiles/readMapFile";
import { MAX_NAME_LENGTH } from "@/domain/schemas";
import { truncateText } from "@/domain/text";
import type { RootState } from "../rootReducer";
import type { AppThunk } from "../runtime/context";
import { createSelector } from "../runtime/memoize";
import { saveRecords } from "../sync/recordThunks";
import { selectFeaturesById } from "../sync/syncSelectors";
import { draftsChanged, selectDrawingDraft } from "./draftsSlice";
import { boundsRequested } from "./mapViewSlice";

const selectEditedFeature = (state: RootState) =>
  selectFeaturesById(state)[selectDrawingDraft(state)?.featureId ?? ""];

export const selectHasUnsavedDrawing = createSelector(
  [selectDrawingDraft, selectEditedFeature],
  (draft, feature) => {
    if (!draft) return false;
    if (!feature) return draft.vertices.length > 0 || draft.note !== "";
    return !isEqual(
      buildDraftContent(draft),
      buildDraftContent(createDraftFromFeature(feature)),
    );
  },
);

/** Resumes an unsaved draft if there is one. Returns false when that draft is not the one asked for. */
export const openDrawingDraft =
  (feature?: MapFeature): AppThunk<boolean> =>
  (dispatch, getState, { services }) => {
    if (selectHasUnsavedDrawing(getState()))
      return (
        !feature || selectDrawingDraft(getState())?.featureId === feature.id
      );
    dispatch(
      draftsChanged({
        drawing: feature
          ? createDraftFromFeature(feature)
          : createDraft(services.device.createUuid()),
      }),
    );
    return true;
  };

export const editDrawingDraft =
  (edit: (draft: DrawingDraft) => DrawingDraft): AppThunk<void> =>
  (dispatch, getState) => {
    const draft = selectDrawingDraft(getState());
    if (draft) dispatch(draftsChanged({ drawing: edit(draft) }));
  };

export const saveDrawingDraft =
  (draft: DrawingDraft): AppThunk =>
  async (dispatch, getState) => {
    const content = buildDraftContent(draft);
    if (!content) throw new UserFacingError("Add more points first.");
    await dispatch(
      saveRecords("features", [
        {
          id: draft.featureId,
          content: { ...selectEditedFeature(getState()), ...content },
        },
      ]),
    );
  };

/** Resolves with undefined when the user cancels the picker. */
export const pickMapFile =
  (): AppThunk<Promise<ImportPreview | undefined>> =>
  async (_dispatch, _getState, { services }) => {
    const file = await services.files.pickFile();
    if (!file) return undefined;
    assertFileSize(file.byteCount);
    return readMapFile({ name: file.name, bytes: await file.readBytes() });
  };

/** `categories` applies to the shapes that bring no category of their own. */
export const importShapes =
  (
    { fileName, shapes }: ImportPreview,
    categories: Record<FeatureKind, FeatureCategory>,
  ): AppThunk =>
  async (dispatch, _getState, { services }) => {
    const source = {
      importId: services.device.createUuid(),
      importName: truncateText(fileName, MAX_NAME_LENGTH),
    };
    const features = shapes.map((shape) => ({
      id: services.device.createUuid(),
      content: {
        ...shape,
        ...source,
        category: shape.category ?? categories[shape.kind],
      },
    }));
    const flags = features.flatMap(({ id, content: { flag } }) =>
      flag
        ? [
            {
              content: {
                targetId: id,
                kind: flag,
                note: `Flagged in ${source.importName}`,
              },
            },
          ]
        : [],
    );
    // Flags first, so that an unsafe zone never shows without its flag.
    await dispatch(saveRecords("flags", flags));
    await dispatch(saveRecords("features", features));
    dispatch(
      boundsRequested(
        computeBounds({
          type: "GeometryCollection",
          geometries: shapes.map(parseGeometry),
        }),
      ),
    );
  };
