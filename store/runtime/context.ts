import type { ThunkAction, UnknownAction } from "@reduxjs/toolkit";
import type { DeviceDatabase } from "@/database/DeviceDatabase";
import type { OrgDatabase, UserDatabase } from "@/database/UserDatabase";
import type { Services } from "@/services/Services";
import type { RootState } from "../rootReducer";
import type { SessionManager } from "../session/SessionManager";
import type { ServerClock } from "../sync/ServerClock";
import type { Observe } from "./observe";

/** Lives as long as the app. */
export interface AppContext {
  services: Services;
  deviceDatabase: DeviceDatabase;
  serverClock: ServerClock;
  getState: () => RootState;
  dispatch: (action: UnknownAction) => void;
  observe: Observe;
}

/** Lives while a user is signed in. */
export interface UserContext extends AppContext {
  userId: string;
  writerId: string;
  userDatabase: UserDatabase;
}

/** Lives while that user is an active member. */
export interface OrgContext extends UserContext {
  orgId: string;
  orgDatabase: OrgDatabase;
}

export interface ThunkDependencies extends AppContext {
  session: SessionManager;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
