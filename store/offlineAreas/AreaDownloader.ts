import { createTaskQueue } from "@/domain/concurrency";
import { getUserMessage, logError } from "@/domain/errors";
import {
  MAX_AREA_BYTES,
  type OfflineArea,
} from "@/domain/offlineAreas/offlineArea";
import { formatMegabytes } from "@/domain/text";
import type { PackProgress } from "@/services/map/TilePacks";
import type { AppContext } from "../runtime/context";
import {
  areasChanged,
  progressChanged,
  selectOfflineAreas,
} from "./offlineAreasSlice";

const INTERRUPTED = "The download was interrupted.";

const markFailed = (area: OfflineArea, error: string): OfflineArea => ({
  ...area,
  status: "failed",
  sizeBytes: 0,
  error,
});

/** Downloads the base map for offline areas, and keeps their records true to what is stored. */
export async function loadAreaDownloader({
  services: { tilePacks },
  deviceDatabase,
  serverClock,
  dispatch,
  getState,
}: AppContext) {
  const storedAreas = (await deviceDatabase.offlineAreas.read()) ?? [];
  dispatch(
    areasChanged(
      storedAreas.map((area) =>
        area.status === "downloading" ? markFailed(area, INTERRUPTED) : area,
      ),
    ),
  );
  const runExclusive = createTaskQueue();
  const downloads = new Map<string, AbortController>();

  function changeAreas(change: (areas: OfflineArea[]) => OfflineArea[]) {
    return runExclusive(async () => {
      const areas = change(selectOfflineAreas(getState()));
      await deviceDatabase.offlineAreas.write(areas);
      dispatch(areasChanged(areas));
    });
  }

  const replaceArea = (area: OfflineArea) =>
    changeAreas((areas) =>
      areas.map((stored) => (stored.id === area.id ? area : stored)),
    );

  async function markMissingPacks() {
    const readyAreas = storedAreas.filter(({ status }) => status === "ready");
    const packIds = readyAreas.length > 0 ? await tilePacks.listPackIds() : [];
    for (const area of readyAreas.filter(({ id }) => !packIds.includes(id)))
      await replaceArea(
        markFailed(area, "Its map is no longer on this phone."),
      );
  }

  /** A refresh that fails leaves the area ready, and rejects; a first download that fails marks it failed. */
  async function downloadArea(area: OfflineArea) {
    const { id } = area;
    const controller = new AbortController();
    let isTooLarge = false;
    function reportProgress(progress: PackProgress) {
      dispatch(progressChanged({ id, progress }));
      isTooLarge = progress.byteCount > MAX_AREA_BYTES;
      if (isTooLarge) controller.abort();
    }

    downloads.set(id, controller);
    reportProgress({ fraction: 0, byteCount: 0 });
    try {
      const sizeBytes = await tilePacks.download(
        area,
        reportProgress,
        controller.signal,
      );
      await replaceArea({
        ...area,
        status: "ready",
        sizeBytes,
        downloadedAt: serverClock.getTime(),
        error: undefined,
      });
    } catch (error) {
      if (area.status === "ready") throw error;
      const abortReason = isTooLarge
        ? `It passed the limit of ${formatMegabytes(MAX_AREA_BYTES)}. Choose a smaller area.`
        : INTERRUPTED;
      await replaceArea(
        markFailed(
          area,
          controller.signal.aborted ? abortReason : getUserMessage(error),
        ),
      );
      // Mapbox has no other way to stop a download.
      if (isTooLarge || !controller.signal.aborted) await tilePacks.remove(id);
    } finally {
      downloads.delete(id);
      dispatch(progressChanged({ id }));
    }
  }

  markMissingPacks().catch(logError);
  return {
    downloadArea,

    /** Resolves once the area is recorded; its download continues. A retry starts from an empty pack. */
    async startDownload(request: OfflineArea) {
      const area: OfflineArea = {
        ...request,
        status: "downloading",
        error: undefined,
      };
      await tilePacks.remove(area.id);
      await changeAreas((areas) => [
        area,
        ...areas.filter(({ id }) => id !== area.id),
      ]);
      downloadArea(area).catch(logError);
    },

    async removeArea(areaId: string) {
      downloads.get(areaId)?.abort();
      await tilePacks.remove(areaId);
      await changeAreas((areas) => areas.filter(({ id }) => id !== areaId));
    },

    stop: () => downloads.forEach((controller) => controller.abort()),
  };
}
