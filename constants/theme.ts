// The one source of design tokens, for NativeWind, navigation, the map and the public page.

const LIGHT_PALETTE = {
  chrome: "#12282E",
  onChrome: "#FFFFFF",
  onChromeMuted: "#A9BCC0",
  chromeAccent: "#FF9A6B",
  chromeLive: "#5CCFD8",
  chromeRaised: "#2C4045",
  page: "#F3F5F6",
  card: "#FFFFFF",
  line: "#DCE2E4",
  text: "#15211F",
  muted: "#55636A",
  accent: "#B93C0B",
  accentTint: "#FCEEE8",
  onAccent: "#FFFFFF",
  live: "#0B6F79",
  liveTint: "#E2F3F4",
  primary: "#12282E",
  onPrimary: "#FFFFFF",
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = "light" | "dark";

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    ...LIGHT_PALETTE,
    chrome: "#0A171B",
    chromeRaised: "#233236",
    page: "#0F2126",
    card: "#183138",
    line: "#2A464D",
    text: "#F1F5F5",
    muted: "#A9BCC0",
    accent: "#FF9A6B",
    accentTint: "#3D2A22",
    onAccent: "#2A1005",
    live: "#5CCFD8",
    liveTint: "#14434A",
    primary: "#FF9A6B",
    onPrimary: "#2A1005",
  },
};

export interface ColorPair {
  background: string;
  foreground: string;
}

export const ALERT_COLORS = {
  warning: { background: "#FFC933", foreground: "#2B2100" },
  critical: { background: "#C2410C", foreground: "#FFFFFF" },
  emergency: { background: "#A30D22", foreground: "#FFFFFF" },
} satisfies Record<string, ColorPair>;

export const RISK_COLORS = {
  low: { background: "#2E9E4F", foreground: LIGHT_PALETTE.text },
  moderate: { background: "#F2C200", foreground: LIGHT_PALETTE.text },
  high: { background: "#F07C00", foreground: LIGHT_PALETTE.text },
  extreme: { background: "#D01C1C", foreground: "#FFFFFF" },
} satisfies Record<string, ColorPair>;

/** The map is light in both themes, because NWCG's symbols assume paper. */
export const MAP_COLORS = {
  foreground: LIGHT_PALETTE.text,
  outline: "#FFFFFF",
  background: "#E9E9DF",
  sensor: LIGHT_PALETTE.chrome,
  inactive: "#6F7F85",
  observation: LIGHT_PALETTE.live,
  planned: "#FF00C5",
  safe: "#2E8A00",
  fire: "#E60000",
  fireLabel: ALERT_COLORS.emergency.background,
  hotspot: "#FF5A1F",
  smoke: "#5B5470",
  water: "#0B63C5",
  aviation: "#7A2BB5",
  redFlag: "#C2185B",
  watch: "#A86A00",
};

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const MOTION_DURATION_MS = 260;
