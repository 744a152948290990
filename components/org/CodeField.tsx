import { clsx } from "clsx";
import { range } from "es-toolkit";
import { useState } from "react";
import { useController, type Control } from "react-hook-form";
import { TextInput, View } from "react-native";
import { normalizeOrgCode, ORG_CODE_LENGTH } from "@/domain/orgs/orgCode";
import { ErrorMessage } from "../ui/ErrorMessage";
import { Text } from "../ui/Text";

/** A cell for each character, over one invisible input that takes typing and pasting. */
export function CodeField({
  label,
  control,
  onSubmit,
}: {
  label: string;
  control: Control<{ code: string }>;
  onSubmit: () => void;
}) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: "code" });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <View>
        <View aria-hidden className="flex-row gap-1">
          {range(ORG_CODE_LENGTH).map((index) => (
            <View
              key={index}
              className={clsx(
                "h-14 flex-1 items-center justify-center rounded-field border-[1.5px] bg-page",
                isFocused && index === value.length
                  ? "border-live"
                  : "border-line",
                index === ORG_CODE_LENGTH / 2 && "ml-2",
              )}
            >
              <Text variant="title" allowFontScaling={false}>
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        {/* iOS ignores touches on a fully transparent view. */}
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) =>
            onChange(normalizeOrgCode(text).slice(0, ORG_CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onSubmitEditing={onSubmit}
          autoCapitalize="characters"
          autoCorrect={false}
          caretHidden
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <ErrorMessage message={fieldState.error?.message} />
    </View>
  );
}
