import * as iconPaths from "@mdi/js";
import { pascalCase } from "es-toolkit";
import type { IconName } from "@/constants/icons";

export function createSvg(
  width: number,
  height: number,
  content: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}">${content}</svg>`;
}

/** A Material Design icon, `size` wide and centred on (`x`, `y`). */
export function drawIcon(
  name: IconName,
  color: string,
  x: number,
  y: number,
  size: number,
): string {
  const path = new Map(Object.entries(iconPaths)).get(`mdi${pascalCase(name)}`);
  if (typeof path !== "string") throw new Error(`Unknown icon name: ${name}`);
  return `<path d="${path}" fill="${color}" transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})"/>`;
}
