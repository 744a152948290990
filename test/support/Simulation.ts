import { setImmediate } from "node:timers/promises";
import { createEmitter } from "@/domain/emitter";
import type { Membership } from "@/domain/orgs/org";
import type { ReadingValues } from "@/domain/readings/reading";
import { DAY_MS, SECOND_MS } from "@/domain/time";
import type { Services } from "@/services/Services";
import type { ScriptedPeripheral } from "../radio/ScriptedPeripheral";
import { ScriptedSensor } from "../radio/ScriptedSensor";
import { MemoryServer } from "./MemoryServer";
import { INCIDENT_CENTER } from "./records";
import { TestPhone } from "./TestPhone";

export const ORG_ID = "crew";

/** Phones and a server on one simulated clock. */
export class Simulation {
  now = Date.UTC(2027, 7, 15, 20);
  readonly ticks = createEmitter();
  readonly server = new MemoryServer(() => this.now);

  flushPromises(): Promise<void> {
    return setImmediate();
  }

  /** Calls `onStep` after each step of the clock. */
  async advanceTime(
    durationMs: number,
    onStep?: () => void,
    stepMs = SECOND_MS,
  ): Promise<void> {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
      this.now += stepMs;
      onStep?.();
      this.ticks.emit();
      await this.flushPromises();
    }
  }

  setMembership(userId: string, changes: Partial<Membership> = {}): void {
    this.server.putRecord("memberships", {
      id: userId,
      orgId: ORG_ID,
      orgName: "Test Crew",
      displayName: userId,
      role: "admin",
      status: "active",
      deviceRights: true,
      joinedAt: this.now - 30 * DAY_MS,
      ...changes,
    });
  }

  addWifiSensor(sensorId: string, orgId = ORG_ID): void {
    this.server.applyCommand("ana", orgId, {
      type: "pair",
      sensorId,
      sensor: {
        ...INCIDENT_CENTER,
        name: sensorId,
        hardwareId: sensorId,
        profileId: "ess",
        firmware: "",
      },
    });
  }

  postWifiReading(sensorId: string, values: ReadingValues): void {
    this.server.ingestReadings(sensorId, [
      { ...values, ts: this.now, source: "cloud" },
    ]);
  }

  async addPhone(
    userId = "ana",
    peripherals: ScriptedPeripheral[] = [],
    overrides: Partial<Services> = {},
  ): Promise<TestPhone> {
    if (!this.server.getTable("memberships").has(userId))
      this.setMembership(userId);
    const phone = new TestPhone(this, userId, peripherals, overrides);
    await this.flushPromises();
    return phone;
  }
}

/** One phone with one paired sensor, under the default thresholds. */
export async function createLookout(overrides: Partial<Services> = {}) {
  const simulation = new Simulation();
  const sensor = new ScriptedSensor("WX-1");
  const phone = await simulation.addPhone("ana", [sensor], overrides);
  const sensorId = await phone.pairSensor(sensor);
  /** Emits `values` once a second. */
  const streamValues = (values: ReadingValues, durationMs = 2 * SECOND_MS) =>
    simulation.advanceTime(durationMs, () => sensor.emitReading(values));
  return { simulation, sensor, phone, sensorId, streamValues };
}
