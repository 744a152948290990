import { combineUnsubscribes } from "@/domain/emitter";
import { startAlarmOutput } from "../alerts/startAlarmOutput";
import { startPushReception } from "../alerts/startPushReception";
import { startWatchMode } from "../alerts/startWatchMode";
import { draftsChanged, selectDrafts } from "../map/draftsSlice";
import { selectViewport, viewportChanged } from "../map/mapViewSlice";
import { loadAreaDownloader } from "../offlineAreas/AreaDownloader";
import { loadOverlayCache } from "../overlays/OverlayCache";
import { startOverlayLoader } from "../overlays/OverlayLoader";
import { pairingsRestored, selectPairings } from "../radio/radioSlice";
import { startSensorLinks } from "../radio/SensorLinks";
import type { OrgContext } from "../runtime/context";
import { loadBacklog } from "../sensors/Backlog";
import { loadMonitorState } from "../sensors/MonitorState";
import { startRelay } from "../sensors/Relay";
import { startSensorMonitor } from "../sensors/SensorMonitor";
import type { Replica } from "../sync/Replica";
import { orgOpened } from "./sessionSlice";

/** Starts sensors, alarms and overlays. Everything loads first, so a failed load leaves nothing running. */
export async function startOrgRuntime(context: OrgContext, replica: Replica) {
  const { orgId, orgDatabase, dispatch, observe } = context;
  const [
    pairings,
    drafts,
    viewport,
    backlog,
    monitorState,
    overlayCache,
    areaDownloader,
  ] = await Promise.all([
    orgDatabase.pairings.read(),
    orgDatabase.drafts.read(),
    orgDatabase.viewport.read(),
    loadBacklog(context),
    loadMonitorState(context),
    loadOverlayCache(context),
    loadAreaDownloader(context),
  ]);
  dispatch(pairingsRestored(pairings ?? []));
  dispatch(draftsChanged(drafts ?? {}));
  if (viewport) dispatch(viewportChanged(viewport));

  // First, so that the alarm is the first observer to see a new alert.
  const stopAlarmOutput = startAlarmOutput(context);
  const relay = startRelay(context, backlog);
  const monitor = startSensorMonitor(context, monitorState, relay);
  const links = startSensorLinks(context, monitor.handleValues);
  const overlayLoader = startOverlayLoader(context, overlayCache);
  const stop = combineUnsubscribes([
    stopAlarmOutput,
    monitor.stop,
    links.stop,
    relay.stop,
    overlayLoader.stop,
    areaDownloader.stop,
    startWatchMode(context),
    startPushReception(context, replica),
    observe(
      selectPairings,
      (bySensorId) => orgDatabase.pairings.write(Object.values(bySensorId)),
      { skipInitial: true },
    ),
    observe(selectDrafts, orgDatabase.drafts.write, { skipInitial: true }),
    observe(
      selectViewport,
      (current) => orgDatabase.viewport.write(current ?? null),
      { skipInitial: true },
    ),
  ]);
  dispatch(orgOpened(orgId));
  return {
    context,
    backlog,
    monitor,
    links,
    overlayLoader,
    areaDownloader,
    stop,
  };
}

export type OrgRuntime = Awaited<ReturnType<typeof startOrgRuntime>>;
