import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { logError } from "@/domain/errors";
import { SECOND_MS } from "@/domain/time";
import type { SoundName } from "../sound/AlarmSound";
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
} from "./Notifier";

const CHANNELS: { sound: SoundName | undefined; name: string }[] = [
  { sound: "emergency", name: "Emergency alarms" },
  { sound: "critical", name: "Critical alarms" },
  { sound: "warning", name: "Warnings" },
  { sound: "tone", name: "Notices and reminders" },
  { sound: undefined, name: "Alerts with sound off" },
];

/** Android fixes a channel's sound when it is created, so a new sound needs a new version here. */
const getChannelId = (sound: SoundName | undefined) =>
  `${sound ?? "silent"}-v1`;
const getSoundFile = (sound: SoundName | undefined) =>
  sound && `alarm_${sound}.wav`;

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  for (const { sound, name } of CHANNELS) {
    await Notifications.setNotificationChannelAsync(getChannelId(sound), {
      name,
      importance: Notifications.AndroidImportance.MAX,
      sound: getSoundFile(sound) ?? null,
      enableVibrate: true,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
    });
  }
}

function buildTrigger({
  sound,
  schedule,
}: LocalNotification): Notifications.NotificationTriggerInput {
  const channelId = getChannelId(sound);
  if (!schedule) return Platform.OS === "android" ? { channelId } : null;
  return {
    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: schedule.delayMs / SECOND_MS,
    repeats: schedule.repeats ?? false,
    channelId,
  };
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

export function createExpoNotifier(): Notifier {
  const channelsReady = createAndroidChannels().catch(logError);
  Notifications.setNotificationHandler({
    // On screen, the app has its own banner and sound for everything that it posts at once.
    handleNotification({ request }) {
      const isScheduled = request.content.data?.isScheduled === true;
      return Promise.resolve({
        shouldShowBanner: isScheduled,
        // Android's channels use the alarm volume, and the app's own sound the media volume, which may be muted.
        shouldPlaySound: isScheduled || Platform.OS === "android",
        shouldShowList: true,
        shouldSetBadge: false,
      });
    },
  });

  return {
    getPermission: async () =>
      toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelsReady;
      // On Android a request pauses the activity, even when it is already granted.
      const current = await Notifications.getPermissionsAsync();
      return toPermission(
        current.granted
          ? current
          : await Notifications.requestPermissionsAsync(),
      );
    },
    async post(notification) {
      const { id, title, body, sound, schedule } = notification;
      await channelsReady;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: getSoundFile(sound) ?? false,
          interruptionLevel: "timeSensitive",
          data: { isScheduled: schedule !== undefined },
        },
        trigger: buildTrigger(notification),
      });
    },
    async cancel(id) {
      // Keeps a cancel behind a post that is still waiting.
      await channelsReady;
      await Promise.all([
        Notifications.cancelScheduledNotificationAsync(id),
        Notifications.dismissNotificationAsync(id),
      ]);
    },
    subscribeToTaps(listener) {
      function reportResponse(
        response: Notifications.NotificationResponse | null,
      ) {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(reportResponse);
      reportResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
