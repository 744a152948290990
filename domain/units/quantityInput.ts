import { round } from "es-toolkit";
import { z } from "zod";
import { appendSymbol, type Unit } from "./units";

const STORED_DECIMALS = 2;

export type ValueRange = readonly [min: number, max: number];

/** The shortest text in `unit` that stands for `stored`. */
export function formatInputValue(
  stored: number | undefined,
  unit: Unit,
): string {
  if (stored === undefined) return "";
  const displayed = unit.fromStored(stored);
  // The defaults are stored to one decimal: 8.9 m/s stands for 20 mph.
  const decimals = round(stored, 1) === stored ? 1 : STORED_DECIMALS;
  const shortest = [round(displayed), round(displayed, 1)].find(
    (candidate) => round(unit.toStored(candidate), decimals) === stored,
  );
  return String(shortest ?? round(displayed, STORED_DECIMALS));
}

/** A configured value as it was typed, with its symbol. */
export function formatSetting(stored: number, unit: Unit): string {
  return appendSymbol(formatInputValue(stored, unit), unit);
}

/** Reads "12.5", "12,5" and "5,200". "5.200" is ambiguous and is rejected. */
export function parseDecimal(text: string): number | undefined {
  const normalized = text
    .trim()
    .replace(/^[−–]/, "-")
    .replace(/^(-?[1-9]\d{0,2})[,\s](\d{3})(?!\d)/, "$1$2")
    .replace(",", ".");
  return /^[+-]?(\d+(\.\d{0,2})?|\.\d{1,2})$/.test(normalized)
    ? Number(normalized)
    : undefined;
}

interface QuantityInput {
  unit: Unit;
  /** In stored units. */
  range: ValueRange;
  /** Returned while its text is unedited, so that saving again never drifts. */
  initialValue?: number;
}

/** Parses typed text to a value in stored units; empty text gives undefined. */
export function createOptionalQuantitySchema({
  unit,
  range: [min, max],
  initialValue,
}: QuantityInput) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === "") return undefined;
      if (text === formatInputValue(initialValue, unit)) return initialValue;
      const typed = parseDecimal(
        text.toLowerCase().replace(unit.symbol.toLowerCase(), ""),
      );
      if (typed === undefined) {
        context.addIssue("Enter a number, with at most two decimals.");
        return z.NEVER;
      }
      const stored = round(unit.toStored(typed), STORED_DECIMALS);
      if (stored < min || stored > max) {
        const maxText = appendSymbol(
          String(Math.floor(unit.fromStored(max))),
          unit,
        );
        context.addIssue(
          `Enter ${Math.ceil(unit.fromStored(min))} to ${maxText}.`,
        );
        return z.NEVER;
      }
      return stored;
    });
}

export function createQuantitySchema(input: QuantityInput) {
  return createOptionalQuantitySchema(input).pipe(z.number("Enter a number."));
}
