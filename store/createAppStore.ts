import { configureStore } from "@reduxjs/toolkit";
import { createDeviceDatabase } from "@/database/DeviceDatabase";
import { combineUnsubscribes } from "@/domain/emitter";
import type { Services } from "@/services/Services";
import { startDeviceTracking } from "./device/startDeviceTracking";
import { rootReducer, type RootState } from "./rootReducer";
import type { AppContext, ThunkDependencies } from "./runtime/context";
import { createObserve } from "./runtime/observe";
import { createSessionManager } from "./session/SessionManager";
import { createServerClock } from "./sync/ServerClock";

/** Builds the store and starts everything that runs outside React. */
export function createAppStore(services: Services) {
  const deviceDatabase = createDeviceDatabase(services.storage);
  const getState = (): RootState => store.getState();
  const context: AppContext = {
    services,
    deviceDatabase,
    serverClock: createServerClock(services, deviceDatabase.clockOffset),
    getState,
    dispatch: (action) => void store.dispatch(action),
    observe: createObserve(getState, (listener) => store.subscribe(listener)),
  };
  const dependencies: ThunkDependencies = {
    ...context,
    session: createSessionManager(context),
  };

  const store = configureStore({
    reducer: rootReducer,
    // The two checks traverse the whole replica on every action, and each sensor packet is an action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });

  const stop = combineUnsubscribes([
    startDeviceTracking(context),
    dependencies.session.stop,
  ]);
  return { store, stop, ready: dependencies.session.restore() };
}

export type AppStore = ReturnType<typeof createAppStore>["store"];
