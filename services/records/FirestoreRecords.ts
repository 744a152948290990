import { withTimeout } from "es-toolkit";
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  Timestamp,
  where,
  writeBatch,
  type DocumentSnapshot,
  type Firestore,
  type SnapshotMetadata,
} from "firebase/firestore";
import {
  logError,
  RequestRefusedError,
  ServerUnreachableError,
} from "@/domain/errors";
import {
  getCollectionPath,
  isOwnedCollection,
  parseServerRecord,
  type CollectionName,
  type ServerRecord,
} from "@/domain/sync/collections";
import type { RecordQuery } from "@/domain/sync/queries";
import { MINUTE_MS } from "@/domain/time";
import { getFirebaseErrorCode } from "../firebase/errorCode";
import type { RecordListener, SharedRecords } from "./SharedRecords";

const FETCH_TIMEOUT_MS = 2 * MINUTE_MS;

/** Without it, an empty result never reports that it came from the server. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function translateError(cause: unknown): Error {
  const isRefusal = ["permission-denied", "invalid-argument"].includes(
    getFirebaseErrorCode(cause),
  );
  return isRefusal
    ? new RequestRefusedError(
        "The server did not accept this from your account.",
        { cause },
      )
    : new ServerUnreachableError({ cause });
}

function rethrowTranslated(cause: unknown): never {
  throw translateError(cause);
}

function parseDocuments<Name extends CollectionName>(
  name: Name,
  documents: DocumentSnapshot[],
): ServerRecord<Name>[] {
  return documents.flatMap((document) => {
    const data: Record<string, unknown> | undefined = document.data();
    if (!data) return [];
    const syncedAt =
      data.syncedAt instanceof Timestamp
        ? Math.floor(data.syncedAt.toMillis())
        : undefined;
    const record = parseServerRecord(name, {
      ...data,
      id: document.id,
      syncedAt,
    });
    if (!record)
      logError(
        new Error(`Document ${document.ref.path} does not match its schema`),
      );
    return record ? [record] : [];
  });
}

/** Holds back changes until the server has confirmed them. */
function createSnapshotHandler<Name extends CollectionName>(
  name: Name,
  listener: RecordListener<Name>,
) {
  const undeliveredIds = new Set<string>();
  return (
    documents: DocumentSnapshot[],
    changedIds: string[],
    { fromCache }: SnapshotMetadata,
  ) => {
    changedIds.forEach((id) => undeliveredIds.add(id));
    if (fromCache) return listener.onDisconnected();
    const confirmed = documents.filter(
      ({ id, metadata }) =>
        undeliveredIds.has(id) && !metadata.hasPendingWrites,
    );
    confirmed.forEach(({ id }) => undeliveredIds.delete(id));
    listener.onSnapshot({
      records: parseDocuments(name, confirmed),
      ids: new Set(documents.map(({ id }) => id)),
    });
  };
}

export function createFirestoreRecords(firestore: Firestore): SharedRecords {
  const getCollection = (request: RecordQuery) =>
    collection(
      firestore,
      getCollectionPath(request.collection, request.parentId),
    );
  const buildQuery = (request: RecordQuery) =>
    query(
      getCollection(request),
      ...(request.filters ?? []).map((filter) => where(...filter)),
      ...(request.orderBy ? [orderBy(...request.orderBy)] : []),
      ...(request.limit ? [limit(request.limit)] : []),
    );

  async function fetchDocuments(
    request: RecordQuery,
  ): Promise<DocumentSnapshot[]> {
    if (request.id)
      return [await getDocFromServer(doc(getCollection(request), request.id))];
    return (await getDocsFromServer(buildQuery(request))).docs;
  }

  return {
    subscribe(request, listener) {
      const handleSnapshot = createSnapshotHandler(
        request.collection,
        listener,
      );
      const handleError = (error: unknown) =>
        listener.onError(translateError(error));
      if (request.id) {
        return onSnapshot(
          doc(getCollection(request), request.id),
          LISTEN_OPTIONS,
          (document) =>
            handleSnapshot(
              document.exists() ? [document] : [],
              [document.id],
              document.metadata,
            ),
          handleError,
        );
      }
      return onSnapshot(
        buildQuery(request),
        LISTEN_OPTIONS,
        (snapshot) =>
          handleSnapshot(
            snapshot.docs,
            snapshot.docChanges(LISTEN_OPTIONS).map((change) => change.doc.id),
            snapshot.metadata,
          ),
        handleError,
      );
    },

    async fetch(request) {
      const documents = await withTimeout(
        () => fetchDocuments(request),
        FETCH_TIMEOUT_MS,
      ).catch(rethrowTranslated);
      return parseDocuments(request.collection, documents);
    },

    async write(writes) {
      const batch = writeBatch(firestore);
      for (const {
        collection: name,
        record: { id, ...fields },
      } of writes) {
        batch.set(
          doc(firestore, name, id),
          isOwnedCollection(name)
            ? { ...fields, syncedAt: serverTimestamp() }
            : fields,
        );
      }
      await batch.commit().catch(rethrowTranslated);
    },

    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
