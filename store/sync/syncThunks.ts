import { withTimeout } from "es-toolkit";
import { ServerUnreachableError } from "@/domain/errors";
import type { OutboxEntry } from "@/domain/sync/outboxEntry";
import { SECOND_MS } from "@/domain/time";
import type { AppThunk } from "../runtime/context";
import { selectIsDisconnected } from "./connectionSlice";
import { damagedRowsRemoved } from "./outboxSlice";
import { selectSendableEntries } from "./syncSelectors";

const MANUAL_SYNC_TIMEOUT_MS = 20 * SECOND_MS;

/** Rejects unless everything that can be sent has been. */
export const syncNow =
  (): AppThunk =>
  async (_dispatch, getState, { session }) => {
    const { connection, sender } = session.requireUser();
    await connection.retryNow();
    if (selectIsDisconnected(getState())) throw new ServerUnreachableError();
    await withTimeout(sender.flush, MANUAL_SYNC_TIMEOUT_MS).catch(
      (cause: unknown) => {
        throw new ServerUnreachableError({ cause });
      },
    );
    if (selectSendableEntries(getState()).length > 0)
      throw new ServerUnreachableError();
  };

export const retryEntry =
  (entry: OutboxEntry): AppThunk =>
  async (_dispatch, _getState, { session }) => {
    await session.requireUser().outbox.setRefusal([entry], undefined);
  };

export const discardEntry =
  (entry: OutboxEntry): AppThunk =>
  async (_dispatch, _getState, { session }) => {
    await session.requireUser().outbox.removeEntry(entry);
  };

export const discardDamagedEntries =
  (): AppThunk =>
  async (dispatch, _getState, { session }) => {
    await session.requireUser().context.userDatabase.outbox.removeDamagedRows();
    dispatch(damagedRowsRemoved());
  };
