import { clsx } from "clsx";
import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { usePalette } from "@/hooks/usePalette";
import { Text } from "./Text";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** A unit, or a control, at the end of the field. */
  suffix?: ReactNode;
  hint?: string;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  appearance?: "boxed" | "underlined";
}

export function TextField({
  label,
  suffix,
  hint,
  error,
  isInvalid = error !== undefined,
  appearance = "boxed",
  className,
  onBlur,
  ...props
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const isBoxed = appearance === "boxed";
  const isAccented = isInvalid || (isFocused && !isBoxed);
  const restingBorder = isFocused ? "border-live" : "border-line";

  return (
    <View className={clsx("gap-1.5", className)}>
      <Text
        variant="caption"
        color={isAccented ? "accent" : "muted"}
        numberOfLines={1}
      >
        {label}
      </Text>
      <View
        className={clsx(
          "flex-row items-center gap-1",
          isBoxed
            ? "rounded-field border-[1.5px] bg-page px-2.5"
            : "border-b-[1.5px]",
          isAccented ? "border-accent" : restingBorder,
        )}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={1.4}
          placeholderTextColor={palette.muted}
          textAlignVertical={props.multiline ? "top" : "center"}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            "min-w-0 flex-1 px-0 font-medium text-[16px] text-text outline-none",
            props.multiline ? "min-h-24 py-3" : "min-h-12",
          )}
          {...props}
        />
        {typeof suffix === "string" ? (
          <Text variant="small" color="muted">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
      {error ? (
        <Text role="alert" variant="detail" color="accent">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
