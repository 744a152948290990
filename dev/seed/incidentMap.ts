import type {
  FeatureCategory,
  FeatureKind,
} from "@/domain/features/categories";
import { buildDraftContent, createDraft } from "@/domain/features/drawingDraft";
import type { FeatureContent } from "@/domain/features/mapFeature";
import type { FieldReadingContent } from "@/domain/fieldReadings/fieldReading";
import { toLatLon, type LatLon } from "@/domain/geo/position";
import { INCIDENT_CENTER } from "@/test/support/records";
import type { DevLoginId } from "../logins";

const METRES_PER_DEGREE = { lat: 111_000, lon: 86_300 };

/** A position by metres east and north of the incident's centre. */
export function offsetFromCenter(eastM: number, northM: number): LatLon {
  return toLatLon([
    INCIDENT_CENTER.lon + eastM / METRES_PER_DEGREE.lon,
    INCIDENT_CENTER.lat + northM / METRES_PER_DEGREE.lat,
  ]);
}

/** `path` lists "east,north" offsets in metres. */
function buildDrawing(
  kind: FeatureKind,
  category: FeatureCategory,
  note: string,
  path: string,
  isPlanned = false,
): FeatureContent {
  const vertices = path.split(" ").map((pair) => {
    const [eastM = 0, northM = 0] = pair.split(",").map(Number);
    return offsetFromCenter(eastM, northM);
  });
  const content = buildDraftContent({
    ...createDraft("seed"),
    kind,
    category,
    note,
    vertices,
    isPlanned,
  });
  if (!content) throw new Error(`Too few vertices in path "${path}"`);
  return content;
}

interface SeedRecord<Content> {
  id: string;
  author: DevLoginId;
  minutesAgo: number;
  content: Content;
}

export const SEED_DRAWINGS: SeedRecord<FeatureContent>[] = [
  {
    id: "dozer-guard",
    author: "engine",
    minutesAgo: 260,
    content: buildDrawing(
      "line",
      "dozerGuard",
      "Two blades wide, tied in to Forest Road 14.",
      "-1050,900 -800,640 -520,480 -200,430 80,400",
    ),
  },
  {
    id: "planned-line",
    author: "supervisor",
    minutesAgo: 140,
    content: buildDrawing(
      "line",
      "fireline",
      "Crew 7 to cut this before 18:00.",
      "80,400 420,470 760,660 980,960",
      true,
    ),
  },
  {
    id: "hand-line",
    author: "sawyer",
    minutesAgo: 75,
    content: buildDrawing(
      "line",
      "fireline",
      "Holding. Hose lay in place.",
      "-1050,900 -1080,1220 -900,1560",
    ),
  },
  {
    id: "escape-route",
    author: "lookout",
    minutesAgo: 300,
    content: buildDrawing(
      "line",
      "escapeRoute",
      "Flagged pink. 18 minutes at a walk.",
      "60,360 130,-120 20,-620 -220,-1060 -540,-1240",
    ),
  },
  {
    id: "safety-zone",
    author: "supervisor",
    minutesAgo: 320,
    content: buildDrawing(
      "zone",
      "safetyZone",
      "Irrigated meadow. Room for four engines.",
      "-1080,-1130 -620,-1060 -500,-1380 -820,-1520 -1060,-1430",
    ),
  },
  {
    id: "drop-point",
    author: "supervisor",
    minutesAgo: 330,
    content: buildDrawing("marker", "dropPoint", "DP-3", "-160,-1560"),
  },
  {
    id: "helispot",
    author: "supervisor",
    minutesAgo: 325,
    content: buildDrawing("marker", "helispot", "H-1", "-880,-760"),
  },
  {
    id: "partner-plume",
    author: "partner",
    minutesAgo: 50,
    content: buildDrawing(
      "vector",
      "smokePlume",
      "Laying over to the north-east.",
      "140,1560 480,2020",
    ),
  },
];

export const SEED_READINGS: SeedRecord<Omit<FieldReadingContent, "ts">>[] = [
  {
    id: "smoke-column",
    author: "lookout",
    minutesAgo: 35,
    content: {
      type: "smokeColumn",
      ...offsetFromCenter(800, 1230),
      note: "Building, and turning grey.",
    },
  },
  {
    id: "belt-weather",
    author: "lookout",
    minutesAgo: 62,
    content: {
      type: "weatherReading",
      ...offsetFromCenter(560, 130),
      windSpeedMs: 3.13,
      windDirDeg: 225,
      tempC: 28.33,
      rhPct: 31,
      wetBulbC: 16.11,
      elevationM: 1371.6,
      site: { aspect: "S", slope: "steep" },
      note: "",
    },
  },
];
