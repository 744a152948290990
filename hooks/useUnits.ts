import type { UnitSystem } from "@/domain/units/units";
import { selectUnits } from "@/store/org/orgSelectors";
import { useAppSelector } from "./useAppStore";

export function useUnits(): UnitSystem {
  return useAppSelector(selectUnits);
}
