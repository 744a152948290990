import type { OverlayLayer } from "@/domain/overlays/overlay";

export const OVERLAY_DESCRIPTIONS: Record<
  OverlayLayer,
  { label: string; legend: string; source: string }
> = {
  hotspots: {
    label: "Hotspots",
    legend: "Heat seen by satellite. Older ones fade.",
    source: "NASA FIRMS (VIIRS, MODIS)",
  },
  perimeters: {
    label: "Perimeters",
    legend: "Mapped fire edges. Many fires have none.",
    source: "NIFC WFIGS",
  },
  redflag: {
    label: "Red Flag areas",
    legend: "Solid is a warning, dashed a watch.",
    source: "National Weather Service",
  },
  wind: {
    label: "Regional wind",
    legend: "Airport stations. Arrows point downwind.",
    source: "NOAA Aviation Weather Center",
  },
  lightning: {
    label: "Lightning",
    legend: "Flashes seen by satellite in the last hour.",
    source: "NOAA GOES",
  },
};
