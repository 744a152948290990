import ky, { type KyInstance } from "ky";
import type { OverlayFeature } from "@/domain/overlays/overlay";
import { SECOND_MS } from "@/domain/time";
import type { Collections } from "../collections";
import type { ProviderSettings } from "./providerSettings";

/** Ends a run, slow bodies included, in time for its failure to be recorded. */
const RUN_TIMEOUT_MS = 240 * SECOND_MS;

export interface ProviderContext {
  http: KyInstance;
  settings: ProviderSettings;
  collections: Collections;
  now: number;
  cursors: Record<string, string>;
  loadPublishedFeatures: () => Promise<OverlayFeature[]>;
}

export interface ProviderResult {
  features: OverlayFeature[];
  /** Set when part of the fetch failed, in words for the error chip. */
  warning?: string;
  cursors?: Record<string, string>;
}

export interface OverlayProvider {
  name: string;
  intervalMinutes: number;
  /** Rejects rather than return a result that would wrongly look empty. */
  fetchLayer: (context: ProviderContext) => Promise<ProviderResult>;
}

/** Retries twice with back-off, and honours Retry-After. */
export function createHttpClient({
  userAgent,
  retryDelayScale = 1,
}: ProviderSettings): KyInstance {
  return ky.create({
    headers: { "User-Agent": userAgent },
    timeout: 30 * SECOND_MS,
    signal: AbortSignal.timeout(RUN_TIMEOUT_MS),
    retry: {
      limit: 2,
      retryOnTimeout: true,
      maxRetryAfter: 60 * SECOND_MS,
      delay: (attempt) => attempt * 5 * SECOND_MS * retryDelayScale,
    },
  });
}

/** Resolves with the results that succeeded. Rejects only if every task failed. */
export async function settleTasks<Result>(
  tasks: Promise<Result>[],
): Promise<{ results: Result[]; failureCount: number }> {
  const outcomes = await Promise.allSettled(tasks);
  const failures = outcomes.filter((outcome) => outcome.status === "rejected");
  if (failures[0] && failures.length === tasks.length) throw failures[0].reason;
  return {
    results: outcomes
      .filter((outcome) => outcome.status === "fulfilled")
      .map(({ value }) => value),
    failureCount: failures.length,
  };
}
