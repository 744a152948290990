import { createContext, use, type ReactElement } from "react";

export interface SheetControls {
  /** Replaces any open sheet. The element keeps the props that it was opened with. */
  openSheet: (sheet: ReactElement) => void;
  closeSheet: () => void;
}

export const SheetContext = createContext<SheetControls | undefined>(undefined);
export const OpenSheetContext = createContext<ReactElement | undefined>(
  undefined,
);

export function useSheet(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error("useSheet requires a SheetProvider");
  return controls;
}
