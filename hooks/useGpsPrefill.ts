import { useEffect, useEffectEvent, useRef } from "react";
import type { PositionInput } from "@/domain/geo/positionInput";
import { findCurrentPosition } from "@/store/map/mapThunks";
import { useAppDispatch } from "./useAppStore";

/**
 * Reads GPS each time `source` becomes "locating". A late fix replaces the
 * map-centre fallback, but never a position that the user has set.
 */
export function useGpsPrefill(
  source: PositionInput["source"],
  onChange: (input: PositionInput) => void,
): void {
  const dispatch = useAppDispatch();
  const reportChange = useEffectEvent(onChange);
  const searchRef = useRef<AbortController>(undefined);
  const isLocating = source === "locating";
  const acceptsFix = isLocating || source === "mapCenter";

  // The search outlives `isLocating`, so the next effect ends it.
  useEffect(() => {
    if (!isLocating) return;
    searchRef.current?.abort();
    searchRef.current = new AbortController();
    const { signal } = searchRef.current;
    function reportInput(input: PositionInput) {
      if (!signal.aborted) reportChange(input);
    }
    void dispatch(findCurrentPosition({ signal, onLateFix: reportInput })).then(
      reportInput,
    );
  }, [isLocating, dispatch]);

  useEffect(() => {
    if (!acceptsFix) return undefined;
    return () => searchRef.current?.abort();
  }, [acceptsFix]);
}
