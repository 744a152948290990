import { identity, round } from "es-toolkit";

export const UNIT_SYSTEMS = ["imperial", "metric"] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export type Quantity =
  "speed" | "temperature" | "percent" | "angle" | "concentration" | "length";

export interface Unit {
  symbol: string;
  fromStored: (stored: number) => number;
  toStored: (displayed: number) => number;
  roundForDisplay: (displayed: number) => number;
}

export const UNKNOWN_VALUE_TEXT = "–";

const MS_PER_MPH = 0.44704;
const METRES_PER_FOOT = 0.3048;

const roundToTenth = (value: number) => round(value, 1);

function createStoredUnit(symbol: string, roundForDisplay = Math.round): Unit {
  return { symbol, fromStored: identity, toStored: identity, roundForDisplay };
}

function createLinearUnit(
  symbol: string,
  storedPerUnit: number,
  zeroOffset = 0,
): Unit {
  return {
    symbol,
    fromStored: (stored) => stored / storedPerUnit + zeroOffset,
    toStored: (displayed) => (displayed - zeroOffset) * storedPerUnit,
    // Removes floating-point error first, so that 99.5 °F rounds up.
    roundForDisplay: (displayed) => Math.round(round(displayed, 6)),
  };
}

const METRIC_UNITS: Record<Quantity, Unit> = {
  speed: createStoredUnit("m/s", roundToTenth),
  temperature: createStoredUnit("°C", roundToTenth),
  // Truncated like the fuel moisture table's columns: 24.9 % is in 20–24.
  percent: createStoredUnit("%", Math.floor),
  angle: createStoredUnit("°"),
  concentration: createStoredUnit("µg/m³"),
  length: createStoredUnit("m"),
};

export const UNITS: Record<UnitSystem, Record<Quantity, Unit>> = {
  metric: METRIC_UNITS,
  imperial: {
    ...METRIC_UNITS,
    speed: createLinearUnit("mph", MS_PER_MPH),
    temperature: createLinearUnit("°F", 5 / 9, 32),
    length: createLinearUnit("ft", METRES_PER_FOOT),
  },
};

export function convertForDisplay(stored: number, unit: Unit): number {
  return unit.roundForDisplay(unit.fromStored(stored));
}

export function formatValue(stored: number | undefined, unit: Unit): string {
  return stored === undefined
    ? UNKNOWN_VALUE_TEXT
    : String(convertForDisplay(stored, unit));
}

export function appendSymbol(text: string, { symbol }: Unit): string {
  return symbol === "%" || symbol === "°"
    ? `${text}${symbol}`
    : `${text} ${symbol}`;
}

export function formatQuantity(stored: number | undefined, unit: Unit): string {
  return stored === undefined
    ? UNKNOWN_VALUE_TEXT
    : appendSymbol(formatValue(stored, unit), unit);
}
