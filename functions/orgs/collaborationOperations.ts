import { isEqual } from "es-toolkit";
import * as rules from "@/domain/orgs/collaboration";
import { getNextVersion } from "@/domain/sync/versions";
import {
  createDenial,
  createRefusal,
  runAsAdmin,
  type CallContext,
  type Operation,
} from "../api/access";
import { resolveOrgCode } from "./orgCodes";
import { requireOrg } from "./requireOrg";

function changeCollaboration(
  context: CallContext,
  partnerOrgId: string,
  change: (
    collaboration: rules.Collaboration,
    orgId: string,
  ) => rules.Collaboration,
): Promise<void> {
  return runAsAdmin(context, async (transaction, { orgId }) => {
    const reference = context.collections.collaborations.doc(
      rules.getCollaborationId(orgId, partnerOrgId),
    );
    const collaboration = (await transaction.get(reference)).data();
    if (!collaboration || collaboration.status === "revoked")
      throw createDenial("This organisation is not your partner.");
    transaction.set(reference, {
      ...change(collaboration, orgId),
      updatedAt: getNextVersion(collaboration, context.getTime()),
    });
  });
}

export const requestCollaboration: Operation<"requestCollaboration"> = async (
  context,
  { code, layers },
) => {
  const partnerOrgId = await resolveOrgCode(context, code, "partnerCode");
  await runAsAdmin(context, async (transaction, { orgId, orgName }) => {
    if (partnerOrgId === orgId)
      throw createRefusal("That is your own partner code.");
    const partner = await requireOrg(context, transaction, partnerOrgId);
    const reference = context.collections.collaborations.doc(
      rules.getCollaborationId(orgId, partnerOrgId),
    );
    const existing = (await transaction.get(reference)).data();
    if (existing && existing.status !== "revoked")
      throw createRefusal(`${partner.name} is already in your list.`);

    transaction.set(reference, {
      id: reference.id,
      orgIds: [orgId, partnerOrgId],
      orgNames: [orgName, partner.name],
      status: "requested",
      layers: [],
      proposal: { byOrgId: orgId, layers },
      updatedAt: getNextVersion(existing, context.getTime()),
    });
  });
};

export const setSharedLayers: Operation<"setSharedLayers"> = (
  context,
  { partnerOrgId, layers },
) =>
  changeCollaboration(context, partnerOrgId, (collaboration, orgId) =>
    rules.proposeLayers(collaboration, orgId, layers),
  );

export const acceptProposal: Operation<"acceptProposal"> = (
  context,
  { partnerOrgId, layers },
) =>
  changeCollaboration(context, partnerOrgId, (collaboration) => {
    if (!isEqual(collaboration.proposal, { byOrgId: partnerOrgId, layers }))
      throw createRefusal("This request has changed. Look at it again.");
    return rules.acceptLayers(collaboration, layers);
  });

export const dropProposal: Operation<"dropProposal"> = (
  context,
  { partnerOrgId },
) => changeCollaboration(context, partnerOrgId, rules.dropProposal);

export const revokeCollaboration: Operation<"revokeCollaboration"> = (
  context,
  { partnerOrgId },
) => changeCollaboration(context, partnerOrgId, rules.endCollaboration);
