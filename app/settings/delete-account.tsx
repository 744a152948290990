import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { PasswordField } from "@/components/ui/PasswordField";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SubmitBar } from "@/components/ui/SubmitBar";
import { passwordFormSchema } from "@/domain/accounts/account";
import { classifyDeparture, LAST_ADMIN_MESSAGE } from "@/domain/orgs/org";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import {
  selectActiveMembers,
  selectMembership,
} from "@/store/org/orgSelectors";
import { deleteAccount } from "@/store/session/sessionThunks";
import type { ScreenProps } from "../navigation/routes";

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<"DeleteAccount">) {
  const dispatch = useAppDispatch();
  const membership = useAppSelector(selectMembership);
  const members = useAppSelector(selectActiveMembers);
  const departure =
    membership?.status === "active"
      ? classifyDeparture(membership, members)
      : undefined;
  // This screen closes part-way through, so a late failure needs a toast.
  const { control, submit, isBusy, error } = useSchemaForm(
    passwordFormSchema,
    { password: "" },
    ({ password }) => dispatch(deleteAccount(password)),
    {
      successMessage: "Account deleted",
      showsErrorAsToast: true,
    },
  );

  return (
    <Screen caption="This cannot be undone" title="Delete account">
      <ScrollBody>
        <Section title="What will happen">
          <ListRow
            icon="account-remove-outline"
            tone="accent"
            title="Your account is deleted"
            subtitle="With your e-mail and your name."
          />
          {departure === "soleMember" && (
            <ListRow
              icon="map-marker-remove-outline"
              tone="accent"
              title={`${membership?.orgName} is deleted`}
              subtitle="You are its only member. Its drawings, sensors, history and public links go too."
            />
          )}
          {departure === "ordinary" && (
            <ListRow
              icon="draw"
              title="Your drawings and readings stay"
              subtitle="The crew keeps them, without your name."
            />
          )}
          {departure === "lastAdmin" && (
            <ListRow
              icon="shield-account-outline"
              tone="warning"
              title="Hand over first"
              subtitle="You are the only admin."
              onPress={() => navigation.navigate("OrgSettings")}
            />
          )}
          <ListRow
            icon="cellphone-remove"
            tone="accent"
            title="Flankvane's data leaves this phone"
            subtitle="Offline areas and anything unsent are wiped."
          />
        </Section>
        <Card>
          <PasswordField
            control={control}
            name="password"
            label="Your password"
            autoComplete="current-password"
          />
        </Card>
      </ScrollBody>
      <SubmitBar
        label="Delete my account"
        variant="danger"
        blockedReason={
          departure === "lastAdmin" ? LAST_ADMIN_MESSAGE : undefined
        }
        error={error}
        isBusy={isBusy}
        onPress={submit}
      />
    </Screen>
  );
}
