import { withTimeout } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import { trimEvents, type Alert } from "@/domain/alerts/alert";
import { buildAlertRow } from "@/domain/alerts/alertRow";
import { formatNotificationTitle } from "@/domain/alerts/alertText";
import { SECOND_MS } from "@/domain/time";
import type { PushSender, ServerContext } from "../ServerContext";

const PUSH_TIMEOUT_MS = 3 * SECOND_MS;
const PUSHED_EVENT_COUNT = 4;

async function pushToMembers(
  { collections }: ServerContext,
  push: PushSender,
  alert: Alert,
): Promise<void> {
  const row = buildAlertRow(alert);
  const members = await collections.memberships
    .where("orgId", "==", alert.orgId)
    .where("status", "==", "active")
    .get();
  const deliveries = members.docs.map(async ({ id: userId }) => {
    const units =
      (await collections.users.doc(userId).get()).data()?.units ?? "imperial";
    await push.send(userId, {
      title: formatNotificationTitle(row, row.lastRaise, units),
      body: alert.sensorName,
      alert: { ...alert, events: trimEvents(alert.events, PUSHED_EVENT_COUNT) },
    });
  });
  await Promise.all(
    deliveries.map((delivery) =>
      delivery.catch((error: unknown) =>
        logger.warn("Push delivery failed", error),
      ),
    ),
  );
}

/** Runs after the commit and never rejects: the stored alert reaches open apps without it. */
export async function pushAlerts(
  context: ServerContext,
  alerts: Alert[],
): Promise<void> {
  const { push } = context;
  if (!push || alerts.length === 0) return;
  await withTimeout(
    () =>
      Promise.all(alerts.map((alert) => pushToMembers(context, push, alert))),
    PUSH_TIMEOUT_MS,
  ).catch((error: unknown) => logger.warn("Push did not finish", error));
}
