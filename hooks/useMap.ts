import {
  StackActions,
  useIsFocused,
  useNavigation,
} from "@react-navigation/native";
import type { Viewport } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";
import type { MapSelection } from "@/domain/map/mapHit";
import type { OverlayLayer } from "@/domain/overlays/overlay";
import { selectIsForeground } from "@/store/device/deviceSlice";
import { selectMapSources } from "@/store/map/mapSources";
import { showPositionOnMap } from "@/store/map/mapThunks";
import { selectCamera, viewportChanged } from "@/store/map/mapViewSlice";
import {
  selectLayerStatus,
  selectRedFlagAt,
  selectTroubledLayers,
} from "@/store/overlays/overlaySelectors";
import { useAppDispatch, useAppSelector } from "./useAppStore";

/** A map that nobody can see keeps its old sources, and catches up when it is shown. */
export function useMapSources() {
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return useAppSelector(
    selectMapSources,
    (previous, next) => previous === next || !isFocused || !isForeground,
  );
}

export function useMapCamera() {
  const dispatch = useAppDispatch();
  return {
    camera: useAppSelector(selectCamera),
    saveViewport: (viewport: Viewport) =>
      void dispatch(viewportChanged(viewport)),
  };
}

/** Returns a function that goes back to the home map, centred on a position. */
export function useShowOnMap() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (position: LatLon, selection: MapSelection) => {
    dispatch(showPositionOnMap(position, selection));
    navigation.dispatch(StackActions.popTo("Map"));
  };
}

export function useLayerStatus(layer: OverlayLayer) {
  return useAppSelector((state) => selectLayerStatus(state, layer));
}

export function useTroubledLayers() {
  return useAppSelector(selectTroubledLayers);
}

export function useRedFlagAt(position: LatLon) {
  return useAppSelector((state) => selectRedFlagAt(state, position));
}
