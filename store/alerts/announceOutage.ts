import { logError } from "@/domain/errors";
import type { LocalNotification } from "@/services/notifications/Notifier";
import type { Services } from "@/services/Services";

/** Says, by sound and notification, that alarms have stopped reaching this phone. */
export function announceOutage(
  { sound, notifier }: Services,
  notification: Pick<LocalNotification, "id" | "title" | "body">,
): void {
  sound.playOnce("warning");
  notifier.post({ ...notification, sound: "warning" }).catch(logError);
}
