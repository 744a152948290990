import { useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { SensorSummary } from "@/components/sensors/SensorSummary";
import { Card } from "@/components/ui/Card";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { Skeleton } from "@/components/ui/Skeleton";
import { Tabs } from "@/components/ui/Tabs";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectIsMapLoaded } from "@/store/map/mapSources";
import { selectHasDeviceRights, selectOrgName } from "@/store/org/orgSelectors";
import {
  selectOwnSensorIds,
  selectPartnerSensorIds,
} from "@/store/sensors/sensorSelectors";
import type { ScreenProps } from "../navigation/routes";

export function SensorListScreen({ navigation }: ScreenProps<"Sensors">) {
  const [tab, setTab] = useState<"own" | "partners">("own");
  const ownIds = useAppSelector(selectOwnSensorIds);
  const partnerIds = useAppSelector(selectPartnerSensorIds);
  const canPair = useAppSelector(selectHasDeviceRights);
  const isLoaded = useAppSelector(selectIsMapLoaded);

  const tabs = [
    { value: "own", label: `Ours ${ownIds.length}` },
    { value: "partners", label: `Partners ${partnerIds.length}` },
  ] as const;
  const ownHint = canPair
    ? "Pair a Bluetooth weather sensor to see it live on the map and get its alarms."
    : "Sensors appear here when a member pairs one. To pair your own, ask an admin for device rights.";
  const emptyState = (
    <EmptyState
      icon="access-point"
      title="No sensors yet"
      message={
        tab === "own"
          ? ownHint
          : "Sensors that partner organisations share appear here."
      }
    />
  );

  return (
    <Screen
      caption={useAppSelector(selectOrgName)}
      title="Sensors"
      headerFooter={<Tabs choices={tabs} value={tab} onChange={setTab} />}
    >
      <CardList
        items={tab === "own" ? ownIds : partnerIds}
        getKey={(sensorId) => sensorId}
        renderCard={(sensorId) => (
          <Card>
            <SensorSummary sensorId={sensorId} />
          </Card>
        )}
        emptyState={isLoaded ? emptyState : <Skeleton height={140} />}
      />
      {canPair && (
        <FloatingButton
          icon="plus"
          label="Pair sensor"
          onPress={() => navigation.navigate("PairSensor")}
        />
      )}
    </Screen>
  );
}
