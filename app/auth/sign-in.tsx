import { useWatch } from "react-hook-form";
import { EMAIL_FIELD_PROPS } from "@/components/account/emailFieldProps";
import { FooterLink } from "@/components/account/FooterLink";
import { BrandScreen } from "@/components/layout/BrandScreen";
import { Button } from "@/components/ui/Button";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { FormField } from "@/components/ui/FormField";
import { Notice } from "@/components/ui/Notice";
import { PasswordField } from "@/components/ui/PasswordField";
import { signInFormSchema } from "@/domain/accounts/account";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { selectSession } from "@/store/session/sessionSlice";
import { signIn } from "@/store/session/sessionThunks";
import type { ScreenProps } from "../navigation/routes";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const dispatch = useAppDispatch();
  const { wasSignedOutByServer } = useAppSelector(selectSession);
  const { control, submit, isBusy, error } = useSchemaForm(
    signInFormSchema,
    { email: "", password: "" },
    (credentials) => dispatch(signIn(credentials)),
  );
  const email = useWatch({ control, name: "email" });

  return (
    <BrandScreen
      title="Sign in"
      subtitle="Your crew's map, weather and alarms."
      footer={
        <FooterLink
          prompt="New here?"
          label="Create an account"
          onPress={() => navigation.navigate("SignUp", { email })}
        />
      }
    >
      {wasSignedOutByServer && (
        <Notice
          tone="warning"
          icon="alert"
          message="You were signed out, and alarms have stopped. Any unsent work is kept for when you sign in."
        />
      )}
      <FormField control={control} name="email" {...EMAIL_FIELD_PROPS} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        appearance="underlined"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label="Forgot password?"
        variant="text"
        onPress={() => navigation.navigate("ResetPassword", { email })}
        className="-my-3 -mr-3 self-end"
      />
      <ErrorMessage message={error} />
      <Button label="Sign in" onPress={submit} isBusy={isBusy} />
    </BrandScreen>
  );
}
