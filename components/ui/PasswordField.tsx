import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { FormField, type FormFieldProps } from "./FormField";
import { IconButton } from "./IconButton";

export function PasswordField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      suffix={
        <IconButton
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide characters" : "Show characters"}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
