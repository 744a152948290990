export const PUBLIC_PROVIDER_URLS = {
  firms: "https://firms.modaps.eosdis.nasa.gov/data/active_fire",
  wfigs:
    "https://services3.arcgis.com/T4QMspbfLg3qTGWY/arcgis/rest/services/WFIGS_Interagency_Perimeters_Current/FeatureServer/0/query",
  nws: "https://api.weather.gov",
  metar: "https://aviationweather.gov/data/cache/metars.cache.csv.gz",
  goesEast: "https://noaa-goes19.s3.amazonaws.com",
  goesWest: "https://noaa-goes18.s3.amazonaws.com",
};

export interface ProviderSettings {
  urls: typeof PUBLIC_PROVIDER_URLS;
  userAgent: string;
  /** Scales every wait before a retry. Defaults to 1. */
  retryDelayScale?: number;
}
