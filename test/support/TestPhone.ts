import type { Account } from "@/domain/accounts/account";
import { identifyDevice } from "@/domain/bluetooth/profiles/registry";
import type { Services } from "@/services/Services";
import { selectUnacknowledgedRows } from "@/store/alerts/alertSelectors";
import { acknowledgeAlerts } from "@/store/alerts/alertThunks";
import { createAppStore } from "@/store/createAppStore";
import {
  connectSensor,
  pairNewSensor,
  selectCandidateSensor,
} from "@/store/radio/pairingThunks";
import { candidateChanged } from "@/store/radio/radioSlice";
import { deleteRecords, saveRecords } from "@/store/sync/recordThunks";
import { selectFeaturesById } from "@/store/sync/syncSelectors";
import type { ScriptedPeripheral } from "../radio/ScriptedPeripheral";
import { createFakeHardware } from "./createFakeHardware";
import { createMemoryClient, type LinkMode } from "./MemoryClient";
import { MemoryStorage } from "./MemoryStorage";
import { buildFireline, INCIDENT_CENTER } from "./records";
import type { Simulation } from "./Simulation";

/** The whole app without its screens, on fake hardware. */
export class TestPhone {
  clockSkewMs = 0;
  private isLocked = false;
  private hasNetwork = true;
  app: ReturnType<TestPhone["launchApp"]>;

  constructor(
    private readonly simulation: Simulation,
    userId: string,
    private readonly peripherals: ScriptedPeripheral[],
    private readonly overrides: Partial<Services>,
  ) {
    this.app = this.launchApp(
      new Map(),
      { userId, email: `${userId}@example.org` },
      "up",
    );
  }

  get state() {
    return this.app.store.getState();
  }

  get dispatch() {
    return this.app.store.dispatch;
  }

  get output() {
    return this.app.hardware.output;
  }

  /** Kills the app with no chance to save, and starts it again on the same storage. */
  async restart(): Promise<void> {
    const { storage, client, stop } = this.app;
    const { account, mode } = client.state;
    storage.isFailing = false;
    storage.remainingWriteCount = -1;
    client.setMode("down");
    stop();
    this.app = this.launchApp(storage.rows, account, mode);
    await this.simulation.flushPromises();
  }

  async setLink(mode: LinkMode, hasNetwork = mode !== "down"): Promise<void> {
    this.hasNetwork = hasNetwork;
    this.app.client.setMode(mode);
    this.app.hardware.network.setValue(hasNetwork);
    await this.simulation.flushPromises();
  }

  /** A locked phone runs no timers. */
  setLocked(isLocked: boolean): void {
    this.isLocked = isLocked;
    this.app.hardware.foreground.setValue(!isLocked);
  }

  async pairSensor(
    peripheral: ScriptedPeripheral,
    name = "Ridge",
  ): Promise<string> {
    const device = identifyDevice(peripheral.advertisement);
    if (!device)
      throw new Error(
        `No profile matches ${peripheral.advertisement.peripheralId}`,
      );
    this.dispatch(candidateChanged(device));
    await this.simulation.flushPromises();
    const knownSensor = selectCandidateSensor(this.state);
    if (knownSensor) this.dispatch(connectSensor(knownSensor.id, device));
    const sensorId =
      knownSensor?.id ??
      (await this.dispatch(pairNewSensor(name, INCIDENT_CENTER)));
    this.dispatch(candidateChanged(undefined));
    await this.simulation.flushPromises();
    return sensorId;
  }

  async saveDrawing(id: string, note = ""): Promise<void> {
    await this.dispatch(
      saveRecords("features", [{ id, content: buildFireline(note) }]),
    );
    await this.simulation.flushPromises();
  }

  async deleteDrawing(id: string): Promise<void> {
    await this.dispatch(deleteRecords("features", [id]));
    await this.simulation.flushPromises();
  }

  /** Each drawing's note, by id. */
  getDrawingNotes(): Record<string, string> {
    return Object.fromEntries(
      Object.values(selectFeaturesById(this.state)).map(({ id, note }) => [
        id,
        note,
      ]),
    );
  }

  listBannerRows() {
    return selectUnacknowledgedRows(this.state);
  }

  async acknowledgeAll(): Promise<void> {
    await this.dispatch(acknowledgeAlerts(this.listBannerRows()));
    await this.simulation.flushPromises();
  }

  private launchApp(
    rows: Map<string, string>,
    account: Account | undefined,
    mode: LinkMode,
  ) {
    const { simulation } = this;
    const storage = new MemoryStorage(rows);
    const client = createMemoryClient(simulation.server, account, mode);
    const hardware = createFakeHardware(this.peripherals, this.hasNetwork);
    const services: Services = {
      ...hardware.services,
      ...client.backend,
      storage,
      clock: {
        getWallTime: () => simulation.now + this.clockSkewMs,
        getMonotonicTime: () => simulation.now,
        subscribeToTicks: (listener) =>
          simulation.ticks.subscribe(() => this.isLocked || listener()),
      },
      ...this.overrides,
    };
    return { ...createAppStore(services), services, storage, client, hardware };
  }
}
