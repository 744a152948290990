import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION_DURATION_MS } from "@/constants/theme";
import { expandToMinimumSpan, type Viewport } from "@/domain/geo/bounds";
import { MIN_DETAIL_ZOOM } from "@/domain/overlays/overlayView";
import type { MapHandle } from "@/services/map/MapView";
import { selectHasMapContent, selectIsMapLoaded } from "@/store/map/mapSources";
import { showAllOnMap } from "@/store/map/mapThunks";
import {
  boundsRequested,
  selectCamera,
  selectRequestedBounds,
  selectViewport,
} from "@/store/map/mapViewSlice";
import { useAppSelector, useAppStore } from "./useAppStore";

const FIT_PADDING = 48;
/** About 1.5 km, so that a single sensor shows with its halo and its surroundings. */
const MIN_SPAN_DEG = 0.014;

/** Moves the home map: to requested bounds, to where another screen's map was left, and at first to the crew's work. */
export function useHomeCamera() {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const durationMs = useReducedMotion() ? 0 : MOTION_DURATION_MS;
  const requestedBounds = useAppSelector(selectRequestedBounds);
  const hasContent = useAppSelector(
    (state) => selectIsMapLoaded(state) && selectHasMapContent(state),
  );
  const mapRef = useRef<MapHandle>(null);
  const ownViewportRef = useRef<Viewport>(undefined);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (hasContent && selectCamera(store.getState()).zoom < MIN_DETAIL_ZOOM)
      store.dispatch(showAllOnMap());
  }, [store, hasContent]);

  useEffect(() => {
    const viewport = selectViewport(store.getState());
    if (isFocused && viewport && viewport !== ownViewportRef.current)
      mapRef.current?.setCamera(viewport);
  }, [store, isFocused]);

  useEffect(() => {
    if (!isFocused || !isReady || !requestedBounds) return;
    const isFarOut = selectCamera(store.getState()).zoom < MIN_DETAIL_ZOOM;
    mapRef.current?.fitBounds(
      expandToMinimumSpan(requestedBounds, MIN_SPAN_DEG),
      { padding: FIT_PADDING, durationMs: isFarOut ? 0 : durationMs },
    );
    store.dispatch(boundsRequested(undefined));
  }, [store, isFocused, isReady, requestedBounds, durationMs]);

  return {
    mapRef,
    handleReady: () => setIsReady(true),
    handleMoveEnd: (viewport: Viewport) => {
      ownViewportRef.current = viewport;
    },
  };
}
