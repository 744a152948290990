import { chunk } from "es-toolkit";
import * as logger from "firebase-functions/logger";
import { raiseSilence } from "@/domain/alerts/silence";
import type { ServerContext } from "../ServerContext";
import { updateSensor } from "./updateSensor";

const MAX_PARALLEL_SENSORS = 50;

export async function checkSilence(context: ServerContext): Promise<void> {
  const now = context.getTime();
  const dueMonitors = await context.collections.sensorMonitors
    .where("silenceDueAt", "<=", now)
    .select()
    .get();

  // Checked again inside the transaction, in case a reading has just arrived.
  const raiseIfStillDue = (sensorId: string) =>
    updateSensor(context, sensorId, ({ sensor, monitor, evaluation }) =>
      sensor?.lastSeenAt !== undefined &&
      (monitor.silenceDueAt ?? Infinity) <= now
        ? { evaluation: raiseSilence(evaluation.state, now, sensor.lastSeenAt) }
        : {},
    );

  for (const monitors of chunk(dueMonitors.docs, MAX_PARALLEL_SENSORS)) {
    await Promise.all(
      monitors.map(({ id }) =>
        raiseIfStillDue(id).catch((error: unknown) =>
          logger.error(`Silence check failed for sensor ${id}`, error),
        ),
      ),
    );
  }
}
