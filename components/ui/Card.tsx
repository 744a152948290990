import { clsx } from "clsx";
import { View, type ViewProps } from "react-native";
import { SHADOWS } from "@/constants/tones";

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx("gap-3 rounded-card bg-card p-4", className)}
      style={SHADOWS.card}
      {...props}
    />
  );
}
