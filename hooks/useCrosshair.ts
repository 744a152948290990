import { throttle } from "es-toolkit";
import { useMemo, useRef, useState } from "react";
import type { Viewport } from "@/domain/geo/bounds";
import type { LatLon } from "@/domain/geo/position";

const DISPLAY_INTERVAL_MS = 120;

/** Follows a map's centre. `displayedCenter` lags slightly, and `getCenter` is exact. */
export function useCrosshair(initialCenter: LatLon) {
  const centerRef = useRef(initialCenter);
  const [displayedCenter, setDisplayedCenter] = useState(initialCenter);
  const updateDisplay = useMemo(
    () => throttle(setDisplayedCenter, DISPLAY_INTERVAL_MS),
    [],
  );
  return {
    displayedCenter,
    getCenter: () => centerRef.current,
    handleMove: ({ center }: Viewport) => {
      centerRef.current = center;
      updateDisplay(center);
    },
  };
}
