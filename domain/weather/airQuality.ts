/** US EPA breakpoints in µg/m³, with PM2.5 as revised in 2024. */
// prettier-ignore
const AQI_BANDS = [
  { label: "Good",                           aqi: [0, 50],    pm25: [0, 9],         pm10: [0, 54] },
  { label: "Moderate",                       aqi: [51, 100],  pm25: [9.1, 35.4],    pm10: [55, 154] },
  { label: "Unhealthy for Sensitive Groups", aqi: [101, 150], pm25: [35.5, 55.4],   pm10: [155, 254] },
  { label: "Unhealthy",                      aqi: [151, 200], pm25: [55.5, 125.4],  pm10: [255, 354] },
  { label: "Very Unhealthy",                 aqi: [201, 300], pm25: [125.5, 225.4], pm10: [355, 424] },
  { label: "Hazardous",                      aqi: [301, 500], pm25: [225.5, 325.4], pm10: [425, 604] },
] as const;

const STEPS_PER_UNIT = { pm25: 10, pm10: 1 };
const POLLUTANTS = ["pm25", "pm10"] as const;

interface AirQuality {
  label: (typeof AQI_BANDS)[number]["label"];
  /** "500+" past the last breakpoint. */
  aqiText: string;
}

function computeAqi(pollutant: "pm25" | "pm10", concentration: number): number {
  const steps = STEPS_PER_UNIT[pollutant];
  const truncated = Math.floor(concentration * steps) / steps;
  const band = AQI_BANDS.find((row) => truncated <= row[pollutant][1]);
  if (!band) return Infinity;
  const [low, high] = band[pollutant];
  const [lowAqi, highAqi] = band.aqi;
  return Math.round(
    lowAqi + ((highAqi - lowAqi) * (truncated - low)) / (high - low),
  );
}

/** The worse of the two pollutants; undefined when neither is known. */
export function computeAirQuality(values: {
  pm25?: number;
  pm10?: number;
}): AirQuality | undefined {
  const indices = POLLUTANTS.flatMap((pollutant) => {
    const concentration = values[pollutant];
    return concentration === undefined
      ? []
      : computeAqi(pollutant, concentration);
  });
  if (indices.length === 0) return undefined;
  const aqi = Math.max(...indices);
  const band = AQI_BANDS.find((row) => aqi <= row.aqi[1]);
  return band
    ? { label: band.label, aqiText: String(aqi) }
    : { label: "Hazardous", aqiText: "500+" };
}
