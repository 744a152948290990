import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { selectAlertRow } from "@/store/alerts/alertSelectors";
import { FALLBACK_NOTIFICATION } from "@/store/alerts/startAlarmOutput";
import { WEATHER_REMINDER_ID } from "@/store/device/deviceThunks";
import { useAppStore } from "./useAppStore";
import { useEditors } from "./useRecords";
import { useServices } from "./useServices";

/** Opens the screen that a tapped notification or push message is about. */
export function useNotificationRouting(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const { notifier, push } = useServices();
  const { openReading } = useEditors();

  const handleNotificationTap = useEffectEvent((id: string) => {
    if (id === WEATHER_REMINDER_ID) openReading();
    else if (selectAlertRow(store.getState(), id))
      navigation.navigate("AlertDetail", { alertId: id });
    else if (id === FALLBACK_NOTIFICATION.id) navigation.navigate("Alerts");
    else navigation.navigate("AlarmCheck");
  });

  useEffect(
    () => notifier.subscribeToTaps((id) => handleNotificationTap(id)),
    [notifier],
  );
  useEffect(
    () =>
      push?.onTap(({ record }) =>
        navigation.navigate("AlertDetail", { alertId: record.id }),
      ),
    [push, navigation],
  );
}
