import { Platform, type KeyboardTypeOptions } from "react-native";
import type { Quantity } from "@/domain/units/units";

/** The decimal pad has no minus sign, which temperatures and elevations need. */
export function getKeyboardType(quantity: Quantity): KeyboardTypeOptions {
  if (quantity !== "temperature" && quantity !== "length") return "decimal-pad";
  return Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
}
