import { CodeField } from "@/components/org/CodeField";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { FormField } from "@/components/ui/FormField";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { orgCodeFormSchema } from "@/domain/orgs/orgCode";
import { nameFormSchema } from "@/domain/schemas";
import { useAppSelector } from "@/hooks/useAppStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import { selectProfile } from "@/store/org/orgSelectors";

export function JoinOrg({
  formerOrgName,
}: {
  formerOrgName: string | undefined;
}) {
  const { api } = useServices();
  const { displayName } = useAppSelector(selectProfile);
  const join = useSchemaForm(orgCodeFormSchema, { code: "" }, ({ code }) =>
    api.call("joinOrg", { code, displayName }),
  );
  const create = useSchemaForm(nameFormSchema, { name: "" }, ({ name }) =>
    api.call("createOrg", { name, displayName }),
  );

  return (
    <>
      {formerOrgName !== undefined && (
        <Notice
          tone="accent"
          message={`An admin of ${formerOrgName} declined your request or removed you. Its alarms do not reach this phone.`}
        />
      )}
      <Card>
        <ListRow
          icon="account-group-outline"
          title="Join an organisation"
          subtitle="Ask anyone on your crew for the code."
        />
        <CodeField
          label="Invite code"
          control={join.control}
          onSubmit={join.submit}
        />
        <ErrorMessage message={join.error} />
        <Button
          label="Ask to join"
          onPress={join.submit}
          isBusy={join.isBusy}
        />
      </Card>
      <Card>
        <ListRow
          icon="plus"
          title="Or start your own"
          subtitle="For a crew, an agency, a ranch or a home."
        />
        <FormField
          control={create.control}
          name="name"
          label="Organisation name"
          autoCapitalize="words"
          onSubmitEditing={create.submit}
        />
        <ErrorMessage message={create.error} />
        <Button
          label="Create organisation"
          variant="secondary"
          onPress={create.submit}
          isBusy={create.isBusy}
        />
      </Card>
    </>
  );
}
