import { View } from "react-native";
import { Screen } from "@/components/layout/Screen";
import { ConnectionRow } from "@/components/sync/ConnectionRow";
import { OutboxEntryCard } from "@/components/sync/OutboxEntryCard";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorMessage } from "@/components/ui/ErrorMessage";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { formatCount } from "@/domain/text";
import { useAction } from "@/hooks/useAction";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectBacklogCount } from "@/store/radio/radioSlice";
import {
  conflictDismissed,
  selectConflicts,
  selectDamagedRowCount,
} from "@/store/sync/outboxSlice";
import {
  selectRefusedEntries,
  selectSendableEntries,
} from "@/store/sync/syncSelectors";
import {
  discardDamagedEntries,
  discardEntry,
  retryEntry,
  syncNow,
} from "@/store/sync/syncThunks";

const CONFLICT_MESSAGES = {
  deleted: "Your edit was not kept: this was deleted on your other phone.",
  superseded: "Your edit was not kept: your other phone made a later one.",
};

export function SyncScreen() {
  const dispatch = useAppDispatch();
  const entries = [
    ...useAppSelector(selectRefusedEntries),
    ...useAppSelector(selectSendableEntries),
  ];
  const conflicts = useAppSelector(selectConflicts);
  const damagedCount = useAppSelector(selectDamagedRowCount);
  const backlogCount = useAppSelector(selectBacklogCount);
  const sync = useAction(() => dispatch(syncNow()), {
    successMessage: "Up to date",
  });
  const discardDamaged = useAction(() => dispatch(discardDamagedEntries()), {
    showsErrorAsToast: true,
  });

  const header = (
    <View className="gap-2">
      <Card>
        <ConnectionRow />
        {backlogCount > 0 && (
          <ListRow
            icon="access-point"
            title={`${formatCount(backlogCount, "sensor reading")} to relay`}
            subtitle="They go by themselves, and are not counted as pending."
          />
        )}
        <ErrorMessage message={sync.error} />
        <Button
          label="Sync now"
          icon="sync"
          variant="secondary"
          onPress={sync.run}
          isBusy={sync.isBusy}
        />
      </Card>
      <Section title="Needs your attention">
        {conflicts.map(({ id, label, cause }) => (
          <ListRow
            key={id}
            icon="call-split"
            tone="accent"
            title={label}
            subtitle={CONFLICT_MESSAGES[cause]}
            trailing={
              <IconButton
                icon="close"
                label={`Dismiss ${label}`}
                onPress={() => dispatch(conflictDismissed(id))}
              />
            }
          />
        ))}
        {damagedCount > 0 && (
          <ListRow
            icon="database-alert-outline"
            tone="accent"
            title={`${formatCount(damagedCount, "change")} could not be read`}
            subtitle="This phone's storage was damaged. Check the log for what is missing."
            trailing={
              <IconButton
                icon="close"
                label="Dismiss damaged changes"
                onPress={discardDamaged.run}
              />
            }
          />
        )}
      </Section>
    </View>
  );

  return (
    <Screen
      caption={entries.length > 0 ? `${entries.length} pending` : "This phone"}
      title="Sync"
    >
      <CardList
        items={entries}
        getKey={({ id }) => id}
        renderCard={(entry) => (
          <OutboxEntryCard
            entry={entry}
            onRetry={() => dispatch(retryEntry(entry))}
            onDiscard={() => dispatch(discardEntry(entry))}
          />
        )}
        header={header}
        emptyState={
          <EmptyState
            icon="check-all"
            title="Nothing is waiting"
            message="What you save without a signal waits here, and is sent by itself."
          />
        }
      />
    </Screen>
  );
}
