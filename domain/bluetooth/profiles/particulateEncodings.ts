const MICROGRAMS_PER_KILOGRAM = 1e9;

/** IEEE 11073 SFLOAT: a signed 4-bit power of ten over a signed 12-bit mantissa. */
function readSfloat(view: DataView): number {
  const raw = view.getInt16(0, true);
  const isSpecialCode = raw >= 0x07fe && raw <= 0x0802;
  const mantissa = (raw << 20) >> 20;
  return isSpecialCode ? NaN : mantissa * 10 ** (raw >> 12);
}

/** IEEE 754 binary16. Hermes has no `DataView.getFloat16`. */
function readFloat16(view: DataView): number {
  const raw = view.getUint16(0, true);
  const sign = raw & 0x8000 ? -1 : 1;
  const exponent = (raw >> 10) & 0x1f;
  const fraction = (raw & 0x3ff) / 1024;
  if (exponent === 0x1f) return NaN;
  return (
    sign *
    (exponent === 0
      ? fraction * 2 ** -14
      : (1 + fraction) * 2 ** (exponent - 15))
  );
}

/** How firmware encodes particulates. Each `read` returns µg/m³. Only `sfloat-kg` is standard. */
const PARTICULATE_ENCODINGS = {
  "sfloat-kg": {
    byteLength: 2,
    read: (view: DataView) => readSfloat(view) * MICROGRAMS_PER_KILOGRAM,
  },
  "sfloat-ug": { byteLength: 2, read: readSfloat },
  "uint16-ug": {
    byteLength: 2,
    read: (view: DataView) => view.getUint16(0, true),
  },
  "uint16-centi-ug": {
    byteLength: 2,
    read: (view: DataView) => view.getUint16(0, true) / 100,
  },
  "float16-ug": { byteLength: 2, read: readFloat16 },
  "float32-ug": {
    byteLength: 4,
    read: (view: DataView) => view.getFloat32(0, true),
  },
};

/** Two bytes do not reveal their encoding, so firmware names it in its model string. */
export function findParticulateEncoding(model: string) {
  const named = Object.entries(PARTICULATE_ENCODINGS).find(([name]) =>
    model.includes(name),
  );
  return named?.[1] ?? PARTICULATE_ENCODINGS["sfloat-kg"];
}
