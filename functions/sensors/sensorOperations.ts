import type { Membership } from "@/domain/orgs/org";
import { decodeReadings, type StoredReading } from "@/domain/readings/history";
import { sanitizeReading } from "@/domain/readings/reading";
import {
  canManageSensor,
  deriveSensorId,
  type Sensor,
} from "@/domain/sensors/sensor";
import { type SensorCommand } from "@/domain/sensors/sensorCommand";
import {
  assertDeviceRights,
  createDenial,
  createRefusal,
  requireMember,
  type Operation,
} from "../api/access";
import { removePublicLink } from "./publishing";
import {
  findTimeProblem,
  listBucketIds,
  recordReadings,
} from "./recordReadings";
import { requireOwnSensor } from "./requireOwnSensor";
import { createSensorKey } from "./sensorKeys";
import { applyCommandToState } from "./sensorState";
import { updateSensor } from "./updateSensor";

function assertCanManage(
  membership: Membership,
  sensor: Sensor | undefined,
): void {
  if (!canManageSensor(membership, requireOwnSensor(membership, sensor)))
    throw createDenial(
      "Only an admin or this sensor's installer can change it.",
    );
}

function assertCommandAllowed(
  membership: Membership,
  sensor: Sensor | undefined,
  command: SensorCommand,
): void {
  if (command.type === "pair") {
    assertDeviceRights(membership);
    if (
      command.sensorId !==
      deriveSensorId(membership.orgId, command.sensor.hardwareId)
    )
      throw createRefusal("This sensor was paired for another organisation.");
    return;
  }
  const isAlreadyDone =
    !sensor && command.type !== "update" && command.type !== "setThresholds";
  if (isAlreadyDone) return;
  if (command.type === "disconnect") requireOwnSensor(membership, sensor);
  else assertCanManage(membership, sensor);
}

export const applySensorCommand: Operation<"applySensorCommand"> = async (
  context,
  { orgId, command: sentCommand },
) => {
  const { userId, firestore, collections } = context;
  const membership = await requireMember(context);
  if (membership.orgId !== orgId)
    throw createDenial("This was saved for another organisation.");
  const now = context.getTime();
  // A time from a fast clock would rest the sensor into the future.
  const command =
    "ts" in sentCommand
      ? { ...sentCommand, ts: Math.min(sentCommand.ts, now) }
      : sentCommand;

  const documents = await updateSensor(context, command.sensorId, (state) => {
    assertCommandAllowed(membership, state.sensor, command);
    return applyCommandToState(state, command, { userId, orgId, now });
  });

  if (command.type === "remove") {
    await firestore.runTransaction((transaction) =>
      removePublicLink(context, transaction, command.sensorId),
    );
    await firestore.recursiveDelete(collections.openReadings(command.sensorId));
  }
  return documents;
};

export const relayReadings: Operation<"relayReadings"> = async (
  context,
  { sensorId, writerId, block },
) => {
  const membership = await requireMember(context);
  assertDeviceRights(membership);
  const now = context.getTime();
  const readings = decodeReadings(block).flatMap(
    ({ ts, isPinned, ...values }): StoredReading[] => {
      const reading =
        Number.isInteger(ts) &&
        !findTimeProblem(ts, now) &&
        sanitizeReading(ts, values);
      return reading
        ? [{ ...reading, source: "ble", ...(isPinned && { isPinned }) }]
        : [];
    },
  );
  const delivery = {
    readings,
    now,
    sourceId: `${context.userId}/${writerId}`,
    relayedBy: context.userId,
  };
  await updateSensor(
    context,
    sensorId,
    (state) =>
      recordReadings(state, {
        ...delivery,
        sensor: requireOwnSensor(membership, state.sensor),
      }),
    listBucketIds(readings),
  );
};

/** The previous key stops working. The new one is returned once, and stored only as a hash. */
export const issueSensorKey: Operation<"issueSensorKey"> = async (
  context,
  { sensorId },
) => {
  const membership = await requireMember(context);
  const { token, keyHash } = createSensorKey(sensorId);
  await updateSensor(context, sensorId, ({ sensor, monitor }) => {
    assertCanManage(membership, sensor);
    return { monitor: { ...monitor, keyHash } };
  });
  return { ingestUrl: `${context.getBaseUrl()}/ingest`, token };
};
