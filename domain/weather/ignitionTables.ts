// From the NWCG Incident Response Pocket Guide (PMS 461). Rows run from hot to cold.

export interface TemperatureRow {
  minTempF: number;
  values: readonly number[];
}

/** Table A. Columns are RH 0–4, 5–9, … 95–99 and 100 %. */
// prettier-ignore
export const REFERENCE_FUEL_MOISTURE_TABLE: TemperatureRow[] = [
  { minTempF: 110, values: [ 1,  1,  2,  2,  3,  4,  4,  5,  6,  7,  7,  8,  8,  8,  9, 10, 10, 11, 12, 12, 12] },
  { minTempF:  90, values: [ 1,  1,  2,  2,  3,  4,  4,  5,  6,  7,  7,  8,  8,  8,  9, 10, 10, 11, 12, 12, 13] },
  { minTempF:  70, values: [ 1,  1,  2,  2,  3,  4,  5,  5,  6,  7,  7,  8,  8,  8,  9, 10, 10, 11, 12, 12, 13] },
  { minTempF:  50, values: [ 1,  2,  2,  3,  4,  5,  5,  6,  6,  7,  7,  8,  8,  9,  9, 10, 11, 12, 12, 12, 13] },
  { minTempF:  30, values: [ 1,  2,  2,  3,  4,  5,  5,  6,  7,  7,  7,  8,  9,  9, 10, 10, 11, 12, 13, 13, 13] },
  { minTempF:  10, values: [ 1,  2,  2,  3,  4,  5,  5,  6,  7,  8,  8,  8,  9,  9, 10, 11, 12, 12, 13, 13, 14] },
];

/** Probability of ignition in percent. Columns are FDFM 2, 3, … 17 %. */
// prettier-ignore
export const IGNITION_TABLES: Record<"unshaded" | "shaded", TemperatureRow[]> = {
  unshaded: [
    { minTempF: 110, values: [100, 100,  80,  70,  60,  60,  50,  40,  40,  30,  30,  20,  20,  20,  20,  10] },
    { minTempF: 100, values: [100,  90,  80,  70,  60,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10] },
    { minTempF:  90, values: [100,  90,  80,  70,  60,  50,  40,  40,  30,  30,  30,  20,  20,  20,  10,  10] },
    { minTempF:  80, values: [100,  90,  80,  70,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10] },
    { minTempF:  70, values: [100,  80,  70,  60,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10] },
    { minTempF:  60, values: [ 90,  80,  70,  60,  50,  50,  40,  30,  30,  20,  20,  20,  20,  10,  10,  10] },
    { minTempF:  50, values: [ 90,  80,  70,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10,  10] },
    { minTempF:  40, values: [ 90,  80,  70,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10,  10] },
    { minTempF:  30, values: [ 80,  70,  60,  50,  50,  40,  30,  30,  20,  20,  20,  10,  10,  10,  10,  10] },
  ],
  shaded: [
    { minTempF: 110, values: [100,  90,  80,  70,  60,  50,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10] },
    { minTempF: 100, values: [100,  90,  80,  70,  60,  50,  50,  40,  30,  30,  30,  20,  20,  20,  10,  10] },
    { minTempF:  90, values: [100,  90,  80,  70,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10] },
    { minTempF:  80, values: [100,  80,  70,  60,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10] },
    { minTempF:  70, values: [ 90,  80,  70,  60,  50,  50,  40,  30,  30,  30,  20,  20,  20,  10,  10,  10] },
    { minTempF:  60, values: [ 90,  80,  70,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10,  10] },
    { minTempF:  50, values: [ 90,  80,  70,  60,  50,  40,  40,  30,  30,  20,  20,  20,  10,  10,  10,  10] },
    { minTempF:  40, values: [ 90,  80,  60,  50,  50,  40,  30,  30,  30,  20,  20,  20,  10,  10,  10,  10] },
    { minTempF:  30, values: [ 80,  80,  60,  50,  50,  40,  30,  30,  20,  20,  20,  10,  10,  10,  10,  10] },
  ],
};
