import type {
  CollectionReference,
  DocumentData,
  Firestore,
  Query,
  QuerySnapshot,
} from "firebase-admin/firestore";
import {
  getCollectionPath,
  type CollectionName,
  type Records,
} from "@/domain/sync/collections";
import type { RateWindow } from "./rateLimit";

/** A sensor's server-side state. */
export interface SensorMonitor {
  id: string;
  /** `EvaluatorState` as JSON, because Firestore has no nested arrays. */
  evaluator?: string;
  keyHash?: string;
  requests?: RateWindow;
  /** The one feed that is being evaluated. */
  source?: { id: string; lastTs: number };
  /** By user id: when that member's phone last disconnected on purpose. */
  disconnectedAt?: Record<string, number>;
  /** The time of the newest reading that came over Wi-Fi. */
  wifiSeenAt?: number;
  silenceDueAt?: number;
}

/** Documents that no client can read. */
interface PrivateRecords {
  sensorMonitors: SensorMonitor;
  orgCodes: { id: string; orgId: string; kind: "inviteCode" | "partnerCode" };
  codeAttempts: RateWindow & { id: string };
  publicSlugs: { id: string; orgId: string; sensorId: string };
  fireZones: { id: string; name: string; geometry: string; fetchedAt: number };
}

export function createCollections(firestore: Firestore) {
  /** A record's `id` is its document's id, and is not stored twice. */
  function openPath<Item extends { id: string }>(
    path: string,
  ): CollectionReference<Item> {
    return firestore.collection(path).withConverter<Item>({
      toFirestore: ({ id: _id, ...fields }: DocumentData) => fields,
      fromFirestore: (snapshot) =>
        ({ ...snapshot.data(), id: snapshot.id }) as Item,
    });
  }
  const openShared = <Name extends CollectionName>(
    name: Name,
    parentId?: string,
  ) => openPath<Records[Name]>(getCollectionPath(name, parentId));
  const openPrivate = <Name extends keyof PrivateRecords>(name: Name) =>
    openPath<PrivateRecords[Name]>(name);

  return {
    users: openShared("users"),
    orgs: openShared("orgs"),
    memberships: openShared("memberships"),
    collaborations: openShared("collaborations"),
    sensors: openShared("sensors"),
    thresholds: openShared("thresholds"),
    alerts: openShared("alerts"),
    receipts: openShared("receipts"),
    warnings: openShared("warnings"),
    overlays: openShared("overlays"),
    openReadings: (sensorId: string) => openShared("readings", sensorId),
    openTiles: (layer: string) => openShared("tiles", layer),
    sensorMonitors: openPrivate("sensorMonitors"),
    orgCodes: openPrivate("orgCodes"),
    codeAttempts: openPrivate("codeAttempts"),
    publicSlugs: openPrivate("publicSlugs"),
    fireZones: openPrivate("fireZones"),
  };
}

export type Collections = ReturnType<typeof createCollections>;

export function listData<Item>(snapshot: QuerySnapshot<Item>): Item[] {
  return snapshot.docs.map((document) => document.data());
}

export async function deleteMatching<Item>(query: Query<Item>): Promise<void> {
  const writer = query.firestore.bulkWriter();
  const deletions = (await query.select().get()).docs.map(({ ref }) =>
    writer.delete(ref),
  );
  await Promise.all([...deletions, writer.close()]);
}
