import {
  getPartner,
  type Collaboration,
  type SharedLayer,
} from "../orgs/collaboration";
import type { Records, ReplicatedCollection } from "./collections";
import type { ReplicaScope } from "./queries";

/** In loading order. Receipts precede the alerts that they silence, and the bulky drawings come last. */
const ORG_COLLECTIONS = [
  "receipts",
  "memberships",
  "thresholds",
  "sensors",
  "collaborations",
  "warnings",
  "alerts",
  "flags",
  "fieldReadings",
  "features",
] as const;

const LAYER_COLLECTIONS: Record<SharedLayer, ReplicatedCollection[]> = {
  sensors: ["sensors"],
  features: ["features", "flags"],
  readings: ["fieldReadings"],
};

/** Everything that this user may hold on the phone. Anything else is purged. */
export function listReplicaScopes(
  userId: string,
  activeOrgId: string | undefined,
  collaborations: readonly Collaboration[],
): ReplicaScope[] {
  const personalScopes: ReplicaScope[] = [
    { collection: "users", id: userId },
    { collection: "memberships", id: userId },
  ];
  if (activeOrgId === undefined) return personalScopes;

  const partnerScopes = collaborations
    .filter(
      ({ status, orgIds }) =>
        status === "active" && orgIds.includes(activeOrgId),
    )
    .flatMap((collaboration) => {
      const { orgId } = getPartner(collaboration, activeOrgId);
      return collaboration.layers
        .flatMap((layer) => LAYER_COLLECTIONS[layer])
        .map((collection) => ({ collection, orgId }));
    });
  return [
    ...personalScopes,
    { collection: "orgs", id: activeOrgId },
    ...ORG_COLLECTIONS.map((collection) => ({
      collection,
      orgId: activeOrgId,
    })),
    { collection: "overlays" },
    ...partnerScopes,
  ];
}

export function getScopeKey({
  collection,
  orgId = "",
  id = "",
}: ReplicaScope): string {
  return `${collection}/${orgId}/${id}`;
}

export function isInScope(
  record: Records[ReplicatedCollection],
  { orgId, id }: ReplicaScope,
): boolean {
  if (orgId === undefined) return id === undefined || record.id === id;
  return "orgIds" in record
    ? record.orgIds.includes(orgId)
    : "orgId" in record && record.orgId === orgId;
}
