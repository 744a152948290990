import arrowheadEscapeRoute from "@/assets/map/arrowhead-escapeRoute.png";
import arrowheadOther from "@/assets/map/arrowhead-other.png";
import arrowheadSmokePlume from "@/assets/map/arrowhead-smokePlume.png";
import badgeCritical from "@/assets/map/badge-critical.png";
import badgeEmergency from "@/assets/map/badge-emergency.png";
import badgeStale from "@/assets/map/badge-stale.png";
import badgeWarning from "@/assets/map/badge-warning.png";
import lineDozerGuardPlanned from "@/assets/map/line-dozerGuard-planned.png";
import lineDozerGuard from "@/assets/map/line-dozerGuard.png";
import lineEscapeRoute from "@/assets/map/line-escapeRoute.png";
import lineFirelinePlanned from "@/assets/map/line-fireline-planned.png";
import lineFireline from "@/assets/map/line-fireline.png";
import lineOther from "@/assets/map/line-other.png";
import lineSafetyZone from "@/assets/map/line-safetyZone.png";
import lineSmokePlume from "@/assets/map/line-smokePlume.png";
import markerDropPoint from "@/assets/map/marker-dropPoint.png";
import markerHazard from "@/assets/map/marker-hazard.png";
import markerHelispot from "@/assets/map/marker-helispot.png";
import markerLookout from "@/assets/map/marker-lookout.png";
import markerOther from "@/assets/map/marker-other.png";
import markerSpotFire from "@/assets/map/marker-spotFire.png";
import markerWaterSource from "@/assets/map/marker-waterSource.png";
import overlayHotspots from "@/assets/map/overlay-hotspots.png";
import overlayLightning from "@/assets/map/overlay-lightning.png";
import overlayPerimeters from "@/assets/map/overlay-perimeters.png";
import overlayRedflag from "@/assets/map/overlay-redflag.png";
import overlayWind from "@/assets/map/overlay-wind.png";
import pinCritical from "@/assets/map/pin-critical.png";
import pinEmergency from "@/assets/map/pin-emergency.png";
import pinLightningStrike from "@/assets/map/pin-lightningStrike.png";
import pinSmokeColumn from "@/assets/map/pin-smokeColumn.png";
import pinTestFire from "@/assets/map/pin-testFire.png";
import pinWarning from "@/assets/map/pin-warning.png";
import pinWeatherChange from "@/assets/map/pin-weatherChange.png";
import pinWeatherReading from "@/assets/map/pin-weatherReading.png";
import sensorArrowDark from "@/assets/map/sensor-arrow-dark.png";
import sensorArrow from "@/assets/map/sensor-arrow.png";

/** Drawn by `npm run build:assets`. */
export const MAP_IMAGES: Record<string, number> = {
  "arrowhead-escapeRoute": arrowheadEscapeRoute,
  "arrowhead-other": arrowheadOther,
  "arrowhead-smokePlume": arrowheadSmokePlume,
  "badge-critical": badgeCritical,
  "badge-emergency": badgeEmergency,
  "badge-stale": badgeStale,
  "badge-warning": badgeWarning,
  "line-dozerGuard": lineDozerGuard,
  "line-dozerGuard-planned": lineDozerGuardPlanned,
  "line-escapeRoute": lineEscapeRoute,
  "line-fireline": lineFireline,
  "line-fireline-planned": lineFirelinePlanned,
  "line-other": lineOther,
  "line-safetyZone": lineSafetyZone,
  "line-smokePlume": lineSmokePlume,
  "marker-dropPoint": markerDropPoint,
  "marker-hazard": markerHazard,
  "marker-helispot": markerHelispot,
  "marker-lookout": markerLookout,
  "marker-other": markerOther,
  "marker-spotFire": markerSpotFire,
  "marker-waterSource": markerWaterSource,
  "overlay-hotspots": overlayHotspots,
  "overlay-lightning": overlayLightning,
  "overlay-perimeters": overlayPerimeters,
  "overlay-redflag": overlayRedflag,
  "overlay-wind": overlayWind,
  "pin-critical": pinCritical,
  "pin-emergency": pinEmergency,
  "pin-lightningStrike": pinLightningStrike,
  "pin-smokeColumn": pinSmokeColumn,
  "pin-testFire": pinTestFire,
  "pin-warning": pinWarning,
  "pin-weatherChange": pinWeatherChange,
  "pin-weatherReading": pinWeatherReading,
  "sensor-arrow": sensorArrow,
  "sensor-arrow-dark": sensorArrowDark,
};
