import { useDeferredValue, useMemo, useState } from "react";
import { Screen } from "@/components/layout/Screen";
import { LogCard } from "@/components/records/LogCard";
import { Card } from "@/components/ui/Card";
import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { Tabs } from "@/components/ui/Tabs";
import { TextField } from "@/components/ui/TextField";
import { matchesSearch, type LogEntry } from "@/domain/map/logEntry";
import { useAppDispatch, useAppSelector } from "@/hooks/useAppStore";
import { selectLogEntries } from "@/store/map/featureSelectors";
import { selectIsMapLoaded } from "@/store/map/mapSources";
import { showLogEntryOnMap } from "@/store/map/mapThunks";
import {
  selectMemberNameLookup,
  selectOrgName,
} from "@/store/org/orgSelectors";
import { selectUserId } from "@/store/session/sessionSlice";
import type { ScreenProps } from "../navigation/routes";

const FILTER_CHOICES = [
  { value: "all", label: "All" },
  { value: "readings", label: "Readings" },
  { value: "drawings", label: "Drawings" },
  { value: "mine", label: "Mine" },
] as const;
type LogFilter = (typeof FILTER_CHOICES)[number]["value"];

function matchesFilter(
  entry: LogEntry,
  filter: LogFilter,
  userId: string | undefined,
): boolean {
  if (filter === "mine") return entry.createdBy === userId;
  return (
    filter === "all" ||
    filter === ("geometry" in entry ? "drawings" : "readings")
  );
}

export function LogScreen({ navigation }: ScreenProps<"Log">) {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectLogEntries);
  const getMemberName = useAppSelector(selectMemberNameLookup);
  const userId = useAppSelector(selectUserId);
  const isLoaded = useAppSelector(selectIsMapLoaded);
  const [filter, setFilter] = useState<LogFilter>("all");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query.trim());

  const matches = useMemo(
    () =>
      entries.filter(
        (entry) =>
          matchesFilter(entry, filter, userId) &&
          matchesSearch(entry, getMemberName(entry.createdBy), deferredQuery),
      ),
    [entries, filter, userId, getMemberName, deferredQuery],
  );

  function showOnMap(entry: LogEntry) {
    dispatch(showLogEntryOnMap(entry));
    navigation.popTo("Map");
  }

  const emptyState =
    entries.length === 0 ? (
      <EmptyState
        icon="format-list-bulleted"
        title="Nothing logged yet"
        message="Drawings and field readings appear here as the crew adds them on the map."
      />
    ) : (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No match"
        message="Try another word, or another tab."
      />
    );

  return (
    <Screen
      caption={useAppSelector(selectOrgName)}
      title="Log"
      headerFooter={
        <Tabs choices={FILTER_CHOICES} value={filter} onChange={setFilter} />
      }
    >
      <CardList
        items={matches}
        getKey={({ id }) => id}
        renderCard={(entry) => (
          <LogCard entry={entry} onPress={() => showOnMap(entry)} />
        )}
        header={
          <Card>
            <TextField
              label="Search"
              placeholder="Type, note or person"
              value={query}
              onChangeText={setQuery}
              suffix={<Icon name="magnify" color="muted" />}
              returnKeyType="search"
            />
          </Card>
        }
        emptyState={isLoaded ? emptyState : <Skeleton />}
      />
    </Screen>
  );
}
