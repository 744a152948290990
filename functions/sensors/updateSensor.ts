import { keyBy, uniq } from "es-toolkit";
import type { DocumentSnapshot, Transaction } from "firebase-admin/firestore";
import {
  applyAlertEvents,
  getAlertId,
  type Alert,
} from "@/domain/alerts/alert";
import type { AlertEvent } from "@/domain/alerts/alertEvent";
import {
  evaluatorStateSchema,
  INITIAL_EVALUATOR_STATE,
} from "@/domain/alerts/evaluator";
import { type SensorThresholds } from "@/domain/alerts/thresholds";
import { createJsonSchema } from "@/domain/schemas";
import type { Sensor } from "@/domain/sensors/sensor";
import type { SensorDocuments } from "@/domain/sensors/sensorCommand";
import type { Records } from "@/domain/sync/collections";
import { pushAlert } from "../alerts/pushAlerts";
import type { SensorMonitor } from "../collections";
import type { ServerContext } from "../ServerContext";
import { type SensorState, finalizeSensorState } from "./sensorState";

type HistoryBucket = Records["readings"];

const evaluatorTextSchema = createJsonSchema(evaluatorStateSchema);

/** One round trip, because an alarm waits for it. */
async function readSensorState(
  { collections }: ServerContext,
  transaction: Transaction,
  sensorId: string,
  bucketIds: string[],
): Promise<SensorState> {
  const references = [
    collections.sensors,
    collections.thresholds,
    collections.sensorMonitors,
  ].map((collection) => collection.doc(sensorId));
  const bucketReferences = bucketIds.map((id) =>
    collections.openReadings(sensorId).doc(id),
  );
  const [sensor, thresholds, monitor, ...buckets] = (await transaction.getAll<
    unknown,
    object
  >(...references, ...bucketReferences)) as [
    DocumentSnapshot<Sensor>,
    DocumentSnapshot<SensorThresholds>,
    DocumentSnapshot<SensorMonitor>,
    ...DocumentSnapshot<HistoryBucket>[],
  ];
  const monitorData = monitor.data() ?? { id: sensorId };
  return {
    sensor: sensor.data(),
    thresholds: thresholds.data(),
    monitor: monitorData,
    evaluation: {
      state:
        evaluatorTextSchema.safeParse(monitorData.evaluator).data ??
        INITIAL_EVALUATOR_STATE,
      events: [],
    },
    buckets: buckets.flatMap((bucket) => bucket.data() ?? []),
  };
}

async function buildChangedAlerts(
  { collections }: ServerContext,
  transaction: Transaction,
  sensor: Sensor,
  events: AlertEvent[],
): Promise<Alert[]> {
  const references = uniq(
    events
      .filter(({ event }) => event !== "opened")
      .map((event) => getAlertId(sensor.id, event)),
  ).map((id) => collections.alerts.doc(id));
  const snapshots =
    references.length > 0 ? await transaction.getAll(...references) : [];
  return applyAlertEvents(
    keyBy(
      snapshots.flatMap((snapshot) => snapshot.data() ?? []),
      ({ id }) => id,
    ),
    sensor,
    events,
  );
}

function writeSensorState(
  { collections }: ServerContext,
  transaction: Transaction,
  previous: SensorState,
  next: SensorState,
): void {
  const {
    sensor,
    thresholds,
    monitor,
    evaluation: { state },
  } = next;
  if (!sensor) {
    for (const collection of [
      collections.sensors,
      collections.thresholds,
      collections.sensorMonitors,
    ])
      transaction.delete(collection.doc(monitor.id));
    return;
  }
  if (sensor !== previous.sensor)
    transaction.set(collections.sensors.doc(sensor.id), sensor);
  if (thresholds && thresholds !== previous.thresholds)
    transaction.set(collections.thresholds.doc(sensor.id), thresholds);
  for (const bucket of next.buckets)
    transaction.set(collections.openReadings(sensor.id).doc(bucket.id), bucket);
  transaction.set(collections.sensorMonitors.doc(sensor.id), {
    ...monitor,
    evaluator: JSON.stringify(state),
  });
}

/**
 * The one transaction behind every change to a sensor. It stores what `change`
 * returns, turns its events into alerts, and pushes them after the commit.
 */
export async function updateSensor(
  context: ServerContext,
  sensorId: string,
  change: (state: SensorState) => Partial<SensorState>,
  bucketIds: string[] = [],
): Promise<SensorDocuments> {
  const { documents, audibleAlerts } = await context.firestore.runTransaction(
    async (transaction) => {
      const previous = await readSensorState(
        context,
        transaction,
        sensorId,
        bucketIds,
      );
      const next = finalizeSensorState(
        { ...previous, ...change(previous) },
        context.getTime(),
      );
      const { events } = next.evaluation;

      const sensor = next.sensor ?? previous.sensor;
      const alerts = sensor
        ? await buildChangedAlerts(context, transaction, sensor, events)
        : [];
      for (const alert of alerts)
        transaction.set(context.collections.alerts.doc(alert.id), alert);
      writeSensorState(context, transaction, previous, next);

      const audibleIds = events
        .filter(({ sound }) => sound !== "none")
        .map((event) => getAlertId(sensorId, event));
      return {
        documents: { sensor: next.sensor, thresholds: next.thresholds },
        audibleAlerts: alerts.filter(({ id }) => audibleIds.includes(id)),
      };
    },
  );
  await Promise.all(audibleAlerts.map((alert) => pushAlert(context, alert)));
  return documents;
}
