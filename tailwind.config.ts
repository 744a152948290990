import { kebabCase, mapValues } from "es-toolkit";
import type { Config } from "tailwindcss";
import { FONT_FAMILIES, PALETTES } from "./constants/theme";

export default {
  content: {
    relative: true,
    files: ["./{app,components}/**/*.tsx", "./dev/simulator/**/*.tsx"],
  },
  darkMode: "class",
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's type declaration is empty.
  presets: [require("nativewind/preset") as Config],
  // Each weight of a bundled font is a family of its own.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
    // ThemeProvider sets these variables from the palette in use.
    colors: {
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map((name) => [
          kebabCase(name),
          `var(--${name})`,
        ]),
      ),
      transparent: "transparent",
      black: "#000000",
      // Tailwind's base styles give placeholders this colour.
      gray: { 400: "var(--muted)" },
    },
    extend: {
      borderRadius: { field: "8px", button: "10px", card: "12px" },
      maxWidth: { column: "640px" },
    },
  },
} satisfies Config;
