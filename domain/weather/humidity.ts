const MAGNUS_A = 17.62;
const MAGNUS_B_C = 243.12;
const MAGNUS_BASE_HPA = 6.112;

function computeMagnusExponent(tempC: number): number {
  return (MAGNUS_A * tempC) / (MAGNUS_B_C + tempC);
}

export function computeSaturationPressureHpa(tempC: number): number {
  return MAGNUS_BASE_HPA * Math.exp(computeMagnusExponent(tempC));
}

/** Returns undefined at 0 % RH, which has no dew point. */
export function computeDewPointC(
  tempC: number,
  rhPct: number,
): number | undefined {
  if (rhPct <= 0) return undefined;
  const gamma = Math.log(rhPct / 100) + computeMagnusExponent(tempC);
  return (MAGNUS_B_C * gamma) / (MAGNUS_A - gamma);
}
