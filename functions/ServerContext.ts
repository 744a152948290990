import type { Firestore } from "firebase-admin/firestore";
import type { HttpsFunction } from "firebase-functions/v2/https";
import type { PushMessage } from "@/domain/api/pushMessage";
import type { Collections } from "./collections";
import type { ProviderSettings } from "./overlays/providerSettings";

export type HttpResponse = Parameters<HttpsFunction>[1];

/** The sending side of the app's `PushChannel`. */
export interface PushSender {
  send: (userId: string, message: PushMessage) => Promise<void>;
}

/** Settings are functions because they cannot be read while a deployment lists the functions. */
export interface ServerDependencies {
  /** The address under which the HTTP functions are served. */
  getBaseUrl: () => string;
  getProviderSettings: () => ProviderSettings;
  /** Absent until a push vendor is handed in. */
  push?: PushSender;
}

export interface ServerContext extends ServerDependencies {
  firestore: Firestore;
  collections: Collections;
  getTime: () => number;
}
