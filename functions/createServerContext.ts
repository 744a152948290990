import { once } from "es-toolkit";
import { getApps, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { createCollections } from "./collections";
import type { ServerContext, ServerDependencies } from "./ServerContext";

const APP_NAME = "flankvane";

/** A named app, because triggers use the default one before its settings could be changed. */
const connectFirestore = once(() => {
  const firestore = getFirestore(
    getApps().find(({ name }) => name === APP_NAME) ??
      initializeApp(undefined, APP_NAME),
  );
  firestore.settings({ ignoreUndefinedProperties: true });
  return firestore;
});

export function createServerContext(
  dependencies: ServerDependencies,
): ServerContext {
  const firestore = connectFirestore();
  return {
    ...dependencies,
    firestore,
    collections: createCollections(firestore),
    getTime: Date.now,
  };
}
