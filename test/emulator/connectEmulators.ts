import { initializeApp } from "firebase/app";
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from "firebase/auth";
import {
  connectFirestoreEmulator,
  initializeFirestore,
} from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import {
  createFirebaseBackend,
  FIRESTORE_SETTINGS,
} from "@/services/firebase/FirebaseBackend";
import { HOST, PORTS, PROJECT_ID } from "./addresses";

export type EmulatorPorts = Record<"auth" | "firestore" | "functions", number>;

interface ConnectionOptions {
  appName?: string;
  persistence?: Persistence;
  ports?: EmulatorPorts;
}

/** The production adapters, pointed at the emulators. */
export function connectEmulators({
  appName,
  persistence,
  ports = PORTS,
}: ConnectionOptions) {
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: "emulator" },
    appName,
  );
  const clients = {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, FIRESTORE_SETTINGS),
    functions: getFunctions(app),
  };
  connectAuthEmulator(clients.auth, `http://${HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(clients.functions, HOST, ports.functions);
  return { app, ...clients, backend: createFirebaseBackend(clients) };
}
