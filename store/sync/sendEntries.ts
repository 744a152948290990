import { correctAlarmTimes } from "@/domain/alerts/clockCorrection";
import { RequestRefusedError } from "@/domain/errors";
import type { SensorCommand } from "@/domain/sensors/sensorCommand";
import type {
  CommandEntry,
  ProfileEntry,
  RecordEntry,
} from "@/domain/sync/outboxEntry";
import { restampEntry } from "@/domain/sync/reconcile";
import type { UserContext } from "../runtime/context";
import type { Outbox } from "./Outbox";
import { selectEntriesById } from "./outboxSlice";
import type { Replica } from "./Replica";

export interface SenderContext extends UserContext {
  outbox: Outbox;
  replica: Replica;
}

/** Resolves with the refusal if the server refuses; any other failure rejects. */
async function catchRefusal(
  request: Promise<unknown>,
): Promise<RequestRefusedError | undefined> {
  try {
    await request;
    return undefined;
  } catch (error) {
    if (error instanceof RequestRefusedError) return error;
    throw error;
  }
}

/** Corrects entries that were stamped by an unconfirmed clock, or that are dated in the future. */
export function restampEntries({
  outbox,
  serverClock,
}: SenderContext): Promise<void> {
  return outbox.update(
    (entries) => {
      if (!serverClock.isVerified()) return {};
      const now = serverClock.getTime();
      const recordEntries = Object.values(entries).filter(
        (entry) => entry.kind === "record",
      );
      const mistimed = recordEntries.filter(
        (entry) =>
          entry.unverifiedOffsetMs !== undefined ||
          entry.record.updatedAt > Math.max(now, entry.baseUpdatedAt + 1),
      );
      const offsetMs = serverClock.getOffsetMs();
      return {
        put: mistimed.map((entry) => {
          const restamped = restampEntry(entry, offsetMs, now);
          const correctionMs =
            offsetMs - (entry.unverifiedOffsetMs ?? offsetMs);
          return {
            ...restamped,
            record: correctAlarmTimes(
              entry.record,
              restamped.record,
              correctionMs,
              now,
            ),
          };
        }),
      };
    },
    { isUrgent: true },
  );
}

/** A stale version, a wrong clock and a missing right share one error, so the cause is looked up. */
async function resolveRefusal(
  context: SenderContext,
  entry: RecordEntry,
  refusal: RequestRefusedError,
): Promise<void> {
  const { services, serverClock, outbox, replica, getState } = context;
  const { collection, record } = entry;
  await serverClock.verifyOffset();
  await restampEntries(context);
  await catchRefusal(
    services.records
      .fetch({ collection, id: record.id })
      .then((records) => replica.receive(collection, records)),
  );

  const current = selectEntriesById(getState())[entry.id];
  const isUnchanged =
    current?.kind === "record" &&
    current.sequence === entry.sequence &&
    current.record.updatedAt === record.updatedAt;
  if (isUnchanged) await outbox.setRefusal([current], refusal.message);
}

export async function sendRecordEntries(
  context: SenderContext,
  batch: RecordEntry[],
): Promise<void> {
  const refusal = await catchRefusal(context.services.records.write(batch));
  if (!refusal) {
    for (const collection of new Set(batch.map((entry) => entry.collection))) {
      await context.replica.receive(
        collection,
        batch
          .filter((entry) => entry.collection === collection)
          .map(({ record }) => record),
      );
    }
    return;
  }
  // One denied write fails its whole batch, so the others are sent again alone.
  await Promise.all(
    batch.map((entry) =>
      batch.length > 1
        ? sendRecordEntries(context, [entry])
        : resolveRefusal(context, entry, refusal),
    ),
  );
}

async function sendProfile(
  { services, replica }: SenderContext,
  { profile }: ProfileEntry,
): Promise<void> {
  await services.records.write([{ collection: "users", record: profile }]);
  await replica.receive("users", [profile]);
}

/** A command's time is compared with readings' times, so it gets the same correction as they do. */
async function restampCommand(
  { serverClock }: SenderContext,
  { command, unverifiedOffsetMs }: CommandEntry,
): Promise<SensorCommand> {
  if (!("ts" in command) || unverifiedOffsetMs === undefined) return command;
  await serverClock.ensureVerified();
  return {
    ...command,
    ts: command.ts + serverClock.getOffsetMs() - unverifiedOffsetMs,
  };
}

/** The answer enters the replica before the entry leaves, so that the sensor never vanishes in between. */
async function sendCommand(
  context: SenderContext,
  entry: CommandEntry,
): Promise<void> {
  const { services, replica } = context;
  const command = await restampCommand(context, entry);
  const { sensor, thresholds } = await services.api.call("applySensorCommand", {
    orgId: entry.orgId,
    command,
  });
  const removedIds = sensor ? [] : [command.sensorId];
  await replica.receive(
    "thresholds",
    thresholds ? [thresholds] : [],
    removedIds,
  );
  await replica.receive("sensors", sensor ? [sensor] : [], removedIds);
}

export async function sendSingleEntry(
  context: SenderContext,
  entry: ProfileEntry | CommandEntry,
): Promise<void> {
  const refusal = await catchRefusal(
    entry.kind === "profile"
      ? sendProfile(context, entry)
      : sendCommand(context, entry),
  );
  await (refusal
    ? context.outbox.setRefusal([entry], refusal.message)
    : context.outbox.removeEntry(entry));
}
