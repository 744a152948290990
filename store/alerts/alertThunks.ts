import {
  buildReceiptContent,
  type PersonalAlertRow,
} from "@/domain/alerts/attention";
import type { CrewWarning, WarningForm } from "@/domain/alerts/crewWarning";
import type { AppThunk } from "../runtime/context";
import { saveRecords } from "../sync/recordThunks";

/** Takes the rows as they were shown, so that it never covers an alarm that the person has not seen. */
export const acknowledgeAlerts = (rows: PersonalAlertRow[]): AppThunk =>
  saveRecords(
    "receipts",
    rows.map((row) => ({ content: buildReceiptContent(row) })),
    { isUrgent: true },
  );

/** Resolves with the warning's id. */
export const sendWarning =
  (content: WarningForm): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { services }) => {
    const id = services.device.createUuid();
    await dispatch(saveRecords("warnings", [{ id, content }]));
    return id;
  };

export const callOffWarning =
  (warning: CrewWarning): AppThunk =>
  (dispatch, _getState, { serverClock }) =>
    dispatch(
      saveRecords("warnings", [
        {
          id: warning.id,
          content: { ...warning, calledOffAt: serverClock.getTime() },
        },
      ]),
    );
