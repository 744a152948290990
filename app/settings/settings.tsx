import { SignOutButton } from "@/components/account/SignOutButton";
import { Screen } from "@/components/layout/Screen";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { NameSheet } from "@/components/ui/NameSheet";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";
import type { UnitSystem } from "@/domain/units/units";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { usePreferences } from "@/hooks/usePreferences";
import { useSheet } from "@/hooks/useSheet";
import { selectProfile } from "@/store/org/orgSelectors";
import { selectSession } from "@/store/session/sessionSlice";
import { updateProfile } from "@/store/session/sessionThunks";
import type { ScreenProps } from "../navigation/routes";

const UNIT_CHOICES = [
  { value: "imperial", label: "Imperial: mph, °F" },
  { value: "metric", label: "Metric: m/s, °C" },
] as const;
const THEME_CHOICES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const dispatch = useAppDispatch();
  const { openSheet } = useSheet();
  const { account } = useAppSelector(selectSession);
  const { displayName, units } = useAppSelector(selectProfile);
  const { theme, isAlertSoundOn, updatePreferences } = usePreferences();
  const setUnits = useAction(
    (chosenUnits: UnitSystem) =>
      dispatch(updateProfile({ units: chosenUnits })),
    { showsErrorAsToast: true },
  );
  const openRename = () =>
    openSheet(
      <NameSheet
        title="Your display name"
        initialName={displayName}
        onSubmit={(name) => dispatch(updateProfile({ displayName: name }))}
      />,
    );

  return (
    <Screen caption="You and this phone" title="Settings">
      <ScrollBody>
        <Section>
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={account?.email}
            trailing={<Icon name="pencil-outline" color="muted" />}
            onPress={openRename}
          />
        </Section>
        <Section>
          <SwitchRow
            icon={isAlertSoundOn ? "volume-high" : "volume-off"}
            title="Alert sound"
            subtitle="Emergencies sound even when this is off."
            isOn={isAlertSoundOn}
            onChange={(isOn) => updatePreferences({ isAlertSoundOn: isOn })}
          />
          <ChipGroup
            label="Units"
            choices={UNIT_CHOICES}
            value={units}
            onChange={setUnits.run}
          />
          <ChipGroup
            label="Theme"
            choices={THEME_CHOICES}
            value={theme}
            onChange={(chosenTheme) =>
              updatePreferences({ theme: chosenTheme })
            }
          />
        </Section>
        <Section>
          <ListRow
            icon="shield-lock-outline"
            title="Privacy"
            subtitle="What leaves this phone, and who sees it."
            onPress={() => navigation.navigate("Privacy")}
          />
        </Section>
        <SignOutButton />
        <Button
          label="Delete account"
          variant="text"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </ScrollBody>
    </Screen>
  );
}
