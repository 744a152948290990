import { fromHex } from "@exodus/bytes/hex.js";
import { BTHOME_SERVICE_UUID } from "@/domain/bluetooth/profiles/bthome";
import { CALYPSO } from "@/domain/bluetooth/profiles/calypso";
import { RUUVI_UART } from "@/domain/bluetooth/profiles/ruuvi";
import type { ReadingValues } from "@/domain/readings/reading";
import { toBigEndian, toLittleEndian } from "./bytes";
import { ScriptedPeripheral } from "./ScriptedPeripheral";

export class ScriptedCalypso extends ScriptedPeripheral {
  rateHz = 4;

  constructor() {
    super({ peripheralId: "scripted-calypso", name: "ULTRASONIC", rssi: -68 });
    this.addCharacteristic(CALYPSO.measurement, { canNotify: true });
    this.addCharacteristic(CALYPSO.rateHz, {
      onWrite: ([rateHz = 0]) => (this.rateHz = rateHz),
    });
  }

  emitReading({ windSpeedMs = 0, windDirDeg = 0 }: ReadingValues): void {
    this.setValue(
      CALYPSO.measurement,
      Uint8Array.of(
        ...toLittleEndian(windSpeedMs * 100),
        ...toLittleEndian(windDirDeg),
        ...fromHex("096400000000"),
      ),
    );
    this.advertise();
  }
}

export class ScriptedRuuviTag extends ScriptedPeripheral {
  private sequence = 0;

  constructor() {
    super({ peripheralId: "scripted-ruuvi", name: "Ruuvi 7A21", rssi: -77 });
    this.addCharacteristic(RUUVI_UART, { canNotify: true });
  }

  emitReading({ tempC = 0, rhPct = 0 }: ReadingValues): void {
    const pressureToMovement = fromHex("c37c0000000003e8ac3600");
    const payload = Uint8Array.of(
      0x05,
      ...toBigEndian(tempC / 0.005),
      ...toBigEndian(rhPct / 0.0025),
      ...pressureToMovement,
      ...toBigEndian(++this.sequence),
    );
    this.setValue(RUUVI_UART, payload);
    this.advertise({
      manufacturerData: Uint8Array.of(
        0x99,
        0x04,
        ...payload,
        ...fromHex("d40c5e107a21"),
      ),
    });
  }
}

/** An Ecowitt WS90, which broadcasts wind and air in separate BTHome packets. */
export class ScriptedWs90 extends ScriptedPeripheral {
  private packetId = 0;

  constructor() {
    super({
      peripheralId: "scripted-ws90",
      name: "SBWS-90CM",
      rssi: -88,
      isConnectable: false,
    });
  }

  emitReading({
    windSpeedMs = 0,
    windDirDeg = 0,
    gustMs = windSpeedMs,
    tempC = 0,
    rhPct = 0,
  }: ReadingValues): void {
    this.broadcastObjects([
      0x44,
      ...toLittleEndian(windSpeedMs * 100),
      0x44,
      ...toLittleEndian(gustMs * 100),
      0x5e,
      ...toLittleEndian(windDirDeg * 100),
    ]);
    this.broadcastObjects([
      0x2e,
      Math.round(rhPct),
      0x45,
      ...toLittleEndian(tempC * 10),
    ]);
  }

  private broadcastObjects(objects: number[]): void {
    this.advertise({
      serviceData: {
        [BTHOME_SERVICE_UUID]: Uint8Array.of(
          0x40,
          0x00,
          ++this.packetId & 0xff,
          ...objects,
        ),
      },
    });
  }
}
