import { combineUnsubscribes } from "@/domain/emitter";
import { logError, logUnlessUnreachable } from "@/domain/errors";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { selectIsForeground } from "../device/deviceSlice";
import { advanceClock } from "../device/startDeviceTracking";
import type { UserContext } from "../runtime/context";
import { runEvery } from "../runtime/observe";
import {
  connectionChanged,
  retryRequested,
  selectConnectionStatus,
  selectIsDisconnected,
} from "./connectionSlice";

export const SYNC_INTERVAL_MS = MINUTE_MS;
const UNREACHABLE_RETRY_INTERVAL_MS = 15 * SECOND_MS;

const INITIAL_LISTEN_TIMEOUT_MS = 30 * SECOND_MS;

/** Knows whether the server answers, and reconnects without waiting for Firestore's back-off. */
export function startConnectionMonitor(context: UserContext) {
  const { services, serverClock, userDatabase, dispatch, getState, observe } =
    context;
  const getStatus = () => selectConnectionStatus(getState());
  let isListening = false;
  let isStopped = false;
  let contactCount = 0;
  let hasPingFailed = false;
  let listenTimeoutMs = INITIAL_LISTEN_TIMEOUT_MS;
  let waitingSince = services.clock.getMonotonicTime();

  function recordContact() {
    contactCount += 1;
    if (!isStopped)
      dispatch(
        connectionChanged({
          status: "connected",
          lastContactAt: serverClock.getTime(),
        }),
      );
  }

  async function pingServer(): Promise<boolean> {
    const initialContactCount = contactCount;
    try {
      await serverClock.verifyOffset();
    } catch (error) {
      logUnlessUnreachable(error);
      hasPingFailed = true;
      const hasHeardNothing = contactCount === initialContactCount;
      if (hasHeardNothing && !isStopped && getStatus() !== "offline")
        dispatch(connectionChanged({ status: "unreachable" }));
      return false;
    }
    hasPingFailed = false;
    if (isStopped) return false;
    // Alerts arrive by listener, so an answered ping alone is not contact.
    if (isListening) {
      recordContact();
      userDatabase.lastContactAt.write(serverClock.getTime()).catch(logError);
    } else if (getStatus() === "offline")
      dispatch(connectionChanged({ status: "connecting" }));
    return true;
  }

  async function resetConnection() {
    waitingSince = services.clock.getMonotonicTime();
    await services.records.resetConnection();
    dispatch(retryRequested());
  }

  async function reconnect() {
    if (getStatus() === "offline")
      dispatch(connectionChanged({ status: "connecting" }));
    await Promise.all([resetConnection(), pingServer()]);
  }

  async function checkConnection(needsReset = false) {
    const wasDisconnected = hasPingFailed || getStatus() === "offline";
    if ((await pingServer()) && (wasDisconnected || needsReset))
      await resetConnection();
  }

  /** The timeout doubles, so that a large first load on a slow link can still finish. */
  async function resetStalledListeners() {
    const waitedMs = services.clock.getMonotonicTime() - waitingSince;
    if (
      isListening ||
      hasPingFailed ||
      getStatus() === "offline" ||
      waitedMs < INITIAL_LISTEN_TIMEOUT_MS
    )
      return;
    dispatch(connectionChanged({ status: "unreachable" }));
    if (waitedMs < listenTimeoutMs) return;
    listenTimeoutMs *= 2;
    await resetConnection();
  }

  async function retryNow() {
    dispatch(retryRequested());
    await checkConnection(!isListening);
  }

  /** A locked phone gets no tick, and a listener that opened under a fast clock skips new warnings. */
  function applyClockCorrection() {
    advanceClock(context);
    dispatch(retryRequested());
  }

  void pingServer();
  return {
    retryNow,
    reportListening(isNowListening: boolean) {
      const wasListening = isListening;
      isListening = isNowListening;
      if (wasListening) {
        listenTimeoutMs = INITIAL_LISTEN_TIMEOUT_MS;
        waitingSince = services.clock.getMonotonicTime();
      }
      // A snapshot can still be in transit when the phone reports that it is offline.
      if (getStatus() === "offline") return;
      if (isListening) recordContact();
      else if (wasListening) void pingServer();
    },
    stop: combineUnsubscribes([
      () => (isStopped = true),
      // Deferred, so that the other listeners have corrected their own times.
      serverClock.subscribeToCorrections(() =>
        queueMicrotask(applyClockCorrection),
      ),
      services.network.subscribe((isConnected) => {
        if (!isConnected) dispatch(connectionChanged({ status: "offline" }));
        else if (selectIsDisconnected(getState())) reconnect().catch(logError);
      }),
      observe(
        selectIsForeground,
        (isForeground) => (isForeground ? retryNow() : undefined),
        { skipInitial: true },
      ),
      runEvery(context, 5 * SECOND_MS, resetStalledListeners),
      runEvery(context, SYNC_INTERVAL_MS, () =>
        getStatus() === "unreachable" ? undefined : checkConnection(),
      ),
      runEvery(context, UNREACHABLE_RETRY_INTERVAL_MS, () =>
        getStatus() === "unreachable" ? checkConnection() : undefined,
      ),
    ]),
  };
}

export type ConnectionMonitor = ReturnType<typeof startConnectionMonitor>;
