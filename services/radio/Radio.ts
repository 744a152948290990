import type {
  Advertisement,
  Characteristic,
  CharacteristicAddress,
  RadioState,
} from "@/domain/bluetooth/gatt";
import type { Unsubscribe } from "@/domain/types";

export interface RadioConnection {
  characteristics: Characteristic[];
  read: (address: CharacteristicAddress) => Promise<Uint8Array>;
  write: (address: CharacteristicAddress, bytes: Uint8Array) => Promise<void>;
  /** Ends by itself when the connection closes. */
  monitor: (
    address: CharacteristicAddress,
    listener: (bytes: Uint8Array) => void,
  ) => Unsubscribe;
  /** Resolves when the connection has closed, for any reason. */
  closed: Promise<void>;
}

/** Bluetooth Low Energy in bytes. All decoding is in domain/bluetooth. */
export interface Radio {
  /** Reports the current state, and then each change. The first use can raise the system's permission prompt. */
  subscribeToState: (listener: (state: RadioState) => void) => Unsubscribe;
  /** Asks for permission if the system still allows that, and reports the state again. */
  requestPermission: () => Promise<void>;
  /** Opens the system page that can fix the current state. */
  openSettings: () => Promise<void>;
  /** Only one scan may run at a time. An error ends it. */
  scan: (
    listener: (advertisement: Advertisement) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
  /** Waits until the device is in range. Aborting `signal` cancels the attempt or closes the connection. */
  connect: (
    peripheralId: string,
    signal: AbortSignal,
  ) => Promise<RadioConnection>;
}
