import { convertForDisplay, UNITS } from "../units/units";
import { computeSaturationPressureHpa } from "./humidity";

const HPA_PER_INHG = 33.8639;

/** A belt kit's paper tables use one pressure for each elevation band. */
const PRESSURE_BANDS = [
  { maxElevationFt: 500, pressureInHg: 30 },
  { maxElevationFt: 1900, pressureInHg: 29 },
  { maxElevationFt: 3900, pressureInHg: 27 },
  { maxElevationFt: 6100, pressureInHg: 25 },
  { maxElevationFt: 8500, pressureInHg: 23 },
];
const HIGHEST_BAND_PRESSURE_INHG = 21;

export function getTablePressureInHg(elevationM: number): number {
  const elevationFt = convertForDisplay(elevationM, UNITS.imperial.length);
  const band = PRESSURE_BANDS.find(
    ({ maxElevationFt }) => elevationFt <= maxElevationFt,
  );
  return band?.pressureInHg ?? HIGHEST_BAND_PRESSURE_INHG;
}

/** Returns undefined for a pair of temperatures that no air can produce. */
export function computePsychrometerRhPct(
  dryBulbC: number,
  wetBulbC: number,
  pressureInHg: number,
): number | undefined {
  const depressionC = dryBulbC - wetBulbC;
  const coefficient = 0.00066 * (1 + 0.00115 * wetBulbC);
  const vapourPressureHpa =
    computeSaturationPressureHpa(wetBulbC) -
    coefficient * pressureInHg * HPA_PER_INHG * depressionC;
  if (depressionC < 0 || vapourPressureHpa <= 0) return undefined;
  return 100 * (vapourPressureHpa / computeSaturationPressureHpa(dryBulbC));
}
