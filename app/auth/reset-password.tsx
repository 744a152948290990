import { useState } from "react";
import { EMAIL_FIELD_PROPS } from "@/components/account/emailFieldProps";
import { FooterLink } from "@/components/account/FooterLink";
import { BrandScreen } from "@/components/layout/BrandScreen";
import { Button } from "@/components/ui/Button";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { resetFormSchema } from "@/domain/accounts/account";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { useServices } from "@/hooks/useServices";
import type { ScreenProps } from "../navigation/routes";

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<"ResetPassword">) {
  const { accounts } = useServices();
  const [sentTo, setSentTo] = useState<string>();
  const { control, submit, isBusy, error } = useSchemaForm(
    resetFormSchema,
    route.params,
    ({ email }) =>
      accounts.sendPasswordReset(email).then(() => setSentTo(email)),
  );

  return (
    <BrandScreen
      title="Reset password"
      subtitle="We send you a link to choose a new one."
      footer={
        <FooterLink
          prompt="Remember it?"
          label="Sign in"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <FormField
        control={control}
        name="email"
        {...EMAIL_FIELD_PROPS}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {sentTo !== undefined && (
        <Notice
          icon="email-check-outline"
          message={`If ${sentTo} has an account, the link is on its way.`}
        />
      )}
      <ErrorMessage message={error} />
      <Button label="Send reset link" onPress={submit} isBusy={isBusy} />
    </BrandScreen>
  );
}
