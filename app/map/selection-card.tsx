import { useNavigation } from "@react-navigation/native";
import { AlertSummary } from "@/components/alerts/AlertSummary";
import { MapCard } from "@/components/map/MapCard";
import { OverlayDetails } from "@/components/map/OverlayDetails";
import { FeatureDetails } from "@/components/records/FeatureDetails";
import { FieldReadingDetails } from "@/components/records/FieldReadingDetails";
import { SensorSummary } from "@/components/sensors/SensorSummary";
import { Touchable } from "@/components/ui/Touchable";
import type { MapSelection } from "@/domain/map/mapHit";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectAlertRow } from "@/store/alerts/alertSelectors";
import { selectSensor } from "@/store/sensors/sensorSelectors";
import {
  selectFeaturesById,
  selectFieldReadingsById,
} from "@/store/sync/syncSelectors";

/** The details of what was tapped. It disappears with its record. */
export function SelectionCard({
  selection,
  onClose,
}: {
  selection: MapSelection;
  onClose: () => void;
}) {
  const navigation = useNavigation();
  const id = "id" in selection ? selection.id : "";
  const sensor = useAppSelector((state) => selectSensor(state, id));
  const feature = useAppSelector((state) => selectFeaturesById(state)[id]);
  const reading = useAppSelector((state) => selectFieldReadingsById(state)[id]);
  const warningRow = useAppSelector((state) => selectAlertRow(state, id));

  function renderDetails() {
    switch (selection.kind) {
      case "sensor":
        return sensor && <SensorSummary sensorId={id} />;
      case "feature":
        return (
          feature && <FeatureDetails feature={feature} onClose={onClose} />
        );
      case "fieldReading":
        return (
          reading && <FieldReadingDetails reading={reading} onClose={onClose} />
        );
      case "warning":
        return (
          warningRow && (
            <Touchable
              onPress={() =>
                navigation.navigate("AlertDetail", { alertId: id })
              }
            >
              <AlertSummary row={warningRow} />
            </Touchable>
          )
        );
      case "summary":
        return undefined;
      default:
        return <OverlayDetails properties={selection} onClose={onClose} />;
    }
  }

  const details = renderDetails();
  return (
    details && (
      <MapCard key={id} label="Selected on the map">
        {details}
      </MapCard>
    )
  );
}
