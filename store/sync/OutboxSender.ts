import { coalesceCalls } from "@/domain/concurrency";
import { combineUnsubscribes } from "@/domain/emitter";
import { logError, logUnlessUnreachable } from "@/domain/errors";
import { takeBatch } from "@/domain/sync/batching";
import { SECOND_MS } from "@/domain/time";
import { runEvery } from "../runtime/observe";
import { SYNC_INTERVAL_MS } from "./ConnectionMonitor";
import { selectConnectionStatus, selectRetryCount } from "./connectionSlice";
import {
  restampEntries,
  sendRecordEntries,
  sendSingleEntry,
  type SenderContext,
} from "./sendEntries";
import { selectSendableEntries } from "./syncSelectors";

const INITIAL_STALL_TIMEOUT_MS = 20 * SECOND_MS;

/** Drains the outbox. Documents and sensor commands use different servers, so neither waits for the other. */
export function startOutboxSender(context: SenderContext) {
  const { services, serverClock, getState, observe } = context;
  let isStopped = false;
  let pendingWrite: { startedAt: number; timeoutMs: number } | undefined;

  // Firestore would queue a write itself, beyond the reach of Discard and of a clock correction.
  const listSendable = () =>
    isStopped || selectConnectionStatus(getState()) === "offline"
      ? []
      : selectSendableEntries(getState());

  async function sendDocuments(): Promise<void> {
    if (
      listSendable().some(
        (entry) =>
          entry.kind === "record" && entry.unverifiedOffsetMs !== undefined,
      )
    ) {
      await serverClock.ensureVerified().catch(logUnlessUnreachable);
      await restampEntries(context);
    }
    const entries = listSendable().filter((entry) => entry.kind !== "command");
    const [first] = entries;
    if (!first) return;

    pendingWrite = {
      startedAt: serverClock.getTime(),
      timeoutMs: INITIAL_STALL_TIMEOUT_MS,
    };
    const sending =
      first.kind === "profile"
        ? sendSingleEntry(context, first)
        : sendRecordEntries(
            context,
            takeBatch(entries.filter((entry) => entry.kind === "record")),
          );
    await sending.finally(() => (pendingWrite = undefined));
    return sendDocuments();
  }

  async function sendCommands(): Promise<void> {
    const entry = listSendable().find(
      (candidate) => candidate.kind === "command",
    );
    if (!entry) return;
    await sendSingleEntry(context, entry);
    return sendCommands();
  }

  /** The timeout doubles, so that a large batch on a slow link can still finish. */
  async function resetStalledWrite(now: number) {
    if (
      !pendingWrite ||
      Math.abs(now - pendingWrite.startedAt) < pendingWrite.timeoutMs
    )
      return;
    pendingWrite = { startedAt: now, timeoutMs: pendingWrite.timeoutMs * 2 };
    await services.records.resetConnection();
  }

  const senders = [sendDocuments, sendCommands].map(coalesceCalls);
  const flush = async () =>
    void (await Promise.all(senders.map((send) => send())));

  return {
    flush,
    stop: combineUnsubscribes([
      () => (isStopped = true),
      observe(selectSendableEntries, flush),
      // A receipt must be corrected before the server's copy of its alarm arrives.
      serverClock.subscribeToCorrections(
        () => void restampEntries(context).catch(logError),
      ),
      observe(selectRetryCount, flush, { skipInitial: true }),
      runEvery(context, SYNC_INTERVAL_MS, flush),
      runEvery(context, 5 * SECOND_MS, resetStalledWrite),
    ]),
  };
}
