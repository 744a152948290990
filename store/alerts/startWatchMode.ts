import { combineUnsubscribes } from "@/domain/emitter";
import { logError } from "@/domain/errors";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import type { Unsubscribe } from "@/domain/types";
import { selectIsForeground, selectNow } from "../device/deviceSlice";
import { selectIsWatchModeOn } from "../device/preferencesSlice";
import { selectLinks, selectRadioState } from "../radio/radioSlice";
import type { RootState } from "../rootReducer";
import type { AppContext } from "../runtime/context";
import { createSelector, SHALLOW_EQUAL_RESULT } from "../runtime/memoize";
import { runEvery } from "../runtime/observe";
import { selectActivePairings } from "../sensors/sensorSelectors";
import {
  selectIsDisconnected,
  selectLastContactAt,
} from "../sync/connectionSlice";
import { announceOutage } from "./announceOutage";

const WATCHDOG_ID = "monitoring-stopped";
const WATCHDOG_DELAY_MS = 2 * MINUTE_MS;
const WATCHDOG_RENEWAL_MS = 30 * SECOND_MS;
const SERVER_LOST_ID = "server-lost";
const SERVER_LOST_AFTER_MS = 5 * MINUTE_MS;

/** True while a sensor is connected that keeps a locked phone running. */
export const selectHasBackgroundSensor = createSelector(
  [selectActivePairings, selectLinks],
  (pairings, links) =>
    pairings.some(
      ({ device }) =>
        links[device.peripheralId]?.isConnected &&
        links[device.peripheralId]?.streamsWhenLocked,
    ),
);

const selectKeepAlivePlan = createSelector(
  [
    selectIsWatchModeOn,
    selectHasBackgroundSensor,
    selectActivePairings,
    selectRadioState,
    selectIsForeground,
  ],
  (isOn, hasBackgroundSensor, pairings, radioState, isForeground) => ({
    // Stays on while a sensor is out of range, so that it can reconnect in a pocket.
    needsService:
      isOn &&
      (radioState === "ready" || radioState === "off") &&
      pairings.some(({ device }) => device.transport === "connection"),
    needsScreen: isOn && !hasBackgroundSensor,
    isForeground,
  }),
  SHALLOW_EQUAL_RESULT,
);

/** Keeps the app running while watch mode is on, and says so when it cannot. */
export function startWatchMode(context: AppContext): Unsubscribe {
  const {
    services: { keepAlive, notifier },
    getState,
    observe,
  } = context;
  const startedAt = selectNow(getState());

  async function applyKeepAlivePlan({
    needsService,
    needsScreen,
    isForeground,
  }: ReturnType<typeof selectKeepAlivePlan>) {
    const canApplyService = isForeground || !needsService;
    await Promise.all([
      canApplyService && keepAlive.setBackgroundStreaming(needsService),
      isForeground && keepAlive.setScreenAwake(needsScreen),
    ]);
  }

  /** The system delivers this only if the app stops postponing it. */
  function postponeWatchdog() {
    return notifier.post({
      id: WATCHDOG_ID,
      title: "Monitoring has stopped",
      body: "Flankvane is not running and cannot sound alarms. Open it to resume.",
      sound: "warning",
      schedule: { delayMs: WATCHDOG_DELAY_MS },
    });
  }

  function selectHasLostServer(state: RootState): boolean {
    const silentMs =
      selectNow(state) - Math.max(startedAt, selectLastContactAt(state) ?? 0);
    return (
      selectKeepAlivePlan(state).needsScreen &&
      selectIsDisconnected(state) &&
      silentMs >= SERVER_LOST_AFTER_MS
    );
  }

  async function announceServerLoss(hasLostServer: boolean) {
    if (!hasLostServer) return notifier.cancel(SERVER_LOST_ID);
    announceOutage(context.services, {
      id: SERVER_LOST_ID,
      title: "No contact for 5 minutes",
      body: "The crew's alerts cannot reach this phone.",
    });
  }

  return combineUnsubscribes([
    observe(selectKeepAlivePlan, applyKeepAlivePlan),
    observe(selectIsWatchModeOn, (isOn) =>
      isOn ? postponeWatchdog() : notifier.cancel(WATCHDOG_ID),
    ),
    runEvery(context, WATCHDOG_RENEWAL_MS, () =>
      selectIsWatchModeOn(getState()) ? postponeWatchdog() : undefined,
    ),
    observe(selectHasLostServer, announceServerLoss, { skipInitial: true }),
    () =>
      void Promise.all([
        keepAlive.setBackgroundStreaming(false),
        keepAlive.setScreenAwake(false),
        notifier.cancel(WATCHDOG_ID),
      ]).catch(logError),
  ]);
}
