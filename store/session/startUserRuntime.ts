import { createUserDatabase } from "@/database/UserDatabase";
import type { Account } from "@/domain/accounts/account";
import { createTaskQueue } from "@/domain/concurrency";
import { combineUnsubscribes } from "@/domain/emitter";
import { UserFacingError } from "@/domain/errors";
import { announceOutage } from "../alerts/announceOutage";
import { selectActiveOrgId, selectMembership } from "../org/orgSelectors";
import type { AppContext, UserContext } from "../runtime/context";
import { startConnectionMonitor } from "../sync/ConnectionMonitor";
import { loadOutbox } from "../sync/Outbox";
import { startOutboxSender } from "../sync/OutboxSender";
import { loadReplica } from "../sync/Replica";
import { startReplication } from "../sync/startReplication";
import { orgClosed, signedIn } from "./sessionSlice";
import { startOrgRuntime, type OrgRuntime } from "./startOrgRuntime";

async function createUserContext(
  context: AppContext,
  userId: string,
): Promise<UserContext> {
  const userDatabase = createUserDatabase(context.services.storage, userId);
  const storedWriterId = await userDatabase.writerId.read();
  const writerId = storedWriterId ?? context.services.device.createUuid();
  if (!storedWriterId) await userDatabase.writerId.write(writerId);
  return { ...context, userId, writerId, userDatabase };
}

/** Loads one user's stored state, starts sync, and follows their membership. */
export async function startUserRuntime(
  appContext: AppContext,
  account: Account,
  onStorageFailure: (error: unknown) => void,
) {
  const context = await createUserContext(appContext, account.userId);
  const outbox = await loadOutbox(context);
  const replica = await loadReplica(context, outbox);
  context.dispatch(signedIn(account));

  const connection = startConnectionMonitor(context);
  const sender = startOutboxSender({ ...context, outbox, replica });
  const runExclusive = createTaskQueue();
  let org: OrgRuntime | undefined;
  let isStopped = false;

  function closeOrg() {
    org?.stop();
    org = undefined;
    context.dispatch(orgClosed());
  }

  async function leaveOrg({ context: { services, orgDatabase } }: OrgRuntime) {
    const membership = selectMembership(context.getState());
    if (membership?.status === "removed")
      announceOutage(services, {
        id: "removed-from-org",
        title: `You were removed from ${membership.orgName}`,
        body: "Alarms have stopped, your own sensors' too.",
      });
    services.files.removeCachedFiles();
    await orgDatabase.removeLocalRows();
  }

  async function switchOrg(orgId: string | undefined) {
    const previousOrg = org;
    closeOrg();
    if (previousOrg) await leaveOrg(previousOrg);
    if (orgId === undefined) return;
    org = await startOrgRuntime(
      { ...context, orgId, orgDatabase: context.userDatabase.openOrg(orgId) },
      replica,
    );
    if (isStopped) closeOrg();
  }

  const stopSync = combineUnsubscribes([
    connection.stop,
    sender.stop,
    startReplication(context, replica, connection),
    context.observe(selectActiveOrgId, (orgId) =>
      runExclusive(() => switchOrg(orgId)).catch(onStorageFailure),
    ),
  ]);

  return {
    context,
    outbox,
    replica,
    sender,
    connection,
    requireOrg(): OrgRuntime {
      if (!org)
        throw new UserFacingError(
          "You are no longer a member of this organisation.",
        );
      return org;
    },
    stop() {
      isStopped = true;
      stopSync();
      outbox.close();
      replica.close();
      closeOrg();
    },
  };
}

export type UserRuntime = Awaited<ReturnType<typeof startUserRuntime>>;
