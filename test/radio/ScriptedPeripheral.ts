import {
  findCharacteristic,
  type Advertisement,
  type Characteristic,
  type CharacteristicAddress,
} from "@/domain/bluetooth/gatt";
import { createEmitter, type Emitter } from "@/domain/emitter";
import type { ReadingValues } from "@/domain/readings/reading";

interface ScriptedCharacteristic extends Characteristic {
  value: Uint8Array;
  notifications: Emitter<Uint8Array>;
  onWrite?: (bytes: Uint8Array) => void;
}

/** A Bluetooth device in memory: an advertisement and a table of characteristics. */
export abstract class ScriptedPeripheral {
  readonly characteristics: ScriptedCharacteristic[] = [];
  readonly advertisements = createEmitter<Advertisement>();
  readonly rangeChanges = createEmitter();
  advertisement: Advertisement;
  isInRange = true;

  constructor(
    advertisement: Partial<Advertisement> & Pick<Advertisement, "peripheralId">,
  ) {
    this.advertisement = {
      name: undefined,
      rssi: -60,
      isConnectable: true,
      serviceUuids: [],
      manufacturerData: undefined,
      serviceData: {},
      ...advertisement,
    };
  }

  /** Publishes one measurement in the device's own bytes. */
  abstract emitReading(values: ReadingValues): void;

  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    this.rangeChanges.emit();
  }

  getCharacteristic(address: CharacteristicAddress): ScriptedCharacteristic {
    const characteristic = findCharacteristic(this.characteristics, address);
    if (!characteristic)
      throw new Error(`Peripheral has no characteristic ${address.uuid}`);
    return characteristic;
  }

  countSubscriptions(): number {
    return this.characteristics.reduce(
      (total, { notifications }) => total + notifications.countListeners(),
      0,
    );
  }

  addCharacteristic(
    address: CharacteristicAddress,
    options: Partial<ScriptedCharacteristic> = {},
  ): void {
    this.characteristics.push({
      ...address,
      canRead: false,
      canNotify: false,
      value: new Uint8Array(),
      notifications: createEmitter(),
      ...options,
    });
  }

  setValue(
    address: CharacteristicAddress,
    value: Uint8Array,
    maxNotificationLength = Infinity,
  ): void {
    const characteristic = this.getCharacteristic(address);
    characteristic.value = value;
    characteristic.notifications.emit(value.slice(0, maxNotificationLength));
  }

  advertise(changes: Partial<Advertisement> = {}): void {
    this.advertisement = { ...this.advertisement, ...changes };
    if (this.isInRange) this.advertisements.emit(this.advertisement);
  }
}
