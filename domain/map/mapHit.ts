import { minBy } from "es-toolkit";
import { z } from "zod";
import { latLonSchema } from "../geo/position";
import { overlayPropertiesSchema } from "../overlays/overlay";

const selectionSchema = z.union([
  z.object({
    kind: z.enum(["sensor", "warning", "fieldReading"]),
    id: z.string(),
  }),
  z.object({
    kind: z.literal("feature"),
    id: z.string(),
    shape: z.string().optional(),
  }),
  z.object({ kind: z.literal("summary") }),
  overlayPropertiesSchema,
]);
export type MapSelection = z.infer<typeof selectionSchema>;

/** Small things come before the large ones that they lie on. */
// prettier-ignore
const TAP_PRIORITY = [
  "sensor", "warning", "fieldReading", "marker", "wind", "arrowhead", "vector",
  "line", "lightning", "hotspots", "zone", "summary", "perimeters", "redflag",
];

export function pickSelection(hits: unknown[]): MapSelection | undefined {
  const selections = hits.flatMap(
    (hit) => selectionSchema.safeParse(hit).data ?? [],
  );
  return minBy(selections, (selection) =>
    TAP_PRIORITY.indexOf(
      selection.kind === "feature"
        ? (selection.shape ?? "zone")
        : selection.kind,
    ),
  );
}

const handleSchema = z.union([
  z.object({ kind: z.literal("vertex"), index: z.int() }),
  latLonSchema.extend({ kind: z.literal("midpoint"), index: z.int() }),
]);

export function pickDraftHandle(
  hits: unknown[],
): z.infer<typeof handleSchema> | undefined {
  const handles = hits.flatMap((hit) => handleSchema.safeParse(hit).data ?? []);
  return handles.find(({ kind }) => kind === "vertex") ?? handles[0];
}
