import { AlertChartCard } from "@/components/alerts/AlertChartCard";
import { AlertSummary } from "@/components/alerts/AlertSummary";
import { AlertTimeline } from "@/components/alerts/AlertTimeline";
import { MemberResponses } from "@/components/alerts/MemberResponses";
import { MissingScreen } from "@/components/layout/MissingScreen";
import { Screen } from "@/components/layout/Screen";
import { useConfirm } from "@/components/ui/ConfirmSheet";
import { ListRow } from "@/components/ui/ListRow";
import { Notice } from "@/components/ui/Notice";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { SubmitBar } from "@/components/ui/SubmitBar";
import {
  isThresholdMetric,
  needsRadioCall,
  ONLY_ON_THIS_PHONE_TEXT,
} from "@/domain/alerts/alertText";
import type { CrewWarning } from "@/domain/alerts/crewWarning";
import { formatPosition } from "@/domain/geo/coordinateText";
import { useAcknowledge, useUnacknowledgedRows } from "@/hooks/useAlerts";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { useShowOnMap } from "@/hooks/useMap";
import { selectAlertRow } from "@/store/alerts/alertSelectors";
import { callOffWarning } from "@/store/alerts/alertThunks";
import { selectSensor } from "@/store/sensors/sensorSelectors";
import { selectUserId } from "@/store/session/sessionSlice";
import type { ScreenProps } from "../navigation/routes";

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
        {needsRadioCall(row) && row !== bannerRow && (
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
          <AlertChartCard
            key={row.id}
            row={row}
            sensor={sensor}
            metric={metric}
          />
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
