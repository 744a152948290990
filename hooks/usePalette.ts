import { createContext, use } from "react";
import { PALETTES, type ColorPair, type Palette } from "@/constants/theme";
import { getToneColors, type Tone } from "@/constants/tones";

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}

export function useToneColors(tone: Tone): ColorPair {
  return getToneColors(tone, usePalette());
}
