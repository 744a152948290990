import type { Account } from "@/domain/accounts/account";
import { createTaskQueue } from "@/domain/concurrency";
import { logError, UserFacingError } from "@/domain/errors";
import type { Unsubscribe } from "@/domain/types";
import { announceOutage } from "../alerts/announceOutage";
import { preferencesChanged } from "../device/preferencesSlice";
import { advanceClock } from "../device/startDeviceTracking";
import type { AppContext } from "../runtime/context";
import { signedOut, storageFailed } from "./sessionSlice";
import { startUserRuntime, type UserRuntime } from "./startUserRuntime";

/** Opens and closes the signed-in user's runtime. It never waits for the network. */
export function createSessionManager(context: AppContext) {
  const { services, deviceDatabase, serverClock, dispatch } = context;
  const runExclusive = createTaskQueue();
  let user: UserRuntime | undefined;
  let unsubscribeFromAccounts: Unsubscribe | undefined;

  function reportStorageFailure(error: unknown) {
    logError(error);
    dispatch(storageFailed());
  }

  async function closeUser(wasSignedOutByServer: boolean) {
    const closingUser = user;
    user = undefined;
    closingUser?.stop();
    dispatch(signedOut({ wasSignedOutByServer }));
    services.files.removeCachedFiles();
    await deviceDatabase.account.write(null);
    await closingUser?.context.userDatabase.removeCache();
  }

  async function openUser(account: Account) {
    if (user?.context.userId === account.userId) return;
    if (user) await closeUser(false);
    user = await startUserRuntime(context, account, reportStorageFailure);
    await deviceDatabase.account.write(account).catch(logError);
  }

  /** Signing out stops the alarms, so an unasked sign-out must be heard. */
  async function closeExpiredSession() {
    if (!user) return;
    await closeUser(true).catch(logError);
    announceOutage(services, {
      id: "signed-out",
      title: "Flankvane was signed out",
      body: "Alarms have stopped. Sign in again.",
    });
  }

  function stop() {
    unsubscribeFromAccounts?.();
    user?.stop();
    user = undefined;
  }

  async function restoreSession() {
    stop();
    const [preferences, account] = await Promise.all([
      deviceDatabase.preferences.read(),
      deviceDatabase.account.read(),
      serverClock.restoreOffset(),
    ]);
    dispatch(preferencesChanged(preferences ?? {}));
    advanceClock(context);
    if (account) await openUser(account);
    else dispatch(signedOut({ wasSignedOutByServer: false }));

    unsubscribeFromAccounts = services.accounts.subscribe((currentAccount) => {
      runExclusive(() =>
        currentAccount ? openUser(currentAccount) : closeExpiredSession(),
      ).catch(reportStorageFailure);
    });
  }

  function requireUser(): UserRuntime {
    if (!user) throw new UserFacingError("Sign in again first.");
    return user;
  }

  return {
    stop,
    requireUser,
    requireOrg: () => requireUser().requireOrg(),
    restore: () => runExclusive(restoreSession).catch(reportStorageFailure),
    open: (account: Account) => runExclusive(() => openUser(account)),
    close: () => runExclusive(() => closeUser(false)),
  };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
