import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import {
  formatMetricValue,
  isThresholdMetric,
  ONLY_ON_THIS_PHONE_TEXT,
} from "@/domain/alerts/alertText";
import type { PersonalAlertRow } from "@/domain/alerts/attention";
import { joinDetails } from "@/domain/text";
import { formatClockTime } from "@/domain/time";
import { useAcknowledge, useMemberResponses } from "@/hooks/useAlerts";
import { useUnits } from "@/hooks/useUnits";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { AlertSummary } from "./AlertSummary";

export function AlertCard({ row }: { row: PersonalAlertRow }) {
  const navigation = useNavigation();
  const acknowledge = useAcknowledge();
  const units = useUnits();
  const { responses, acknowledgedCount, ownAcknowledgedAt } =
    useMemberResponses(row);
  const tally = `${acknowledgedCount} of ${responses.length}`;
  const isAcknowledged = ownAcknowledgedAt !== undefined;
  const { metric, count, peak } = row;

  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate("AlertDetail", { alertId: row.id })}
        className="gap-3"
      >
        <AlertSummary row={row} />
        <View className="flex-row gap-2">
          <Icon
            name={isAcknowledged ? "check" : "account-check-outline"}
            size={20}
            color={isAcknowledged ? "live" : "muted"}
          />
          <Text variant="detail" color="muted" className="flex-1">
            {joinDetails(
              isAcknowledged
                ? `You acknowledged at ${formatClockTime(ownAcknowledgedAt)} · ${tally}`
                : `${tally} have acknowledged`,
              count > 1 &&
                isThresholdMetric(metric) &&
                `${count} times, peak ${formatMetricValue(metric, peak, units)}`,
              row.isOnlyOnThisPhone &&
                row.clearedAt === undefined &&
                ONLY_ON_THIS_PHONE_TEXT,
            )}
          </Text>
        </View>
      </Touchable>
      {row.attention !== "none" && (
        <Button
          label="Acknowledge"
          icon="volume-off"
          onPress={() => acknowledge([row])}
          className="h-14"
        />
      )}
    </Card>
  );
}
