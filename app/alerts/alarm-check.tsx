import { capitalize } from "es-toolkit";
import { Screen } from "@/components/layout/Screen";
import { ConnectionRow } from "@/components/sync/ConnectionRow";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { LEVEL_ICONS } from "@/constants/icons";
import { ALERT_LEVELS, type AlertLevel } from "@/domain/alerts/levels";
import type { RadioState } from "@/domain/bluetooth/gatt";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { usePreferences } from "@/hooks/usePreferences";
import { useServices } from "@/hooks/useServices";
import { selectHasBackgroundSensor } from "@/store/alerts/startWatchMode";
import { selectNotificationPermission } from "@/store/device/deviceSlice";
import {
  requestNotificationPermission,
  setWatchMode,
} from "@/store/device/deviceThunks";
import { selectRadioState } from "@/store/radio/radioSlice";
import type { ScreenProps } from "../navigation/routes";

const ALARM_DESCRIPTIONS: Record<AlertLevel, string> = {
  warning: "Two notes, once a minute.",
  critical: "Three beeps, until acknowledged.",
  emergency: "A fast siren, until acknowledged.",
};

const RADIO_DESCRIPTIONS: Record<RadioState, string> = {
  unknown: "Not needed until you pair a sensor.",
  ready: "On and allowed.",
  off: "Switched off. Paired sensors cannot reach this phone.",
  denied: "Not allowed. Paired sensors cannot reach this phone.",
  unsupported: "This phone has none.",
};

export function AlarmCheckScreen({ navigation }: ScreenProps<"AlarmCheck">) {
  const dispatch = useAppDispatch();
  const { sound, haptics, device, radio, push } = useServices();
  const { openExactAlarmSettings } = device;
  const { isWatchModeOn, isAlertSoundOn } = usePreferences();
  const permission = useAppSelector(selectNotificationPermission);
  const radioState = useAppSelector(selectRadioState);
  const hasBackgroundSensor = useAppSelector(selectHasBackgroundSensor);
  const { run: runTask } = useAction((task: () => Promise<unknown>) => task(), {
    showsErrorAsToast: true,
  });
  const canNotify = permission === "granted";
  const isRadioBlocked = radioState === "off" || radioState === "denied";

  // A real alarm that this stops resumes within seconds.
  function playAlarm(level: AlertLevel) {
    sound.stopAll();
    sound.playOnce(level);
    haptics.playPattern(level);
  }

  const allowNotifications = () =>
    runTask(
      permission === "denied"
        ? device.openAppSettings
        : () => dispatch(requestNotificationPermission()),
    );

  return (
    <Screen caption="Before the shift" title="Alarm check">
      <ScrollBody>
        <Section>
          <SwitchRow
            icon="binoculars"
            title="Watch mode"
            subtitle={
              hasBackgroundSensor
                ? "Keeps your sensor streaming in a pocket, and tells you if monitoring stops."
                : "Keeps the screen on for the crew's alerts, and tells you when the server is lost."
            }
            isOn={isWatchModeOn}
            onChange={(isOn) => runTask(() => dispatch(setWatchMode(isOn)))}
          />
        </Section>
        <Section title="This phone">
          <ListRow
            icon={isAlertSoundOn ? "volume-high" : "volume-off"}
            tone={isAlertSoundOn ? "live" : "warning"}
            title="Alert sound"
            subtitle={isAlertSoundOn ? "On." : "Off. Only emergencies sound."}
            onPress={
              isAlertSoundOn ? undefined : () => navigation.navigate("Settings")
            }
          />
          <ListRow
            icon="bell-outline"
            tone={canNotify ? "live" : "warning"}
            title="Notifications"
            subtitle={
              canNotify
                ? "Allowed."
                : "Not allowed. Alarms are sure to sound only while Flankvane is on screen."
            }
            onPress={canNotify ? undefined : allowNotifications}
          />
          {openExactAlarmSettings && (
            <ListRow
              icon="alarm"
              title="Alarms & reminders"
              subtitle="Check that it is allowed, or “Monitoring has stopped” and repeats of an alarm can come late."
              onPress={() => runTask(openExactAlarmSettings)}
            />
          )}
          <ListRow
            icon="bluetooth"
            tone={isRadioBlocked ? "warning" : "live"}
            title="Bluetooth"
            subtitle={RADIO_DESCRIPTIONS[radioState]}
            onPress={
              isRadioBlocked ? () => runTask(radio.openSettings) : undefined
            }
          />
          <ConnectionRow />
        </Section>
        <Section title="Play each alarm">
          {ALERT_LEVELS.map((level) => (
            <ListRow
              key={level}
              icon={LEVEL_ICONS[level]}
              tone={level}
              title={capitalize(level)}
              subtitle={ALARM_DESCRIPTIONS[level]}
              trailing={<Icon name="play-circle-outline" size={28} />}
              onPress={() => playAlarm(level)}
            />
          ))}
          <Text variant="detail" color="muted">
            Too quiet? Turn up both the media volume and the alarm or ringer
            volume.
          </Text>
        </Section>
        <Section title="What can reach you">
          <ListRow
            icon="cellphone"
            title="On screen"
            subtitle="Your own sensor's alarms always. The crew's alerts while you have a signal."
          />
          <ListRow
            icon="cellphone-lock"
            tone="warning"
            title="Locked, in watch mode"
            subtitle="Alarms from a connected sensor. An iPhone on silent only vibrates. Do not count on the crew's alerts."
          />
          <ListRow
            icon="cellphone-off"
            tone="critical"
            title="Closed"
            subtitle={
              push
                ? "Pushed alerts only, while you have a signal. Your own sensor is not watched."
                : "Nothing. Cloud alerts do not wake a closed app."
            }
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
