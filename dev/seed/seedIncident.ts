import { range } from "es-toolkit";
import { getApps } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { buildAlertRow } from "@/domain/alerts/alertRow";
import { getSerialHardwareId } from "@/domain/bluetooth/deviceInformation";
import { SHARED_LAYERS } from "@/domain/orgs/collaboration";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { listData } from "@/functions/collections";
import type { ServerContext } from "@/functions/ServerContext";
import {
  createServerActions,
  type ServerActions,
} from "@/test/emulator/serverActions";
import { SCRIPTED_MODEL } from "@/test/radio/ScriptedSensor";
import { buildOwnedFields } from "@/test/support/records";
import {
  DEV_LOGINS,
  DEV_PASSWORD,
  getDevEmail,
  LOOKOUT_SENSOR_SERIAL,
  type DevLoginId,
} from "../logins";
import { offsetFromCenter, SEED_DRAWINGS, SEED_READINGS } from "./incidentMap";
import { computeWeather, RIDGE_WEATHER, type SiteWeather } from "./weather";

const CREW: DevLoginId[] = ["supervisor", "lookout", "sawyer", "engine"];

interface SeedSensor {
  name: string;
  installer: DevLoginId;
  offsetM: [east: number, north: number];
  site: SiteWeather;
  hardwareId?: string;
  /** Set for a Bluetooth sensor, which its installer's phone last relayed this long ago. */
  relayAgeMs?: number;
}

const SEED_SENSORS: SeedSensor[] = [
  {
    name: "Ridge Lookout",
    installer: "lookout",
    offsetM: [-620, -130],
    site: { ...RIDGE_WEATHER, burstMs: 6.5 },
    relayAgeMs: MINUTE_MS,
    hardwareId: getSerialHardwareId({
      ...SCRIPTED_MODEL,
      serial: LOOKOUT_SENSOR_SERIAL,
    }),
  },
  {
    name: "Drop Point 2",
    installer: "supervisor",
    offsetM: [760, -440],
    site: {
      tempC: 28.5,
      rhPct: 33,
      windSpeedMs: 3.4,
      windDirDeg: 245,
      pm25: 14,
      burstMs: 4.8,
    },
  },
  {
    name: "Creek Road",
    installer: "engine",
    offsetM: [560, -1330],
    site: {
      tempC: 25.5,
      rhPct: 39,
      windSpeedMs: 1.9,
      windDirDeg: 185,
      pm25: 11,
    },
    relayAgeMs: 11 * MINUTE_MS,
  },
  {
    name: "Saddle Repeater",
    installer: "partner",
    offsetM: [-720, 2180],
    site: { tempC: 24, rhPct: 42, windSpeedMs: 4.2, windDirDeg: 232, pm25: 28 },
  },
  {
    name: "Main House",
    installer: "owner",
    offsetM: [-5200, -3900],
    site: { tempC: 29, rhPct: 32, windSpeedMs: 2.6, windDirDeg: 215, pm25: 12 },
  },
  {
    name: "North Pasture",
    installer: "owner",
    offsetM: [-4700, -3000],
    site: { tempC: 30, rhPct: 28, windSpeedMs: 3.9, windDirDeg: 228, pm25: 17 },
  },
];

async function seedPeople(context: ServerContext): Promise<void> {
  for (const [id, { displayName }] of Object.entries(DEV_LOGINS)) {
    await getAuth(getApps()[0]).createUser({
      uid: id,
      email: getDevEmail(id),
      password: DEV_PASSWORD,
    });
    await context.collections.users
      .doc(id)
      .set({ id, displayName, units: "imperial" });
  }
  const actions = createServerActions({
    ...context,
    getTime: () => Date.now() - 30 * DAY_MS,
  });
  await actions.createOrg(
    "supervisor",
    "Cedar Ridge Fire District",
    DEV_LOGINS.supervisor.displayName,
  );
  await actions.createOrg(
    "partner",
    "Tahoe Basin Forestry",
    DEV_LOGINS.partner.displayName,
  );
  await actions.createOrg(
    "owner",
    "Brandt Ranch",
    DEV_LOGINS.owner.displayName,
  );
  for (const id of CREW.slice(1))
    await actions.addMember("supervisor", id, DEV_LOGINS[id].displayName);
  await createServerActions(context).addMember(
    "supervisor",
    "recruit",
    DEV_LOGINS.recruit.displayName,
    "pending",
  );
  await actions.connectPartners("supervisor", "partner", [...SHARED_LAYERS]);
}

async function seedRecords(actions: ServerActions, now: number): Promise<void> {
  const buildFields = async ({
    id,
    author,
    minutesAgo,
  }: {
    id: string;
    author: string;
    minutesAgo: number;
  }) =>
    buildOwnedFields(
      id,
      (await actions.readOrgOf(author)).id,
      author,
      now - minutesAgo * MINUTE_MS,
    );

  for (const drawing of SEED_DRAWINGS)
    await actions.storeRecords("features", [
      { ...(await buildFields(drawing)), ...drawing.content },
    ]);
  for (const reading of SEED_READINGS) {
    const fields = await buildFields(reading);
    await actions.storeRecords("fieldReadings", [
      { ...fields, ...reading.content, ts: fields.createdAt },
    ]);
  }
}

/** The crew answered the day's earlier alerts, so the app opens without a siren. */
async function seedReceipts(
  { collections }: ServerContext,
  actions: ServerActions,
): Promise<void> {
  const receipts = listData(await collections.alerts.get()).flatMap((alert) => {
    const alarmTs = buildAlertRow(alert).lastRaise.ts;
    return CREW.map((userId, index) => ({
      ...buildOwnedFields(
        `${alert.id}_${userId}`,
        alert.orgId,
        userId,
        alarmTs + (index + 1) * 25 * SECOND_MS,
      ),
      sourceId: alert.sensorId,
      metric: alert.metric,
      level: "emergency" as const,
      alarmTs,
    }));
  });
  await actions.storeRecords("receipts", receipts);
}

/** Resolves with the Wi-Fi sensors, whose feeds the caller keeps running. */
export async function seedIncident(context: ServerContext) {
  const now = Date.now();
  const actions = createServerActions({ ...context, push: undefined });
  await seedPeople(context);
  await seedRecords(actions, now);

  const wifiSensors: { token: string; site: SiteWeather }[] = [];
  for (const {
    name,
    installer,
    offsetM,
    site,
    hardwareId,
    relayAgeMs,
  } of SEED_SENSORS) {
    const { sensorId, token } = await actions.pairSensor(installer, {
      name,
      hardwareId,
      ...offsetFromCenter(...offsetM),
    });
    const lastTs = now - (relayAgeMs ?? 0);
    const readings = range(lastTs - 2 * DAY_MS, lastTs + 1, MINUTE_MS).map(
      (ts) => computeWeather(ts, now, site),
    );
    await actions.storeReadings(
      sensorId,
      readings,
      relayAgeMs === undefined ? undefined : installer,
    );
    if (relayAgeMs === undefined) wifiSensors.push({ token, site });
    if (installer === "owner")
      await actions.callAs(installer, "setSensorPublic", {
        sensorId,
        isPublic: true,
      });
  }
  await seedReceipts(context, actions);
  return wifiSensors;
}
