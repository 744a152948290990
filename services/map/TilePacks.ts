import type { AreaExtent } from "@/domain/offlineAreas/offlineArea";

export interface PackProgress {
  /** From 0 to 1. */
  fraction: number;
  byteCount: number;
}

export interface PackRequest extends AreaExtent {
  id: string;
}

/** The base map's tiles for offline areas. */
export interface TilePacks {
  /** Fetches the tiles that the pack lacks, and resolves with its size in bytes. Rejects when `signal` aborts. */
  download: (
    request: PackRequest,
    onProgress: (progress: PackProgress) => void,
    signal: AbortSignal,
  ) => Promise<number>;
  listPackIds: () => Promise<string[]>;
  remove: (id: string) => Promise<void>;
}
