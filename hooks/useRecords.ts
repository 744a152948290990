import { useNavigation } from "@react-navigation/native";
import Toast from "react-native-toast-message";
import type { Flag } from "@/domain/features/flag";
import type { MapFeature } from "@/domain/features/mapFeature";
import type { FieldReading } from "@/domain/fieldReadings/fieldReading";
import type { OwnedCollection } from "@/domain/sync/collections";
import type { ContentOf, OwnedRecord } from "@/domain/sync/ownedRecord";
import {
  openDrawingDraft,
  selectHasUnsavedDrawing,
} from "@/store/map/drawingThunks";
import {
  selectFlagKinds,
  selectFlagsByFeature,
  selectIsOwnRecord,
  selectPreviousWeatherReading,
} from "@/store/map/featureSelectors";
import {
  openReadingDraft,
  selectHasUnsavedReading,
} from "@/store/map/fieldReadingThunks";
import {
  selectActiveOrgId,
  selectAuthorName,
  selectIsAdmin,
} from "@/store/org/orgSelectors";
import { selectUserId } from "@/store/session/sessionSlice";
import { deleteRecords, saveRecords } from "@/store/sync/recordThunks";
import { selectSyncState } from "@/store/sync/syncSelectors";
import { useAppDispatch, useAppSelector } from "./useAppStore";

export function useRecordDetails(
  collection: OwnedCollection,
  record: OwnedRecord,
) {
  const dispatch = useAppDispatch();
  return {
    authorName: useAppSelector((state) => selectAuthorName(state, record)),
    isOwn: useAppSelector((state) => selectIsOwnRecord(state, record)),
    isFromPartner: useAppSelector(selectActiveOrgId) !== record.orgId,
    syncState: useAppSelector((state) =>
      selectSyncState(state, collection, record.id),
    ),
    deleteRecord: () => dispatch(deleteRecords(collection, [record.id])),
  };
}

export function useFlags(featureId: string) {
  const dispatch = useAppDispatch();
  return {
    flags:
      useAppSelector((state) => selectFlagsByFeature(state)[featureId]) ?? [],
    leadingKind: useAppSelector((state) => selectFlagKinds(state)[featureId]),
    canWithdraw: useAppSelector(selectIsAdmin),
    addFlag: (flag: ContentOf<Flag>) =>
      dispatch(saveRecords("flags", [{ content: flag }])),
  };
}

/** `createdBy` defaults to the signed-in user. */
export function usePreviousWeatherReading(
  id: string,
  ts: number,
  createdBy?: string,
) {
  return useAppSelector((state) =>
    selectPreviousWeatherReading(state, {
      id,
      ts,
      createdBy: createdBy ?? selectUserId(state),
    }),
  );
}

/** Opens the drawing and reading forms. An unsaved draft is never replaced. */
export function useEditors() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function openEditor(
    screen: "Draw" | "FieldReading",
    isRequestedDraft: boolean,
  ) {
    if (!isRequestedDraft)
      Toast.show({
        type: "error",
        text1: "Save or discard this unfinished one first.",
      });
    navigation.navigate(screen);
  }
  return {
    hasUnsavedDrawing: useAppSelector(selectHasUnsavedDrawing),
    hasUnsavedReading: useAppSelector(selectHasUnsavedReading),
    openDrawing: (feature?: MapFeature) =>
      openEditor("Draw", dispatch(openDrawingDraft(feature))),
    openReading: (reading?: FieldReading) =>
      openEditor("FieldReading", dispatch(openReadingDraft(reading))),
  };
}
