import { setImmediate } from "node:timers/promises";
import { PermissionsAndroid, Platform } from "react-native";
import { DEVICE_INFORMATION } from "@/domain/bluetooth/deviceInformation";
import { CALYPSO } from "@/domain/bluetooth/profiles/calypso";
import { ESS } from "@/domain/bluetooth/profiles/environmentalSensing";
import { createBlePlxRadio } from "@/services/radio/BlePlxRadio";
import {
  ScriptedCalypso,
  ScriptedRuuviTag,
  ScriptedWs90,
} from "../radio/retailSensors";
import { createScriptedRadio } from "../radio/ScriptedRadio";
import { ScriptedSensor } from "../radio/ScriptedSensor";
import { environment, stateChanges } from "./mockBlePlx";

const IMPLEMENTATIONS = {
  "the scripted radio": (peripherals) => {
    const radio = createScriptedRadio(peripherals);
    return {
      radio,
      switchOff: () => radio.setState("off"),
      denyPermission: () => radio.setState("denied"),
    };
  },
  "the ble-plx adapter": (peripherals) => {
    Object.assign(environment, { peripherals, state: "PoweredOn" });
    const checkPermission = jest
      .spyOn(PermissionsAndroid, "check")
      .mockResolvedValue(true);
    jest.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({});
    return {
      radio: createBlePlxRadio(),
      switchOff: () => stateChanges.emit((environment.state = "PoweredOff")),
      denyPermission: () =>
        Platform.OS === "android"
          ? checkPermission.mockResolvedValue(false)
          : (environment.state = "Unauthorized"),
    };
  },
};

describe.each(Object.entries(IMPLEMENTATIONS))(
  "%s",
  (_name, createImplementation) => {
    let sensor,
      calypso,
      peripherals,
      radio,
      switchOff,
      denyPermission,
      controller;

    beforeEach(() => {
      [sensor, calypso] = peripherals = [
        new ScriptedSensor("WX-1"),
        new ScriptedCalypso(),
        new ScriptedRuuviTag(),
        new ScriptedWs90(),
      ];
      ({ radio, switchOff, denyPermission } =
        createImplementation(peripherals));
      controller = new AbortController();
    });

    const connectTo = (peripheral) =>
      radio.connect(peripheral.advertisement.peripheralId, controller.signal);

    async function trackState() {
      const listener = jest.fn();
      radio.subscribeToState(listener);
      await setImmediate();
      return listener;
    }

    test("reports that it is ready, and then switched off", async () => {
      const listener = await trackState();
      switchOff();
      await setImmediate();
      expect(listener.mock.calls.flat()).toEqual(["ready", "off"]);
    });

    test("reports a denied permission", async () => {
      const listener = await trackState();
      denyPermission();
      await radio.requestPermission();
      expect(listener).toHaveBeenLastCalledWith("denied");
    });

    test("a scan delivers each advertisement in bytes", () => {
      const listener = jest.fn();
      radio.scan(listener, jest.fn());
      for (const peripheral of peripherals) {
        peripheral.emitReading({ tempC: 20 });
        expect(JSON.parse(JSON.stringify(listener.mock.lastCall[0]))).toEqual(
          JSON.parse(JSON.stringify(peripheral.advertisement)),
        );
      }
    });

    test("reads a characteristic", async () => {
      expect(
        new TextDecoder().decode(
          await (await connectTo(sensor)).read(DEVICE_INFORMATION.serial),
        ),
      ).toBe("WX-1");
    });

    test("writes a characteristic", async () => {
      await (await connectTo(calypso)).write(CALYPSO.rateHz, Uint8Array.of(8));
      expect(calypso.rateHz).toBe(8);
    });

    test("a monitor delivers bytes until it is removed", async () => {
      const packets = [];
      const unsubscribe = (await connectTo(sensor)).monitor(
        ESS.temperature,
        (bytes) => packets.push([...bytes]),
      );
      sensor.emitReading({ tempC: 35 });
      unsubscribe();
      sensor.emitReading({ tempC: 36 });
      expect(packets).toEqual([[0xac, 0x0d]]);
    });

    test.each([
      ["an abort", () => controller.abort()],
      ["leaving range", () => sensor.setInRange(false)],
    ])("%s closes the connection and its monitors", async (_cause, endLink) => {
      const connection = await connectTo(sensor);
      connection.monitor(ESS.temperature, jest.fn());
      endLink();
      await connection.closed;
      expect(sensor.countSubscriptions()).toBe(0);
      await expect(
        connection.read(DEVICE_INFORMATION.serial),
      ).rejects.toThrow();
    });

    test("a connection waits until the device is in range", async () => {
      sensor.setInRange(false);
      const connecting = connectTo(sensor);
      await setImmediate();
      sensor.setInRange(true);
      expect((await connecting).characteristics).toContainEqual({
        ...ESS.temperature,
        canRead: false,
        canNotify: true,
      });
    });

    test("an abort rejects a waiting connection", async () => {
      sensor.setInRange(false);
      const connecting = connectTo(sensor);
      controller.abort();
      await expect(connecting).rejects.toThrow();
    });
  },
);
