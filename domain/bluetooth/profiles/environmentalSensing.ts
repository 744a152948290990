import { isPlausibleValue, type ReadingField } from "../../readings/reading";
import { SECOND_MS } from "../../time";
import {
  createDataView,
  createStandardAddress,
  expandUuid,
  findCharacteristic,
  type CharacteristicAddress,
} from "../gatt";
import { IMPROV } from "../improv";
import { findParticulateEncoding } from "./particulateEncodings";
import {
  rejectPacket,
  type Channel,
  type SensorProfile,
} from "./sensorProfile";

const SHORT_SERVICE_UUID = "181a";
export const ESS_SERVICE_UUID = expandUuid(SHORT_SERVICE_UUID);

const createAddress = (shortUuid: string) =>
  createStandardAddress(SHORT_SERVICE_UUID, shortUuid);

export const ESS = {
  trueWindSpeed: createAddress("2a70"),
  trueWindDirection: createAddress("2a71"),
  apparentWindSpeed: createAddress("2a72"),
  apparentWindDirection: createAddress("2a73"),
  temperature: createAddress("2a6e"),
  humidity: createAddress("2a6f"),
  dewPoint: createAddress("2a7b"),
  pm25: createAddress("2bd6"),
  pm10: createAddress("2bd7"),
  batteryLevel: createStandardAddress("180f", "2a19"),
};

interface ValueFormat {
  byteLength: number;
  read: (view: DataView) => number;
}

const UINT16_HUNDREDTHS: ValueFormat = {
  byteLength: 2,
  read: (view) => view.getUint16(0, true) / 100,
};
const SINT16_HUNDREDTHS: ValueFormat = {
  byteLength: 2,
  read: (view) => view.getInt16(0, true) / 100,
};
const SINT8: ValueFormat = { byteLength: 1, read: (view) => view.getInt8(0) };
const UINT8: ValueFormat = { byteLength: 1, read: (view) => view.getUint8(0) };

function createChannel(
  address: CharacteristicAddress,
  field: ReadingField,
  format: ValueFormat,
): Channel {
  return {
    ...address,
    decode(bytes) {
      if (bytes.length !== format.byteLength) return rejectPacket("length");
      const value = format.read(createDataView(bytes));
      // Every "unknown" code of the standard is outside the plausible range.
      return {
        values: { [field]: isPlausibleValue(field, value) ? value : null },
      };
    },
  };
}

export const environmentalSensingProfile: SensorProfile = {
  id: "ess",
  label: "Standard weather sensor",
  measures: "Wind, temperature, humidity and smoke, as fitted",
  intervalMs: SECOND_MS,
  // Firmware that waits for Wi-Fi credentials may advertise Improv alone.
  matchesAdvertisement: ({ serviceUuids }) =>
    serviceUuids.includes(ESS_SERVICE_UUID) ||
    serviceUuids.includes(IMPROV.state.serviceUuid),
  listChannels(characteristics, { model }) {
    const preferAddress = (
      preferred: CharacteristicAddress,
      fallback: CharacteristicAddress,
    ) =>
      findCharacteristic(characteristics, preferred) ? preferred : fallback;
    const particulateFormat = findParticulateEncoding(model);
    return [
      createChannel(
        preferAddress(ESS.trueWindSpeed, ESS.apparentWindSpeed),
        "windSpeedMs",
        UINT16_HUNDREDTHS,
      ),
      createChannel(
        preferAddress(ESS.trueWindDirection, ESS.apparentWindDirection),
        "windDirDeg",
        UINT16_HUNDREDTHS,
      ),
      createChannel(ESS.temperature, "tempC", SINT16_HUNDREDTHS),
      createChannel(ESS.humidity, "rhPct", UINT16_HUNDREDTHS),
      createChannel(ESS.dewPoint, "dewPointC", SINT8),
      createChannel(ESS.pm25, "pm25", particulateFormat),
      createChannel(ESS.pm10, "pm10", particulateFormat),
      createChannel(ESS.batteryLevel, "batteryPct", UINT8),
    ];
  },
};
