import { intersection } from "es-toolkit";
import { z } from "zod";
import { idSchema, nameSchema, timestampSchema } from "../schemas";

export const SHARED_LAYERS = ["sensors", "features", "readings"] as const;
export type SharedLayer = (typeof SHARED_LAYERS)[number];

export const sharedLayersSchema = z
  .array(z.enum(SHARED_LAYERS))
  .min(1, "Choose at least one layer to share.")
  .overwrite((layers) => intersection(SHARED_LAYERS, layers));

export const collaborationSchema = z.object({
  id: idSchema,
  /** The requesting organisation, then the invited one. */
  orgIds: z.tuple([idSchema, idSchema]),
  orgNames: z.tuple([nameSchema, nameSchema]),
  status: z.enum(["requested", "active", "revoked"]),
  /** What both sides have agreed to. Empty unless active. */
  layers: z.array(z.enum(SHARED_LAYERS)),
  /** Layers that one side asks for and the other has not accepted. */
  proposal: z
    .object({ byOrgId: idSchema, layers: sharedLayersSchema })
    .optional(),
  updatedAt: timestampSchema,
});
export type Collaboration = z.infer<typeof collaborationSchema>;

export function getCollaborationId(
  firstOrgId: string,
  secondOrgId: string,
): string {
  return [firstOrgId, secondOrgId].sort().join("_");
}

export function getPartner(
  { orgIds, orgNames }: Collaboration,
  ownOrgId: string | undefined,
) {
  const index = orgIds[0] === ownOrgId ? 1 : 0;
  return { orgId: orgIds[index], name: orgNames[index] };
}

/** Dropped layers end at once; added layers wait for the other side. */
export function proposeLayers(
  collaboration: Collaboration,
  byOrgId: string,
  layers: SharedLayer[],
): Collaboration {
  const agreedLayers = intersection(collaboration.layers, layers);
  const isWidening = agreedLayers.length < layers.length;
  return {
    ...collaboration,
    layers: agreedLayers,
    proposal: isWidening ? { byOrgId, layers } : undefined,
  };
}

export function acceptLayers(
  collaboration: Collaboration,
  layers: SharedLayer[],
): Collaboration {
  return { ...collaboration, status: "active", layers, proposal: undefined };
}

export function endCollaboration(collaboration: Collaboration): Collaboration {
  return {
    ...collaboration,
    status: "revoked",
    layers: [],
    proposal: undefined,
  };
}

export function dropProposal(collaboration: Collaboration): Collaboration {
  return collaboration.layers.length === 0
    ? endCollaboration(collaboration)
    : { ...collaboration, proposal: undefined };
}
