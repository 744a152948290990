import {
  ALERT_COLORS,
  RISK_COLORS,
  type ColorPair,
  type Palette,
} from "./theme";

const FIXED_TONES = { ...ALERT_COLORS, ...RISK_COLORS };

/** A named pair of fill and text colours. */
export type Tone = "neutral" | "live" | "accent" | keyof typeof FIXED_TONES;

export function getToneColors(tone: Tone, palette: Palette): ColorPair {
  switch (tone) {
    case "neutral":
      return { background: palette.line, foreground: palette.text };
    case "live":
      return { background: palette.liveTint, foreground: palette.live };
    case "accent":
      return { background: palette.accentTint, foreground: palette.accent };
    default:
      return FIXED_TONES[tone];
  }
}

export const SHADOWS = {
  card: { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.08)" },
  floating: { boxShadow: "0 2px 10px rgba(0, 0, 0, 0.22)" },
  bottomBar: { boxShadow: "0 -2px 12px rgba(0, 0, 0, 0.07)" },
};
