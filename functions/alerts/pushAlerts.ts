import { withTimeout } from "es-toolkit";
import { logger } from "firebase-functions";
import { trimEvents, type Alert } from "@/domain/alerts/alert";
import {
  type AlertRow,
  buildAlertRow,
  buildWarningRow,
} from "@/domain/alerts/alertRow";
import { formatNotificationTitle } from "@/domain/alerts/alertText";
import { getRowPhase } from "@/domain/alerts/attention";
import { crewWarningSchema, getExpiresAt } from "@/domain/alerts/crewWarning";
import { PUSHED_EVENT_COUNT } from "@/domain/alerts/mergeEvents";
import type { PushPayload } from "@/domain/api/pushMessage";
import { SECOND_MS } from "@/domain/time";
import type { ServerContext } from "../ServerContext";

const PUSH_TIMEOUT_MS = 3 * SECOND_MS;

const logPushFailure = (error: unknown) =>
  logger.warn("Push delivery failed", error);

/** Never rejects: the stored record reaches open apps without a push. */
async function pushToMembers(
  { collections, push, getTime }: ServerContext,
  row: AlertRow,
  payload: PushPayload,
): Promise<void> {
  // An alarm that has ended, such as one from a relayed backlog, waits in the app as "missed".
  if (!push || getRowPhase(row, 0, getTime()) !== "current") return;

  const pushToMember = async (userId: string) => {
    const units =
      (await collections.users.doc(userId).get()).data()?.units ?? "imperial";
    await push.send(userId, {
      ...payload,
      title: formatNotificationTitle(row, row.lastRaise, units),
      body: row.sourceName,
    });
  };

  async function pushToAll() {
    const members = await collections.memberships
      .where("orgId", "==", payload.record.orgId)
      .where("status", "==", "active")
      .get();
    const recipients = members.docs.filter(
      ({ id }) => id !== row.warning?.createdBy,
    );
    await Promise.all(
      recipients.map(({ id }) => pushToMember(id).catch(logPushFailure)),
    );
  }

  await withTimeout(pushToAll, PUSH_TIMEOUT_MS).catch(logPushFailure);
}

export function pushAlert(context: ServerContext, alert: Alert): Promise<void> {
  return pushToMembers(context, buildAlertRow(alert), {
    collection: "alerts",
    record: { ...alert, events: trimEvents(alert.events, PUSHED_EVENT_COUNT) },
  });
}

export async function pushWarning(
  context: ServerContext,
  warningId: string,
): Promise<void> {
  const { collections, push, getTime } = context;
  if (!push) return;
  // A client wrote the document, and it may already be a tombstone.
  const warning = crewWarningSchema
    .omit({ syncedAt: true })
    .safeParse((await collections.warnings.doc(warningId).get()).data()).data;
  if (!warning) return;
  const author = (
    await collections.memberships.doc(warning.createdBy).get()
  ).data();
  const row = buildWarningRow(
    warning,
    author?.displayName ?? "",
    getExpiresAt(warning) <= getTime(),
    false,
  );
  await pushToMembers(context, row, {
    collection: "warnings",
    record: warning,
  });
}
