import { isEqual } from "es-toolkit";
import { logError } from "@/domain/errors";
import type {
  FieldReading,
  FieldReadingContent,
} from "@/domain/fieldReadings/fieldReading";
import {
  createReadingDraft,
  hasTypedContent,
} from "@/domain/fieldReadings/readingDraft";
import { selectNotificationPermission } from "../device/deviceSlice";
import { setWeatherReminder } from "../device/deviceThunks";
import { selectPreferences } from "../device/preferencesSlice";
import { selectUnits } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import type { AppThunk } from "../runtime/context";
import { createSelector } from "../runtime/memoize";
import { saveRecords } from "../sync/recordThunks";
import { selectFieldReadingsById } from "../sync/syncSelectors";
import { draftsChanged, selectDrafts, selectReadingDraft } from "./draftsSlice";

export const selectEditedReading = (state: RootState) =>
  selectFieldReadingsById(state)[selectReadingDraft(state)?.readingId ?? ""];

export const selectHasUnsavedReading = createSelector(
  [selectReadingDraft, selectEditedReading],
  (draft, reading) => {
    if (!draft) return false;
    return reading
      ? !isEqual(draft, createReadingDraft(reading, draft.units))
      : hasTypedContent(draft);
  },
);

/** Resumes an unsaved draft if there is one. Returns false when that draft is not the one asked for. */
export const openReadingDraft =
  (reading?: FieldReading): AppThunk<boolean> =>
  (dispatch, getState, { services, serverClock }) => {
    const state = getState();
    if (selectHasUnsavedReading(state))
      return !reading || selectReadingDraft(state)?.readingId === reading.id;
    const initial = reading ?? {
      ...selectDrafts(state).rememberedSite,
      id: services.device.createUuid(),
      ts: serverClock.getTime(),
    };
    dispatch(
      draftsChanged({
        reading: createReadingDraft(initial, selectUnits(state)),
      }),
    );
    return true;
  };

export const saveFieldReading =
  (id: string, content: FieldReadingContent): AppThunk =>
  async (dispatch, getState) => {
    const isNew = !(id in selectFieldReadingsById(getState()));
    await dispatch(saveRecords("fieldReadings", [{ id, content }]));
    if (!isNew || content.type !== "weatherReading") return;

    dispatch(
      draftsChanged({
        rememberedSite: { elevationM: content.elevationM, site: content.site },
      }),
    );
    if (
      selectPreferences(getState()).isWeatherReminderOn &&
      selectNotificationPermission(getState()) === "granted"
    ) {
      dispatch(setWeatherReminder(true)).catch(logError);
    }
  };
