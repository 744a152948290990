import type { TimelineEvent } from "@/domain/alerts/alertEvent";
import {
  formatAlertBody,
  formatNotificationTitle,
} from "@/domain/alerts/alertText";
import type { PersonalAlertRow } from "@/domain/alerts/attention";
import type { AlertLevel } from "@/domain/alerts/levels";
import { coversEvent, getSubjectKey } from "@/domain/alerts/receipt";
import { combineUnsubscribes } from "@/domain/emitter";
import { logError } from "@/domain/errors";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import type { Unsubscribe } from "@/domain/types";
import type { SoundName } from "@/services/sound/AlarmSound";
import { selectNow } from "../device/deviceSlice";
import { selectIsAlertSoundOn } from "../device/preferencesSlice";
import { selectUnits } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import type { AppContext } from "../runtime/context";
import { selectUnacknowledgedRows } from "./alertSelectors";

const REPEAT_INTERVALS_MS: Record<
  AlertLevel,
  { inApp: number; notification: number }
> = {
  warning: { inApp: MINUTE_MS, notification: MINUTE_MS },
  critical: { inApp: 3 * SECOND_MS, notification: 15 * SECOND_MS },
  emergency: { inApp: 3 * SECOND_MS, notification: 8 * SECOND_MS },
};

const isRinging = ({ attention }: PersonalAlertRow) => attention === "ringing";

const selectRingingRow = (state: RootState) =>
  selectUnacknowledgedRows(state).find(isRinging);

/** An older tone, seen after a restart or a gap in signal, is not played. */
const MAX_TONE_AGE_MS = 5 * MINUTE_MS;

/** Each renewal postpones this copy, so the system repeats the alarm only once the app has stopped running. */
export const FALLBACK_NOTIFICATION = {
  id: "unacknowledged-alarm",
  schedule: { delayMs: 90 * SECOND_MS, repeats: true },
};
const FALLBACK_RENEWAL_MS = 30 * SECOND_MS;

/** Turns unacknowledged alerts into sound, haptics and notifications. */
export function startAlarmOutput({
  services,
  serverClock,
  getState,
  observe,
}: AppContext): Unsubscribe {
  const { sound, haptics, notifier } = services;
  const announcedEvents = new Map<string, TimelineEvent>();
  const notifiedRowIds = new Set<string>();
  let ringingLevel: AlertLevel | undefined;
  let lastRungAt = 0;
  let lastNotifiedAt = 0;
  let lastFallbackAt = 0;

  const isAudible = (level: AlertLevel) =>
    level === "emergency" || selectIsAlertSoundOn(getState());

  function ringAlarm(level: AlertLevel) {
    sound.setLoop(level !== "warning" && isAudible(level) ? level : undefined);
    if (level === "warning" && isAudible(level)) sound.playOnce(level);
    haptics.playPattern(level);
    lastRungAt = serverClock.getTime();
  }

  function buildNotification(row: PersonalAlertRow, soundName: SoundName) {
    const units = selectUnits(getState());
    return {
      id: row.id,
      title: formatNotificationTitle(row, row.headlineEvent, units),
      body: `${row.sourceName}. ${formatAlertBody(row, units, serverClock.getTime())}`,
      sound: isAudible(row.headlineEvent.level) ? soundName : undefined,
    };
  }

  function postNotification(row: PersonalAlertRow, soundName: SoundName) {
    lastNotifiedAt = serverClock.getTime();
    notifiedRowIds.add(row.id);
    notifier.post(buildNotification(row, soundName)).catch(logError);
  }

  function setFallback(row: PersonalAlertRow | undefined) {
    lastFallbackAt = serverClock.getTime();
    const request = row
      ? notifier.post({
          ...buildNotification(row, row.headlineEvent.level),
          ...FALLBACK_NOTIFICATION,
        })
      : notifier.cancel(FALLBACK_NOTIFICATION.id);
    request.catch(logError);
  }

  /** True once for each raise, whichever side's copy of it the row holds. */
  function claimAnnouncement({
    sourceId,
    metric,
    lastRaise,
  }: PersonalAlertRow): boolean {
    const key = getSubjectKey(sourceId, metric);
    const announced = announcedEvents.get(key);
    if (
      announced &&
      announced.ts <= serverClock.getTime() + MINUTE_MS &&
      coversEvent({ level: announced.level, alarmTs: announced.ts }, lastRaise)
    )
      return false;
    announcedEvents.set(key, lastRaise);
    return (
      announced?.ts !== lastRaise.ts || announced.level !== lastRaise.level
    );
  }

  function playTone(row: PersonalAlertRow) {
    if (isAudible(row.lastRaise.level)) sound.playOnce("tone");
    haptics.playPattern("tone");
    postNotification(row, "tone");
  }

  function updateOutput(rows: PersonalAlertRow[]) {
    const newRows = rows.filter(
      (row) => row.attention !== "missed" && claimAnnouncement(row),
    );
    const newAlarms = newRows.filter(
      (row) =>
        row.attention === "ringing" &&
        (row.lastRaise.sound === "alarm" || !notifiedRowIds.has(row.id)),
    );
    const previousLevel = ringingLevel;
    ringingLevel = rows.find(isRinging)?.headlineEvent.level;

    if (
      ringingLevel &&
      (ringingLevel !== previousLevel || newAlarms.length > 0)
    )
      ringAlarm(ringingLevel);
    if (!ringingLevel && previousLevel) sound.stopAll();
    for (const row of newRows) {
      if (newAlarms.includes(row))
        postNotification(row, row.headlineEvent.level);
      else if (
        row.lastRaise.sound === "tone" &&
        serverClock.getTime() - row.lastRaise.ts < MAX_TONE_AGE_MS
      )
        playTone(row);
    }
    for (const id of notifiedRowIds) {
      if (rows.some(({ alertIds }) => alertIds.includes(id))) continue;
      notifiedRowIds.delete(id);
      notifier.cancel(id).catch(logError);
    }
  }

  function repeatAlarm(now: number) {
    const row = selectRingingRow(getState());
    if (!row || !ringingLevel) return;
    const intervalsMs = REPEAT_INTERVALS_MS[ringingLevel];
    if (Math.abs(now - lastRungAt) >= intervalsMs.inApp)
      ringAlarm(ringingLevel);
    // Off screen, or with media muted, the notification carries the sound, and it plays only once.
    if (Math.abs(now - lastNotifiedAt) >= intervalsMs.notification)
      postNotification(row, ringingLevel);
    if (Math.abs(now - lastFallbackAt) >= FALLBACK_RENEWAL_MS) setFallback(row);
  }

  return combineUnsubscribes([
    observe(selectUnacknowledgedRows, updateOutput),
    observe(selectRingingRow, setFallback),
    observe(selectNow, repeatAlarm),
    observe(
      selectIsAlertSoundOn,
      () => ringingLevel && ringAlarm(ringingLevel),
      { skipInitial: true },
    ),
    () => updateOutput([]),
    () => setFallback(undefined),
  ]);
}
