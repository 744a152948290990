import { EMAIL_FIELD_PROPS } from "@/components/account/emailFieldProps";
import { FooterLink } from "@/components/account/FooterLink";
import { BrandScreen } from "@/components/layout/BrandScreen";
import { Button } from "@/components/ui/Button";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { FormField } from "@/components/ui/FormField";
import { PasswordField } from "@/components/ui/PasswordField";
import {
  MIN_PASSWORD_LENGTH,
  signUpFormSchema,
} from "@/domain/accounts/account";
import { useAppDispatch } from "@/hooks/useAppStore";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { signUp } from "@/store/session/sessionThunks";
import type { ScreenProps } from "../navigation/routes";

export function SignUpScreen({ navigation, route }: ScreenProps<"SignUp">) {
  const dispatch = useAppDispatch();
  const { control, submit, isBusy, error } = useSchemaForm(
    signUpFormSchema,
    { displayName: "", email: route.params.email, password: "" },
    (form) => dispatch(signUp(form)),
  );

  return (
    <BrandScreen
      title="Create an account"
      subtitle="Next you join your crew, or start your own."
      footer={
        <FooterLink
          prompt="Have an account?"
          label="Sign in"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        hint="As your crew knows you."
        appearance="underlined"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField control={control} name="email" {...EMAIL_FIELD_PROPS} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        appearance="underlined"
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <ErrorMessage message={error} />
      <Button label="Create account" onPress={submit} isBusy={isBusy} />
    </BrandScreen>
  );
}
