const { fromBase64, toBase64 } = require("@exodus/bytes/base64.js");
const { mapValues } = require("es-toolkit");
const { createEmitter } = require("@/domain/emitter");

const stateChanges = createEmitter();
const disconnects = createEmitter();
const connectedIds = new Set();
const pendingRejections = new Map();

/** What the mocked adapter can see. Tests set it. */
const environment = { peripherals: [], state: "PoweredOn" };

const findPeripheral = (id) =>
  environment.peripherals.find(
    ({ advertisement }) => advertisement.peripheralId === id,
  );

function getCharacteristic(id, serviceUuid, uuid) {
  if (!connectedIds.has(id))
    throw Object.assign(new Error("Device is not connected"), {
      errorCode: 205,
    });
  return findPeripheral(id).getCharacteristic({ serviceUuid, uuid });
}

function dropLink(id) {
  if (connectedIds.delete(id)) disconnects.emit(id);
}

function toDevice({
  peripheralId,
  name,
  rssi,
  isConnectable,
  serviceUuids,
  manufacturerData,
  serviceData,
}) {
  return {
    id: peripheralId,
    localName: name ?? null,
    rssi,
    isConnectable,
    serviceUUIDs: serviceUuids,
    manufacturerData: manufacturerData ? toBase64(manufacturerData) : null,
    serviceData: mapValues(serviceData, (bytes) => toBase64(bytes)),
  };
}

/** The calls of react-native-ble-plx that the adapter makes, over scripted peripherals. */
class BleManager {
  state = async () => environment.state;
  onStateChange = (listener) => ({ remove: stateChanges.subscribe(listener) });
  onDeviceDisconnected = (id, listener) => ({
    remove: disconnects.subscribe(
      (droppedId) => droppedId === id && listener(null),
    ),
  });
  requestMTUForDevice = () => Promise.reject(new Error("MTU change failed"));
  discoverAllServicesAndCharacteristicsForDevice = async () => {};
  stopDeviceScan = async () =>
    this.scanSubscriptions.forEach((unsubscribe) => unsubscribe());

  async startDeviceScan(_uuids, _options, listener) {
    this.scanSubscriptions = environment.peripherals.map(({ advertisements }) =>
      advertisements.subscribe((advertisement) =>
        listener(null, toDevice(advertisement)),
      ),
    );
  }

  connectToDevice(id) {
    const peripheral = findPeripheral(id);
    return new Promise((resolve, reject) => {
      function updateLink() {
        if (!peripheral.isInRange) dropLink(id);
        else if (pendingRejections.delete(id)) resolve(connectedIds.add(id));
      }
      pendingRejections.set(id, reject);
      peripheral.rangeChanges.subscribe(updateLink);
      updateLink();
    });
  }

  async cancelDeviceConnection(id) {
    pendingRejections.get(id)?.(
      Object.assign(new Error("Operation was cancelled"), { errorCode: 2 }),
    );
    pendingRejections.delete(id);
    dropLink(id);
  }

  async servicesForDevice(id) {
    return [
      ...new Set(
        findPeripheral(id).characteristics.map(
          ({ serviceUuid }) => serviceUuid,
        ),
      ),
    ].map((uuid) => ({ uuid }));
  }

  async characteristicsForDevice(id, serviceUUID) {
    return findPeripheral(id)
      .characteristics.filter(({ serviceUuid }) => serviceUuid === serviceUUID)
      .map(({ uuid, canRead, canNotify }) => ({
        serviceUUID,
        uuid,
        isReadable: canRead,
        isNotifiable: canNotify,
        isIndicatable: false,
      }));
  }

  async readCharacteristicForDevice(...address) {
    return { value: toBase64(getCharacteristic(...address).value) };
  }

  async writeCharacteristicWithResponseForDevice(id, serviceUuid, uuid, value) {
    getCharacteristic(id, serviceUuid, uuid).onWrite(fromBase64(value));
  }

  monitorCharacteristicForDevice(id, serviceUuid, uuid, listener) {
    const unsubscribe = getCharacteristic(
      id,
      serviceUuid,
      uuid,
    ).notifications.subscribe((bytes) =>
      listener(null, { value: toBase64(bytes) }),
    );
    return {
      remove() {
        unsubscribe();
        // The library reports its own cancellation as an error.
        listener({ errorCode: 2 }, null);
      },
    };
  }
}

module.exports = {
  BleManager,
  ScanMode: { LowLatency: 2 },
  BleErrorCode: { LocationServicesDisabled: 601 },
  environment,
  stateChanges,
};
