import Mapbox from "@rnmapbox/maps";

/** The view and the offline packs must use the same style. */
export const MAP_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";

/** Must finish before a map is mounted or a pack is requested. */
export async function setUpMapbox(accessToken: string): Promise<void> {
  await Mapbox.setAccessToken(accessToken);
  Mapbox.setTelemetryEnabled(false);
}
