import type {
  CollectionName,
  OwnedCollection,
  ServerRecord,
} from "@/domain/sync/collections";
import type { RecordQuery } from "@/domain/sync/queries";
import type { Unsubscribe } from "@/domain/types";

export interface RecordSnapshot<Name extends CollectionName> {
  /** What was added or changed; on the first snapshot, everything. */
  records: ServerRecord<Name>[];
  /** Every id in the query's result. */
  ids: ReadonlySet<string>;
}

export interface RecordListener<Name extends CollectionName> {
  /** Called only with what the server has confirmed, never from a cache. */
  onSnapshot: (snapshot: RecordSnapshot<Name>) => void;
  onDisconnected: () => void;
  /** Ends the subscription. */
  onError: (error: unknown) => void;
}

export interface RecordWrite {
  collection: OwnedCollection | "users";
  record: ServerRecord<OwnedCollection | "users">;
}

export interface SharedRecords {
  subscribe: <Name extends CollectionName>(
    query: RecordQuery<Name>,
    listener: RecordListener<Name>,
  ) => Unsubscribe;
  /** Reads from the server, or rejects. It never returns a partial result. */
  fetch: <Name extends CollectionName>(
    query: RecordQuery<Name>,
  ) => Promise<ServerRecord<Name>[]>;
  /** Atomic. Stays pending without a signal, and rejects with `RequestRefusedError` if any write is denied. */
  write: (writes: RecordWrite[]) => Promise<void>;
  /** Reconnects now, without waiting for the client's own back-off. */
  resetConnection: () => Promise<void>;
}
