export const FEATURE_KINDS = ["line", "zone", "vector", "marker"] as const;
export type FeatureKind = (typeof FEATURE_KINDS)[number];

const MARKER_CATEGORIES = [
  "dropPoint",
  "helispot",
  "waterSource",
  "lookout",
  "hazard",
  "spotFire",
] as const;

export const FEATURE_CATEGORIES = [
  "fireline",
  "dozerGuard",
  "escapeRoute",
  "safetyZone",
  "smokePlume",
  "other",
  ...MARKER_CATEGORIES,
] as const;
export type FeatureCategory = (typeof FEATURE_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<FeatureCategory, string> = {
  fireline: "Fireline",
  dozerGuard: "Dozer guard",
  escapeRoute: "Escape route",
  safetyZone: "Safety zone",
  smokePlume: "Smoke plume",
  other: "Other",
  dropPoint: "Drop point",
  helispot: "Helispot",
  waterSource: "Water source",
  lookout: "Lookout",
  hazard: "Hazard",
  spotFire: "Spot fire",
};

/** The first of each list is the default. */
export const CATEGORIES_BY_KIND: Record<
  FeatureKind,
  [FeatureCategory, ...FeatureCategory[]]
> = {
  line: ["fireline", "dozerGuard", "escapeRoute", "other"],
  zone: ["safetyZone", "smokePlume", "other"],
  vector: ["smokePlume", "escapeRoute", "other"],
  marker: [...MARKER_CATEGORIES, "other"],
};

/** Only constructed line is either planned or completed. */
export function canBePlanned(category: FeatureCategory): boolean {
  return category === "fireline" || category === "dozerGuard";
}

interface FeatureStyle {
  kind: FeatureKind;
  category: FeatureCategory;
  isPlanned: boolean;
}

/** The name of the map image that draws it. */
export function getSymbolName({
  kind,
  category,
  isPlanned,
}: FeatureStyle): string {
  return kind === "marker"
    ? `marker-${category}`
    : `line-${category}${isPlanned && canBePlanned(category) ? "-planned" : ""}`;
}

export function formatFeatureTitle({
  kind,
  category,
  isPlanned,
}: FeatureStyle): string {
  if (category === "other") return `Other ${kind}`;
  const label = CATEGORY_LABELS[category];
  return isPlanned && canBePlanned(category)
    ? `Planned ${label.toLowerCase()}`
    : label;
}
