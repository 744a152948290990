import { capitalize } from "es-toolkit";
import { useState, useSyncExternalStore } from "react";
import { View } from "react-native";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { Section } from "@/components/ui/Section";
import { getUserMessage } from "@/domain/errors";
import type { AppStore } from "@/store/createAppStore";
import { selectUserId } from "@/store/session/sessionSlice";
import { signIn, signOut } from "@/store/session/sessionThunks";
import { DEV_LOGINS, DEV_PASSWORD, getDevEmail } from "../logins";

const LOGIN_CHOICES = Object.keys(DEV_LOGINS).map((id) => ({
  value: id,
  label: capitalize(id),
}));

export function LoginPanel({
  store,
  onSignedIn,
}: {
  store: AppStore;
  onSignedIn: () => void;
}) {
  const userId = useSyncExternalStore(
    (listener) => store.subscribe(listener),
    () => selectUserId(store.getState()),
  );
  const [error, setError] = useState<string>();

  async function switchUser(loginId: string) {
    setError(undefined);
    if (userId) await store.dispatch(signOut("keep"));
    await store.dispatch(
      signIn({ email: getDevEmail(loginId), password: DEV_PASSWORD }),
    );
    onSignedIn();
  }

  return (
    <Section title="People">
      <View className="gap-2">
        <ChipGroup
          label="Sign in as"
          choices={LOGIN_CHOICES}
          value={userId}
          onChange={(loginId) =>
            void switchUser(loginId).catch((cause: unknown) =>
              setError(getUserMessage(cause)),
            )
          }
        />
        <ErrorMessage message={error} />
      </View>
    </Section>
  );
}
