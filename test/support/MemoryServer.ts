import { applyAlertEvents } from "@/domain/alerts/alert";
import { INITIAL_EVALUATOR_STATE } from "@/domain/alerts/evaluator";
import { createEmitter } from "@/domain/emitter";
import { RequestRefusedError } from "@/domain/errors";
import type { StoredReading } from "@/domain/readings/history";
import { type SensorCommand } from "@/domain/sensors/sensorCommand";
import {
  getCollectionPath,
  type CollectionName,
  type ServerRecord,
} from "@/domain/sync/collections";
import type { QueryFilter, RecordQuery } from "@/domain/sync/queries";
import { MINUTE_MS } from "@/domain/time";
import {
  recordReadings,
  WIFI_SOURCE_ID,
} from "@/functions/sensors/recordReadings";
import {
  applyCommandToState,
  finalizeSensorState,
  type SensorState,
} from "@/functions/sensors/sensorState";
import type { RecordWrite } from "@/services/records/SharedRecords";

function matchesFilter(
  record: object,
  [field, operator, operand]: QueryFilter,
): boolean {
  const value: unknown = Reflect.get(record, field);
  if (operator === "array-contains")
    return Array.isArray(value) && value.includes(operand);
  if (operator === "==") return value === operand;
  return operator === ">="
    ? Number(value) >= Number(operand)
    : Number(value) <= Number(operand);
}

export function matchesQuery(
  record: { id: string },
  { id = record.id, filters = [] }: RecordQuery,
): boolean {
  return (
    record.id === id && filters.every((filter) => matchesFilter(record, filter))
  );
}

/** A fast model of the backend for tests with simulated time. The emulator suites check the real one. */
export class MemoryServer {
  readonly changes = createEmitter<{
    path: string;
    id: string;
    record?: ServerRecord;
  }>();
  readonly writeLog: RecordWrite[][] = [];
  /** Refuses the matching writes, as a rule would. */
  refusesWrite: (write: RecordWrite) => boolean = () => false;
  private readonly tables = new Map<string, Map<string, ServerRecord>>();
  private readonly monitors = new Map<
    string,
    Pick<SensorState, "monitor" | "evaluation">
  >();

  constructor(readonly getTime: () => number) {}

  getTable<Name extends CollectionName>(collection: Name, parentId?: string) {
    const path = getCollectionPath(collection, parentId);
    if (!this.tables.has(path)) this.tables.set(path, new Map());
    return this.tables.get(path) as Map<string, ServerRecord<Name>>;
  }

  listRecords<Name extends CollectionName>(
    collection: Name,
    parentId?: string,
  ) {
    return [...this.getTable(collection, parentId).values()];
  }

  putRecord<Name extends CollectionName>(
    collection: Name,
    record: ServerRecord<Name>,
    parentId?: string,
  ): void {
    this.getTable(collection, parentId).set(record.id, record);
    this.changes.emit({
      path: getCollectionPath(collection, parentId),
      id: record.id,
      record,
    });
  }

  removeRecord(collection: CollectionName, id: string): void {
    this.getTable(collection).delete(id);
    this.changes.emit({ path: collection, id });
  }

  commitWrites(userId: string, writes: RecordWrite[]): void {
    if (!writes.every((write) => this.isWriteAllowed(userId, write)))
      throw new RequestRefusedError("Refused by the rules");
    this.writeLog.push(writes);
    for (const { collection, record } of writes)
      this.putRecord(collection, {
        ...record,
        ...(collection !== "users" && { syncedAt: this.getTime() }),
      });
  }

  applyCommand(userId: string, orgId: string, command: SensorCommand) {
    return this.updateSensor(command.sensorId, (state) =>
      applyCommandToState(state, command, {
        userId,
        orgId,
        now: this.getTime(),
      }),
    );
  }

  ingestReadings(
    sensorId: string,
    readings: StoredReading[],
    sourceId = WIFI_SOURCE_ID,
    relayedBy?: string,
  ): void {
    this.updateSensor(sensorId, (state) => {
      if (!state.sensor)
        throw new RequestRefusedError("This sensor has been removed.");
      return recordReadings(state, {
        sensor: state.sensor,
        readings,
        sourceId,
        relayedBy,
        now: this.getTime(),
      });
    });
  }

  /** Runs the functions' own state changes, without their transaction. */
  private updateSensor(
    sensorId: string,
    change: (state: SensorState) => Partial<SensorState>,
  ) {
    const previous: SensorState = {
      monitor: { id: sensorId },
      evaluation: { state: INITIAL_EVALUATOR_STATE, events: [] },
      ...this.monitors.get(sensorId),
      sensor: this.getTable("sensors").get(sensorId),
      thresholds: this.getTable("thresholds").get(sensorId),
      buckets: this.listRecords("readings", sensorId),
    };
    const { sensor, thresholds, monitor, evaluation, buckets } =
      finalizeSensorState({ ...previous, ...change(previous) }, this.getTime());
    this.monitors.set(sensorId, {
      monitor,
      evaluation: { ...evaluation, events: [] },
    });

    if (sensor && thresholds) {
      buckets.forEach((bucket) => this.putRecord("readings", bucket, sensorId));
      if (thresholds !== previous.thresholds)
        this.putRecord("thresholds", thresholds);
      this.putRecord("sensors", sensor);
    } else {
      this.removeRecord("thresholds", sensorId);
      this.removeRecord("sensors", sensorId);
    }
    if (previous.sensor && evaluation.events.length > 0) {
      const alerts = applyAlertEvents(
        Object.fromEntries(this.getTable("alerts")),
        previous.sensor,
        evaluation.events,
      );
      alerts.forEach((alert) => this.putRecord("alerts", alert));
    }
    return { sensor, thresholds };
  }

  private isWriteAllowed(userId: string, write: RecordWrite): boolean {
    const { collection, record } = write;
    if (collection === "users" || !("createdBy" in record)) return true;
    const stored = this.getTable(collection).get(record.id);
    const isMember =
      this.getTable("memberships").get(userId)?.status === "active";
    const isNewest =
      !stored?.deleted &&
      record.updatedAt >= (stored?.updatedAt ?? 0) &&
      record.updatedAt <= this.getTime() + 5 * MINUTE_MS;
    return (
      isMember && !this.refusesWrite(write) && (record.deleted || isNewest)
    );
  }
}
