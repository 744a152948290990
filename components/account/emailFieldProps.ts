import type { TextFieldProps } from "../ui/TextField";

export const EMAIL_FIELD_PROPS = {
  label: "E-mail",
  appearance: "underlined",
  inputMode: "email",
  autoComplete: "email",
  autoCapitalize: "none",
  autoCorrect: false,
} satisfies TextFieldProps;
