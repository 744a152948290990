import { readdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { DEV_PASSWORD } from "@/dev/logins";
import { bundleFunctions } from "@/scripts/bundleFunctions";
import { PROJECT_ID } from "../emulator/addresses";
import { SCRIPTED_MODEL } from "../radio/ScriptedSensor";
import { runExpo } from "./runExpo";

const DEV_MARKERS = [
  DEV_PASSWORD,
  PROJECT_ID,
  SCRIPTED_MODEL.model,
  "Training terrain",
  "maplibregl",
];
const ADAPTER_MARKERS = [
  "RNMBXMapView",
  "BlePlx",
  "RNBackgroundActions",
  "identitytoolkit",
  "bg-chrome-raised",
];

const findMarkers = (path, markers) => {
  const bundle = readFileSync(path);
  return markers.filter((marker) => bundle.includes(marker));
};

describe.each(["ios", "android"])("the %s bundle", (platform) => {
  let bundlePath;

  beforeAll(() => {
    runExpo(
      "export",
      "--platform",
      platform,
      "--no-bytecode",
      "--no-minify",
      `--max-workers=${availableParallelism()}`,
      "--output-dir",
      `dist/${platform}`,
    );
    const bundleDirectory = `dist/${platform}/_expo/static/js/${platform}`;
    bundlePath = join(bundleDirectory, readdirSync(bundleDirectory)[0]);
  }, 600_000);

  test("has the real adapters", () => {
    expect(findMarkers(bundlePath, ADAPTER_MARKERS)).toEqual(ADAPTER_MARKERS);
  });

  test("has no stand-in or login", () => {
    expect(findMarkers(bundlePath, DEV_MARKERS)).toEqual([]);
  });
});

test("the functions bundle has no stand-in or login", async () => {
  await bundleFunctions("functions/index.ts", "functions/dist");
  expect(
    findMarkers("functions/dist/index.js", [...DEV_MARKERS, "api.weather.gov"]),
  ).toEqual(["api.weather.gov"]);
});
