import type { MapLayerToggle, Preferences } from "@/domain/preferences";
import { setWeatherReminder } from "@/store/device/deviceThunks";
import {
  layerToggled,
  preferencesChanged,
  selectPreferences,
} from "@/store/device/preferencesSlice";
import { useAppDispatch, useAppSelector } from "./useAppStore";

export function usePreferences() {
  const dispatch = useAppDispatch();
  return {
    ...useAppSelector(selectPreferences),
    updatePreferences: (changes: Partial<Preferences>) =>
      void dispatch(preferencesChanged(changes)),
    toggleLayer: (layer: MapLayerToggle) => void dispatch(layerToggled(layer)),
    setWeatherReminder: (isOn: boolean) => dispatch(setWeatherReminder(isOn)),
  };
}
