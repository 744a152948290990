import { z } from "zod";
import { profileSchema } from "../accounts/account";
import { alertSchema } from "../alerts/alert";
import { crewWarningSchema } from "../alerts/crewWarning";
import { receiptSchema } from "../alerts/receipt";
import { sensorThresholdsSchema } from "../alerts/thresholds";
import { flagSchema } from "../features/flag";
import { hasValidGeometry, mapFeatureSchema } from "../features/mapFeature";
import { fieldReadingSchema } from "../fieldReadings/fieldReading";
import { collaborationSchema } from "../orgs/collaboration";
import { membershipSchema, orgSchema } from "../orgs/org";
import { overlayManifestSchema, overlayTileSchema } from "../overlays/overlay";
import { historyBucketSchema } from "../readings/history";
import { sensorSchema } from "../sensors/sensor";
import { tombstoneSchema, type Tombstone } from "./ownedRecord";

const RECORD_SCHEMAS = {
  users: profileSchema,
  orgs: orgSchema,
  memberships: membershipSchema,
  collaborations: collaborationSchema,
  sensors: sensorSchema,
  thresholds: sensorThresholdsSchema,
  alerts: alertSchema,
  overlays: overlayManifestSchema,
  features: mapFeatureSchema,
  flags: flagSchema,
  fieldReadings: fieldReadingSchema,
  warnings: crewWarningSchema,
  receipts: receiptSchema,
  readings: historyBucketSchema,
  tiles: overlayTileSchema,
};

export type Records = {
  [Name in keyof typeof RECORD_SCHEMAS]: z.infer<(typeof RECORD_SCHEMAS)[Name]>;
};
export type CollectionName = keyof Records;

export const COLLECTION_SCHEMAS: {
  [Name in CollectionName]: z.ZodType<Records[Name]>;
} = RECORD_SCHEMAS;

/** Written directly by each document's author, and deleted by tombstone. */
export const OWNED_COLLECTIONS = [
  "features",
  "flags",
  "fieldReadings",
  "warnings",
  "receipts",
] as const;
export type OwnedCollection = (typeof OWNED_COLLECTIONS)[number];

/** Kept on the phone. */
export const REPLICATED_COLLECTIONS = [
  "users",
  "orgs",
  "memberships",
  "collaborations",
  "sensors",
  "thresholds",
  "alerts",
  "overlays",
  ...OWNED_COLLECTIONS,
] as const;
export type ReplicatedCollection = (typeof REPLICATED_COLLECTIONS)[number];

export type ServerRecord<Name extends CollectionName = CollectionName> =
  Records[Name] | (Name extends OwnedCollection ? Tombstone : never);

const PARENT_COLLECTIONS: Partial<Record<CollectionName, CollectionName>> = {
  readings: "sensors",
  tiles: "overlays",
};

export function getCollectionPath(
  collection: CollectionName,
  parentId?: string,
): string {
  const parent = PARENT_COLLECTIONS[collection];
  return parent ? `${parent}/${parentId}/${collection}` : collection;
}

export function isOwnedCollection(
  collection: CollectionName,
): collection is OwnedCollection {
  return OWNED_COLLECTIONS.some((name) => name === collection);
}

export function isTombstone(record: object): record is Tombstone {
  return "deleted" in record && record.deleted === true;
}

/** Returns undefined for an invalid document. The rules cannot inspect geometry text, so it is checked here. */
export function parseServerRecord<Name extends CollectionName>(
  collection: Name,
  data: object,
): ServerRecord<Name> | undefined {
  if (isOwnedCollection(collection) && isTombstone(data))
    return tombstoneSchema.safeParse(data).data as
      ServerRecord<Name> | undefined;
  if (
    "geometry" in data &&
    !hasValidGeometry({ geometry: String(data.geometry) })
  )
    return undefined;
  return COLLECTION_SCHEMAS[collection].safeParse(data).data;
}
