import { View } from "react-native";
import { ChipGroup, type Choice } from "@/components/ui/ChipGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { joinDetails } from "@/domain/text";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import {
  updateSimulator,
  useSimulatorState,
  type SimulatorState,
} from "./simulatorState";

const CHOICES: {
  [Key in "signal" | "radioState" | "location" | "clockSkewMs"]: Choice<
    SimulatorState[Key]
  >[];
} = {
  signal: [
    { value: "online", label: "Good" },
    { value: "offline", label: "Cut" },
    { value: "deadLink", label: "Bars, no answer" },
  ],
  radioState: [
    { value: "ready", label: "On" },
    { value: "off", label: "Off" },
    { value: "denied", label: "Denied" },
  ],
  location: [
    { value: "granted", label: "On" },
    { value: "denied", label: "Denied" },
    { value: "noFix", label: "No fix" },
  ],
  clockSkewMs: [
    { value: 0, label: "Right" },
    { value: 6 * MINUTE_MS, label: "+6 min" },
    { value: HOUR_MS, label: "+1 h" },
    { value: -HOUR_MS, label: "−1 h" },
  ],
};

export function PhonePanel() {
  const state = useSimulatorState();
  return (
    <Section title="This phone">
      <View className="gap-3">
        <ChipGroup
          label="Signal"
          choices={CHOICES.signal}
          value={state.signal}
          onChange={(signal) => updateSimulator({ signal })}
        />
        <ChipGroup
          label="Bluetooth"
          choices={CHOICES.radioState}
          value={state.radioState}
          onChange={(radioState) => updateSimulator({ radioState })}
        />
        <ChipGroup
          label="GPS"
          choices={CHOICES.location}
          value={state.location}
          onChange={(location) => updateSimulator({ location })}
        />
        <ChipGroup
          label="Clock"
          choices={CHOICES.clockSkewMs}
          value={state.clockSkewMs}
          onChange={(clockSkewMs) => updateSimulator({ clockSkewMs })}
        />
      </View>
      <View>
        <SwitchRow
          title="In range of the sensors"
          isOn={state.isInRange}
          onChange={(isInRange) => updateSimulator({ isInRange })}
        />
        <SwitchRow
          title="Notifications allowed"
          isOn={state.areNotificationsAllowed}
          onChange={(areNotificationsAllowed) =>
            updateSimulator({ areNotificationsAllowed })
          }
        />
        <SwitchRow
          title="Locked, with timers stopped"
          isOn={state.isLocked}
          onChange={(isLocked) => updateSimulator({ isLocked })}
        />
      </View>
    </Section>
  );
}

export function TrayPanel() {
  const { tray, lastHaptic, isScreenAwake, isServiceRunning } =
    useSimulatorState();
  const systemStatus = joinDetails(
    isServiceRunning && "Watch service running",
    isScreenAwake && "Screen kept on",
    lastHaptic && `Last vibration: ${lastHaptic}`,
  );
  return (
    <Section title="Notification tray">
      {tray.map(({ id, title, body, onPress }) => (
        <ListRow
          key={id}
          icon="bell-ring-outline"
          title={title}
          subtitle={body}
          onPress={onPress}
        />
      ))}
      <Text variant="small" color="muted">
        {systemStatus || "Notifications and pushes appear here."}
      </Text>
    </Section>
  );
}
