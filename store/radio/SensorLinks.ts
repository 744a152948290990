import { uniqBy } from "es-toolkit";
import type { SensorDevice } from "@/domain/bluetooth/profiles/registry";
import type { PacketValues } from "@/domain/bluetooth/profiles/sensorProfile";
import { combineUnsubscribes } from "@/domain/emitter";
import { mergeLatestValues } from "@/domain/readings/latestValues";
import { sanitizeReading } from "@/domain/readings/reading";
import type { Unsubscribe } from "@/domain/types";
import type { AppContext } from "../runtime/context";
import { createSelector } from "../runtime/memoize";
import { selectActivePairings } from "../sensors/sensorSelectors";
import { openAdvertisementLink } from "./openAdvertisementLink";
import { openConnectionLink } from "./openConnectionLink";
import {
  candidateValuesChanged,
  linkChanged,
  radioStateChanged,
  selectCandidate,
  selectCandidateLatest,
  selectPairings,
  selectRadioState,
} from "./radioSlice";
import { startScanner } from "./Scanner";
import type { LinkOptions, SensorLink } from "./SensorLink";

const selectLinkPlan = createSelector(
  [selectActivePairings, selectCandidate, selectRadioState],
  (pairings, candidate, radioState) => ({
    devices: uniqBy(
      [
        ...pairings.map(({ device }) => device),
        ...(candidate ? [candidate] : []),
      ],
      ({ peripheralId }) => peripheralId,
    ),
    isRadioReady: radioState === "ready",
  }),
);

/** Keeps a link open to every paired sensor, and to the device being paired. */
export function startSensorLinks(
  context: AppContext,
  onSensorValues: (sensorId: string, values: PacketValues) => void,
) {
  const { services, serverClock, dispatch, getState, observe } = context;
  const scanner = startScanner(context);
  const links = new Map<string, SensorLink>();
  let stopTrackingRadio: Unsubscribe | undefined;

  /** Not started until it is needed, so that people without a sensor see no Bluetooth prompt. */
  function trackRadioState() {
    stopTrackingRadio ??= services.radio.subscribeToState((radioState) =>
      dispatch(radioStateChanged(radioState)),
    );
  }

  function routeValues(peripheralId: string, values: PacketValues) {
    const state = getState();
    const pairing = selectActivePairings(state).find(
      ({ device }) => device.peripheralId === peripheralId,
    );
    if (pairing) onSensorValues(pairing.sensorId, values);
    const reading =
      selectCandidate(state)?.peripheralId === peripheralId &&
      sanitizeReading(serverClock.getTime(), values);
    if (reading)
      dispatch(
        candidateValuesChanged(
          mergeLatestValues(selectCandidateLatest(state), reading),
        ),
      );
  }

  function openLink(device: SensorDevice): SensorLink {
    const { peripheralId, transport } = device;
    const options: LinkOptions = {
      device,
      onState: (link) => dispatch(linkChanged({ peripheralId, ...link })),
      onValues: (values) => routeValues(peripheralId, values),
    };
    return transport === "connection"
      ? openConnectionLink(context, options)
      : openAdvertisementLink(context, scanner, options);
  }

  function setLinkedDevices(devices: SensorDevice[]) {
    for (const device of devices) {
      if (!links.has(device.peripheralId))
        links.set(device.peripheralId, openLink(device));
    }
    for (const [peripheralId, link] of links) {
      if (devices.some((device) => device.peripheralId === peripheralId))
        continue;
      links.delete(peripheralId);
      link.close();
      dispatch(linkChanged({ peripheralId, isConnected: false }));
    }
  }

  return {
    trackRadioState,
    scanner,
    getConnection: (sensorId: string) =>
      links
        .get(selectPairings(getState())[sensorId]?.device.peripheralId ?? "")
        ?.getConnection?.(),
    stop: combineUnsubscribes([
      observe(selectLinkPlan, ({ devices, isRadioReady }) => {
        setLinkedDevices(isRadioReady ? devices : []);
        if (devices.length > 0) trackRadioState();
      }),
      () => setLinkedDevices([]),
      () => stopTrackingRadio?.(),
      scanner.stop,
    ]),
  };
}
