import config from "./firebase.json";

const { hub, auth, firestore, functions } = config.emulators;

export const PROJECT_ID = "demo-flankvane";
export const HOST = "127.0.0.1";

export const PORTS = {
  hub: hub.port,
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  standIns: 19400,
  app: 8081,
};

export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const STAND_IN_URL = `http://${HOST}:${PORTS.standIns}`;
export const APP_URL = `http://localhost:${PORTS.app}`;

/** Points the Admin SDK at the emulators, and keeps its credential look-ups on this machine. */
export const ADMIN_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: "none",
  GCE_METADATA_HOST: `${HOST}:${PORTS.hub}`,
};
