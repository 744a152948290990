import { offlineManager } from "@rnmapbox/maps";
import { UserFacingError } from "@/domain/errors";
import { SECOND_MS } from "@/domain/time";
import { MAP_STYLE_URL } from "./mapboxSetup";
import type { PackRequest, TilePacks } from "./TilePacks";

type ProgressListener = Parameters<typeof offlineManager.createPack>[1];
type PackStatus = Parameters<ProgressListener>[1];

const STATUS_POLL_INTERVAL_MS = 15 * SECOND_MS;
const MAX_POLLS_WITHOUT_PROGRESS = 8;

async function startPack(
  request: PackRequest,
  onStatus: (status: PackStatus) => void,
  onError: (cause: unknown) => void,
): Promise<void> {
  const {
    id: name,
    bounds: [west, south, east, north],
    minZoom,
    maxZoom,
  } = request;
  const handleProgress: ProgressListener = (_pack, status) => onStatus(status);
  const handleError = (_pack: unknown, error: unknown) => onError(error);

  const existingPack = await offlineManager.getPack(name);
  if (existingPack) {
    await offlineManager.subscribe(name, handleProgress, handleError);
    return existingPack.resume();
  }
  await offlineManager.createPack(
    {
      name,
      styleURL: MAP_STYLE_URL,
      bounds: [
        [east, north],
        [west, south],
      ],
      minZoom,
      maxZoom,
    },
    handleProgress,
    handleError,
  );
}

const downloadPack: TilePacks["download"] = (request, onProgress, signal) => {
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  return new Promise<number>((resolve, reject) => {
    let lastCompletedCount = 0;
    let pollsWithoutProgress = 0;
    const failDownload = (cause: unknown) =>
      reject(
        new UserFacingError(
          "The download stopped. Check your signal and retry.",
          { cause },
        ),
      );

    function handleStatus({
      completedResourceCount,
      requiredResourceCount,
      completedResourceSize,
    }: PackStatus) {
      // The library reports "complete" for 0 of 0, so the counts decide.
      if (!requiredResourceCount) return;
      if (completedResourceCount > lastCompletedCount) pollsWithoutProgress = 0;
      lastCompletedCount = completedResourceCount;
      onProgress({
        fraction: completedResourceCount / requiredResourceCount,
        byteCount: completedResourceSize,
      });
      if (completedResourceCount >= requiredResourceCount)
        resolve(completedResourceSize);
    }

    // Events can be dropped, and a download that needs nothing sends none.
    async function pollStatus() {
      pollsWithoutProgress += 1;
      if (pollsWithoutProgress > MAX_POLLS_WITHOUT_PROGRESS)
        throw new Error(`Pack ${request.id} made no progress`);
      if (pollsWithoutProgress === 1 && lastCompletedCount > 0) return;
      const status = await (await offlineManager.getPack(request.id))?.status();
      if (status) handleStatus(status);
    }

    signal.addEventListener("abort", failDownload);
    pollTimer = setInterval(
      () => void pollStatus().catch(failDownload),
      STATUS_POLL_INTERVAL_MS,
    );
    startPack(request, handleStatus, failDownload).catch(failDownload);
  }).finally(() => {
    clearInterval(pollTimer);
    offlineManager.unsubscribe(request.id);
  });
};

export function createMapboxTilePacks(mapboxReady: Promise<void>): TilePacks {
  return {
    async download(request, onProgress, signal) {
      await mapboxReady;
      return downloadPack(request, onProgress, signal);
    },
    async listPackIds() {
      await mapboxReady;
      return (await offlineManager.getPacks()).map((pack) => String(pack.name));
    },
    async remove(id) {
      await mapboxReady;
      await offlineManager.deletePack(id);
    },
  };
}
