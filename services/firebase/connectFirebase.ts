import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import {
  createFirebaseBackend,
  FIRESTORE_SETTINGS,
  type Backend,
} from "./FirebaseBackend";

// The React Native build exports this function, but the package's types omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

export function connectFirebase(options: FirebaseOptions): Backend {
  const app = initializeApp(options);
  return createFirebaseBackend({
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(AsyncStorage),
    }),
    firestore: initializeFirestore(app, FIRESTORE_SETTINGS),
    functions: getFunctions(app),
  });
}
