import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";
import { createFirebaseAccounts } from "../accounts/FirebaseAccounts";
import { createFirebaseApi } from "../api/FirebaseApi";
import { createFirestoreRecords } from "../records/FirestoreRecords";
import type { Services } from "../Services";

export type Backend = Pick<Services, "accounts" | "records" | "api">;

/** Records leave unknown values undefined, which Firestore rejects by default. */
export const FIRESTORE_SETTINGS = { ignoreUndefinedProperties: true };

export function createFirebaseBackend({
  auth,
  firestore,
  functions,
}: {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}): Backend {
  return {
    accounts: createFirebaseAccounts(auth),
    records: createFirestoreRecords(firestore),
    api: createFirebaseApi(functions),
  };
}
