import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { expect, type Page } from "@playwright/test";
import { DEV_PASSWORD } from "@/dev/logins";
import type {} from "@/dev/simulator/exposeSimulator";
import type { SimulatorState } from "@/dev/simulator/simulatorState";
import type { ReadingValues } from "@/domain/readings/reading";
import { SECOND_MS } from "@/domain/time";
import { APP_URL } from "../../emulator/addresses";
import { MapProbe } from "./MapProbe";

/** What a browser and the Firebase SDK log for a cut signal or a refused request. */
const EXPECTED_LOG_PATTERN =
  /Failed to load resource|@firebase\/firestore|GPU stall|software WebGL/;

declare global {
  interface Window {
    playedMedia: Set<HTMLMediaElement>;
  }
}

/** One user's app in a browser page. */
export class Phone {
  readonly consoleProblems: string[] = [];
  readonly map: MapProbe;

  constructor(readonly page: Page) {
    this.map = new MapProbe(page);
    page.on("pageerror", (error) => this.consoleProblems.push(error.message));
    page.on("console", (message) => {
      if (
        ["error", "warning"].includes(message.type()) &&
        !EXPECTED_LOG_PATTERN.test(message.text())
      )
        this.consoleProblems.push(message.text());
    });
  }

  get banner() {
    return this.page.getByRole("alert", { name: "Alarm" });
  }

  get sheet() {
    return this.page.getByRole("dialog");
  }

  get selectionCard() {
    return this.page.getByRole("region", { name: "Selected on the map" });
  }

  async launch() {
    await this.page.addInitScript(`{
      window.playedMedia = new Set();
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () { window.playedMedia.add(this); return play.call(this); };
    }`);
    await this.page.goto(APP_URL, { timeout: 180_000 });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getGroup(name: string | RegExp) {
    return this.page.getByRole("group", { name, exact: true });
  }

  /** Presses the last match, which is the one in an open sheet. */
  pressButton(name: string | RegExp) {
    return this.getButton(name).last().click();
  }

  chooseOption(
    name: string | RegExp,
    role: "radio" | "checkbox" | "tab" | "switch" = "radio",
  ) {
    return this.page.getByRole(role, { name, exact: true }).click();
  }

  pressSheetButton(name: string) {
    return this.sheet.getByRole("button", { name, exact: true }).click();
  }

  async fillFields(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values))
      await this.getField(name).fill(value);
  }

  finishAnimations() {
    return this.page.evaluate(() =>
      document
        .getAnimations()
        .filter((animation) => animation instanceof CSSTransition)
        .forEach((transition) => transition.finish()),
    );
  }

  async openMenuItem(title: string) {
    await this.pressButton(/^Menu/);
    await this.finishAnimations();
    await this.pressButton(new RegExp(`^${title}( \\d+)?$`));
    await this.finishAnimations();
  }

  expectScreen(title: string) {
    return expect(
      this.page.getByRole("heading", { level: 1, name: title, exact: true }),
    ).toBeVisible();
  }

  expectSynced() {
    return expect(this.getButton("Sync: Synced")).toBeVisible({
      timeout: 60_000,
    });
  }

  /** A blocked player still reports "playing", so this checks that its time has advanced. */
  expectSound(name: string) {
    const getPlayedSeconds = () =>
      this.page.evaluate(
        (file) =>
          [...window.playedMedia].find(({ src }) => src.includes(file))
            ?.currentTime ?? 0,
        `alarm_${name}`,
      );
    return expect.poll(getPlayedSeconds).toBeGreaterThan(0);
  }

  expectNoSound() {
    return expect
      .poll(() =>
        this.page.evaluate(() =>
          [...window.playedMedia].every(({ paused }) => paused),
        ),
      )
      .toBe(true);
  }

  updateSimulator(update: Partial<SimulatorState>) {
    return this.page.evaluate(
      (changes) => window.simulator.update(changes),
      update,
    );
  }

  holdWeather(manualValues: ReadingValues) {
    return this.updateSimulator({ script: "manual", manualValues });
  }

  async emitWindSpeeds(...speedsMs: number[]) {
    for (const windSpeedMs of speedsMs) {
      await this.page.waitForTimeout(SECOND_MS);
      await this.page.evaluate(
        (values) => window.simulator.emitReading(values),
        { windSpeedMs },
      );
    }
  }

  async signIn(email: string) {
    await this.fillFields({ "E-mail": email, Password: DEV_PASSWORD });
    await this.pressButton("Sign in");
  }

  async signUp(displayName: string) {
    await this.pressButton(/Create an account/);
    await this.fillFields({
      "Your name": displayName,
      "E-mail": `${randomUUID()}@example.org`,
      Password: DEV_PASSWORD,
    });
    await this.pressButton("Create account");
    await this.expectScreen("Join your crew");
  }

  /** Ends on the screen that confirms the pairing. */
  async pairSensor(name: string, deviceName = /^Vane WX-0107/) {
    await this.pressButton("Sensors");
    await this.pressButton("Pair sensor");
    await this.pressButton(deviceName);
    await this.pressButton("Continue");
    await this.fillFields({ "Sensor name": name });
    await this.pressButton("Save sensor");
    await this.expectScreen(name);
  }

  async openSensor(name: string) {
    await this.pressButton("Sensors");
    await this.pressButton(new RegExp(`^${name}`));
  }

  async drawFireline() {
    await this.pressButton("Draw");
    await this.expectScreen("Fireline");
    await this.map.tapPoints([100, 120], [200, 150], [290, 110]);
    await this.pressButton("Save");
    await expect(this.getButton("Draw")).toBeVisible();
  }

  async addPin(type: string) {
    await this.pressButton("Add reading");
    await this.chooseOption(type);
    await this.pressButton("Save reading");
  }

  async chooseFile(name: string, text: string) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.pressButton("Choose a file"),
    ]);
    await chooser.setFiles({
      name,
      mimeType: "text/plain",
      buffer: Buffer.from(text),
    });
  }

  async readDownload(buttonName: string | RegExp) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.pressButton(buttonName),
    ]);
    return readFile(await download.path(), "utf8");
  }
}
