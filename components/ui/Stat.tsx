import { clsx } from "clsx";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import {
  formatValue,
  UNKNOWN_VALUE_TEXT,
  type Unit,
} from "@/domain/units/units";
import { Text } from "./Text";

interface StatProps extends PropsWithChildren {
  label: string;
  /** In stored units. */
  value: number | undefined;
  unit?: Unit;
  /** The true value may be higher than the sensor can report. */
  isAtLimit?: boolean;
  isMuted?: boolean;
  variant?: "value" | "hero";
  className?: string;
}

/** A caption over a value. An unknown value is a dash. */
export function Stat({
  label,
  value,
  unit,
  isAtLimit,
  isMuted,
  variant = "value",
  className,
  children,
}: StatProps) {
  const text = unit
    ? formatValue(value, unit)
    : String(value ?? UNKNOWN_VALUE_TEXT);
  const suffix =
    value === undefined
      ? ""
      : [unit?.symbol, isAtLimit && "or more"].filter(Boolean).join(" ");
  return (
    <View className={clsx("items-start gap-1", className)}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${value === undefined ? "unknown" : `${text} ${suffix}`.trim()}`}
        className="max-w-full"
      >
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-0.5">
          <Text
            variant={variant}
            color={isMuted || value === undefined ? "muted" : "text"}
          >
            {text}
          </Text>
          <Text variant="small" color="muted">
            {suffix}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
