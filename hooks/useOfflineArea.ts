import type { OfflineArea } from "@/domain/offlineAreas/offlineArea";
import { AREA_OVERLAY_LAYERS } from "@/domain/offlineAreas/offlineArea";
import { getStoredCoverage } from "@/domain/overlays/layerStatus";
import { selectAreaProgress } from "@/store/offlineAreas/offlineAreasSlice";
import {
  refreshOfflineArea,
  removeOfflineArea,
  retryOfflineArea,
} from "@/store/offlineAreas/offlineAreaThunks";
import { selectManifests } from "@/store/overlays/overlaySelectors";
import { selectCachedCells } from "@/store/overlays/overlaysSlice";
import { useAppDispatch, useAppSelector } from "./useAppStore";

export function useOfflineArea(area: OfflineArea) {
  const dispatch = useAppDispatch();
  const manifests = useAppSelector(selectManifests);
  const cachedCells = useAppSelector(selectCachedCells);
  return {
    progress: useAppSelector((state) => selectAreaProgress(state, area.id)),
    overlays: AREA_OVERLAY_LAYERS.map((layer) => ({
      layer,
      ...getStoredCoverage(manifests[layer], cachedCells, area.bounds),
    })),
    downloadAgain: () =>
      dispatch(
        area.status === "failed"
          ? retryOfflineArea(area)
          : refreshOfflineArea(area),
      ),
    removeArea: () => dispatch(removeOfflineArea(area.id)),
  };
}
