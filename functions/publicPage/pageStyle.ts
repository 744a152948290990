import {
  ALERT_COLORS,
  PALETTES,
  RISK_COLORS,
  type Palette,
} from "@/constants/theme";

const formatVariables = (palette: Palette) =>
  Object.entries(palette)
    .map(([name, color]) => `--${name}:${color}`)
    .join(";");

const RISK_RULES = Object.entries(RISK_COLORS)
  .map(
    ([level, { background, foreground }]) =>
      `.${level} { background: ${background}; color: ${foreground} }`,
  )
  .join("\n");

export const PAGE_STYLE = `
:root { color-scheme: light dark; ${formatVariables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatVariables(PALETTES.dark)} } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--text); font: 16px/1.45 Inter, system-ui, sans-serif; font-variant-numeric: tabular-nums }
header { background: var(--chrome); color: var(--onChrome) }
header .caption, header small { color: var(--onChromeMuted) }
.column { max-width: 640px; margin: auto; padding: 16px; display: grid; gap: 12px }
header .column { gap: 4px; padding: 24px 20px }
h1 { font-size: 28px; line-height: 1.2; overflow-wrap: anywhere }
h2 { font-size: 19px }
small { display: block; color: var(--muted); font-size: 14px; font-weight: 400 }
.caption { color: var(--muted); font-size: 11px; font-weight: 600; letter-spacing: .08em; text-transform: uppercase }
.card { background: var(--card); border-radius: 12px; padding: 16px; box-shadow: 0 1px 3px #00000014 }
${RISK_RULES}
dl { display: grid; grid-template-columns: 1fr 1fr; gap: 16px }
dd { font-size: min(24px, 6vw); font-weight: 700; line-height: 1.3 }
.notice { display: none; background: ${ALERT_COLORS.warning.background}; color: ${ALERT_COLORS.warning.foreground} }
.stale .notice { display: block }
.stale .current { display: none }
.stale dd { color: var(--muted) }
svg { display: block; width: 100%; margin-top: 8px; font-size: 11px; fill: var(--muted) }
.grid { stroke: var(--line) }
.area { fill: var(--liveTint) }
.trace { fill: none; stroke: var(--live); stroke-width: 1.5; stroke-linejoin: round; stroke-linecap: round }
`;
