import { DEVICE_INFORMATION } from "@/domain/bluetooth/deviceInformation";
import type { CharacteristicAddress } from "@/domain/bluetooth/gatt";
import {
  ESS,
  ESS_SERVICE_UUID,
} from "@/domain/bluetooth/profiles/environmentalSensing";
import type { ReadingField, ReadingValues } from "@/domain/readings/reading";
import { toLittleEndian } from "./bytes";
import { ScriptedPeripheral } from "./ScriptedPeripheral";

export const SCRIPTED_MODEL = {
  maker: "Training",
  model: "Vane sfloat-ug",
  firmware: "1.4.2",
};

const encodeHundredths = (value: number) => toLittleEndian(value * 100);

function encodeSfloat(value: number): number[] {
  const exponent =
    [-1, 0, 1].find((candidate) => value / 10 ** candidate < 2045) ?? 2;
  return toLittleEndian((exponent << 12) | Math.round(value / 10 ** exponent));
}

/** Direction comes first, so that a speed alarm names the wind that raised it. */
const CHANNELS: [
  ReadingField,
  CharacteristicAddress,
  (value: number) => number[],
][] = [
  ["windDirDeg", ESS.trueWindDirection, encodeHundredths],
  ["windSpeedMs", ESS.trueWindSpeed, encodeHundredths],
  ["tempC", ESS.temperature, encodeHundredths],
  ["rhPct", ESS.humidity, encodeHundredths],
  ["dewPointC", ESS.dewPoint, (value) => [Math.round(value) & 0xff]],
  ["pm25", ESS.pm25, encodeSfloat],
  ["pm10", ESS.pm10, encodeSfloat],
  ["batteryPct", ESS.batteryLevel, (value) => [value]],
];

interface ScriptedSensorOptions {
  rssi?: number;
  /** How its weather characteristics can be had. */
  access?: { canRead: boolean; canNotify: boolean };
}

/** A weather sensor that speaks the Environmental Sensing Service. */
export class ScriptedSensor extends ScriptedPeripheral {
  lastValues: ReadingValues = {};

  constructor(
    readonly serial: string,
    {
      rssi = -54,
      access = { canRead: false, canNotify: true },
    }: ScriptedSensorOptions = {},
  ) {
    super({
      peripheralId: `scripted-${serial}`,
      name: `Vane ${serial}`,
      rssi,
      serviceUuids: [ESS_SERVICE_UUID],
    });
    const information = { ...SCRIPTED_MODEL, serial };
    for (const field of ["maker", "model", "serial", "firmware"] as const) {
      this.addCharacteristic(DEVICE_INFORMATION[field], {
        canRead: true,
        value: new TextEncoder().encode(information[field]),
      });
    }
    for (const [, address] of CHANNELS) this.addCharacteristic(address, access);
  }

  emitReading(values: ReadingValues): void {
    this.lastValues = values;
    for (const [field, address, encode] of CHANNELS) {
      const value = values[field];
      if (value !== undefined)
        this.setValue(address, Uint8Array.from(encode(value)));
    }
    this.advertise();
  }
}
