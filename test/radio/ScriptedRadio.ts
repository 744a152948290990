import type {
  CharacteristicAddress,
  RadioState,
} from "@/domain/bluetooth/gatt";
import { combineUnsubscribes, createEmitter } from "@/domain/emitter";
import type { Unsubscribe } from "@/domain/types";
import type { Radio, RadioConnection } from "@/services/radio/Radio";
import type { ScriptedPeripheral } from "./ScriptedPeripheral";

function createConnection(peripheral: ScriptedPeripheral) {
  const monitors: Unsubscribe[] = [];
  const closings = createEmitter();
  let isOpen = true;

  async function getCharacteristic(address: CharacteristicAddress) {
    await Promise.resolve();
    if (!isOpen) throw new Error("The connection is closed");
    return peripheral.getCharacteristic(address);
  }

  const connection: RadioConnection = {
    characteristics: peripheral.characteristics.map(
      ({ serviceUuid, uuid, canRead, canNotify }) => ({
        serviceUuid,
        uuid,
        canRead,
        canNotify,
      }),
    ),
    closed: new Promise((resolve) => closings.subscribe(resolve)),
    read: async (address) => (await getCharacteristic(address)).value,
    write: async (address, bytes) =>
      (await getCharacteristic(address)).onWrite?.(bytes),
    monitor(address, listener) {
      const unsubscribe = peripheral
        .getCharacteristic(address)
        .notifications.subscribe(listener);
      if (isOpen) monitors.push(unsubscribe);
      else unsubscribe();
      return unsubscribe;
    },
  };

  function close() {
    isOpen = false;
    monitors.forEach((unsubscribe) => unsubscribe());
    closings.emit();
  }
  return { connection, close };
}

/** A radio over scripted peripherals. It passes the same contract suite as the real adapter. */
export function createScriptedRadio(peripherals: ScriptedPeripheral[]) {
  const states = createEmitter<RadioState>();
  let state: RadioState = "ready";

  function setState(nextState: RadioState) {
    state = nextState;
    states.emit(state);
  }

  const radio: Radio = {
    subscribeToState(listener) {
      void Promise.resolve().then(() => states.emit(state));
      return states.subscribe(listener);
    },
    requestPermission: () => Promise.resolve(),
    openSettings: () => Promise.resolve(setState("ready")),

    scan(listener) {
      void Promise.resolve().then(() =>
        peripherals.forEach((peripheral) => peripheral.advertise()),
      );
      return combineUnsubscribes(
        peripherals.map(({ advertisements }) =>
          advertisements.subscribe(
            (advertisement) => state === "ready" && listener(advertisement),
          ),
        ),
      );
    },

    connect: (peripheralId, signal) =>
      new Promise((resolve, reject) => {
        const peripheral = peripherals.find(
          ({ advertisement }) => advertisement.peripheralId === peripheralId,
        );
        if (!peripheral)
          return reject(new Error(`Unknown peripheral ${peripheralId}`));
        let link: ReturnType<typeof createConnection> | undefined;

        const updateLink = () => {
          if (
            signal.aborted ||
            state !== "ready" ||
            (link && !peripheral.isInRange)
          ) {
            stopWatching();
            link?.close();
            reject(new Error(`Connection to ${peripheralId} ended`));
          } else if (peripheral.isInRange) {
            link ??= createConnection(peripheral);
            resolve(link.connection);
          }
        };
        signal.addEventListener("abort", updateLink);
        const stopWatching = combineUnsubscribes([
          states.subscribe(updateLink),
          peripheral.rangeChanges.subscribe(updateLink),
        ]);
        updateLink();
      }),
  };
  return { ...radio, setState, getState: () => state };
}
