import { groupBy, mapValues, orderBy } from "es-toolkit";
import {
  findLeadingFlagKind,
  type Flag,
  type FlagKind,
} from "@/domain/features/flag";
import { getLogTime, type LogEntry } from "@/domain/map/logEntry";
import type { MapLayerToggle } from "@/domain/preferences";
import type { OwnedRecord } from "@/domain/sync/ownedRecord";
import { HOUR_MS } from "@/domain/time";
import type { ById } from "@/domain/types";
import { selectHiddenLayers } from "../device/preferencesSlice";
import { selectActiveOrgId } from "../org/orgSelectors";
import type { RootState } from "../rootReducer";
import { createSelector, SHALLOW_EQUAL_RESULT } from "../runtime/memoize";
import { selectUserId } from "../session/sessionSlice";
import {
  selectFeaturesById,
  selectFieldReadingsById,
  selectFlagsById,
} from "../sync/syncSelectors";

const MAX_COMPARISON_AGE_MS = 12 * HOUR_MS;

export const selectIsOwnRecord = (
  state: RootState,
  { createdBy, orgId }: Pick<OwnedRecord, "createdBy" | "orgId">,
) => createdBy === selectUserId(state) && orgId === selectActiveOrgId(state);

/** A flag counts only on a record of its own organisation. */
export const selectFlagsByFeature = createSelector(
  [selectFlagsById, selectFeaturesById],
  (flags, features): ById<Flag[]> => {
    const withdrawnFlagIds = Object.values(flags)
      .filter(
        ({ kind, targetId, orgId }) =>
          kind === "withdrawn" && flags[targetId]?.orgId === orgId,
      )
      .map(({ targetId }) => targetId);
    return groupBy(
      Object.values(flags).filter(
        ({ id, targetId, orgId }) =>
          features[targetId]?.orgId === orgId && !withdrawnFlagIds.includes(id),
      ),
      ({ targetId }) => targetId,
    );
  },
);

export const selectFlagKinds = createSelector(
  [selectFlagsByFeature],
  (flags): ById<FlagKind | undefined> => mapValues(flags, findLeadingFlagKind),
  SHALLOW_EQUAL_RESULT,
);

/** Partners' records follow the partners' toggle; the organisation's own follow `ownLayer`. */
export const selectVisibilityCheck = createSelector(
  [selectHiddenLayers, selectActiveOrgId],
  (hiddenLayers, activeOrgId) => (orgId: string, ownLayer?: MapLayerToggle) => {
    const layer = orgId === activeOrgId ? ownLayer : "partners";
    return layer === undefined || !hiddenLayers.includes(layer);
  },
);

export const selectOrgFeatures = createSelector(
  [selectFeaturesById, selectActiveOrgId],
  (features, orgId) =>
    Object.values(features).filter((feature) => feature.orgId === orgId),
);

export const selectOrgFieldReadings = createSelector(
  [selectFieldReadingsById, selectActiveOrgId],
  (readings, orgId) =>
    orderBy(
      Object.values(readings).filter((reading) => reading.orgId === orgId),
      ["ts"],
      ["desc"],
    ),
);

export const selectLogEntries = createSelector(
  [selectFeaturesById, selectFieldReadingsById, selectVisibilityCheck],
  (features, readings, isVisible): LogEntry[] =>
    [...Object.values(features), ...Object.values(readings)]
      .filter(({ orgId }) => isVisible(orgId))
      .sort((first, second) => getLogTime(second) - getLogTime(first)),
);

/** The same observer's weather reading before this one, within a shift. */
export function selectPreviousWeatherReading(
  state: RootState,
  {
    id,
    createdBy,
    ts,
  }: { id: string; createdBy: string | undefined; ts: number },
) {
  return selectOrgFieldReadings(state).find(
    (reading) =>
      reading.type === "weatherReading" &&
      reading.createdBy === createdBy &&
      reading.id !== id &&
      reading.ts <= ts &&
      ts - reading.ts <= MAX_COMPARISON_AGE_MS,
  );
}

/** This user's imports that are still on the map, newest first. */
export const selectOwnImports = createSelector(
  [selectOrgFeatures, selectUserId],
  (features, userId) => {
    const imported = features.filter(
      ({ importId, createdBy }) =>
        importId !== undefined && createdBy === userId,
    );
    const imports = Object.entries(
      groupBy(imported, ({ importId = "" }) => importId),
    ).map(([id, group]) => ({
      id,
      name: group[0]?.importName ?? "",
      createdAt: group[0]?.createdAt ?? 0,
      featureIds: group.map((feature) => feature.id),
    }));
    return orderBy(imports, ["createdAt"], ["desc"]);
  },
);
