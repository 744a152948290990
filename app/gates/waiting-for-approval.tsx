import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { useAction } from "@/hooks/useAction";
import { useAppSelector } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { selectOrgName } from "@/store/org/orgSelectors";

export function WaitingForApproval() {
  const { api } = useServices();
  const orgName = useAppSelector(selectOrgName);
  const cancel = useAction(() => api.call("leaveOrg", {}));
  return (
    <>
      <EmptyState
        icon="account-clock-outline"
        title={`You asked to join ${orgName}`}
        message="An admin has to approve you. The map opens here by itself when they do."
      />
      <ErrorMessage message={cancel.error} />
      <Button
        label="Cancel request"
        icon="close"
        variant="secondary"
        onPress={cancel.run}
        isBusy={cancel.isBusy}
      />
    </>
  );
}
