import { z } from "zod";

export const ALERT_LEVELS = ["warning", "critical", "emergency"] as const;
export const alertLevelSchema = z.enum(ALERT_LEVELS);
export type AlertLevel = z.infer<typeof alertLevelSchema>;

const RANKS = { warning: 1, critical: 2, emergency: 3 };

/** Orders levels by severity; no level ranks 0. */
export function getLevelRank(level: AlertLevel | undefined): number {
  return level ? RANKS[level] : 0;
}

export function findHighestLevel(
  items: readonly { level: AlertLevel }[],
): AlertLevel | undefined {
  return ALERT_LEVELS.findLast((level) =>
    items.some((item) => item.level === level),
  );
}
