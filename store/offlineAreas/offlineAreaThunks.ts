import { ServerUnreachableError, UserFacingError } from "@/domain/errors";
import { estimateArea } from "@/domain/offlineAreas/areaEstimate";
import type {
  AreaExtent,
  OfflineArea,
} from "@/domain/offlineAreas/offlineArea";
import type { RootState } from "../rootReducer";
import type { AppThunk } from "../runtime/context";
import { selectConnectionStatus } from "../sync/connectionSlice";
import { selectOfflineAreas } from "./offlineAreasSlice";

function assertHasSignal(state: RootState): void {
  if (selectConnectionStatus(state) === "offline")
    throw new ServerUnreachableError();
}

export const addOfflineArea =
  (name: string, extent: AreaExtent): AppThunk =>
  async (_dispatch, getState, { services, session }) => {
    const { problem } = estimateArea(extent, selectOfflineAreas(getState()));
    if (problem) throw new UserFacingError(problem);
    assertHasSignal(getState());
    await session.requireOrg().areaDownloader.startDownload({
      ...extent,
      name,
      id: services.device.createUuid(),
      status: "downloading",
      sizeBytes: 0,
    });
  };

export const retryOfflineArea =
  (area: OfflineArea): AppThunk =>
  async (_dispatch, getState, { session }) => {
    assertHasSignal(getState());
    await session.requireOrg().areaDownloader.startDownload(area);
  };

/** Fetches the newest overlays and any missing tiles. Mapbox never renews a stored tile. */
export const refreshOfflineArea =
  (area: OfflineArea): AppThunk =>
  async (_dispatch, getState, { session }) => {
    assertHasSignal(getState());
    const { areaDownloader, overlayLoader } = session.requireOrg();
    await Promise.all([
      overlayLoader.updateLayers(),
      areaDownloader.downloadArea(area),
    ]);
  };

export const removeOfflineArea =
  (areaId: string): AppThunk =>
  async (_dispatch, _getState, { session }) => {
    await session.requireOrg().areaDownloader.removeArea(areaId);
  };
