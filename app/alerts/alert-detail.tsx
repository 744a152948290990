import { useMemo } from "react";
import { AlertSummary } from "@/components/alerts/AlertSummary";
import { AlertTimeline } from "@/components/alerts/AlertTimeline";
import { MemberResponses } from "@/components/alerts/MemberResponses";
import { HistoryChart } from "@/components/charts/HistoryChart";
import { MissingScreen } from "@/components/layout/MissingScreen";
import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { useConfirm } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SubmitBar } from "@/components/ui/SubmitBar";
import { Text } from "@/components/ui/Text";
import {
  formatMetricValue,
  isThresholdMetric,
  ONLY_ON_THIS_PHONE_TEXT,
} from "@/domain/alerts/alertText";
import type { CrewWarning } from "@/domain/alerts/crewWarning";
import { formatPosition } from "@/domain/geo/coordinateText";
import { formatCount, joinDetails } from "@/domain/text";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { useAcknowledge, useUnacknowledgedRows } from "@/hooks/useAlerts";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useMinute } from "@/hooks/useClock";
import { useShowOnMap } from "@/hooks/useMap";
import { useUnits } from "@/hooks/useUnits";
import { selectAlertRow } from "@/store/alerts/alertSelectors";
import { callOffWarning } from "@/store/alerts/alertThunks";
import { selectSensor } from "@/store/sensors/sensorSelectors";
import { selectUserId } from "@/store/session/sessionSlice";
import type { ScreenProps } from "../navigation/routes";

const CHART_MARGIN_MS = 30 * MINUTE_MS;

export function AlertDetailScreen({
  navigation,
  route,
}: ScreenProps<"AlertDetail">) {
  const dispatch = useAppDispatch();
  const row = useAppSelector((state) =>
    selectAlertRow(state, route.params.alertId),
  );
  const sensor = useAppSelector(
    (state) => row && selectSensor(state, row.sourceId),
  );
  const userId = useAppSelector(selectUserId);
  const [bannerRow] = useUnacknowledgedRows();
  const acknowledge = useAcknowledge();
  const showOnMap = useShowOnMap();
  const confirm = useConfirm();
  const units = useUnits();

  const to = Math.min(
    useMinute() + MINUTE_MS,
    (row?.clearedAt ?? Infinity) + CHART_MARGIN_MS,
  );
  const from = Math.max(to - DAY_MS, (row?.startedAt ?? 0) - CHART_MARGIN_MS);
  const range = useMemo(() => ({ from, to }), [from, to]);
  if (!row) return <MissingScreen noun="alert" />;

  const { metric, warning } = row;
  const position = warning?.position;
  const confirmCallOff = (ownWarning: CrewWarning) =>
    confirm({
      title: "Call off this warning?",
      message: "It stops ringing for everyone.",
      confirmLabel: "Call off",
      onConfirm: () => dispatch(callOffWarning(ownWarning)),
    });

  return (
    <Screen
      caption={warning ? "Crew warning from" : "Alert"}
      title={row.sourceName}
    >
      <ScrollBody>
        {row.isOnlyOnThisPhone && (
          <Notice
            tone="warning"
            icon="radio-handheld"
            message={ONLY_ON_THIS_PHONE_TEXT}
          />
        )}
        <Section>
          <AlertSummary row={row} />
          {sensor && (
            <ListRow
              icon="access-point"
              title="Open the sensor"
              onPress={() =>
                navigation.navigate("SensorDetail", { sensorId: sensor.id })
              }
            />
          )}
          {position && (
            <ListRow
              icon="map-marker-outline"
              title="Show on map"
              subtitle={formatPosition(position)}
              onPress={() =>
                showOnMap(position, { kind: "warning", id: row.id })
              }
            />
          )}
        </Section>
        {sensor && isThresholdMetric(metric) && (
          <Card>
            <Text variant="strong">
              {joinDetails(
                `${metric === "rh" ? "Lowest" : "Peak"} ${formatMetricValue(metric, row.peak, units)}`,
                row.count > 1 && `fired ${formatCount(row.count, "time")}`,
              )}
            </Text>
            <HistoryChart
              key={row.id}
              sensor={sensor}
              metric={metric}
              range={range}
            />
          </Card>
        )}
        <AlertTimeline row={row} />
        <MemberResponses row={row} />
      </ScrollBody>
      {row.attention !== "none" && row !== bannerRow && (
        <SubmitBar
          label="Acknowledge this alert"
          icon="volume-off"
          onPress={() => acknowledge([row])}
          className="h-14"
        />
      )}
      {warning &&
        warning.createdBy === userId &&
        row.clearedAt === undefined && (
          <SubmitBar
            label="Call off warning"
            variant="danger"
            onPress={() => confirmCallOff(warning)}
          />
        )}
    </Screen>
  );
}
