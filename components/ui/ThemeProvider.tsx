import { mapKeys, mapValues } from "es-toolkit";
import { vars } from "nativewind";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { PALETTES, type ColorScheme } from "@/constants/theme";
import { PaletteContext } from "@/hooks/usePalette";

const THEME_VARIABLES = mapValues(PALETTES, (palette) =>
  vars(mapKeys(palette, (_color, name) => `--${name}`)),
);

export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <PaletteContext value={PALETTES[scheme]}>
      <View className="flex-1" style={THEME_VARIABLES[scheme]}>
        {children}
      </View>
    </PaletteContext>
  );
}
