import { minBy } from "es-toolkit";
import { listData } from "../collections";
import type { ServerContext } from "../ServerContext";

/** Also runs for a new alert, because a phone sends its receipt ahead of the readings behind it. */
export async function recordFirstReceipt(
  { firestore, collections }: ServerContext,
  alertId: string,
): Promise<void> {
  const reference = collections.alerts.doc(alertId);
  const alert = (await reference.get()).data();
  if (!alert || alert.ackBy) return;

  const receipts = await collections.receipts
    .where("orgId", "==", alert.orgId)
    .where("sourceId", "==", alert.sensorId)
    .where("metric", "==", alert.metric)
    .where("alarmTs", ">=", alert.startedAt)
    .where("alarmTs", "<=", alert.activeUntil)
    .get();
  const first = minBy(listData(receipts), ({ createdAt }) => createdAt);
  if (!first) return;

  await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (current && !current.ackBy)
      transaction.update(reference, {
        ackBy: first.createdBy,
        updatedAt: current.updatedAt + 1,
      });
  });
}

export async function recordReceipt(
  context: ServerContext,
  receiptId: string,
): Promise<void> {
  const receipt = (
    await context.collections.receipts.doc(receiptId).get()
  ).data();
  if (!receipt || receipt.metric === "crew") return;
  const alerts = await context.collections.alerts
    .where("sensorId", "==", receipt.sourceId)
    .where("metric", "==", receipt.metric)
    .where("startedAt", "<=", receipt.alarmTs)
    .orderBy("startedAt", "desc")
    .limit(1)
    .get();
  for (const { id } of alerts.docs) await recordFirstReceipt(context, id);
}
