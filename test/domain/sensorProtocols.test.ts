import { fromHex, toHex } from "@exodus/bytes/hex.js";
import fc from "fast-check";
import { decodeDeviceText } from "@/domain/bluetooth/deviceInformation";
import { expandUuid } from "@/domain/bluetooth/gatt";
import {
  decodeImprovFrame,
  encodeImprovFrame,
} from "@/domain/bluetooth/improv";
import { decodeBthome } from "@/domain/bluetooth/profiles/bthome";
import { decodeCalypso } from "@/domain/bluetooth/profiles/calypso";
import {
  environmentalSensingProfile,
  ESS,
} from "@/domain/bluetooth/profiles/environmentalSensing";
import { identifyDevice } from "@/domain/bluetooth/profiles/registry";
import {
  decodeRuuvi,
  ruuviTagProfile,
} from "@/domain/bluetooth/profiles/ruuvi";
import { READING_FIELDS, sanitizeReading } from "@/domain/readings/reading";
import improvFrames from "../fixtures/improv-frames.json";
import { readCsvFixture } from "../support/readFixture";

const packets = readCsvFixture("sensor-packets");
const buildAdvertisement = (manufacturerData) => ({
  peripheralId: "device",
  rssi: -60,
  isConnectable: true,
  serviceUuids: [],
  serviceData: {},
  manufacturerData,
});

function decodeEss(bytes, { characteristic, model }) {
  const isAddressed = ({ uuid }) => uuid === expandUuid(characteristic);
  return environmentalSensingProfile
    .listChannels(Object.values(ESS).filter(isAddressed), { model })
    .find(isAddressed)
    .decode(bytes);
}

const DECODERS = {
  ess: decodeEss,
  calypso: decodeCalypso,
  bthome: decodeBthome,
  "ruuvi-nus": decodeRuuvi,
  "ruuvi-advert": (bytes) =>
    ruuviTagProfile.decodeAdvertisement(buildAdvertisement(bytes)),
};

test.each(packets)("decodes $id", (row) => {
  const expected = READING_FIELDS.filter((field) => row[field] !== "").map(
    (field) => [
      field,
      row[field] === "null" ? null : expect.closeTo(Number(row[field]), 3),
    ],
  );
  const { values, rejection = "" } = DECODERS[row.protocol](
    fromHex(row.hex),
    row,
  );
  expect({ values, rejection }).toEqual({
    values: Object.fromEntries(expected),
    rejection: row.rejection,
  });
});

test.each(packets.filter(({ mac }) => mac))(
  "identifies $id by its MAC",
  ({ id, hex, mac }) => {
    expect(
      identifyDevice(buildAdvertisement(fromHex(hex))).advertisedHardwareId,
    ).toBe(`ruuvi/${id.startsWith("ruuvi5") ? mac : mac.slice(-6)}`);
  },
);

test("BTHome skips every fixed-length object", () => {
  for (const { id, length } of readCsvFixture("bthome-object-lengths").filter(
    (row) => row.id !== "5e",
  )) {
    expect(
      decodeBthome(fromHex(`40${id}${"ee".repeat(Number(length))}5e7869`))
        .values.windDirDeg,
    ).toBe(270);
  }
});

test.each(improvFrames)("decodes the frame $id", ({ hex, expected }) => {
  expect(decodeImprovFrame(fromHex(hex))).toEqual(expected);
});

test.each(improvFrames.filter(({ expected }) => expected.strings))(
  "encodes the frame $id",
  ({ hex, expected }) => {
    expect(toHex(encodeImprovFrame(expected))).toBe(hex);
  },
);

test("device text loses its padding", () => {
  expect(decodeDeviceText(fromHex("57582d303034320000"))).toBe("WX-0042");
});

test("no byte string makes a decoder throw", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...packets),
      fc.nat(45),
      fc.uint8Array({ maxLength: 45 }),
      (row, prefixLength, tail) => {
        const bytes = Uint8Array.of(
          ...fromHex(row.hex).subarray(0, prefixLength),
          ...tail,
        );
        expect(() => [
          DECODERS[row.protocol](bytes, row),
          decodeImprovFrame(bytes),
          decodeDeviceText(bytes),
          identifyDevice(buildAdvertisement(bytes)),
        ]).not.toThrow();
      },
    ),
    { numRuns: 5000 },
  );
});

test("an impossible value is dropped alone, and an extreme one is kept", () => {
  expect(
    sanitizeReading(1, {
      rhPct: 163.8,
      tempC: 121,
      pm10: 3344,
      windDirDeg: 359.99,
    }),
  ).toEqual({ ts: 1, tempC: 121, pm10: 3344, windDirDeg: 0 });
});
