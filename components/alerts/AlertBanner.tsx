import { useNavigation, useRoute } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { useEffect, useRef, type ReactNode } from "react";
import {
  AccessibilityInfo,
  Platform,
  useWindowDimensions,
  View,
} from "react-native";
import { LEVEL_ICONS } from "@/constants/icons";
import { ALERT_COLORS, PALETTES } from "@/constants/theme";
import { formatAlertBody, formatAlertTitle } from "@/domain/alerts/alertText";
import { joinDetails } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import { useAcknowledge, useUnacknowledgedRows } from "@/hooks/useAlerts";
import { useMinute } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { useUnits } from "@/hooks/useUnits";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** A gloved double tap must not also acknowledge the next alert, unread. */
const MIN_ACKNOWLEDGE_INTERVAL_MS = 400;
/** On a narrower screen the large title wraps, and the banner hides most of the map. */
const MIN_LARGE_TITLE_WIDTH = 360;

/** The most urgent unacknowledged alert. */
export function AlertBanner({
  secondaryAction,
}: {
  secondaryAction?: ReactNode;
}) {
  const [row] = useUnacknowledgedRows();
  const acknowledge = useAcknowledge();
  const { clock } = useServices();
  const units = useUnits();
  const now = useMinute();
  const isNarrow = useWindowDimensions().width < MIN_LARGE_TITLE_WIDTH;
  const lastPressAtRef = useRef(-Infinity);

  const title = row && formatAlertTitle(row, row.headlineEvent, units);
  const caption =
    row &&
    joinDetails(
      row.attention === "missed" && "Missed",
      row.headlineEvent.level,
      row.sourceName,
      formatTimestamp(row.headlineEvent.ts, now),
    );

  useEffect(() => {
    // Android reads the live region by itself.
    if (title && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(`${caption}. ${title}`);
  }, [caption, title]);

  if (!row) return null;
  const { level } = row.headlineEvent;
  const { background, foreground } = ALERT_COLORS[level];

  const handleAcknowledge = () => {
    if (
      clock.getMonotonicTime() - lastPressAtRef.current <
      MIN_ACKNOWLEDGE_INTERVAL_MS
    )
      return;
    lastPressAtRef.current = clock.getMonotonicTime();
    acknowledge([row]);
  };

  return (
    <View
      role="alert"
      aria-label="Alarm"
      aria-live="assertive"
      style={{ backgroundColor: background }}
    >
      <View className="w-full max-w-column gap-3 self-center px-4 py-3">
        <View className="flex-row items-center gap-3">
          <Icon name={LEVEL_ICONS[level]} size={40} tint={foreground} />
          <View className="flex-1">
            <Text variant="caption" style={{ color: foreground }}>
              {caption}
            </Text>
            <Text
              variant={row.warning || isNarrow ? "title" : "value"}
              style={{ color: foreground }}
            >
              {title}
            </Text>
            <Text variant="detail" style={{ color: foreground }}>
              {formatAlertBody(row, units, now)}
            </Text>
          </View>
        </View>
        <View className="flex-row gap-2">
          <Touchable
            onPress={handleAcknowledge}
            className="min-h-14 flex-1 flex-row items-center justify-center gap-2 rounded-button bg-on-chrome"
          >
            <Icon
              name={row.attention === "ringing" ? "volume-off" : "check"}
              tint={PALETTES.light.text}
            />
            <Text variant="strong" style={{ color: PALETTES.light.text }}>
              Acknowledge
            </Text>
          </Touchable>
          {secondaryAction}
        </View>
      </View>
    </View>
  );
}

/** The banner with a button to the alert's details, or to the feed when more are waiting. */
export function NavigatingAlertBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const [row, ...otherRows] = useUnacknowledgedRows();
  if (!row) return null;
  const hasMore = otherRows.length > 0;
  const isAtDestination = hasMore
    ? route.name === "Alerts"
    : row.alertIds.some((alertId) => isEqual(route.params, { alertId }));
  if (isAtDestination) return <AlertBanner />;
  return (
    <AlertBanner
      secondaryAction={
        <Touchable
          onPress={() =>
            hasMore
              ? navigation.navigate("Alerts", undefined, { pop: true })
              : navigation.navigate("AlertDetail", { alertId: row.id })
          }
          className="min-h-14 justify-center rounded-button bg-black/20 px-4"
        >
          <Text
            variant="strong"
            style={{ color: ALERT_COLORS[row.headlineEvent.level].foreground }}
          >
            {hasMore ? `+${otherRows.length} more` : "Details"}
          </Text>
        </Touchable>
      }
    />
  );
}
