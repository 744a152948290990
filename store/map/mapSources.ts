import { startOfDay } from "date-fns/startOfDay";
import { buildDrawingFeatures } from "@/domain/features/featureSource";
import { FIELD_READING_LABELS } from "@/domain/fieldReadings/fieldReading";
import { computeBounds, type Bounds } from "@/domain/geo/bounds";
import { createCollection, createPointFeature } from "@/domain/geo/geometry";
import {
  buildHaloFeature,
  buildSensorMarker,
  getHalo,
} from "@/domain/sensors/sensorSources";
import { truncateText } from "@/domain/text";
import { formatTimestamp } from "@/domain/time";
import {
  selectLevelsBySensor,
  selectOpenWarnings,
} from "../alerts/alertSelectors";
import { selectMinute, selectNow } from "../device/deviceSlice";
import {
  selectActiveOrgId,
  selectPartnerNames,
  selectUnits,
} from "../org/orgSelectors";
import { selectOverlaySources } from "../overlays/overlaySelectors";
import type { RootState } from "../rootReducer";
import {
  createSelector,
  DEEP_EQUAL_RESULT,
  memoizeByFirstArgument,
} from "../runtime/memoize";
import { selectSensorSnapshots } from "../sensors/sensorSelectors";
import { selectUserId } from "../session/sessionSlice";
import { selectIsScopeLoaded } from "../sync/replicaSlice";
import {
  selectFeaturesById,
  selectFieldReadingsById,
} from "../sync/syncSelectors";
import { selectFlagKinds, selectVisibilityCheck } from "./featureSelectors";

const getDrawingFeatures = memoizeByFirstArgument(buildDrawingFeatures);

const selectVisibleSnapshots = createSelector(
  [selectSensorSnapshots, selectVisibilityCheck],
  (snapshots, isVisible) =>
    Object.values(snapshots).filter(({ sensor }) => isVisible(sensor.orgId)),
);

const selectSensorSource = createSelector(
  [
    selectVisibleSnapshots,
    selectLevelsBySensor,
    selectPartnerNames,
    selectUnits,
    selectNow,
  ],
  (snapshots, levels, partnerNames, units, now) =>
    createCollection(
      snapshots.map((snapshot) =>
        buildSensorMarker(snapshot, {
          alertLevel: levels[snapshot.sensor.id],
          partnerName: partnerNames[snapshot.sensor.orgId],
          units,
          now,
        }),
      ),
    ),
  DEEP_EQUAL_RESULT,
);

const selectHalos = createSelector(
  [selectVisibleSnapshots],
  (snapshots) => snapshots.flatMap((snapshot) => getHalo(snapshot) ?? []),
  DEEP_EQUAL_RESULT,
);

const selectHaloSource = createSelector([selectHalos], (halos) =>
  createCollection(halos.map(buildHaloFeature)),
);

const selectDrawingSource = createSelector(
  [
    selectFeaturesById,
    selectFlagKinds,
    selectPartnerNames,
    selectVisibilityCheck,
    selectUserId,
  ],
  (features, flagKinds, partnerNames, isVisible, userId) =>
    createCollection(
      Object.values(features)
        .filter(
          ({ id, orgId, createdBy }) =>
            flagKinds[id] !== "withdrawn" &&
            isVisible(
              orgId,
              createdBy === userId ? "myDrawings" : "crewDrawings",
            ),
        )
        .flatMap((feature) =>
          getDrawingFeatures(
            feature,
            flagKinds[feature.id],
            partnerNames[feature.orgId],
          ),
        ),
    ),
);

const selectToday = createSelector([selectMinute], (now) =>
  startOfDay(now).getTime(),
);

const selectPinSource = createSelector(
  [
    selectFieldReadingsById,
    selectOpenWarnings,
    selectPartnerNames,
    selectVisibilityCheck,
    selectToday,
  ],
  (readings, warnings, partnerNames, isVisible, today) =>
    createCollection([
      ...Object.values(readings)
        .filter(({ orgId }) => isVisible(orgId, "pins"))
        .map((reading) => {
          const label = [
            FIELD_READING_LABELS[reading.type],
            formatTimestamp(reading.ts, today),
            partnerNames[reading.orgId],
          ]
            .filter(Boolean)
            .join("\n");
          return createPointFeature(reading, {
            kind: "fieldReading",
            id: reading.id,
            image: `pin-${reading.type}`,
            label,
          });
        }),
      ...warnings.flatMap(({ id, position, level, text }) =>
        position
          ? createPointFeature(position, {
              kind: "warning",
              id,
              image: `pin-${level}`,
              label: truncateText(text, 40),
            })
          : [],
      ),
    ]),
);

/** Each source keeps its identity until its own content changes. */
export const selectMapSources = createSelector(
  [
    selectSensorSource,
    selectHaloSource,
    selectDrawingSource,
    selectPinSource,
    selectOverlaySources,
  ],
  (sensors, halos, drawings, pins, overlays) => ({
    ...overlays,
    halos,
    drawings,
    pins,
    sensors,
  }),
);

const listContent = (state: RootState) => [
  selectSensorSource(state),
  selectDrawingSource(state),
  selectPinSource(state),
];

/** False until the server has first been heard, when an empty map would mean nothing. */
export const selectIsMapLoaded = (state: RootState) =>
  (["sensors", "features", "flags", "fieldReadings"] as const).every(
    (collection) =>
      selectIsScopeLoaded(state, {
        collection,
        orgId: selectActiveOrgId(state),
      }),
  );

export const selectHasMapContent = (state: RootState) =>
  listContent(state).some(({ features }) => features.length > 0);

/** Walks every position, so it is for one-off use and not for rendering. */
export function computeContentBounds(state: RootState): Bounds | undefined {
  const features = listContent(state).flatMap((source) => source.features);
  return features.length > 0
    ? computeBounds(createCollection(features))
    : undefined;
}
