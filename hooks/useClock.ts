import { selectMinute, selectNow } from "@/store/device/deviceSlice";
import { useAppSelector } from "./useAppStore";

/** Renders its component every second. */
export function useNow(): number {
  return useAppSelector(selectNow);
}

/** The start of the current minute. */
export function useMinute(): number {
  return useAppSelector(selectMinute);
}
