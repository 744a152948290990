import { writeFile } from "node:fs/promises";
import { Resvg } from "@resvg/resvg-js";
import { IMAGE_SCALE } from "@/constants/map/layerParts";
import { buildAlarmSounds } from "./assets/alarmSounds";
import { BRAND_IMAGES } from "./assets/brandImages";
import { LINE_PATTERNS, POINT_SYMBOLS } from "./assets/mapSymbols";
import { runCommand } from "./runCommand";

/** A line pattern repeats seamlessly only if its width is a power of two. */
const PATTERN_SCALE = 4;

async function writeImages(
  outputDirectory: string,
  svgsByName: Record<string, string>,
  scale: number,
) {
  for (const [name, svg] of Object.entries(svgsByName)) {
    const image = new Resvg(svg, {
      fitTo: { mode: "zoom", value: scale },
      font: { loadSystemFonts: false },
    });
    await writeFile(`${outputDirectory}/${name}.png`, image.render().asPng());
  }
}

runCommand(async () => {
  await writeImages("assets/images", BRAND_IMAGES, 1);
  await writeImages("assets/map", POINT_SYMBOLS, IMAGE_SCALE);
  await writeImages("assets/map", LINE_PATTERNS, PATTERN_SCALE);
  for (const [name, wav] of buildAlarmSounds())
    await writeFile(`assets/sounds/alarm_${name}.wav`, wav);
});
