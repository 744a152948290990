import type { Feature, Position } from "geojson";
import { createFeature, createPointFeature } from "../geo/geometry";
import { truncateText } from "../text";
import { formatFeatureTitle, getSymbolName } from "./categories";
import { FLAG_LABELS, type FlagKind } from "./flag";
import { parseGeometry, type FeatureContent } from "./mapFeature";
import { computeHeadingDeg } from "./measureFeature";

const MAX_LABEL_LENGTH = 24;

/** A marker or an uncategorised shape is better known by its note, such as "DP-3". */
function formatMapLabel(feature: FeatureContent): string {
  const isNamedByNote =
    feature.kind === "marker" || feature.category === "other";
  const [firstLine] = isNamedByNote ? feature.note.split("\n", 1) : [];
  return firstLine
    ? truncateText(firstLine, MAX_LABEL_LENGTH)
    : formatFeatureTitle(feature);
}

/** A point beside the line's middle segment, so that the label does not cover the symbol. */
function placeLineLabel(line: Position[]) {
  const middleIndex = Math.floor(line.length / 2);
  const [fromLon = 0, fromLat = 0] = line[middleIndex - 1] ?? [];
  const [toLon = 0, toLat = 0] = line[middleIndex] ?? [];
  const isSteep = Math.abs(toLat - fromLat) > Math.abs(toLon - fromLon) / 2;
  return {
    position: { lat: (fromLat + toLat) / 2, lon: (fromLon + toLon) / 2 },
    labelAnchor: isSteep ? "left" : "top",
  };
}

/** The shape and, for a line, the points that carry its label and its arrowhead. */
export function buildDrawingFeatures(
  feature: FeatureContent & { id?: string },
  flag?: FlagKind,
  partnerName?: string,
): Feature[] {
  const geometry = parseGeometry(feature);
  const identity = {
    kind: "feature",
    id: feature.id,
    category: feature.category,
    flag: flag ?? "none",
  };
  const properties = {
    ...identity,
    shape: feature.kind,
    symbol: getSymbolName(feature),
  };
  const label = [
    flag && FLAG_LABELS[flag].toUpperCase(),
    formatMapLabel(feature),
    partnerName,
  ]
    .filter(Boolean)
    .join("\n");
  if (geometry.type !== "LineString" && geometry.type !== "MultiLineString") {
    return [
      createFeature(geometry, {
        ...properties,
        label,
        labelAnchor: feature.kind === "zone" ? "center" : "top",
      }),
    ];
  }

  const { position, labelAnchor } = placeLineLabel(
    geometry.type === "LineString"
      ? geometry.coordinates
      : (geometry.coordinates[0] ?? []),
  );
  const features: Feature[] = [
    createFeature(geometry, properties),
    createPointFeature(position, { ...identity, label, labelAnchor }),
  ];
  if (feature.kind === "vector" && geometry.type === "LineString") {
    features.push(
      createFeature(
        { type: "MultiPoint", coordinates: geometry.coordinates.slice(-1) },
        {
          ...identity,
          shape: "arrowhead",
          headingDeg: computeHeadingDeg(geometry),
        },
      ),
    );
  }
  return features;
}
