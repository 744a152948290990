import { range } from "es-toolkit";
import { floorToInterval, HOUR_MS, MINUTE_MS } from "@/domain/time";
import type { ProviderScene } from "@/test/providers/providerReplies";
import { createRandom } from "@/test/support/random";
import { buildIrregularRing } from "@/test/support/shapes";
import { offsetFromCenter } from "./incidentMap";

function scatterPositions(
  count: number,
  eastM: number,
  northM: number,
  spreadM: number,
  seed: number,
) {
  const random = createRandom(seed);
  return range(count).map(() =>
    offsetFromCenter(
      eastM + (random() - 0.5) * spreadM,
      northM + (random() - 0.5) * spreadM,
    ),
  );
}

/** The fires and weather around the seeded incident. */
export function buildProviderScene(
  startedAt: number,
  now: number,
): ProviderScene {
  const getPastTime = (hoursAgo: number) => startedAt - hoursAgo * HOUR_MS;
  const minute = floorToInterval(now, MINUTE_MS);
  return {
    hotspots: [
      ...scatterPositions(6, 180, 1330, 480, 1).map((position) => ({
        ...position,
        time: getPastTime(1.5),
      })),
      ...scatterPositions(4, -420, 900, 360, 2).map((position) => ({
        ...position,
        time: getPastTime(14),
      })),
      ...scatterPositions(5, -250, 1000, 500, 3).map((position) => ({
        ...position,
        time: getPastTime(38),
      })),
      ...scatterPositions(70, 24_000, -19_000, 4200, 4).map((position) => ({
        ...position,
        time: getPastTime(2),
      })),
    ],
    perimeters: [
      {
        name: "Cedar Fire",
        acres: 212,
        containedPct: 15,
        time: getPastTime(2),
        ring: buildIrregularRing(offsetFromCenter(-120, 1130), 0.0046, 90, 5),
      },
      {
        name: "Granite Fire",
        acres: 5830,
        containedPct: 40,
        time: getPastTime(9),
        ring: buildIrregularRing(
          offsetFromCenter(24_000, -19_000),
          0.025,
          400,
          6,
        ),
      },
      {
        name: "Bluff Fire",
        acres: 96,
        containedPct: null,
        time: getPastTime(20),
        ring: buildIrregularRing(
          offsetFromCenter(-31_000, 26_000),
          0.003,
          60,
          7,
        ),
      },
    ],
    fireAlerts: [
      {
        zoneId: "CAZ901",
        zoneName: "Cedar Ridge foothills",
        startsAt: getPastTime(4),
        endsAt: getPastTime(-8),
        ring: buildIrregularRing(offsetFromCenter(0, -8000), 0.36, 120, 8),
      },
      {
        zoneId: "CAZ902",
        zoneName: "Eastern high country",
        isWatch: true,
        startsAt: getPastTime(-14),
        endsAt: getPastTime(-30),
        ring: buildIrregularRing(offsetFromCenter(85_000, 20_000), 0.3, 120, 9),
      },
    ],
    stations: scatterPositions(14, 0, 0, 150_000, 10).map(
      (position, index) => ({
        ...position,
        id: `KT${10 + index}`,
        time: minute - 12 * MINUTE_MS,
        fromDeg: 200 + (index % 5) * 10,
        speedKt: 7 + index,
      }),
    ),
    lightningFiles: range(minute - 40 * MINUTE_MS, minute, MINUTE_MS).map(
      (time) => ({
        time,
        flashes: scatterPositions(
          (time / MINUTE_MS) % 2,
          38_000,
          30_000,
          22_000,
          (time / MINUTE_MS) % 997,
        ),
      }),
    ),
  };
}
