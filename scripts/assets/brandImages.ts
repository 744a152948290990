import { BRAND_MARK_PATH } from "@/constants/brand";
import { PALETTES } from "@/constants/theme";
import { createSvg } from "./svgParts";

const { accent, page, onChrome } = PALETTES.dark;

/** `fraction` is the share of the image's width that the mark takes. */
function createBrandImage(
  size: number,
  fraction: number,
  color: string,
  background = "none",
): string {
  const margin = (size * (1 - fraction)) / 2;
  return createSvg(
    size,
    size,
    `<rect width="${size}" height="${size}" fill="${background}"/>
     <path d="${BRAND_MARK_PATH}" fill="${color}" transform="translate(${margin} ${margin}) scale(${(size * fraction) / 24})"/>`,
  );
}

export const BRAND_IMAGES: Record<string, string> = {
  icon: createBrandImage(1024, 0.72, accent, page),
  "adaptive-icon": createBrandImage(1024, 0.52, accent),
  "splash-icon": createBrandImage(512, 1, accent),
  "notification-icon": createBrandImage(96, 1, onChrome),
};
