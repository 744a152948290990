import { useIsFocused } from "@react-navigation/native";
import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";
import { BackHandler, Keyboard, Platform } from "react-native";
import {
  OpenSheetContext,
  SheetContext,
  type SheetControls,
} from "@/hooks/useSheet";

/** Holds one screen's open sheet. Sheets are not native modals, which would cover the alarm banner. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheet, setSheet] = useState<ReactElement>();

  const controls = useMemo((): SheetControls => {
    function showSheet(next?: ReactElement) {
      Keyboard.dismiss();
      setSheet(next);
    }
    return { openSheet: showSheet, closeSheet: () => showSheet() };
  }, []);

  const isFocused = useIsFocused();
  useEffect(() => {
    if (!sheet || !isFocused || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        controls.closeSheet();
        return true;
      },
    );
    return () => subscription.remove();
  }, [sheet, isFocused, controls]);

  return (
    <SheetContext value={controls}>
      <OpenSheetContext value={sheet}>{children}</OpenSheetContext>
    </SheetContext>
  );
}
