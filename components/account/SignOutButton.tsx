import { formatCount, formatList } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { useSheet } from "@/hooks/useSheet";
import { useSignOut } from "@/hooks/useSyncStatus";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

function SignOutSheet() {
  const { pendingCount, backlogCount, hasDraft, sendUnsentWork, signOut } =
    useSignOut();
  const finish = useAction(signOut, { showsErrorAsToast: true });
  const send = useAction(() => sendUnsentWork().then(() => signOut("keep")));
  const unsentWork = [
    pendingCount > 0 && formatCount(pendingCount, "change"),
    backlogCount > 0 && formatCount(backlogCount, "sensor reading"),
    hasDraft && "an unfinished draft",
  ].filter((item) => item !== false);

  if (unsentWork.length === 0) {
    return (
      <Sheet
        title="Sign out?"
        action={{
          label: "Sign out",
          onPress: () => finish.run("keep"),
          isBusy: finish.isBusy || send.isBusy,
        }}
      >
        <Text color="muted">
          This phone will stop sounding alarms, and you need a signal to sign in
          again.
        </Text>
      </Sheet>
    );
  }
  return (
    <Sheet title="You have unsent work" error={send.error}>
      <Text color="muted">
        This phone still holds {formatList(unsentWork)}. Nobody else who signs
        in here can see them.
      </Text>
      <Button
        label="Send it, then sign out"
        icon="cloud-upload-outline"
        onPress={send.run}
        isBusy={send.isBusy}
      />
      <Button
        label="Keep it for my next sign-in"
        variant="secondary"
        onPress={() => finish.run("keep")}
      />
      <Button
        label="Discard it and sign out"
        variant="text"
        onPress={() => finish.run("discard")}
      />
    </Sheet>
  );
}

export function SignOutButton() {
  const { openSheet } = useSheet();
  return (
    <Button
      label="Sign out"
      icon="logout"
      variant="secondary"
      onPress={() => openSheet(<SignOutSheet />)}
    />
  );
}
