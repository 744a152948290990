import {
  sensorCommandSchema,
  type SensorChanges,
  type SensorCommand,
} from "@/domain/sensors/sensorCommand";
import type { AppThunk } from "../runtime/context";
import { selectSensor } from "./sensorSelectors";

const COMMAND_LABELS: Record<SensorCommand["type"], string> = {
  pair: "Pair",
  update: "Edit",
  setThresholds: "Thresholds for",
  disconnect: "Disconnect",
  packUp: "Pack up",
  remove: "Remove",
};

export const queueSensorCommand =
  (command: SensorCommand): AppThunk =>
  async (_dispatch, getState, { services, session, serverClock }) => {
    const { outbox } = session.requireUser();
    const { orgId } = session.requireOrg().context;
    const sensor =
      command.type === "pair"
        ? command.sensor
        : selectSensor(getState(), command.sensorId);
    const label = `${COMMAND_LABELS[command.type]} ${sensor?.name ?? "sensor"}`;
    await outbox.update(() => ({
      put: [
        {
          ...outbox.createEntryFields(services.device.createUuid(), label),
          kind: "command",
          orgId,
          command: sensorCommandSchema.parse(command),
          unverifiedOffsetMs: serverClock.getUnverifiedOffsetMs(),
        },
      ],
    }));
  };

export const editSensor =
  (sensorId: string, changes: SensorChanges): AppThunk =>
  (dispatch, _getState, { serverClock }) =>
    dispatch(
      queueSensorCommand({
        type: "update",
        sensorId,
        changes,
        ts: serverClock.getTime(),
      }),
    );
