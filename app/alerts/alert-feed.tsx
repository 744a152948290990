import { useState } from "react";
import { AlertCard } from "@/components/alerts/AlertCard";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { FloatingButton } from "@/components/ui/FloatingButton";
import { IconButton } from "@/components/ui/IconButton";
import { Skeleton } from "@/components/ui/Skeleton";
import { Tabs } from "@/components/ui/Tabs";
import { useAcknowledge } from "@/hooks/useAlerts";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectActiveRows,
  selectPastRows,
} from "@/store/alerts/alertSelectors";
import { selectActiveOrgId, selectOrgName } from "@/store/org/orgSelectors";
import { selectIsScopeLoaded } from "@/store/sync/replicaSlice";
import type { ScreenProps } from "../navigation/routes";

const EMPTY_STATES = {
  active: (
    <EmptyState
      icon="bell-outline"
      title="No active alerts"
      message="An alert appears here when a sensor crosses a threshold, or someone warns the crew."
    />
  ),
  past: (
    <EmptyState
      icon="history"
      tone="neutral"
      title="No past alerts"
      message="Alerts move here once they have cleared and you have acknowledged them."
    />
  ),
};

export function AlertFeedScreen({ navigation }: ScreenProps<"Alerts">) {
  const [tab, setTab] = useState<"active" | "past">("active");
  const rows = {
    active: useAppSelector(selectActiveRows),
    past: useAppSelector(selectPastRows),
  };
  const isLoaded = useAppSelector((state) =>
    selectIsScopeLoaded(state, {
      collection: "alerts",
      orgId: selectActiveOrgId(state),
    }),
  );
  const acknowledge = useAcknowledge();
  const missedRows = rows[tab].filter(
    ({ attention }) => attention === "missed",
  );
  const tabs = [
    { value: "active", label: `Active ${rows.active.length}` },
    { value: "past", label: `Past ${rows.past.length}` },
  ] as const;

  return (
    <Screen
      caption={useAppSelector(selectOrgName)}
      title="Alerts"
      actions={
        <IconButton
          surface="header"
          icon="bell-check-outline"
          label="Alarm check"
          onPress={() => navigation.navigate("AlarmCheck")}
        />
      }
      headerFooter={<Tabs choices={tabs} value={tab} onChange={setTab} />}
    >
      <CardList
        items={rows[tab]}
        getKey={({ id }) => id}
        renderCard={(row) => <AlertCard row={row} />}
        header={
          missedRows.length > 1 ? (
            <Button
              label={`Acknowledge ${missedRows.length} missed`}
              icon="check-all"
              variant="secondary"
              onPress={() => acknowledge(missedRows)}
            />
          ) : undefined
        }
        emptyState={isLoaded ? EMPTY_STATES[tab] : <Skeleton height={110} />}
      />
      <FloatingButton
        icon="bullhorn"
        label="Warn the crew"
        onPress={() => navigation.navigate("SendWarning")}
      />
    </Screen>
  );
}
