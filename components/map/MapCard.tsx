import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { SHADOWS } from "@/constants/tones";

/** A card that floats at the bottom of the map, clear of its attribution. */
export function MapCard({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 items-center justify-end px-3 pb-9 pt-36"
    >
      <View
        role="region"
        aria-label={label}
        className="max-h-[420px] w-full max-w-md shrink rounded-card bg-card"
        style={SHADOWS.floating}
      >
        <ScrollView contentContainerClassName="gap-3 p-4">
          {children}
        </ScrollView>
      </View>
    </View>
  );
}
